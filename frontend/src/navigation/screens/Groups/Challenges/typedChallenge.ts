import type { Day } from '@relaxed/core/calendar'
import { apiUnitsPer } from '@relaxed/core/groups/challengeProgress'
import { LIMITS } from '@relaxed/core/limits'
import {
  challengeDraftSchema,
  isCountable,
  LARGEST_TARGET,
  type ChallengeDraft,
} from '@relaxed/core/schemas/group'
import { readTypedNumber } from '@relaxed/core/units/typedNumber'
import type { Units } from '@relaxed/core/units/units'
import { textProblem } from '../../../../components/Form/fieldRules'
import { deviceTimeZone } from '../../../../device/locale'
import { formatNumber } from '../../../../locales/format'
import { i18n } from '../../../../locales/i18n'

/** What the form holds. Its target is text, in the reader's units. */
export type TypedChallenge = Omit<ChallengeDraft, 'id' | 'target' | 'timeZone'> & { target: string }

const decimalMark = () => formatNumber(0.5, 1).charAt(1)

export const draftOf = (typed: TypedChallenge, units: Units): ChallengeDraft => ({
  ...typed,
  title: typed.title.trim(),
  target: readTypedNumber(typed.target, decimalMark()) * apiUnitsPer(units, typed.metric),
  timeZone: deviceTimeZone(),
})

export const isSameChallenge = (a: ChallengeDraft, b: ChallengeDraft) =>
  (['title', 'metric', 'target', 'startsOn', 'endsOn'] as const).every(
    (name) => a[name] === b[name],
  )

/** Words for each field that needs putting right, in the form library's shape. */
export function challengeProblems(typed: TypedChallenge, units: Units, today: Day) {
  const { t } = i18n
  const draft = draftOf(typed, units)
  const rules = challengeDraftSchema.shape
  const breaks = (name: keyof TypedChallenge) => !rules[name].safeParse(draft[name]).success
  const max = Math.floor(LARGEST_TARGET / apiUnitsPer(units, draft.metric))
  const fields = {
    title: textProblem(rules.title, LIMITS.challengeTitle, draft.title),
    target:
      (breaks('target') && t('groups.challenge.targetInvalid', { max })) ||
      (!isCountable(draft) && t('groups.challenge.targetWhole')),
    startsOn: breaks('startsOn') && t('groups.challenge.dateInvalid'),
    endsOn:
      (breaks('endsOn') && t('groups.challenge.dateInvalid')) ||
      (draft.endsOn < draft.startsOn && t('groups.challenge.endsTooSoon')) ||
      (draft.endsOn < today && t('groups.challenge.endsInPast')),
  }
  const found = Object.entries(fields).filter(([, problem]) => problem)
  return found.length ? { fields: Object.fromEntries(found) } : undefined
}
