import { intervalAcross, timelineThrough, timesUntil } from '../../track/timeline'
import { stepM, type TrackPoint } from '../../track/track'
import type { Reading } from '../activity'
import { forEachInTurns, type Checkpoint } from '../checkpoint'
import { believableLines } from './believableLines'

/** A segment for each line. */
export async function pointsAlong(lines: Reading[][], checkpoint: Checkpoint) {
  const points: TrackPoint[] = []
  let distanceM = 0
  for (const [segment, line] of lines.entries())
    await forEachInTurns(line, checkpoint, ({ t, lat, lon, accuracyM }) => {
      const point = { t, lat, lon, accuracyM, segment }
      distanceM += stepM(points[points.length - 1], point)
      points.push(point)
    })
  return { points, distanceM }
}

/** An outing with everything counted, from its spans between pauses. Null if it has no line to draw. */
export async function wholeOf(spans: Reading[][], checkpoint: Checkpoint) {
  const parts = []
  for (const readings of spans)
    parts.push({ ...intervalAcross(readings), lines: await believableLines(readings, checkpoint) })
  const isDrawn = ({ lines }: { lines: Reading[][] }) => lines.length > 0
  const kept = parts.slice(parts.findIndex(isDrawn), parts.findLastIndex(isDrawn) + 1)
  const last = kept.at(-1)
  if (!last) return null
  const lines = kept.flatMap((part) => part.lines)
  return {
    ...(await pointsAlong(lines, checkpoint)),
    ...timesUntil(timelineThrough(kept), last.to),
    steps: null,
  }
}
