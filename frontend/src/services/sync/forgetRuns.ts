import { zoneKey } from '@relaxed/core/route/hiddenZones'
import { overviewOf } from '@relaxed/core/route/overview'
import { handOverZones } from '@relaxed/core/route/zoneHeirs'
import type { HiddenZone } from '@relaxed/core/schemas/run'
import { ifThereIsRoom } from '../../storage/ifThereIsRoom'
import { ownerStorage } from '../../storage/owner'
import { readPoints } from '../../storage/points'
import { readRun, readRunPlace, removeRuns, storedRunIndex, writeRuns } from '../../storage/runs'
import { removeZones } from '../../storage/zones'
import { withEdit } from './versions'

/** Each of these zones stays if a run lists it, goes to a run that passes through it, or goes. */
function releaseZones(zones: HiddenZone[]) {
  const unlisted = new Map(zones.map((zone) => [zoneKey(zone), zone]))
  const strike = (run: { zones: HiddenZone[] }) =>
    run.zones.forEach((zone) => unlisted.delete(zoneKey(zone)))
  const others = []
  for (const { id } of storedRunIndex.read()) {
    const run = readRunPlace(id)
    if (!run) continue
    strike(run)
    if (!unlisted.size) return
    others.push({ ...run, overview: run.overview || overviewOf(readPoints(id) ?? []) })
  }

  const heirs = handOverZones([...unlisted.values()], others)
  heirs.forEach(strike)
  removeZones([...unlisted.values()])
  ownerStorage().compact()
  for (const { id, zones } of heirs) {
    const run = readRun(id)
    // Without room, the zone stays on the phone's list all the same.
    if (run) ifThereIsRoom(() => writeRuns([withEdit(run, { zones })]))
  }
}

/** Removes deleted runs from the phone, with the zones that no other run touches. */
export function forgetRuns(ids: string[]) {
  const zones = ids.flatMap((id) => readRunPlace(id)?.zones ?? [])
  removeRuns(ids)
  if (zones.length) releaseZones(zones)
}
