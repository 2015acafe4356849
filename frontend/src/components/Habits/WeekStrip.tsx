import { daysOfWeek, type Day } from '@relaxed/core/calendar'
import { useTranslation } from 'react-i18next'
import { StyleSheet, Text, View } from 'react-native'
import { formatDay } from '../../locales/format'
import { CENTRED, RADIUS, usePalette } from '../../theme'

/** A day with a run gets a circle. The others are simply days. */
export function WeekStrip({ today, ranOn }: { today: Day; ranOn(day: Day): boolean }) {
  const { t } = useTranslation()
  const { green, card, accent, onAccent, text, muted } = usePalette()
  return (
    <View style={[styles.strip, { borderColor: green, backgroundColor: card }]}>
      {daysOfWeek(today).map((day) => {
        const ran = ranOn(day)
        const name = formatDay(day, 'weekday')
        return (
          <View
            key={day}
            accessible
            role="img"
            aria-label={ran ? t('home.ranOn', { day: name }) : name}
            style={[styles.day, ran && { backgroundColor: accent }]}
          >
            <Text
              maxFontSizeMultiplier={1.3}
              style={[styles.initial, { color: ran ? onAccent : day === today ? text : muted }]}
            >
              {formatDay(day, 'initial')}
            </Text>
            {day === today && (
              <View style={[styles.today, { backgroundColor: ran ? onAccent : green }]} />
            )}
          </View>
        )
      })}
    </View>
  )
}

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    padding: 10,
    borderWidth: 1.5,
    borderRadius: RADIUS,
  },
  day: { ...CENTRED, flexBasis: 40, flexShrink: 1, aspectRatio: 1, borderRadius: 20 },
  initial: { fontSize: 16, fontWeight: '600' },
  today: { position: 'absolute', bottom: 4, width: 4, height: 4, borderRadius: 2 },
})
