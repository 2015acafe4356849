import { badgeProgress, BADGES } from '@relaxed/core/badges'
import { useMemo } from 'react'
import { useTranslation } from 'react-i18next'
import { AppText } from '../../../components/AppText'
import { CardGrid } from '../../../components/CardGrid'
import { NewBadges } from '../../../components/NewBadges'
import { Page } from '../../../components/Page'
import { RestoreNotice } from '../../../components/Sync/RestoreNotice'
import { useEarnedBadges } from '../../../stores/badges'
import { useRunIndex } from '../../../stores/runs'
import { useIsRestoring } from '../../../stores/sync'
import { useToday } from '../../../stores/today'
import { BadgeCard } from './BadgeCard'

export function Badges() {
  const { t } = useTranslation()
  const earnedBadges = useEarnedBadges()
  const [runs, today] = [useRunIndex(), useToday()]
  const progress = useMemo(() => badgeProgress(runs, today), [runs, today])
  const isRestoring = useIsRestoring()
  return (
    <Page>
      <RestoreNotice />
      <NewBadges />
      <AppText tone="muted">{t('badges.intro')}</AppText>
      <CardGrid>
        {BADGES.map((badge) => (
          <BadgeCard
            key={badge.code}
            badge={badge}
            earned={earnedBadges.some(({ badgeCode }) => badgeCode === badge.code)}
            reached={isRestoring ? undefined : progress[badge.rule]}
          />
        ))}
      </CardGrid>
    </Page>
  )
}
