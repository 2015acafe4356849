import { readPermission } from '../device/sensors/permissions'
import {
  scheduleNotCounting,
  showNotCounting,
  withdrawNotCounting,
  type NotCounting,
} from '../device/feedback/runFeedback'
import { oneAtATime } from '../device/oneAtATime'
import type { Recorder } from './recorder'

/** Each look that finds it counting moves a system alarm, so looks are kept this far apart. */
const LOOK_EVERY_MS = 30_000
/** Since the last look that found it counting. The recorder takes half a minute to be sure. */
const SAY_AFTER_MS = 90_000
/** Leaves room for one more look, so that the system speaks only when the app could not. */
const SYSTEM_SAYS_AFTER_MS = 135_000

/**
 * Says once that distance is not being counted. With no fixes Android runs no timers, and iOS
 * suspends the app, so the line is always scheduled with the system, and put off while all is well.
 */
export function watchCounting(recorder: Recorder) {
  /** The active span being watched. Undefined at first: an earlier process may have left a line. */
  let watched: string | null | undefined
  let lookedAt = 0
  /** Null once the line has been given, or is an earlier process's to give. */
  let countedAt: number | null = null
  let locationIsOff = false
  const inTurn = oneAtATime()

  function putOff() {
    const now = (countedAt = lookedAt = Date.now())
    void inTurn(() => scheduleNotCounting(now + SYSTEM_SAYS_AFTER_MS))
  }

  function sayOnce(why: NotCounting) {
    if (countedAt !== null && Date.now() - countedAt < SYSTEM_SAYS_AFTER_MS)
      void inTurn(() => showNotCounting(why))
    countedAt = null
  }

  async function checkLocation() {
    if (!watched) return
    locationIsOff = (await readPermission('location').catch(() => 'granted')) !== 'granted'
    if (watched && locationIsOff) sayOnce('locationOff')
  }

  function look() {
    lookedAt = Date.now()
    // A ride has a reminder of its own.
    if (recorder.notCounting() !== 'poorSignal' && !locationIsOff) return putOff()
    if (lookedAt - (countedAt ?? lookedAt) >= SAY_AFTER_MS) sayOnce('noSignal')
    void checkLocation()
  }

  function update() {
    const status = recorder.status()
    const isGoing = status?.phase === 'recording' && recorder.isTracking()
    const before = watched
    watched = isGoing ? `${status.id} ${recorder.activeSpans().length}` : null
    const hasChanged = watched !== before
    if (hasChanged) locationIsOff = false
    if (!watched && hasChanged) void inTurn(withdrawNotCounting)
    if (!watched) return
    if (hasChanged && before !== undefined) putOff()
    else if (Math.abs(Date.now() - lookedAt) >= LOOK_EVERY_MS) look()
  }

  recorder.subscribe(update)
  update()
  return { checkLocation }
}
