import { z } from 'zod'
import { pauseSchema } from '../schemas/run'
import { activeMsAt } from '../timeline'
import { fixFilterSchema, newFixFilter } from './fixFilter'
import { SIGNAL_GAP_MS } from './gate'
import { newRunClock, runClockSchema } from './runClock'

export const ABANDONED_AFTER_MS = 6 * 3600_000
/** A recorder that comes back sooner than this carries on as if it had never gone. */
const REVIVAL_MS = 5 * 60_000

export const liveRunSchema = z.object({
  id: z.string(),
  timeZone: z.string(),
  startedAt: z.number(),
  pauses: z.array(pauseSchema),
  pausedAt: z.number().nullable(),
  finishedAt: z.number().nullable(),
  /** When the runner last started, paused, resumed or looked at the run. */
  attendedAt: z.number(),
  abandoned: z.boolean(),
  /** Found dead and paused, with location off. */
  interrupted: z.boolean(),
  /** Whether this pause has had its one reminder. */
  reminded: z.boolean(),
  /** The latest fix of any quality, or the latest Start or Resume. */
  heard: z.object({ t: z.number(), accuracyM: z.number().nullable() }),
  longestSilenceMs: z.number(),
  clock: runClockSchema,
  filter: fixFilterSchema,
  /** The active span that the filter is working in. */
  filterSpan: z.int(),
  steps: z.object({
    count: z.number().nullable(),
    countedAt: z.number(),
    countedAtM: z.number(),
    incomplete: z.boolean(),
  }),
})

/** Everything about the run in progress but its points. It stays small, and is stored whole. */
export type LiveRun = z.infer<typeof liveRunSchema>

export type Phase = 'recording' | 'paused' | 'finished'

export function newLiveRun(id: string, now: number, timeZone: string): LiveRun {
  return {
    id,
    timeZone,
    startedAt: now,
    pauses: [],
    pausedAt: null,
    finishedAt: null,
    attendedAt: now,
    abandoned: false,
    interrupted: false,
    reminded: false,
    heard: { t: now, accuracyM: null },
    longestSilenceMs: 0,
    clock: newRunClock(now),
    filter: newFixFilter(),
    filterSpan: 0,
    steps: { count: null, countedAt: now, countedAtM: 0, incomplete: false },
  }
}

export function phaseOf(run: LiveRun): Phase {
  if (run.finishedAt !== null) return 'finished'
  return run.pausedAt === null ? 'recording' : 'paused'
}

/** Location stays on through a pause, since it cannot be started again from a pocket. */
export function needsLocation(run: LiveRun): boolean {
  return run.finishedAt === null && !run.interrupted
}

/** When the run's clock stopped, or `now` while it is going. */
export const clockEnd = (run: LiveRun, now: number) =>
  Math.min(now, run.finishedAt ?? run.pausedAt ?? now)

export const activeMs = (run: LiveRun, now: number) => activeMsAt(run, clockEnd(run, now))

/** Notes that the receiver was working at `t`, and how long it had been silent. */
export function hear(run: LiveRun, t: number, accuracyM: number | null) {
  if (t < run.heard.t) return
  const silenceMs = activeMs(run, t) - activeMs(run, run.heard.t)
  run.longestSilenceMs = Math.max(run.longestSilenceMs, silenceMs)
  run.heard = { t, accuracyM }
}

export function pause(run: LiveRun, now: number) {
  if (phaseOf(run) === 'recording')
    Object.assign(run, { pausedAt: now, attendedAt: now, reminded: false })
}

export function resume(run: LiveRun, now: number) {
  if (run.pausedAt === null || run.finishedAt !== null) return
  run.pauses.push({ from: run.pausedAt, to: now })
  Object.assign(run, { pausedAt: null, attendedAt: now, interrupted: false })
  // Silence is counted from here, and a signal that was fresh stays so.
  hear(run, now, now - run.heard.t > SIGNAL_GAP_MS ? null : run.heard.accuracyM)
}

export function finish(run: LiveRun, now: number) {
  run.finishedAt ??= run.pausedAt ?? now
}

/** Ends a run that nobody came back to, at its last movement. */
export function abandon(run: LiveRun, lastMovedAt: number) {
  run.pauses = run.pauses.filter(({ to }) => to <= lastMovedAt)
  Object.assign(run, { finishedAt: lastMovedAt, abandoned: true })
}

const wasDeadUntil = (run: LiveRun, t: number) => needsLocation(run) && t - run.heard.t > REVIVAL_MS

/** The system restarted a dead recorder, whose first fix is dated `t`. Dead time is left out. */
export function revive(run: LiveRun, t: number) {
  if (run.pausedAt === null && wasDeadUntil(run, t)) run.pauses.push({ from: run.heard.t, to: t })
}

/** The runner opened the app after its process had died. A run long dead waits for their choice. */
export function reopen(run: LiveRun, now: number) {
  if (!wasDeadUntil(run, now)) return
  run.pausedAt ??= run.heard.t
  run.interrupted = true
}
