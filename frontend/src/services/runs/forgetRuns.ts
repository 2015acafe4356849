import { settleZones } from '@relaxed/core/hiding/zoneRelease'
import { overviewOf } from '@relaxed/core/route/overview'
import { ifThereIsRoom } from '../../storage/disk/ifThereIsRoom'
import type { Owner } from '../createServices'
import { withEdit } from './versions'

function* placesOfRunsOtherThan(owner: Owner, ids: Set<string>) {
  for (const { id } of owner.runs.newestFirst()) {
    const run = !ids.has(id) && owner.runs.readPlaced(id)
    if (run) yield { ...run, overview: run.overview || overviewOf(owner.points.read(id) ?? []) }
  }
}

/** Removes deleted runs from the phone, with the zones that no other run touches. */
export function forgetRuns(owner: Owner, deletedIds: string[]) {
  const ids = deletedIds.filter(owner.runs.has)
  if (!ids.length) return
  // The zones go first, since after a crash only the runs could tell which they were.
  const zones = ids.flatMap((id) => owner.runs.readPlaced(id)?.zones ?? [])
  const { heirs, unused } = settleZones(zones, placesOfRunsOtherThan(owner, new Set(ids)))
  for (const { run: place, inherited } of heirs) {
    const run = owner.runs.read(place.id)
    // Without room, the zone stays on the phone's list all the same.
    if (run)
      ifThereIsRoom(() =>
        owner.runs.write(withEdit(owner, run, { zones: [...run.zones, ...inherited] })),
      )
  }
  owner.zones.remove(unused)
  owner.runs.remove(ids)
}

/** A deletion is written before its run is removed. A guest's has no server to go to afterwards. */
export function removeDeletedRuns(owner: Owner, ids = [...owner.deletions.all().keys()]) {
  forgetRuns(owner, ids)
  if (owner.isGuest) ids.forEach(owner.deletions.remove)
}
