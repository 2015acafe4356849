import { countLeading } from '../search'
import { stepM, trackDistanceM, type TrackPoint } from '../track'
import { inTimeOrder } from './fix'

/** The points of the run in progress, in order of time, with their running total. */
export interface LiveTrack {
  points: TrackPoint[]
  distanceM: number
}

export function liveTrackOf(stored: readonly TrackPoint[]): LiveTrack {
  const points = inTimeOrder(stored)
  return { points, distanceM: trackDistanceM(points) }
}

/** Where a point dated `t` belongs, and the points on either side of it. */
export function neighboursAt({ points }: LiveTrack, t: number) {
  const isNewest = (points.at(-1)?.t ?? -Infinity) <= t
  const index = isNewest ? points.length : countLeading(points, (point) => point.t <= t)
  return { index, before: points[index - 1], after: points[index] }
}

export function insertPoint(track: LiveTrack, point: TrackPoint) {
  const { index, before, after } = neighboursAt(track, point.t)
  track.distanceM += stepM(before, point)
  if (after) track.distanceM += stepM(point, after) - stepM(before, after)
  track.points.splice(index, 0, point)
}
