import { nextCue, type Cue } from '@relaxed/core/cues/nextCue'
import { withLengthChanged, withTurnForgotten, type CueKind } from '@relaxed/core/cues/progress'
import { hasCues, outingLengthOf } from '@relaxed/core/cues/settings'
import { turnAt } from '@relaxed/core/cues/turns'
import { speak, stopSpeaking } from '../device/feedback/speech'
import { vibrate } from '../device/feedback/vibration'
import { phoneData } from '../storage/phoneData'
import type { Recorder } from './recorder'
import { spokenLine } from './spokenLine'

const TICK_MS = 1000
/** No rhythm has both jogs and rests, so they can share a number. */
const PULSES: Record<CueKind, number> = {
  warmUp: 1,
  justWalk: 1,
  walk: 1,
  walkNow: 1,
  lastWalk: 1,
  jog: 2,
  jogNow: 2,
  rest: 2,
  restNow: 2,
  turnHome: 3,
  closing: 4,
}

/** Gives a cue in the way that the runner chose. False if the voice could not be used. */
export async function playCue(cue: Cue, runId: string) {
  const { output } = phoneData.preferences.read()
  if (output !== 'voice') vibrate(PULSES[cue.kind])
  if (output === 'vibration') return true
  return speak(spokenLine(cue, runId))
}

export function setCuesMuted(runId: string, muted: boolean) {
  if (muted) stopSpeaking()
  const cues = phoneData.cues.read(runId)
  phoneData.cues.write({ ...cues, muted, progress: withTurnForgotten(cues.progress) })
}

function dueSecondsOf(kind: CueKind, seconds: number) {
  const settings = phoneData.preferences.read()
  if (kind === 'turnHome') return (settings.outingLength ?? 0) / 2
  return turnAt(settings, seconds)?.from ?? seconds
}

/** Gives cues while the recorder is recording, with or without a screen. */
export function connectCues(recorder: Recorder) {
  let timer: ReturnType<typeof setTimeout> | undefined
  let wasCueing = false
  let playing = Promise.resolve(true)
  let outingLength = outingLengthOf(phoneData.preferences.read())
  const activeSeconds = () => Math.floor(recorder.activeMs() / 1000)

  function giveDueCue(runId: string) {
    const cues = phoneData.cues.read(runId)
    // Read from the run, since a pause may have begun and ended with no process there to see it.
    const spans = recorder.activeSpans().length
    const progress = spans === cues.spans ? cues.progress : withTurnForgotten(cues.progress)
    const givenSeconds = activeSeconds()
    const cue = nextCue(phoneData.preferences.read(), progress, givenSeconds)
    if (!cue) return
    // A muted cue is spent but not counted, so the first one that is heard says how long it lasts.
    const { counts } = cues.muted ? progress : cue.progress
    phoneData.cues.write({ ...cues, spans, progress: { ...cue.progress, counts } })
    const [{ kind }, { muted }] = [cue, cues]
    const dueSeconds = dueSecondsOf(kind, givenSeconds)
    recorder.note({ type: 'cue', kind, dueSeconds, givenSeconds, muted })
    if (muted) return
    playing = playCue(cue, runId).catch(() => false)
    void playing.then((wasGiven) => wasGiven || recorder.note({ type: 'voiceFailed' }))
  }

  function check() {
    clearTimeout(timer)
    const status = recorder.status()
    const isCueing =
      status?.phase === 'recording' &&
      recorder.isTracking() &&
      hasCues(phoneData.preferences.read())
    if (wasCueing && !isCueing) stopSpeaking()
    wasCueing = isCueing
    if (!isCueing) return
    // Keeps time without a signal. A locked Android phone has only the fixes to wake it.
    timer = setTimeout(check, TICK_MS)
    giveDueCue(status.id)
  }

  function followSettings() {
    const [settings, status] = [phoneData.preferences.read(), recorder.status()]
    if (status && outingLengthOf(settings) !== outingLength) {
      const cues = phoneData.cues.read(status.id)
      const progress = withLengthChanged(cues.progress, settings, activeSeconds())
      phoneData.cues.write({ ...cues, progress })
    }
    outingLength = outingLengthOf(settings)
    check()
  }

  recorder.subscribe(check)
  phoneData.preferences.subscribe(followSettings)
  // The location task waits for this, since Android may end the app's code soon after it returns.
  return { whenCueEnds: () => playing }
}
