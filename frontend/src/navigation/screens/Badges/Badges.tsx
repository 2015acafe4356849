import { badgeProgress, BADGES, nextBadges } from '@relaxed/core/habits/badges'
import { useMemo } from 'react'
import { useTranslation } from 'react-i18next'
import { AppText } from '../../../components/Basics/AppText'
import { CardGrid } from '../../../components/Layout/CardGrid'
import { NewBadges } from '../../../components/Habits/NewBadges'
import { Page } from '../../../components/Layout/Page'
import { Section } from '../../../components/Layout/Section'
import { RestoreNotice } from '../../../components/Account/RestoreNotice'
import { useEarnedBadges } from '../../../stores/badges'
import { useRunIndex } from '../../../stores/runs'
import { useIsRestoring } from '../../../stores/sync'
import { useToday } from '../../../stores/today'
import { EarnedBadgeCard, NextBadgeCard } from './BadgeCard'

export function Badges() {
  const { t } = useTranslation()
  const earned = useEarnedBadges()
  const [runs, today] = [useRunIndex(), useToday()]
  const progress = useMemo(() => badgeProgress(runs, today), [runs, today])
  // Until a new phone has the account's runs, any progress would be false.
  const next = useIsRestoring() ? [] : nextBadges(earned.map(({ badgeCode }) => badgeCode))
  return (
    <Page>
      <RestoreNotice />
      <NewBadges />
      <AppText tone="muted">{t('badges.intro')}</AppText>
      {earned.length > 0 && (
        <CardGrid>
          {BADGES.map((badge) => {
            const { earnedAt } = earned.find(({ badgeCode }) => badgeCode === badge.code) ?? {}
            return earnedAt && <EarnedBadgeCard key={badge.code} {...{ badge, earnedAt }} />
          })}
        </CardGrid>
      )}
      {next.length > 0 && (
        <Section title={t('badges.next')}>
          <CardGrid>
            {next.map((badge) => (
              <NextBadgeCard key={badge.code} badge={badge} reached={progress[badge.rule]} />
            ))}
          </CardGrid>
        </Section>
      )}
    </Page>
  )
}
