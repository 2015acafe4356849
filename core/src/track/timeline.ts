import type { Pause } from '../schemas/run'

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

/** The stretches between the pauses, up to `end`. */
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
