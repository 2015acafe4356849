import { isWayHome, turnAt } from '@relaxed/core/cues/turns'
import { createRunNotification, type RunContent } from '../device/notifications/runNotification'
import { i18n } from '../locales/i18n'
import { phoneData } from '../storage/phoneData'
import type { Recorder } from './recorder'

function turnWords(seconds: number) {
  const settings = phoneData.preferences.read()
  const turn = turnAt(settings, seconds)
  return [
    turn && i18n.t(`cues.turn.${turn.kind}`),
    isWayHome(settings, seconds) && i18n.t('cues.turnHint.turnHome'),
  ]
}

/** Null while location is off, since a button in a pocket cannot turn it on. */
function contentOf(recorder: Recorder): RunContent | null {
  const status = recorder.status()
  if (!status || !recorder.isTracking()) return null
  const paused = status.phase === 'paused'
  const seconds = Math.floor(recorder.activeMs() / 1000)
  const count = Math.floor(seconds / 60)
  const timeOut = count
    ? i18n.t('recording.lockScreen.minutesOut', { count })
    : i18n.t('recording.lockScreen.justOut')
  return {
    title: i18n.t(`recording.lockScreen.${paused ? 'paused' : 'going'}`),
    body: [timeOut, ...(paused ? [] : turnWords(seconds))].filter(Boolean).join(' · '),
    button: paused ? 'resume' : 'pause',
    stamp: `${status.id} ${recorder.activeSpans().length}`,
  }
}

/** Keeps the run's notification true and its button working, with or without a screen. */
export function connectLockScreen(recorder: Recorder) {
  const notification = createRunNotification()
  // Unknown at first, as an earlier process may have left one showing.
  let shown: string | undefined

  function update() {
    const content = contentOf(recorder)
    if (JSON.stringify(content) === shown) return
    shown = JSON.stringify(content)
    notification.show(content)
  }

  notification.onPress((button, stamp) => {
    const present = contentOf(recorder)
    // iOS removes a notification that is pressed, and a stale one needs replacing.
    shown = undefined
    if (present?.button === button && present.stamp === stamp) void recorder[present.button]()
    update()
  })
  recorder.subscribe(update)
  phoneData.preferences.subscribe(update)
  update()
}
