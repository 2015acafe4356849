import type { Recording } from '../schemas/run'
import { metresBetween, type Place, type TrackPoint } from '../track/track'

/** Anything shorter may be a stale first fix, or the walk from a car. */
export const SUBSTANTIAL_M = 150
/** A longer step was not seen being walked. */
const LONGEST_STEP_M = 100
/** A segment that begins farther than this from the one before follows a ride or a jump. */
export const RIDE_M = 200
export const LONG_STOP_MS = 5 * 60_000
/** Nobody leaves a spot on foot in less than `leavingMs`, so there is no need to measure sooner. */
const STOP = { ms: LONG_STOP_MS, withinM: 60, leavingMs: 15_000 }
/** No outing has this many. A route that seems to keeps those nearest its start and finish. */
const MOST_STOPS = 200

/** The first point of the first stretch that is long enough to be the outing itself. */
function firstSubstantial(points: readonly TrackPoint[]): Place[] {
  let [start, lengthM] = [points[0], 0]
  for (let i = 0, point; (point = points[i]); i++) {
    const previous = points[i - 1] ?? point
    const metres = metresBetween(previous, point)
    if (previous.segment !== point.segment || metres > LONGEST_STEP_M) [start, lengthM] = [point, 0]
    else lengthM += metres
    if (start && lengthM >= SUBSTANTIAL_M) return [start]
  }
  return []
}

function ridesAndStops(points: readonly TrackPoint[]): Place[] {
  const ends: Place[] = []
  let arrival: TrackPoint | undefined
  points.forEach((point, i) => {
    const previous = points[i - 1] ?? point
    arrival ??= point
    const rode = previous.segment !== point.segment && metresBetween(previous, point) > RIDE_M
    const stopped = point.t - arrival.t > STOP.ms
    if (rode || stopped) ends.push(previous, point)
    const hasLeft =
      point.t - arrival.t >= STOP.leavingMs && metresBetween(arrival, point) > STOP.withinM
    if (stopped || rode || hasLeft) arrival = point
  })
  return ends
}

export const outermost = (ends: Place[]) =>
  ends.filter((_, i) => Math.min(i, ends.length - 1 - i) < MOST_STOPS / 2)

/** Every place on a run that could be where the runner lives. */
export function endsOf({ points, realEnds = [] }: Pick<Recording, 'points' | 'realEnds'>): Place[] {
  return [
    ...points.slice(0, 1),
    ...points.slice(-1),
    ...realEnds,
    ...firstSubstantial(points),
    ...firstSubstantial([...points].reverse()),
    ...outermost(ridesAndStops(points)),
  ]
}
