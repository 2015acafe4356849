import { metresBetween, type Place } from '../track/track'
import { METRES_PER_UNIT, type Units } from '../units/units'

/** Nearer than this, GPS error would be much of the figure. */
const CLOSE_BY_M = 100

/**
 * How far the last point is from the first, in a straight line: 0 when close by, and null with no
 * route. It goes in tenths of the unit, so that it is a rough guide and not a figure to watch.
 */
export function metresToStart(points: readonly Place[], units: Units): number | null {
  const [start, here] = [points[0], points.at(-1)]
  if (!start || !here) return null
  const metres = metresBetween(start, here)
  const tenthM = METRES_PER_UNIT[units] / 10
  return metres < CLOSE_BY_M ? 0 : Math.round(metres / tenthM) * tenthM
}
