import { hasCues, type CueSettings, type Lengths } from '@relaxed/core/cues/settings'
import { i18n } from '../../../locales/i18n'

/** A number stays on the same line as its unit. */
export function formatLength(length: number): string {
  const [minutes, seconds] = [Math.floor(length / 60), length % 60]
  return [
    minutes && i18n.t('run.minutes', { minutes }),
    seconds && i18n.t('cues.seconds', { seconds }),
  ]
    .filter(Boolean)
    .join(' ')
    .replace(/(\d) /g, '$1\u00a0')
}

export const describeTurns = ({ jog, walk }: Lengths) =>
  i18n.t('cues.rhythm.lengths', { jog: formatLength(jog), walk: formatLength(walk) })

/** What is chosen, in a few words. */
export function describeCues(settings: CueSettings): string {
  const { rhythm, turnHomeAfter } = settings
  if (!hasCues(settings)) return i18n.t('cues.line.off')
  const name = i18n.t(`cues.rhythm.${rhythm}`).toLowerCase()
  if (!turnHomeAfter) return i18n.t('cues.line.rhythm', { name })
  const length = formatLength(turnHomeAfter)
  return i18n.t(rhythm === 'none' ? 'cues.line.turnHome' : 'cues.line.both', { name, length })
}
