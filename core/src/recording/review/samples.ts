import { isAccurate, metresBetween, type Place } from '../../track'
import type { RunFix } from '../fix'
import { lastOf, median, type NonEmpty } from './lists'

export const SAMPLE_MS = 10_000
/** A sample that is slower than this may be drift. */
export const SLOWEST_WALK_MPS = 0.5
/** Steps a second, in the slowest walk that keeps going. */
export const WALKING_CADENCE = 1.2
/** Rougher fixes than this are too far out to give a speed. */
const ROUGHEST_FOR_SPEED_M = 50
/** The pedometer reports unevenly, so cadence is taken over at least this long. */
const CADENCE_MS = 30_000
const STALE_STEPS_MS = 60_000

export interface StepCount {
  t: number
  count: number
}

/** Ten seconds of fixes, rough ones included, as medians. Rides and rests are found in these. */
export interface Sample extends Place {
  from: number
  to: number
  t: number
  span: number
  accuracyM: number
  /** The phone's own figure, and how many fixes gave one. */
  reportedMps: number | null
  reports: number
  /** The reported speed, or else the speed from the sample before. */
  speedMps: number | null
  /** Recent counts of the pedometer, oldest first, and the steps a second between them. */
  stepCounts: StepCount[]
  cadence: number | null
}

/** A stretch of a run. One that is still going ends at Infinity. */
export interface Period {
  from: number
  to: number
}

export const isWithin = (periods: readonly Period[], t: number) =>
  periods.some(({ from, to }) => t > from && t < to)

export const isGoingOn = (periods: readonly Period[]) => periods.at(-1)?.to === Infinity

/** The periods with the last one ended at `to`, if it was still going. */
export function endLast<T extends Period>(periods: readonly T[], to: number): readonly T[] {
  const last = periods.at(-1)
  return last?.to === Infinity ? [...periods.slice(0, -1), { ...last, to }] : periods
}

export const medianPlace = (places: readonly Place[]): Place => ({
  lat: median(places.map(({ lat }) => lat)),
  lon: median(places.map(({ lon }) => lon)),
})

type Located = Pick<Sample, 't' | 'lat' | 'lon' | 'accuracyM'>

export const isPlaced = ({ accuracyM }: Located) => accuracyM <= ROUGHEST_FOR_SPEED_M

export function speedBetween(from: Located, to: Located): number | null {
  if (!isPlaced(from) || !isPlaced(to)) return null
  return (1000 * metresBetween(from, to)) / (to.t - from.t)
}

function stepsOf(fixes: NonEmpty<RunFix>, before: Sample | undefined) {
  const counted = fixes.findLast(({ steps }) => steps !== null)
  const stepCounts = [
    ...(before?.stepCounts ?? []).filter(({ t }) => lastOf(fixes).t - t <= STALE_STEPS_MS),
    ...(counted ? [{ t: counted.t, count: counted.steps ?? 0 }] : []),
  ]
  const [first, last] = [stepCounts[0], stepCounts.at(-1)]
  const isKnown = first && last && last.t - first.t >= CADENCE_MS
  const cadence = isKnown ? (1000 * (last.count - first.count)) / (last.t - first.t) : null
  return { stepCounts, cadence }
}

export function sampleOf(fixes: NonEmpty<RunFix>, previous: Sample | undefined): Sample {
  const [{ t: from, span }] = fixes
  const before = previous?.span === span ? previous : undefined
  const accurate = fixes.filter(({ accuracyM }) => isAccurate(accuracyM))
  const usable = accurate.length ? accurate : fixes
  // An odd number, so that on a straight path the median place and time are one fix's.
  const best = usable.slice(1 - (usable.length % 2))
  const located = {
    ...medianPlace(best),
    t: median(best.map(({ t }) => t)),
    accuracyM: median(best.map(({ accuracyM }) => accuracyM)),
  }
  const speeds = fixes.flatMap(({ speedMps }) => speedMps || [])
  const reportedMps = 2 * speeds.length >= fixes.length ? median(speeds) : null
  return {
    ...located,
    from,
    to: lastOf(fixes).t,
    span,
    reportedMps,
    reports: speeds.length,
    speedMps: reportedMps ?? (before ? speedBetween(before, located) : null),
    ...stepsOf(fixes, before),
  }
}
