import { isAccurate, type Place } from '../../track/track'
import type { RunFix } from '../fix'
import { lastOf, median, splitAt, type NonEmpty } from '../../lists'

export const SAMPLE_MS = 10_000
/** Rougher fixes than this are too far out to give a speed. */
const ROUGHEST_FOR_SPEED_M = 50

/** What the labeller reads. A file's points will do, with no speed or steps. */
export interface Sighting extends Place, Pick<RunFix, 't' | 'accuracyM' | 'span'> {
  speedMps?: number | null
  steps?: number | null
}

/** Ten seconds of fixes, as medians. */
export interface Sample extends Place, Pick<RunFix, 't' | 'accuracyM' | 'span'> {
  /** The times of its first and last fixes. */
  from: number
  to: number
  reportedMps: number | null
  /** The pedometer's last count, if it reported. */
  counted: { t: number; count: number } | null
}

export const isPlaced = ({ accuracyM }: Sample) => accuracyM <= ROUGHEST_FOR_SPEED_M

function sampleOf(fixes: NonEmpty<Sighting>): Sample {
  const accurate = fixes.filter(({ accuracyM }) => isAccurate(accuracyM))
  const usable = accurate.length ? accurate : fixes
  // An odd number, so that on a straight path the median place and time are one fix's.
  const best = usable.slice(1 - (usable.length % 2))
  // Android gives a missing speed as zero.
  const speeds = fixes.flatMap(({ speedMps }) => speedMps || [])
  const counted = fixes.findLast(({ steps }) => typeof steps === 'number')
  return {
    lat: median(best.map(({ lat }) => lat)),
    lon: median(best.map(({ lon }) => lon)),
    t: median(best.map(({ t }) => t)),
    accuracyM: median(best.map(({ accuracyM }) => accuracyM)),
    span: fixes[0].span,
    from: fixes[0].t,
    to: lastOf(fixes).t,
    reportedMps: 2 * speeds.length >= fixes.length ? median(speeds) : null,
    counted: counted ? { t: counted.t, count: counted.steps ?? 0 } : null,
  }
}

/** Counted from `origin`, so the time of day changes nothing. One that tells nothing is dropped. */
export function samplesOf(fixes: readonly Sighting[], origin: number): Sample[] {
  const slot = ({ t }: Sighting) => Math.floor((t - origin) / SAMPLE_MS)
  return splitAt(fixes, (a, b) => a.span !== b.span || slot(a) !== slot(b))
    .map(sampleOf)
    .filter((sample) => isPlaced(sample) || sample.reportedMps !== null)
}
