import { progressIn } from '@relaxed/core/groups/challengeProgress'
import type { Challenge } from '@relaxed/core/schemas/group'
import { useTranslation } from 'react-i18next'
import { formatNumber } from '../../../../locales/format'
import { useProfile } from '../../../../stores/profile'

/** A challenge's total for its bar, and in words. Once the target is reached, the total stands alone. */
export function useProgress(challenge: Challenge) {
  const { t } = useTranslation()
  const { units } = useProfile()
  const { total, target } = progressIn(units, challenge)
  const isReached = total >= target
  return {
    share: total / target,
    words: t(`groups.challenge.${isReached ? 'reached' : 'total'}.${challenge.metric}`, {
      count: isReached ? total : target,
      total: formatNumber(total, 3, 0),
      target: formatNumber(target, 3, 0),
      unit: units,
    }),
  }
}
