import { readPermission } from '../device/permissions'
import { KEEPS_STEP_HISTORY, stepsDuring, watchSteps } from '../device/steps'
import type { Recorder } from './recorder'

let stopWatching: (() => void) | undefined

/** Brings the run's step count up to date, or stops counting if there is no run. */
export async function countSteps(recorder: Recorder) {
  const id = recorder.status()?.id
  // Without this check, asking for steps would put up the system's prompt.
  const allowed = id && (await readPermission('motion')) === 'granted'
  const isSameRun = () => recorder.status()?.id === id
  if (!isSameRun()) return
  if (!allowed) {
    stopWatching?.()
    stopWatching = undefined
  } else if (KEEPS_STEP_HISTORY) {
    const count = await stepsDuring(recorder.activeSpans()).catch(() => null)
    if (count !== null && isSameRun()) recorder.setSteps(count)
  } else {
    // One subscription for the whole run: a new one would lose the counter's baseline.
    stopWatching ??= watchSteps(recorder.addSteps)
  }
}
