import { addDays } from '@relaxed/core/calendar'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { AppText } from '../../../components/Basics/AppText'
import { Hint } from '../../../components/Basics/Hint'
import { WeekStrip } from '../../../components/Habits/WeekStrip'
import { usePhase } from '../../../stores/run/liveRun'
import { useRunIndex } from '../../../stores/runs'
import { useToday } from '../../../stores/today'
import { GAP } from '../../../theme'

export function ThisWeek({ weeklyRuns, weekStreak }: { weeklyRuns: number; weekStreak: number }) {
  const { t } = useTranslation()
  const today = useToday()
  const runs = useRunIndex()
  const weekAgo = addDays(today, -7)
  const recent = runs.filter(({ day }) => day >= weekAgo)
  const hasBegun = Boolean(usePhase()) || runs.length > 0
  const noStreak = t(hasBegun ? 'home.freshWeek' : 'home.noStreak')
  return (
    <View style={styles.week}>
      <WeekStrip today={today} ranOn={(day) => recent.some((run) => run.day === day)} />
      <View style={styles.counts}>
        <AppText variant={weeklyRuns ? 'strong' : 'small'} tone={weeklyRuns ? 'text' : 'muted'}>
          {t('home.runsThisWeek', { count: weeklyRuns })}
        </AppText>
        <Hint>{weekStreak ? t('home.streak', { count: weekStreak }) : noStreak}</Hint>
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  week: { gap: 8 },
  counts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: GAP,
  },
})
