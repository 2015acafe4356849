import { hasCues, patternOf, type CueSettings } from '@relaxed/core/cues/settings'
import { i18n } from '../../../locales/i18n'

/** A number stays on the same line as its unit. */
export function formatLength(length: number): string {
  const [minutes, seconds] = length === 90 ? [0, 90] : [Math.floor(length / 60), length % 60]
  return [
    minutes && i18n.t('run.minutes', { minutes }),
    seconds && i18n.t('cues.seconds', { seconds }),
  ]
    .filter(Boolean)
    .join(' ')
    .replace(/(\d) /g, '$1\u00a0')
}

/** What a rhythm alternates with walking, if anything. */
export const besidesWalking = (settings: CueSettings) =>
  patternOf(settings)?.round.flatMap(({ kind }) => (kind === 'walk' ? [] : kind))[0]

/** What a rhythm is made of, in a few words. */
export function describeRhythm(settings: CueSettings) {
  const { rhythm } = settings
  if (rhythm === 'none' || rhythm === 'walking' || rhythm === 'byFeel')
    return i18n.t(`cues.about.${rhythm}`)
  const [first, second] = patternOf(settings)?.round.map(({ length }) => formatLength(length)) ?? []
  return i18n.t(`cues.about.${besidesWalking(settings) ?? 'jog'}`, { first, second })
}

/** What is chosen, in a few words. */
export function describeCues(settings: CueSettings): string {
  const { rhythm, outingLength } = settings
  if (!hasCues(settings)) return i18n.t('cues.line.off')
  const name = i18n.t(`cues.rhythm.${rhythm}`).toLowerCase()
  return outingLength
    ? i18n.t('cues.line.withLength', { name, length: formatLength(outingLength) })
    : i18n.t('cues.line.open', { name })
}
