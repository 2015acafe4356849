import { badgeProgress } from '@relaxed/core/badges'
import { addDays, daysBetween } from '@relaxed/core/calendar'
import { useMemo } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import { AppText } from '../../../components/AppText'
import { Card } from '../../../components/Card'
import { Landscape } from '../../../components/Landscape'
import { Notice } from '../../../components/Notice'
import { Page } from '../../../components/Page'
import { WeekStrip } from '../../../components/WeekStrip'
import { useTextScale } from '../../../device/textScale'
import { dailyMessage } from '../../../stores/dailyMessage'
import { useOnboarding } from '../../../stores/profile'
import { useRunIndex } from '../../../stores/runs'
import { useToday } from '../../../stores/today'
import { GAP } from '../../../theme'
import { FirstRunCard } from './FirstRunCard'
import { SampleRunButton } from './SampleRunButton'
import { StartCard } from './StartCard'

const WELCOME_BACK_AFTER_DAYS = 14

export function Home() {
  const { t } = useTranslation()
  const today = useToday()
  const weekAgo = addDays(today, -7)
  const runs = useRunIndex()
  const { weeklyRuns, weekStreak } = useMemo(() => badgeProgress(runs, today), [runs, today])
  const { firstRunCardDismissed } = useOnboarding()
  const [latest] = runs
  const recent = runs.filter(({ day }) => day >= weekAgo)
  const roomy = useWindowDimensions().height / useTextScale() > 640
  const emptyText = !latest && (
    <AppText variant="strong" centred>
      {t('home.empty')}
    </AppText>
  )
  const footer = (
    <>
      {roomy && emptyText}
      <StartCard roomy={roomy} />
    </>
  )
  return (
    <Page footer={footer}>
      {!roomy && emptyText}
      <WeekStrip today={today} ranOn={(day) => recent.some((run) => run.day === day)} />
      <View style={styles.week}>
        <AppText variant="strong">{t('home.runsThisWeek', { count: weeklyRuns })}</AppText>
        <AppText variant="small" tone="muted">
          {weekStreak ? t('home.streak', { count: weekStreak }) : t('home.noStreak')}
        </AppText>
      </View>
      {latest && daysBetween(latest.day, today) >= WELCOME_BACK_AFTER_DAYS && (
        <Notice icon="sunny-outline" text={t('home.welcomeBack')} />
      )}
      <SampleRunButton />
      {!latest && !firstRunCardDismissed && <FirstRunCard />}
      <Card flush>
        {(latest || firstRunCardDismissed) && <Landscape square height={170} />}
        <View style={styles.message}>
          <AppText variant="small" tone="muted">
            {t('home.today')}
          </AppText>
          <AppText variant="subtitle">{dailyMessage(today)}</AppText>
        </View>
      </Card>
    </Page>
  )
}

const styles = StyleSheet.create({
  week: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: GAP,
    marginTop: -6,
  },
  message: { padding: GAP, gap: 2 },
})
