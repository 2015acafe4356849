import { stopAll } from '@relaxed/core/emitter'
import type { FinishedRun } from '@relaxed/core/recording/finishedRun'
import { create } from 'zustand'
import { finishFeedback, tapFeedback } from '../../device/feedback/runFeedback'
import { isInFront, whenInFront } from '../../device/screen/foreground'
import { phoneRecorder, restartStepCounting } from '../../recording/phoneRecorder'
import type { Recorder, StartOutcome } from '../../recording/recorder'
import { createSampleRun } from '../../recording/sampleRun'
import { joinCalls } from '../../services/joinCalls'
import { services } from '../../services/phoneServices'
import { forgetRun, previewAgain, recoverFinishedRun } from '../../services/runs/finishedRun'
import { presetVisibility } from '../../services/runs/newRunSharing'
import { checkPermission, requestPermission, usePermissions } from '../permissions'

export { TRACKS_WHILE_LOCKED } from '../../device/sensors/locationUpdates'

interface LiveRunState {
  status: ReturnType<Recorder['status']>
  finished: FinishedRun | null
  /** The sample run's recorder, while that is playing. */
  sample: Recorder | null
}

/** Changes with the run's phase, not with each fix, so nothing renders in a pocket. */
export const useLiveRun = create<LiveRunState>(() => ({
  status: null,
  finished: null,
  sample: null,
}))

/** The phone's recorder, unless the sample run is playing. */
export const activeRecorder = () => useLiveRun.getState().sample ?? phoneRecorder()

export const usePhase = () => useLiveRun(({ status }) => status?.phase)
export const useIsSample = () => useLiveRun(({ sample }) => sample !== null)

/** Reviewing a longer run holds the screen for a moment, so its live line is drawn first. */
const LONG_RUN = { ms: 3600_000, drawnWithinMs: 100 }

function publish({ isLineDrawn = false } = {}) {
  const status = activeRecorder().status()
  const { status: shown, finished: reviewed } = useLiveRun.getState()
  const hasJustFinished = status?.phase === 'finished' && shown && !reviewed
  if (hasJustFinished && !isLineDrawn && activeRecorder().activeMs() > LONG_RUN.ms) {
    useLiveRun.setState({ status })
    return void setTimeout(() => publish({ isLineDrawn: true }), LONG_RUN.drawnWithinMs)
  }
  const finished = activeRecorder().finishedRun()
  if (finished) previewAgain(services, activeRecorder())
  const unchanged = JSON.stringify(status) === JSON.stringify(shown)
  if (finished || !unchanged) useLiveRun.setState({ status, finished })
}

/** Ties the run to newly mounted screens. Gives the way to undo it. */
export function connectLiveRun() {
  const recorder = phoneRecorder()
  recoverFinishedRun(services, recorder)
  restartStepCounting()
  publish()
  return stopAll([
    recorder.subscribe(() => publish()),
    // Android delivers nothing after location is switched back on, until it is asked again.
    usePermissions.subscribe((now, before) => {
      if (now.location === 'granted' && before.location === 'servicesOff' && isInFront())
        void recorder.setInFront(true)
    }),
  ])
}

async function askAndStart(): Promise<StartOutcome | 'needsLocation'> {
  const before = await checkPermission('location')
  // Even if it reads as blocked: so does a prompt that was only dismissed, on Android.
  const shouldAsk = before !== 'granted' && before !== 'servicesOff'
  if ((shouldAsk ? await requestPermission('location') : before) !== 'granted')
    return 'needsLocation'
  // Android refuses to start the service until its permission prompt has fully gone.
  await whenInFront()
  const outcome = await phoneRecorder().start()
  if (outcome === 'started') {
    presetVisibility(services)
    tapFeedback()
  }
  return outcome
}

/** No run is created unless location can be used. A second tap joins the first. */
export const startRun = joinCalls(askAndStart)

export async function startSampleRun(note: string) {
  if (!createSampleRun || activeRecorder().status()) return
  const { recorder, play } = createSampleRun()
  useLiveRun.setState({ sample: recorder })
  recorder.subscribe(() => publish())
  services.draft.update((draft) => ({ ...draft, note }))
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
}

/** Forgets the run in progress, once it is saved or discarded. */
export function clearRun() {
  const recorder = activeRecorder()
  if (useLiveRun.getState().sample) useLiveRun.setState({ sample: null })
  forgetRun(services, recorder)
}
