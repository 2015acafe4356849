import {
  isAccurate,
  isPlausibleSpeed,
  MAX_ACCURACY_M,
  MAX_SPEED_MPS,
  stepM,
  type TrackPoint,
} from './track'

/** The distance of rounded points, or the first rule that they break. */
export function checkTrack(
  points: readonly TrackPoint[],
): { distanceM: number } | { fault: string } {
  let distanceM = 0
  for (const [i, point] of points.entries()) {
    const previous = points[i - 1] ?? point
    const metres = stepM(previous, point)
    if (!isAccurate(point.accuracyM))
      return { fault: `Point ${i} is less accurate than ${MAX_ACCURACY_M} m` }
    if (point.t < previous.t || point.segment < previous.segment)
      return { fault: `Point ${i} is out of order` }
    if (!isPlausibleSpeed(metres, point.t - previous.t))
      return { fault: `Point ${i} implies more than ${MAX_SPEED_MPS} m/s` }
    distanceM += metres
  }
  return { distanceM }
}
