import { monotonicNow } from '../device/clock'
import { isInFront } from '../device/screen/foreground'
import { readPermission } from '../device/sensors/permissions'
import { KEEPS_STEP_HISTORY, stepsDuring, watchSteps } from '../device/sensors/steps'
import type { Recorder } from './recorder'

const COUNT_EVERY_MS = { inFront: 5000, behind: 20_000 }

async function lookUpSteps(recorder: Recorder, id: string) {
  async function lookUp(until?: number) {
    const count = await stepsDuring(recorder.activeSpans(until))
    if (recorder.status()?.id === id) recorder.setSteps(count, until)
  }
  await lookUp()
  // A run that is offered shorter than it was recorded has a count of its own.
  const finished = recorder.finishedRun()
  if (finished?.leftOut.some(({ endsRun }) => endsRun)) await lookUp(Date.parse(finished.endedAt))
}

/** Keeps the recorder's step count up to date from the phone's pedometer. */
export function createStepCounter(recorder: Recorder) {
  let stopWatching: (() => void) | undefined
  let last: { state: string; at: number } | undefined

  function stop() {
    stopWatching?.()
    stopWatching = undefined
  }

  async function count() {
    const id = recorder.status()?.id
    // Without this check, asking for steps would put up the system's prompt.
    const allowed = id && (await readPermission('motion')) === 'granted'
    if (recorder.status()?.id !== id) return
    if (!allowed) stop()
    else if (KEEPS_STEP_HISTORY) await lookUpSteps(recorder, id)
    // One subscription for the whole run: a new one would lose the counter's baseline.
    else stopWatching ??= watchSteps(recorder.addSteps)
  }

  /** Counts when the run has changed phase, and otherwise every few seconds. */
  function countIfDue() {
    const status = recorder.status()
    const place = isInFront() ? 'inFront' : 'behind'
    const state = `${status?.id} ${status?.phase} ${place}`
    if (state === last?.state && monotonicNow() - last.at < COUNT_EVERY_MS[place]) return
    last = { state, at: monotonicNow() }
    // A pedometer that fails leaves a dash, and is asked again next time.
    count().catch(() => {})
  }

  /** A swipe-away ends Android's listening without a word, so new screens subscribe again. */
  function restart() {
    stop()
    last = undefined
    countIfDue()
  }

  return { countIfDue, restart }
}

export type StepCounter = ReturnType<typeof createStepCounter>
