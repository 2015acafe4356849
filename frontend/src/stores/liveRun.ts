import type { FinishedRun } from '@relaxed/core/recording/readout'
import { create } from 'zustand'
import { whenInFront } from '../device/foreground'
import { finishFeedback, tapFeedback } from '../device/runCues'
import { phoneRecorder } from '../recording/phoneRecorder'
import type { Recorder, StartOutcome } from '../recording/recorder'
import { createSampleRun } from '../recording/sampleRun'
import { countSteps } from '../recording/stepCounting'
import { storedTimeOnly } from '../storage/device'
import { liveRunStorage } from '../storage/files'
import { storedRunDraft } from '../storage/runDraft'
import { useStoredValue } from './useStoredValue'
import { checkPermission, requestPermission } from './permissions'

let sample: Recorder | undefined

/** The phone's recorder, unless the sample run is playing. */
export const activeRecorder = () => sample ?? phoneRecorder()

interface LiveRunState {
  status: ReturnType<Recorder['status']>
  finished: FinishedRun | null
  isSample: boolean
}

/** Changes with the run's phase, not with each fix, so nothing renders in a pocket. */
export const useLiveRun = create<LiveRunState>(() => ({
  status: null,
  finished: null,
  isSample: false,
}))

export const usePhase = () => useLiveRun(({ status }) => status?.phase)

export const useTimeOnly = () => useStoredValue(storedTimeOnly)
export const setTimeOnly = storedTimeOnly.write

function publish() {
  const status = activeRecorder().status()
  const finished = activeRecorder().finishedRun()
  const unchanged = JSON.stringify(status) === JSON.stringify(useLiveRun.getState().status)
  if (finished || !unchanged) useLiveRun.setState({ status, finished, isSample: Boolean(sample) })
}

export function connectLiveRun() {
  publish()
  return phoneRecorder().subscribe(publish)
}

/** The runner is looking at the app. */
export async function attendRun() {
  await phoneRecorder().attend()
  await countSteps(phoneRecorder())
}

let starting: Promise<StartOutcome | 'needsLocation'> | undefined

async function askAndStart() {
  const before = await checkPermission('location')
  const canAsk = before === 'askable' || before === 'askedAtStart'
  if ((canAsk ? await requestPermission('location') : before) !== 'granted') return 'needsLocation'
  // Android refuses to start the service until its permission prompt has fully gone.
  await whenInFront()
  const outcome = await phoneRecorder().start()
  if (outcome === 'started') tapFeedback()
  void countSteps(phoneRecorder())
  return outcome
}

/** No run is created unless location can be used. A second tap joins the first. */
export const startRun = () => (starting ??= askAndStart().finally(() => (starting = undefined)))

export async function startSampleRun(note: string) {
  if (!createSampleRun || activeRecorder().status()) return
  const { recorder, play } = createSampleRun()
  sample = recorder
  recorder.subscribe(publish)
  storedRunDraft.update((draft) => ({ ...draft, note }))
  await play()
}

export function pauseRun() {
  activeRecorder().pause()
  tapFeedback()
}

export function resumeRun() {
  void activeRecorder().resume()
  tapFeedback()
}

export function finishRun() {
  void activeRecorder().finish()
  finishFeedback()
  void countSteps(phoneRecorder())
}

/** Forgets the run in progress, once it is saved or discarded. */
export function clearRun() {
  const recorder = activeRecorder()
  sample = undefined
  void recorder.clear()
  resetDraft()
  void countSteps(phoneRecorder())
}

/** A draft must never carry over, least of all its "Shared", to the next run. */
export function resetDraft() {
  if (!phoneRecorder().status()) liveRunStorage().empty()
  storedRunDraft.reload()
}
