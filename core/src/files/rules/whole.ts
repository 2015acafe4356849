import { timesUntil } from '../../track/timeline'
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
  const parts: { from: number; to: number; lines: Reading[][] }[] = []
  for (const readings of spans)
    parts.push({
      from: readings[0]?.t ?? 0,
      to: readings.at(-1)?.t ?? 0,
      lines: await believableLines(readings, checkpoint),
    })
  const isDrawn = ({ lines }: (typeof parts)[number]) => lines.length > 0
  const kept = parts.slice(parts.findIndex(isDrawn), parts.findLastIndex(isDrawn) + 1)
  const [first, last] = [kept[0], kept.at(-1)]
  if (!first || !last) return null
  const pauses = kept.slice(1).map(({ from }, i) => ({ from: kept[i]?.to ?? from, to: from }))
  const lines = kept.flatMap((part) => part.lines)
  return {
    ...(await pointsAlong(lines, checkpoint)),
    ...timesUntil({ startedAt: first.from, pauses }, last.to),
    steps: null,
  }
}
