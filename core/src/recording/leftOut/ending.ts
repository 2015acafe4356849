import { countLeading } from '../../lists'
import { activeMsBetween, type Timeline } from '../../track/timeline'
import type { LiveRun } from '../liveRun'
import type { Stretch } from '../review/labels'
import type { Labelled } from '../review/review'
import { WALKING_CADENCE } from '../review/signs'

const REST_ENDS_RUN_MS = 5 * 60_000
const RUNNING_CADENCE = 3

/** Whether the pedometer shows walking from `since` to `end`, as on a treadmill or with no signal. */
export function keptStepping(run: LiveRun, { samples }: Labelled, since: number, end: number) {
  if (!run.steps.count) return false
  const index = countLeading(samples, ({ to }) => to <= since)
  const known = samples.slice(Math.max(0, index - 6), index).findLast(({ counted }) => counted)
  const { t, count } = known?.counted ?? { t: run.startedAt, count: 0 }
  const seconds = (from: number, to: number) => activeMsBetween(run, from, to) / 1000
  // A locked phone reports late, so steps that may have come before `since` prove nothing.
  const stepsSince = run.steps.count - count - RUNNING_CADENCE * seconds(t, since)
  return stepsSince >= WALKING_CADENCE * seconds(since, end)
}

/** The labels, and as a last rest any long time up to `end` with no usable fix. */
export function withLastSilence(run: LiveRun, { samples, stretches }: Labelled, end: number) {
  const from = samples.at(-1)?.to ?? Infinity
  const isSilent = from < end && activeMsBetween(run, from, end) >= REST_ENDS_RUN_MS
  if (!isSilent || stretches.at(-1)?.to === Infinity) return stretches
  return [...stretches, { kind: 'rest', from, to: Infinity } satisfies Stretch]
}

export interface OutingEnd {
  /** When the runner was last out on foot, with the clock going. */
  since: number
  ms: number
  /** How much of it was in a vehicle. Zero if it was all rest. */
  rideMs: number
}

/** Where the outing ended, if it leads through `leftOut` up to `end` as when Finish is forgotten. */
export function lastLeftOut(
  run: Timeline,
  leftOut: readonly Stretch[],
  end: number,
): OutingEnd | null {
  const msFrom = (from: number, to = end) => activeMsBetween(run, from, Math.min(to, end))
  let [since, rideMs] = [Infinity, 0]
  for (const { kind, from, to } of [...leftOut].reverse()) {
    if (to < since) break
    since = Math.max(from, run.startedAt)
    if (kind === 'ride') rideMs += msFrom(since, to)
  }
  if (since >= end) return null
  since = run.pauses.find(({ from, to }) => since > from && since <= to)?.from ?? since
  const ms = msFrom(since)
  return rideMs > 0 || ms >= REST_ENDS_RUN_MS ? { since, ms, rideMs } : null
}

/** The same for a recorded run, which is not over while the pedometer shows walking. */
export function endingOf(
  run: LiveRun,
  labelled: Labelled,
  leftOut: readonly Stretch[],
  end: number,
) {
  const ending = lastLeftOut(run, leftOut, end)
  return ending && (ending.rideMs > 0 || !keptStepping(run, labelled, ending.since, end))
    ? ending
    : null
}
