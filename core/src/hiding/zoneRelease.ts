import type { HiddenZone, Run } from '../schemas/run'
import { zoneKey } from './hiddenZones'
import { readOverview } from '../route/overview'
import { entersZone } from './sharedRoute'
import { zonesNear } from './zonesNear'

type PlacedRun = Pick<Run, 'overview' | 'distanceM' | 'zones'>

// An overview strays from its route, and more so on a long one.
const reachM = ({ distanceM }: PlacedRun) => 50 + distanceM / 100

const without = (zones: readonly HiddenZone[], others: readonly HiddenZone[]) => {
  if (!others.length) return [...zones]
  const keys = new Set(others.map(zoneKey))
  return zones.filter((zone) => !keys.has(zoneKey(zone)))
}

/** Those of the zones that the run passes through and does not list. */
export function zonesPassedBy(run: PlacedRun, zones: readonly HiddenZone[]): HiddenZone[] {
  const lines = readOverview(run.overview)
  return without(zonesNear(lines, zones, { beyondM: reachM(run) }), run.zones).filter((zone) =>
    lines.some((line) => entersZone(line, { ...zone, radiusM: zone.radiusM + reachM(run) })),
  )
}

/**
 * What becomes of a deleted run's zones. Each stays if another run lists it, is `inherited` by one
 * run that passes through it, or is `unused`. `others` is read no further than is needed.
 */
export function settleZones<T extends PlacedRun>(
  zones: readonly HiddenZone[],
  others: Iterable<T>,
) {
  const heirs: { run: T; inherited: HiddenZone[] }[] = []
  const candidates: T[] = []
  let unused = [...zones]
  for (const run of others) {
    unused = without(unused, run.zones)
    if (!unused.length) break
    candidates.push(run)
  }
  for (const run of candidates) {
    if (!unused.length) break
    const inherited = zonesPassedBy(run, unused)
    if (inherited.length) heirs.push({ run, inherited })
    unused = without(unused, inherited)
  }
  return { heirs, unused }
}
