import type { HiddenZone, Run } from '../schemas/run'
import { readOverview } from './overview'
import { entersZone } from './sharedRoute'

type Candidate = Pick<Run, 'overview' | 'distanceM' | 'zones'>

// An overview strays from its route, and more so on a long one.
const reachM = ({ distanceM }: Candidate) => 50 + distanceM / 100

/**
 * A zone stays while any run touches it. So each zone that a deleted run was the last to list is
 * given to one run that passes through it. Gives those runs, with their new zones.
 */
export function handOverZones<T extends Candidate>(
  unlisted: readonly HiddenZone[],
  runs: readonly T[],
): T[] {
  const heirs: T[] = []
  let left = unlisted
  for (const run of runs) {
    if (!left.length) break
    const lines = readOverview(run.overview)
    const touched = left.filter((zone) =>
      lines.some((line) => entersZone(line, { ...zone, radiusM: zone.radiusM + reachM(run) })),
    )
    if (touched.length) heirs.push({ ...run, zones: [...run.zones, ...touched] })
    left = left.filter((zone) => !touched.includes(zone))
  }
  return heirs
}
