import { splitSegments, type TrackPoint } from '../track/track'
import { simplifyLines } from './simplify'

const OUTLINE_VERTICES = 300

/** A light copy of a route: what a shape is cut from. */
export function outlineOf(points: readonly TrackPoint[]): TrackPoint[] {
  return simplifyLines(splitSegments(points), OUTLINE_VERTICES).flat()
}
