import type { Day } from '@relaxed/core/calendar'
import { useTranslation } from 'react-i18next'
import { StyleSheet, Text, View } from 'react-native'
import { Tappable } from '../../../components/Basics/Tappable'
import { formatDay } from '../../../locales/format'
import { CENTRED, circle, TOUCH_TARGET, usePalette } from '../../../theme'

interface Props {
  day: Day
  isToday: boolean
  isChosen: boolean
  /** Given for a day with a run, which gets a circle. The others are simply days. */
  onPress?(): void
}

export function CalendarDay({ day, isToday, isChosen, onPress }: Props) {
  const { t } = useTranslation()
  const { accent, onAccent, green, muted, text } = usePalette()
  const face = (
    <View
      style={[
        styles.circle,
        onPress && { backgroundColor: accent },
        isChosen && { borderWidth: 3, borderColor: text },
      ]}
    >
      <Text
        maxFontSizeMultiplier={1.3}
        style={[styles.number, onPress ? [styles.out, { color: onAccent }] : { color: muted }]}
      >
        {Number(day.slice(-2))}
      </Text>
      {isToday && <View style={[styles.today, { backgroundColor: onPress ? onAccent : green }]} />}
    </View>
  )
  if (!onPress)
    return (
      <View aria-hidden style={styles.cell}>
        {face}
      </View>
    )
  return (
    <Tappable
      role="checkbox"
      aria-checked={isChosen}
      aria-label={t('yourMap.calendar.dayOut', { day: formatDay(day, 'long') })}
      onPress={onPress}
      style={styles.cell}
    >
      {face}
    </Tappable>
  )
}

const styles = StyleSheet.create({
  cell: { ...CENTRED, flex: 1, height: TOUCH_TARGET },
  circle: circle(38),
  number: { fontSize: 15, fontVariant: ['tabular-nums'] },
  out: { fontWeight: '700' },
  today: { position: 'absolute', bottom: 3, width: 4, height: 4, borderRadius: 2 },
})
