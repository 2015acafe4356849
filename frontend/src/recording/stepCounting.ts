import { monotonicNow } from '../device/clock'
import { isInFront } from '../device/screen/foreground'
import { readPermission } from '../device/sensors/permissions'
import { KEEPS_STEP_HISTORY, stepsDuring, watchSteps } from '../device/sensors/steps'
import type { Recorder } from './recorder'

const COUNT_EVERY_MS = { inFront: 5000, behind: 20_000 }

let stopWatching: (() => void) | undefined
let lastCount = { state: '', at: 0 }

function stopCounting() {
  stopWatching?.()
  stopWatching = undefined
}

async function lookUpSteps(recorder: Recorder, id: string) {
  const finished = recorder.finishedRun()
  // A run that is offered shorter than it was recorded has a count of its own.
  const isCutShort = finished?.leftOut.some(({ endsRun }) => endsRun)
  const ends = finished && isCutShort ? [undefined, Date.parse(finished.endedAt)] : [undefined]
  for (const until of ends) {
    const count = await stepsDuring(recorder.activeSpans(until))
    if (recorder.status()?.id === id) recorder.setSteps(count, until)
  }
}

async function countSteps(recorder: Recorder) {
  const id = recorder.status()?.id
  // Without this check, asking for steps would put up the system's prompt.
  const allowed = id && (await readPermission('motion')) === 'granted'
  if (recorder.status()?.id !== id) return
  if (!allowed) stopCounting()
  else if (KEEPS_STEP_HISTORY) await lookUpSteps(recorder, id)
  // One subscription for the whole run: a new one would lose the counter's baseline.
  else stopWatching ??= watchSteps(recorder.addSteps)
}

/** Brings the count up to date when the run has changed phase, and otherwise every few seconds. */
export async function countStepsIfDue(recorder: Recorder) {
  const status = recorder.status()
  const place = isInFront() ? 'inFront' : 'behind'
  const state = `${status?.id} ${status?.phase} ${place}`
  if (state === lastCount.state && monotonicNow() - lastCount.at < COUNT_EVERY_MS[place]) return
  lastCount = { state, at: monotonicNow() }
  // A pedometer that fails leaves a dash, and is asked again next time.
  await countSteps(recorder).catch(() => {})
}

/** A swipe-away ends Android's listening without a word, so new screens subscribe again. */
export function restartStepCounting(recorder: Recorder) {
  stopCounting()
  lastCount = { state: '', at: 0 }
  return countStepsIfDue(recorder)
}
