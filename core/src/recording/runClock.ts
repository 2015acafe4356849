import { z } from 'zod'
import type { RawFix } from './fix'

/** A fresh fix and the phone's clock differ by less than this when both are right. */
const AGREEMENT_MS = 2000
/** Power saving holds fixes back for minutes, but never steadily for this long. */
const MAX_DELAY_MS = 10 * 60_000

export const runClockSchema = z.object({
  /** Added to the phone's clock, to undo each time it was set back. */
  shiftMs: z.number(),
  readAt: z.number(),
  /** Added to a fix's time, when the receiver's clock is not the phone's. */
  skewMs: z.number(),
  /** The first of a row of deliveries that were misdated by the same amount. */
  suspect: z.object({ t: z.number(), lagMs: z.number() }).nullable(),
})

/** A run's own time, which never goes backwards. */
export type RunClock = z.infer<typeof runClockSchema>

export const newRunClock = (now: number): RunClock => ({
  shiftMs: 0,
  readAt: now,
  skewMs: 0,
  suspect: null,
})

export function readClock(clock: RunClock, phoneNow: number): number {
  clock.shiftMs = Math.max(clock.shiftMs, clock.readAt - phoneNow)
  return (clock.readAt = phoneNow + clock.shiftMs)
}

// One misdated fix is cached or corrupt. Several that keep step with the phone show a skew.
function learnSkew(clock: RunClock, newest: number, startedAt: number) {
  const lagMs = clock.readAt - clock.shiftMs - newest
  if (Math.abs(lagMs) <= AGREEMENT_MS) clock.skewMs = 0
  const ageMs = lagMs - clock.skewMs
  const oldestMs = Math.min(MAX_DELAY_MS, clock.readAt - startedAt + AGREEMENT_MS)
  const { suspect } = clock
  if (ageMs >= -AGREEMENT_MS && ageMs <= oldestMs) clock.suspect = null
  else if (!suspect || Math.abs(lagMs - suspect.lagMs) > AGREEMENT_MS / 2)
    clock.suspect = { t: newest, lagMs }
  else if (newest - suspect.t >= AGREEMENT_MS) clock.skewMs = Math.min(lagMs, suspect.lagMs)
}

/** Dates a delivery by the run's clock, just read, and drops fixes from the future. */
export function dateFixes<T extends RawFix>(clock: RunClock, fixes: T[], startedAt: number): T[] {
  const dated = fixes.filter(({ t }) => Number.isFinite(t))
  if (!dated.length) return []
  learnSkew(
    clock,
    dated.reduce((newest, { t }) => Math.max(newest, t), -Infinity),
    startedAt,
  )
  return dated
    .map((fix) => ({ ...fix, t: Math.round(fix.t + clock.skewMs + clock.shiftMs) }))
    .filter(({ t }) => t <= clock.readAt + AGREEMENT_MS)
    .map((fix) => ({ ...fix, t: Math.min(fix.t, clock.readAt) }))
}
