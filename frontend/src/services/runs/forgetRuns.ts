import { overviewOf } from '@relaxed/core/route/overview'
import { settleZones } from '@relaxed/core/hiding/zoneRelease'
import { ifThereIsRoom } from '../../storage/disk/ifThereIsRoom'
import { readPoints } from '../../storage/runs/points'
import {
  isRunStored,
  readRun,
  readRunPlace,
  removeRuns,
  storedRunIndex,
  writeRuns,
} from '../../storage/runs/runs'
import { removeZones } from '../../storage/runs/zones'
import { withEdit } from './versions'

function* placesOfRunsOtherThan(ids: Set<string>) {
  for (const { id } of storedRunIndex.read()) {
    const run = !ids.has(id) && readRunPlace(id)
    if (run) yield { ...run, overview: run.overview || overviewOf(readPoints(id) ?? []) }
  }
}

/** Removes deleted runs from the phone, with the zones that no other run touches. */
export function forgetRuns(deletedIds: string[]) {
  const ids = deletedIds.filter(isRunStored)
  if (!ids.length) return
  // The zones go first, since after a crash only the runs could tell which they were.
  const zones = ids.flatMap((id) => readRunPlace(id)?.zones ?? [])
  const { heirs, unused } = settleZones(zones, placesOfRunsOtherThan(new Set(ids)))
  for (const { run: place, inherited } of heirs) {
    const run = readRun(place.id)
    // Without room, the zone stays on the phone's list all the same.
    if (run)
      ifThereIsRoom(() => writeRuns([withEdit(run, { zones: [...run.zones, ...inherited] })]))
  }
  removeZones(unused)
  removeRuns(ids)
}
