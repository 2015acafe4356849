import { addDays, daysOfWeek, weekNumber, type Day } from '@relaxed/core/calendar'
import { useMemo, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, Text, View } from 'react-native'
import { AppText } from '../../../components/Basics/AppText'
import { IconButton } from '../../../components/Basics/IconButton'
import { formatDay } from '../../../locales/format'
import type { RunEntry } from '../../../stores/savedRun'
import { ROW, TOUCH_TARGET, usePalette } from '../../../theme'
import { CalendarDay } from './CalendarDay'

const WEEKS = 4

interface Props {
  index: readonly RunEntry[]
  today: Day
  chosen: Day | undefined
  onChoose(day: Day): void
}

/** Four weeks at a time, each page ending on a week with a run, so that no page is empty. */
export function DaysOutCalendar({ index, today, chosen, onChoose }: Props) {
  const { t } = useTranslation()
  const { muted } = usePalette()
  // The latest day out on each of the pages that were turned back to.
  const [turnedTo, setTurnedTo] = useState<Day[]>([])
  const latest = turnedTo.at(-1) ?? index[0]?.day ?? today
  // Someone who has only just begun is not shown the weeks before that.
  const weeksSinceFirst =
    weekNumber(index[0]?.day ?? today) - weekNumber(index.at(-1)?.day ?? today)
  const count = Math.max(1, Math.min(WEEKS, weeksSinceFirst + 1))
  const weeks = useMemo(
    () => Array.from({ length: count }, (_, i) => daysOfWeek(addDays(latest, 7 * (i + 1 - count)))),
    [latest, count],
  )
  const [from = latest, to = latest] = [weeks[0]?.[0], weeks.at(-1)?.at(-1)]
  const daysOut = new Set(index.filter(({ day }) => day >= from && day <= to).map(({ day }) => day))
  const earlier = index.find(({ day }) => day < from)?.day

  return (
    <View role="group" aria-label={t('yourMap.calendar.title')} style={styles.calendar}>
      <View style={styles.head}>
        <View style={styles.turn}>
          {earlier && (
            <IconButton
              icon="chevron-back"
              label={t('yourMap.calendar.earlier')}
              onPress={() => setTurnedTo([...turnedTo, earlier])}
            />
          )}
        </View>
        <AppText variant="strong" centred aria-live="polite" style={styles.range}>
          {formatDay(from, 'dayAndMonth')} – {formatDay(to, 'dated')}
        </AppText>
        <View style={styles.turn}>
          {turnedTo.length > 0 && (
            <IconButton
              icon="chevron-forward"
              label={t('yourMap.calendar.later')}
              onPress={() => setTurnedTo(turnedTo.slice(0, -1))}
            />
          )}
        </View>
      </View>
      <View aria-hidden style={styles.week}>
        {weeks[0]?.map((day) => (
          <Text key={day} maxFontSizeMultiplier={1.3} style={[styles.initial, { color: muted }]}>
            {formatDay(day, 'initial')}
          </Text>
        ))}
      </View>
      {weeks.map((week) => (
        <View key={week[0]} style={styles.week}>
          {week.map((day) => (
            <CalendarDay
              key={day}
              day={day}
              isToday={day === today}
              isChosen={day === chosen}
              onPress={daysOut.has(day) ? () => onChoose(day) : undefined}
            />
          ))}
        </View>
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  calendar: { width: '100%', maxWidth: 366, alignSelf: 'center' },
  head: ROW,
  turn: { width: TOUCH_TARGET, height: TOUCH_TARGET },
  range: { flex: 1 },
  week: { flexDirection: 'row' },
  initial: { flex: 1, textAlign: 'center', fontSize: 12, fontWeight: '600' },
})
