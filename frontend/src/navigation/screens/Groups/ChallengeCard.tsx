import { progressIn } from '@relaxed/core/challengeProgress'
import { isOpen } from '@relaxed/core/challenges'
import type { Challenge } from '@relaxed/core/schemas/group'
import { useTranslation } from 'react-i18next'
import { AppText } from '../../../components/AppText'
import { Card } from '../../../components/Card'
import { ConfirmButton } from '../../../components/ConfirmButton'
import { ProgressBar } from '../../../components/ProgressBar'
import { formatDay, formatNumber } from '../../../locales/format'
import { endChallenge } from '../../../stores/groupsActions'
import { useProfile } from '../../../stores/profile'

export function ChallengeCard({ challenge, canEnd }: { challenge: Challenge; canEnd: boolean }) {
  const { t } = useTranslation()
  const { units } = useProfile()
  const { id, groupId, title, metric, state, startsOn, endsOn, endedOn } = challenge
  const { total, target } = progressIn(units, challenge)
  const dates = `${formatDay(startsOn, 'dated')} – ${formatDay(endsOn, 'dated')}`
  return (
    <Card>
      <AppText variant="strong">{title}</AppText>
      <ProgressBar share={total / target} />
      <AppText>
        {t(`groups.challenge.total.${metric}`, {
          count: target,
          total: formatNumber(total, 3, 0),
          target: formatNumber(target, 3, 0),
          unit: units,
        })}
      </AppText>
      <AppText variant="small" tone="muted">
        {state === 'ended' && endedOn
          ? t('groups.challenge.endedOn', { day: formatDay(endedOn, 'dated') })
          : `${t(`groups.challenge.state.${state}`)} · ${dates}`}
      </AppText>
      {canEnd && isOpen(challenge) && (
        <ConfirmButton
          label={t('groups.challenge.end')}
          title={t('groups.challenge.endNamed', { title })}
          body={t('groups.challenge.endBody')}
          onConfirm={() => endChallenge(groupId, id)}
        />
      )}
    </Card>
  )
}
