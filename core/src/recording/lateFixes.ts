import { spanAt } from '../timeline'
import { isPlausibleStep, metresBetween, type TrackPoint } from '../track'
import { pointOf, type Fix } from './fix'
import type { LiveRun } from './liveRun'
import { neighboursAt, type LiveTrack } from './liveTrack'
import { driftRadiusM, MOVING_MPS } from './strides'

function isRealStep(from: TrackPoint, to: TrackPoint): boolean {
  const driftM = driftRadiusM(Math.max(from.accuracyM, to.accuracyM))
  return metresBetween(from, to) >= driftM && isPlausibleStep(from, to)
}

/**
 * The point that a fix makes when newer ones have already been filtered. It must fill a hole in
 * the route, well clear of both neighbours, so a repeated fix adds nothing and no point moves.
 */
export function placeLateFix(run: LiveRun, track: LiveTrack, fix: Fix): TrackPoint | null {
  const span = spanAt(run, fix.t)
  const filterOwnsIt = span === run.filterSpan && fix.t >= (run.filter.strides?.anchor.t ?? 0)
  const standing = fix.speedMps !== null && fix.speedMps > 0 && fix.speedMps < MOVING_MPS
  if (filterOwnsIt || standing) return null

  const nearest = neighboursAt(track, fix.t)
  const [before, after] = [nearest.before, nearest.after].map((point) =>
    point && spanAt(run, point.t) === span ? point : undefined,
  )
  if (before && after && before.segment !== after.segment) return null
  const point = pointOf(fix, (before ?? after)?.segment ?? run.filter.nextSegment++)
  return (!before || isRealStep(before, point)) && (!after || isRealStep(point, after))
    ? point
    : null
}
