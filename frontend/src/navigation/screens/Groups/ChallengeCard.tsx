import type { Challenge } from '@relaxed/core/schemas/group'
import { useTranslation } from 'react-i18next'
import { Bar } from 'react-native-progress'
import { AppText } from '../../../components/AppText'
import { Card } from '../../../components/Card'
import { ConfirmButton } from '../../../components/ConfirmButton'
import { formatDay, formatNumber } from '../../../locales/format'
import { endChallenge } from '../../../services/groupService'
import { refreshGroup } from '../../../stores/groups'
import { usePalette } from '../../../theme'
import { useMetricUnit } from './useMetricUnit'

export function ChallengeCard({ challenge, canEnd }: { challenge: Challenge; canEnd: boolean }) {
  const { t } = useTranslation()
  const { green, divider } = usePalette()
  const { id, groupId, title, metric, total, target, state, startsOn, endsOn } = challenge
  const { unit, perUnit } = useMetricUnit()(metric)
  const write = (value: number) => formatNumber(value / perUnit, metric === 'distance' ? 1 : 0, 0)
  const isOpen = state === 'active' || state === 'upcoming'
  return (
    <Card>
      <AppText variant="strong">{title}</AppText>
      <Bar
        aria-hidden
        progress={Math.min(1, total / target)}
        width={null}
        height={10}
        borderRadius={5}
        borderWidth={0}
        animated={false}
        color={green}
        unfilledColor={divider}
      />
      <AppText>
        {t('groups.challenge.total', { total: write(total), target: write(target), unit })}
      </AppText>
      <AppText variant="small" tone="muted">
        {t(`groups.challenge.state.${state}`)} · {formatDay(startsOn, 'dated')} –{' '}
        {formatDay(endsOn, 'dated')}
      </AppText>
      {canEnd && isOpen && (
        <ConfirmButton
          label={t('groups.challenge.end')}
          body={t('groups.challenge.endBody')}
          onConfirm={() => endChallenge(groupId, id).then(() => refreshGroup(groupId))}
        />
      )}
    </Card>
  )
}
