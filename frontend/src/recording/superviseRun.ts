import { isInFront, onAppStateChange } from '../device/screen/foreground'
import { REVIVES_IN_BACKGROUND } from '../device/sensors/locationUpdates'
import { dismissReminder, showReminder } from '../device/feedback/runFeedback'
import { oneAtATime } from '../device/oneAtATime'
import type { Recorder } from './recorder'
import type { StepCounter } from './stepCounting'

// Android runs no timers in the background, so there its deliveries of fixes are the only clock.
const CHECK_EVERY_MS = { inFront: 1000, behind: 30_000 }

/**
 * The one subscriber that looks after a run, with or without a screen: it drives the step count,
 * the reminders, and the checks for silent updates and the six-hour stop.
 */
export function superviseRun(recorder: Recorder, steps: StepCounter) {
  let timer: ReturnType<typeof setInterval> | undefined
  let timerMs: number | null = null
  // An earlier process may have left one showing.
  let mayShowReminder = true
  const inTurn = oneAtATime()

  function scheduleChecks() {
    const isOpen = (recorder.status()?.phase ?? 'finished') !== 'finished'
    const everyMs = isOpen ? CHECK_EVERY_MS[isInFront() ? 'inFront' : 'behind'] : null
    if (everyMs === timerMs) return
    clearInterval(timer)
    timerMs = everyMs
    if (everyMs) timer = setInterval(check, everyMs)
  }

  function updateReminder() {
    const due = recorder.takeReminder()
    if (due) {
      mayShowReminder = true
      void inTurn(() => showReminder(due))
    } else if (mayShowReminder && !recorder.status()?.reminder) {
      mayShowReminder = false
      void inTurn(dismissReminder)
    }
  }

  function update() {
    scheduleChecks()
    updateReminder()
    steps.countIfDue()
  }

  function check() {
    void recorder.check()
    update()
  }

  function followAppState() {
    void recorder.setInFront(isInFront())
    check()
  }

  // Fixes queued during the launch arrive before the app counts as in front. They must not
  // resume a run that has long been dead, when it is the runner who has opened the app.
  if (!REVIVES_IN_BACKGROUND) void recorder.setInFront(true)
  recorder.subscribe(update)
  onAppStateChange(followAppState)
  followAppState()
}
