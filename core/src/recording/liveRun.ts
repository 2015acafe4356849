import { z } from 'zod'
import { pauseSchema } from '../schemas/pause'
import { activeMsAt } from '../track/timeline'
import { newRunClock, runClockSchema } from './runClock'

const ABANDONED_AFTER_MS = 6 * 3600_000
/** A recorder that comes back sooner than this carries on as if it had never gone. */
const REVIVAL_MS = 5 * 60_000

const reminderSchema = z.enum(['resume', 'stillOut'])
export type Reminder = z.infer<typeof reminderSchema>

export const liveRunSchema = z.object({
  id: z.string(),
  timeZone: z.string(),
  startedAt: z.number(),
  pauses: z.array(pauseSchema),
  pausedAt: z.number().nullable(),
  finishedAt: z.number().nullable(),
  /** When the runner last pressed a button or had the app in front. */
  usedAt: z.number(),
  /** When the recorder was last known to be running, with or without fixes. */
  aliveAt: z.number(),
  abandoned: z.boolean(),
  /** Set when the runner opened the app to a dead run, by what it was doing when it died. */
  diedWhile: z.enum(['recording', 'paused']).nullable(),
  /** The latest fix of any quality. One from a pause leaves no position here. */
  lastFix: z.object({ t: z.number(), accuracyM: z.number() }).nullable(),
  reminder: z.object({ kind: reminderSchema, given: z.boolean() }).nullable(),
  /** When the run was last looked over for a forgotten Finish. */
  reviewedAt: z.number(),
  clock: runClockSchema,
  steps: z.object({
    count: z.number().nullable(),
    countedAt: z.number(),
    /** Long waits between reports, in which the counter may not have been counting. */
    waits: z.array(z.object({ from: z.number(), to: z.number(), count: z.number() })),
    /** The count that the phone's history gave for an earlier end. */
    earlier: z.object({ t: z.number(), count: z.number() }).nullable(),
    /** The phone's clock has been set, so its history of steps no longer lines up with the run. */
    misdated: z.boolean().optional(),
  }),
})

/** Everything about the run in progress but its fixes. It stays small, and is stored whole. */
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
    usedAt: now,
    aliveAt: now,
    abandoned: false,
    diedWhile: null,
    lastFix: null,
    reminder: null,
    reviewedAt: now,
    clock: newRunClock(now),
    steps: { count: null, countedAt: now, waits: [], earlier: null },
  }
}

export function phaseOf(run: LiveRun): Phase {
  if (run.finishedAt !== null) return 'finished'
  return run.pausedAt === null ? 'recording' : 'paused'
}

/** Location stays on through a pause, since it cannot be started again from a pocket. */
export const needsLocation = (run: LiveRun) => run.finishedAt === null && run.diedWhile === null

/** When the run's clock stopped, or `now` while it is going. */
export const clockEnd = (run: LiveRun, now: number) =>
  Math.min(now, run.finishedAt ?? run.pausedAt ?? now)

export const activeMs = (run: LiveRun, now: number) => activeMsAt(run, clockEnd(run, now))

/** The latest Start or Resume. */
export const resumedAt = (run: LiveRun) => run.pauses.at(-1)?.to ?? run.startedAt

/** Since when a fix has been awaited. */
export const silentSince = (run: LiveRun) => Math.max(run.lastFix?.t ?? 0, resumedAt(run))

export function pause(run: LiveRun, now: number) {
  if (phaseOf(run) !== 'recording') return
  run.pausedAt = run.usedAt = now
  run.reminder = null
}

export function resume(run: LiveRun, now: number) {
  if (run.pausedAt === null || run.finishedAt !== null) return
  run.pauses.push({ from: run.pausedAt, to: now })
  run.usedAt = run.aliveAt = now
  run.pausedAt = run.diedWhile = run.reminder = null
}

export function finish(run: LiveRun, now: number) {
  run.finishedAt ??= run.pausedAt ?? now
  run.reminder = null
}

export function abandonIfLeft(run: LiveRun, now: number) {
  if (run.finishedAt !== null || now - run.usedAt < ABANDONED_AFTER_MS) return
  finish(run, run.aliveAt)
  run.abandoned = true
}

export const wasDeadUntil = (run: LiveRun, t: number) =>
  needsLocation(run) && t - run.aliveAt > REVIVAL_MS

/** The system restarted a dead recorder, and a fix dated `t` has come. Dead time is left out. */
export function revive(run: LiveRun, t: number) {
  if (run.pausedAt === null && wasDeadUntil(run, t)) run.pauses.push({ from: run.aliveAt, to: t })
  run.aliveAt = Math.max(run.aliveAt, t)
}

/** The runner opened the app after its process had died. A run long dead waits for their choice. */
export function reopen(run: LiveRun, now: number) {
  if (!wasDeadUntil(run, now)) return
  run.diedWhile = run.pausedAt === null ? 'recording' : 'paused'
  run.pausedAt ??= silentSince(run)
  run.reminder = null
}
