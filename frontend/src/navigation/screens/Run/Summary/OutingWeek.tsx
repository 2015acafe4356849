import { daysOfWeek, type Day } from '@relaxed/core/calendar'
import { useEffect } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, Text, View } from 'react-native'
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withSpring,
} from 'react-native-reanimated'
import { REVEAL_MS } from '../../../../components/Route/useReveal'
import { formatDay } from '../../../../locales/format'
import { useRunIndex } from '../../../../stores/runs'
import { circle, usePalette } from '../../../../theme'

const SIZE = 24

/** The run's week in small. Its day fills in once the route has drawn itself. */
export function OutingWeek({ day: runDay }: { day: Day }) {
  const { t } = useTranslation()
  const { accent, onAccent, text, muted } = usePalette()
  const index = useRunIndex()
  const week = daysOfWeek(runDay)
  const daysOut = week.filter((day) => day === runDay || index.some((run) => run.day === day))
  const filled = useSharedValue(0)
  useEffect(
    () => filled.set(withDelay(REVEAL_MS, withSpring(1, { duration: 700, dampingRatio: 0.5 }))),
    [filled],
  )
  const filling = useAnimatedStyle(() => ({ transform: [{ scale: filled.get() }] }))
  const days = daysOut.map((day) => formatDay(day, 'weekday')).join(', ')
  const initialOf = (day: Day, color: string) => (
    <Text allowFontScaling={false} style={[styles.initial, { color }]}>
      {formatDay(day, 'initial')}
    </Text>
  )
  return (
    <View accessible role="img" aria-label={t('run.summary.week', { days })} style={styles.week}>
      {week.map((day) => (
        <View key={day} style={styles.day}>
          {initialOf(day, day === runDay ? text : muted)}
          {daysOut.includes(day) && (
            <Animated.View
              testID={day === runDay ? 'day-filling' : undefined}
              style={[
                styles.day,
                styles.fill,
                { backgroundColor: accent },
                day === runDay && filling,
              ]}
            >
              {initialOf(day, onAccent)}
            </Animated.View>
          )}
        </View>
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  week: { flexDirection: 'row', gap: 2 },
  day: circle(SIZE),
  fill: { position: 'absolute' },
  initial: { fontSize: 12, fontWeight: '700' },
})
