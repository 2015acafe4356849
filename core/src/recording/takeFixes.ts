import { spanAt } from '../timeline'
import type { TrackPoint } from '../track'
import { inTimeOrder, isUsable, type Fix } from './fix'
import { closingPoints, filterFix, newFixFilter } from './fixFilter'
import { placeLateFix } from './lateFixes'
import { clockEnd, hear, type LiveRun } from './liveRun'
import { insertPoint, type LiveTrack } from './liveTrack'

function pointsFor(run: LiveRun, track: LiveTrack, fix: Fix): TrackPoint[] {
  const span = spanAt(run, fix.t)
  if (span === null) return []
  if (span < run.filterSpan || fix.t <= (run.filter.gate.trusted?.t ?? -Infinity)) {
    const point = placeLateFix(run, track, fix)
    return point ? [point] : []
  }
  if (span === run.filterSpan) return filterFix(run.filter, fix)

  // A span is closed only now, not at Pause, because its last fixes may have been on their way.
  const closing = closingPoints(run.filter).filter(({ t }) => t < fix.t)
  // Closing may have opened a segment of its own, so skip a number.
  run.filter = newFixFilter(run.filter.nextSegment + 1)
  run.filterSpan = span
  return [...closing, ...filterFix(run.filter, fix)]
}

/**
 * Adds a delivery of dated fixes, oldest first, and gives the new points. A fix belongs where its
 * own time puts it, whenever it arrives, so those from a pause or outside the run leave no trace.
 */
export function takeFixes(run: LiveRun, track: LiveTrack, delivery: readonly Fix[]): TrackPoint[] {
  for (const { t, accuracyM } of delivery) hear(run, t, accuracyM)
  let fixes = delivery.filter((fix) => isUsable(fix) && fix.t <= clockEnd(run, fix.t))

  // Fixes that overtook this delivery are still waiting at the gate: line them up behind it.
  const { gate } = run.filter
  if (fixes[0] && fixes[0].t <= (gate.candidates.at(-1)?.t ?? -Infinity)) {
    fixes = inTimeOrder([...gate.candidates, ...fixes])
    gate.candidates = []
  }

  return fixes.flatMap((fix) => {
    const points = pointsFor(run, track, fix)
    for (const point of points) insertPoint(track, point)
    return points
  })
}
