import { checkTrack } from '../../track/checkTrack'
import { hasPosition } from '../../track/track'
import type { Activity } from '../activity'
import type { Checkpoint } from '../checkpoint'
import { pointsAlong } from './whole'

const POINTS_AT_ONCE = 2000
/** A fix may be dated by the satellites' clock, and the run by the phone's. */
const CLOCK_SKEW_MS = 60_000

/** A run that this app exported, exactly as it was. Null if its route has been edited since. */
export async function ownRun({ own, spans }: Activity, checkpoint: Checkpoint) {
  if (!own?.figures) return null
  const { points, distanceM } = await pointsAlong(spans, checkpoint)
  for (let from = 0; from < points.length; from += POINTS_AT_ONCE) {
    const part = points.slice(from, from + POINTS_AT_ONCE + 1)
    if (!part.every((point) => point.t > 0 && hasPosition(point))) return null
    if ('fault' in checkTrack(part)) return null
    await checkpoint()
  }
  const { startedAt, endedAt, activeSeconds } = own.figures
  const [from, to] = [Date.parse(startedAt), Date.parse(endedAt)]
  const isUnchanged =
    Math.abs(distanceM - own.figures.distanceM) < 1 &&
    activeSeconds <= Math.ceil((to - from) / 1000) &&
    (points[0]?.t ?? 0) >= from - CLOCK_SKEW_MS &&
    (points.at(-1)?.t ?? 0) <= to + CLOCK_SKEW_MS
  return isUnchanged ? { ...own.figures, distanceM, points } : null
}
