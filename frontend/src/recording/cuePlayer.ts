import {
  lineFor,
  nextCue,
  withTurnForgotten,
  withTurnHomeMoved,
  type CueKind,
} from '@relaxed/core/cues/nextCue'
import { hasCues } from '@relaxed/core/cues/settings'
import { speak, stopSpeaking } from '../device/speech'
import { vibrate } from '../device/vibration'
import { i18n } from '../locales/i18n'
import { readRunCues, writeRunCues } from '../storage/cues'
import { storedCueSettings } from '../storage/preferences'
import type { Recorder } from './recorder'

const TICK_MS = 1000
const PULSES: Record<CueKind, number> = {
  warmUp: 1,
  walk: 1,
  walkNow: 1,
  jog: 2,
  jogNow: 2,
  turnHome: 3,
}

let playing = Promise.resolve(true)

/** The location task waits for this, since Android may end the app's code soon after it returns. */
export const whenCueEnds = () => playing

/** Gives a cue in the way that the runner chose. False if the voice could not be used. */
export async function playCue(kind: CueKind, runId: string, count: number) {
  const { output } = storedCueSettings.read()
  if (output !== 'voice') vibrate(PULSES[kind])
  if (output === 'vibration') return true
  return speak(lineFor(i18n.t(`cues.lines.${kind}`, { returnObjects: true }), runId, count))
}

export function setCuesMuted(runId: string, muted: boolean) {
  if (muted) stopSpeaking()
  writeRunCues({ runId, muted, progress: withTurnForgotten(readRunCues(runId).progress) })
}

/** Gives cues while the recorder is recording, with or without a screen. */
export function connectCues(recorder: Recorder) {
  let timer: ReturnType<typeof setTimeout> | undefined
  let wasRecording = false
  let { turnHomeAfter } = storedCueSettings.read()
  const activeSeconds = () => Math.floor(recorder.activeMs() / 1000)

  function check() {
    clearTimeout(timer)
    const status = recorder.status()
    const isRecording = status?.phase === 'recording'
    if (wasRecording && !isRecording) stopSpeaking()
    wasRecording = isRecording
    if (!status) return

    const settings = storedCueSettings.read()
    const cues = readRunCues(status.id)
    if (status.phase === 'paused' && cues.progress.turn)
      writeRunCues({ ...cues, progress: withTurnForgotten(cues.progress) })
    if (!isRecording || !hasCues(settings)) return

    // Keeps time without a signal. A locked Android phone has only the fixes to wake it.
    timer = setTimeout(check, TICK_MS)
    const cue = nextCue(settings, cues.progress, activeSeconds())
    if (!cue) return
    writeRunCues({ ...cues, progress: cue.progress })
    if (!cues.muted) playing = playCue(cue.kind, status.id, cue.count).catch(() => false)
  }

  function followSettings() {
    const [settings, status] = [storedCueSettings.read(), recorder.status()]
    if (status && settings.turnHomeAfter !== turnHomeAfter) {
      const cues = readRunCues(status.id)
      writeRunCues({
        ...cues,
        progress: withTurnHomeMoved(cues.progress, settings, activeSeconds()),
      })
    }
    turnHomeAfter = settings.turnHomeAfter
    check()
  }

  recorder.subscribe(check)
  storedCueSettings.subscribe(followSettings)
}
