import { isUsable, metresBetween } from '../track/track'
import { endingOf, withLastSilence } from './leftOut/ending'
import type { Fix } from './fix'
import { phaseOf, type LiveRun, type Reminder } from './liveRun'
import type { OpenRun } from './openRun'
import { SAMPLE_MS } from './review/samples'

const RESUME_AFTER_M = 100
const STILL_OUT_AFTER_MS = { rest: 10 * 60_000, ride: 3 * 60_000 }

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
export function remindToFinish({ run, fixes, restored }: OpenRun, now: number) {
  if (restored || phaseOf(run) !== 'recording' || now - run.reviewedAt < SAMPLE_MS) return
  run.reviewedAt = now
  const labelled = fixes.labels()
  const ending = endingOf(run, labelled, withLastSilence(run, labelled, now), now)
  // The first minutes on foot are still labelled as the ride, so it must be moving now.
  const isRiding = now - labelled.briskAt <= 2 * SAMPLE_MS
  if (!ending) run.reminder = null
  else if (
    ending.ms >= STILL_OUT_AFTER_MS.rest ||
    (isRiding && ending.rideMs >= STILL_OUT_AFTER_MS.ride)
  )
    run.reminder ??= { kind: 'stillOut', given: false }
}

/** The reminder that is due, if it has yet to be given. */
export function takeReminder({ reminder }: LiveRun): Reminder | null {
  if (!reminder || reminder.given) return null
  reminder.given = true
  return reminder.kind
}
