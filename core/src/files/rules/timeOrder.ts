import { countLeading } from '../../lists'
import { hasPosition, isUsable, roundPoint } from '../../track/track'
import { readingAt, type Activity, type Reading } from '../activity'
import { forEachInTurns, type Checkpoint } from '../checkpoint'
import { withoutCachedPositions } from './cachedPositions'

/** A step back in time of more than this, if it lasts, is another part of the track. */
const OUT_OF_PLACE_MS = 5 * 60_000

/** Rounded as it will be stored. Without a position, it still shows the clock running. */
const tidied = (reading: Reading): Reading =>
  hasPosition(reading) ? roundPoint({ ...reading, segment: 0 }) : readingAt(Math.round(reading.t))

/**
 * Leaves out the readings whose times are out of step. Sorting by time would keep them, and zigzag
 * along the route: the file's order is the better witness of where the runner went.
 */
async function inStep(readings: Reading[], checkpoint: Checkpoint): Promise<Reading[][]> {
  const timed: Reading[] = []
  let forwards = 0
  await forEachInTurns(readings, checkpoint, (reading) => {
    if (!(reading.t > 0)) return
    forwards += Math.sign(reading.t - (timed[timed.length - 1] ?? reading).t)
    timed.push(tidied(reading))
  })
  if (forwards < -timed.length / 2) timed.reverse()

  let part: Reading[] = []
  const parts = [part]
  await forEachInTurns(timed, checkpoint, (reading, i) => {
    const last = part[part.length - 1]
    const lastT = last?.t ?? 0
    const next = timed[i + 1]?.t ?? Infinity
    const isAhead = next > lastT && next < reading.t && (timed[i + 2]?.t ?? next) < reading.t
    if (isAhead) return
    if (reading.t > lastT) part.push(reading)
    else if (last && reading.t === lastT && !isUsable(last) && hasPosition(reading))
      part[part.length - 1] = reading
    else if (Math.max(reading.t, next) < lastT - OUT_OF_PLACE_MS) parts.push((part = [reading]))
  })
  return parts
}

/** Cuts out the pauses that the file gives by time. The clock ran right up to each. */
function cutAtPauses(readings: Reading[], { pauses = [] }: Activity): Reading[][] {
  const [first = 0, last = 0] = [readings[0]?.t, readings.at(-1)?.t]
  const inside = pauses.filter(({ from, to }) => to > first && from < last)
  const edges = [first, ...inside.flatMap(({ from, to }) => [from, to]), last]
  return Array.from({ length: inside.length + 1 }, (_, i) => {
    const [from = 0, to = 0] = edges.slice(2 * i, 2 * i + 2)
    const span = readings.slice(
      countLeading(readings, ({ t }) => t < from),
      countLeading(readings, ({ t }) => t <= to),
    )
    if ((span[0]?.t ?? 0) > from) span.unshift(readingAt(from))
    if ((span.at(-1)?.t ?? to) < to) span.push(readingAt(to))
    return span
  })
}

/** Some loggers open a segment for every point, which marks no pause. */
function markedSpans({ spans, own }: Activity) {
  const single = spans.filter(({ length }) => length === 1).length
  return !own && single > Math.max(2, spans.length / 2) ? [spans.flat()] : spans
}

/** The spans between the pauses that an activity marks, each with its times in order. */
export async function orderedSpans(activity: Activity, checkpoint: Checkpoint) {
  const spans: Reading[][] = []
  for (const readings of markedSpans(activity))
    for (const part of await inStep(readings, checkpoint))
      for (const span of cutAtPauses(await withoutCachedPositions(part, checkpoint), activity))
        if (span.length) spans.push(span)
  return spans
}
