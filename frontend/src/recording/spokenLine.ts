import { lineFor, type Cue } from '@relaxed/core/cues/nextCue'
import { i18n } from '../locales/i18n'

/** As someone would say it: to a quarter of a minute at first, and then to a half. */
function spokenLength(seconds: number) {
  if (seconds <= 45) return i18n.t('cues.lasts.seconds', { seconds: Math.round(seconds / 15) * 15 })
  const minutes = Math.round(seconds / 30) / 2
  const count = Math.floor(minutes)
  return i18n.t(minutes === count ? 'cues.lasts.minutes' : 'cues.lasts.andAHalf', { count })
}

/** The words of a cue, in the app's language. */
export function spokenLine({ kind, count, lasts }: Cue, runId: string) {
  const line = lineFor(i18n.t(`cues.lines.${kind}`, { returnObjects: true }), runId, count)
  return lasts ? `${line} ${spokenLength(lasts)}` : line
}
