import { metresBetween } from '../track'
import { idleAtEnd } from './ending'
import { isUsable, type Fix } from './fix'
import { phaseOf, type LiveRun, type Reminder } from './liveRun'
import type { OpenRun } from './openRun'

const RESUME_AFTER_M = 100
const STILL_OUT_AFTER_MS = { rest: 10 * 60_000, ride: 3 * 60_000 }
/** Reviewing is the costly part of a fix, so in a pocket it is done only this often. */
const REVIEW_EVERY_MS = 30_000

/** Makes one reminder due when the runner has moved on without pressing Resume. */
export function remindToResume(open: OpenRun, delivery: readonly Fix[]) {
  const { run } = open
  const fix = delivery.findLast(isUsable)
  if (phaseOf(run) !== 'paused') open.pausedNear = null
  else if (fix && fix.t > (run.pausedAt ?? Infinity)) {
    open.pausedNear ??= fix
    if (metresBetween(open.pausedNear, fix) > RESUME_AFTER_M)
      run.reminder ??= { kind: 'resume', given: false }
  }
}

/** Makes one reminder due when the outing seems to be over, and withdraws it if it goes on. */
export function remindToFinish({ run, review, restored }: OpenRun, now: number) {
  if (restored || phaseOf(run) !== 'recording' || now - run.reviewedAt < REVIEW_EVERY_MS) return
  run.reviewedAt = now
  const idle = idleAtEnd(run, review.result(), now)
  if (!idle) run.reminder = null
  else if (idle.ms >= STILL_OUT_AFTER_MS.rest || idle.rideMs >= STILL_OUT_AFTER_MS.ride)
    run.reminder ??= { kind: 'stillOut', given: false }
}

/** The reminder that is due, if it has yet to be given. */
export function takeReminder({ reminder }: LiveRun): Reminder | null {
  if (!reminder || reminder.given) return null
  reminder.given = true
  return reminder.kind
}
