import { LARGEST_COUNT } from '../limits'
import { LATEST_INSTANT } from '../calendar'
import {
  isAccurate,
  isPlausibleSpeed,
  MAX_ACCURACY_M,
  MAX_SPEED_MPS,
  stepM,
  type TrackPoint,
} from './track'

// Packed points have been through no schema.
export const isPossiblePoint = ({ lat, lon, t, accuracyM, segment }: TrackPoint) =>
  Math.abs(lat) <= 90 &&
  Math.abs(lon) <= 180 &&
  t <= LATEST_INSTANT &&
  t >= 0 &&
  accuracyM >= 0 &&
  segment >= 0 &&
  Number.isSafeInteger(segment)

/** The distance of rounded points, or the first rule that they break. */
export function checkTrack(
  points: readonly TrackPoint[],
): { distanceM: number } | { fault: string } {
  let distanceM = 0
  for (let i = 0, point; (point = points[i]); i++) {
    const previous = points[Math.max(0, i - 1)] ?? point
    if (!isPossiblePoint(point) || point.segment > LARGEST_COUNT)
      return { fault: `Point ${i} has an impossible place, time or segment` }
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
