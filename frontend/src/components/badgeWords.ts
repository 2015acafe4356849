import { BADGES, shownThreshold, type BadgeCode } from '@relaxed/core/badges'
import type { Units } from '@relaxed/core/units'
import { i18n } from '../locales/i18n'

/** A badge's name and what earns it, in the runner's units. */
export function badgeWords(code: BadgeCode, units: Units) {
  const badge = BADGES.find((other) => other.code === code) ?? BADGES[0]
  const blanks = { amount: shownThreshold(badge, units), unit: i18n.t(`badges.unit.${units}`) }
  return {
    title:
      badge.rule === 'totalKm'
        ? `${blanks.amount} ${blanks.unit}`
        : i18n.t(`badges.title.${badge.code}`),
    done: i18n.t(`badges.done.${code === 'firstRun' ? 'first' : badge.rule}`, blanks),
  }
}
