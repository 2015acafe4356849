import { z } from 'zod'
import { isPlausibleSpeed, metresBetween } from '../track/track'
import { SIGNAL_GAP_MS, type Fix } from './fix'

/** Two clocks that are both right differ by less than this. */
const AGREEMENT_MS = 2000
/** Power saving holds fixes back, and lets the phone sleep, for minutes but seldom this long. */
const MAX_DELAY_MS = 10 * 60_000
/** How long the next fixes have to show that a leap was real time after all. */
const DOUBT_MS = 30_000

export const runClockSchema = z.object({
  /** Added to the phone's clock, to undo each time it was set. */
  shiftMs: z.number(),
  readAt: z.number(),
  /** Added to a fix's time, which may follow the phone's clock or the satellites'. */
  fixShiftMs: z.number(),
  /** The first of a row of deliveries that were misdated by the same amount. */
  suspect: z.object({ t: z.number(), lagMs: z.number() }).nullable(),
  /** A leap forward that has just been taken for the clock being set. */
  leap: z.object({ ms: z.number(), at: z.number() }).nullable(),
})

/** A run's own time: the time that has really passed, as far as can be told. It never goes back. */
export type RunClock = z.infer<typeof runClockSchema>

export const newRunClock = (now: number): RunClock => ({
  shiftMs: 0,
  readAt: now,
  fixShiftMs: 0,
  suspect: null,
  leap: null,
})

/** What else is known of the time since the clock was last read. */
export interface Elapsed {
  /** By the monotonic clock, which stops while the phone sleeps. */
  monotonicMs: number | null
  /** The app was in front throughout, so the phone cannot have slept. */
  awake: boolean
  /** Fixes were coming in at the last reading. */
  receiving: boolean
  /** The time on a new fix that has just been delivered. */
  fixTime: number | null
}

/** How much of the time that the phone's clock shows as passed never did. */
function setForwardBy(clock: RunClock, passedMs: number, elapsed: Elapsed): number {
  const { monotonicMs, awake, receiving, fixTime } = elapsed
  const leapMs = passedMs - (monotonicMs ?? 0)
  if (leapMs < -AGREEMENT_MS || (leapMs > AGREEMENT_MS && awake && monotonicMs !== null))
    return leapMs
  if (passedMs < 0) return passedMs
  const isPutRight = clock.shiftMs > DOUBT_MS && leapMs >= 0.9 * clock.shiftMs
  if (isPutRight) return Math.min(leapMs, clock.shiftMs)

  const byFixMs = fixTime === null ? null : fixTime + clock.fixShiftMs - clock.readAt
  const realMs = [monotonicMs, byFixMs].find((ms) => ms !== null && Math.abs(ms) <= SIGNAL_GAP_MS)
  if (!receiving || typeof realMs !== 'number' || passedMs < MAX_DELAY_MS) return 0
  clock.leap = { ms: passedMs - Math.max(0, realMs), at: clock.readAt }
  return clock.leap.ms
}

export function readClock(clock: RunClock, phoneNow: number, elapsed: Elapsed): number {
  if (clock.leap && clock.readAt - clock.leap.at > DOUBT_MS) clock.leap = null
  const errorMs = setForwardBy(clock, phoneNow + clock.shiftMs - clock.readAt, elapsed)
  clock.shiftMs -= Math.round(errorMs)
  return (clock.readAt = Math.max(clock.readAt, phoneNow + clock.shiftMs))
}

const ageOf = (clock: RunClock, t: number, shiftMs = clock.fixShiftMs) => clock.readAt - t - shiftMs
const isFresh = (ageMs: number) => ageMs >= -AGREEMENT_MS && ageMs <= SIGNAL_GAP_MS

/** After a leap, a fix from the future must be beside the last one, or the time really passed. */
function checkLeap(clock: RunClock, fixes: readonly Fix[], last: Fix | undefined) {
  const early = fixes.find(({ t }) => ageOf(clock, t) < -AGREEMENT_MS)
  if (!clock.leap || !early || !last) return
  const metres = metresBetween(last, early) - last.accuracyM - early.accuracyM
  const followsOn = isPlausibleSpeed(metres, clock.readAt - last.t)
  if (followsOn && isFresh(ageOf(clock, early.t, clock.shiftMs))) return
  clock.shiftMs += clock.leap.ms
  clock.readAt += clock.leap.ms
  clock.leap = null
}

// One misdated fix is cached or corrupt. Several that keep step with the phone show an offset.
function learnFixShift(clock: RunClock, newest: number, startedAt: number) {
  if (!isFresh(ageOf(clock, newest)) && isFresh(ageOf(clock, newest, clock.shiftMs)))
    clock.fixShiftMs = clock.shiftMs
  const [ageMs, lagMs] = [ageOf(clock, newest), ageOf(clock, newest, 0)]
  const oldestMs = Math.min(MAX_DELAY_MS, clock.readAt - startedAt + AGREEMENT_MS)
  const { suspect } = clock
  if (ageMs >= -AGREEMENT_MS && ageMs <= oldestMs) clock.suspect = null
  else if (!suspect || Math.abs(lagMs - suspect.lagMs) > AGREEMENT_MS / 2)
    clock.suspect = { t: newest, lagMs }
  else if (newest - suspect.t >= AGREEMENT_MS) clock.fixShiftMs = Math.min(lagMs, suspect.lagMs)
}

/** Dates a delivery, oldest first, by the run's clock, and drops fixes from the future. */
export function dateFixes(
  clock: RunClock,
  fixes: readonly Fix[],
  startedAt: number,
  last: Fix | undefined,
): Fix[] {
  const newest = fixes.at(-1)
  if (!newest) return []
  checkLeap(clock, fixes, last)
  learnFixShift(clock, newest.t, startedAt)
  return fixes
    .filter(({ t }) => ageOf(clock, t) >= -AGREEMENT_MS)
    .map((fix) => ({ ...fix, t: Math.min(Math.round(fix.t + clock.fixShiftMs), clock.readAt) }))
}
