import type { Pause } from '../schemas/pause'
import type { Run } from '../schemas/run'

/** In epoch milliseconds. */
export interface Interval {
  from: number
  to: number
}

/** When a run's clock was going, in epoch milliseconds. */
export interface Timeline {
  startedAt: number
  pauses: readonly Pause[]
}

export function activeMsAt({ startedAt, pauses }: Timeline, t: number): number {
  const pausedMs = pauses.reduce(
    (sum, { from, to }) => sum + Math.max(0, Math.min(to, t) - from),
    0,
  )
  return Math.max(0, t - startedAt - pausedMs)
}

export const activeMsBetween = (timeline: Timeline, from: number, to: number) =>
  activeMsAt(timeline, to) - activeMsAt(timeline, from)

export const timelineOf = ({ startedAt, pauses }: Pick<Run, 'startedAt' | 'pauses'>): Timeline => ({
  startedAt: Date.parse(startedAt),
  pauses,
})

/** The clock that ran during these spans, and was paused between them. */
export const timelineThrough = (spans: readonly Interval[]) => ({
  startedAt: spans[0]?.from ?? 0,
  pauses: spans.slice(1).map(({ from }, i) => ({ from: spans[i]?.to ?? from, to: from })),
})

/** From the first of some points to the last. */
export const intervalAcross = (points: readonly { t: number }[]): Interval => ({
  from: points[0]?.t ?? 0,
  to: points.at(-1)?.t ?? 0,
})

/** The times of a run that ends at `end`, as they are stored. */
export const timesUntil = (timeline: Timeline, end: number) => ({
  startedAt: new Date(timeline.startedAt).toISOString(),
  endedAt: new Date(end).toISOString(),
  activeSeconds: Math.floor(activeMsAt(timeline, end) / 1000),
  pauses: [...timeline.pauses],
})

/** The spans between the pauses, up to `end`. */
export function activeSpans({ startedAt, pauses }: Timeline, end: number) {
  const starts = [startedAt, ...pauses.map(({ to }) => to)]
  return starts
    .map((from, i) => ({ from, to: Math.min(pauses[i]?.from ?? end, end) }))
    .filter(({ from }) => from <= end)
}

/** Which active span holds `t`, counting from zero. Null before the start and inside a pause. */
export function spanAt({ startedAt, pauses }: Timeline, t: number): number | null {
  const span = pauses.findLastIndex(({ to }) => to <= t) + 1
  return t >= startedAt && t <= (pauses[span]?.from ?? Infinity) ? span : null
}
