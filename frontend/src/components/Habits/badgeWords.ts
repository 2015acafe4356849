import { BADGES, shownThreshold, type BadgeCode } from '@relaxed/core/habits/badges'
import type { Units } from '@relaxed/core/units/units'
import { i18n } from '../../locales/i18n'

/** A badge's name, what earns it and the same once it is done, in the runner's units. */
export function badgeWords(code: BadgeCode, units: Units) {
  const badge = BADGES.find((other) => other.code === code) ?? BADGES[0]
  const kind = code === 'firstRun' ? 'first' : badge.rule
  const blanks = { amount: shownThreshold(badge, units), unit: i18n.t(`badges.unit.${units}`) }
  return {
    title: i18n.t(`badges.title.${code}`),
    about: i18n.t(`badges.about.${kind}`, blanks),
    done: i18n.t(`badges.done.${kind}`, blanks),
  }
}
