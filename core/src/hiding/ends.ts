import type { Recording } from '../schemas/run'
import { metresBetween, type Place, type TrackPoint } from '../track/track'
import { stopsAmongPoints } from './stops'

/** Anything shorter may be a stale first fix, or the walk from a car. */
export const SUBSTANTIAL_M = 150
/** A longer step was not seen being walked. */
const LONGEST_STEP_M = 100

/** The first point of the first unbroken line that is long enough to be the outing itself. */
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

/** Every place on a run that could be where the runner lives. */
export function endsOf({ points, realEnds = [] }: Pick<Recording, 'points' | 'realEnds'>): Place[] {
  return [
    ...points.slice(0, 1),
    ...points.slice(-1),
    ...realEnds,
    ...firstSubstantial(points),
    ...firstSubstantial([...points].reverse()),
    ...stopsAmongPoints(points),
  ]
}
