import { formatDuration, formatPace, type Units } from '@relaxed/core/units/units'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native'
import { fontSize } from '../../device/screen/textScale'
import { distanceIn, formatNumber } from '../../locales/format'
import { useProfile } from '../../stores/profile'
import { AppText } from '../Basics/AppText'
import { Hint } from '../Basics/Hint'

const pace = (value: number, units: Units) => [formatPace(value, units), `/${units}`]

/** Each gives a figure's text and its unit. */
const WRITERS = {
  distance: (value: number, units: Units) => [distanceIn(units, value), units],
  time: (value: number) => [formatDuration(value)],
  currentPace: pace,
  averagePace: pace,
  calories: (value: number) => [formatNumber(value), 'kcal'],
  steps: (value: number) => [formatNumber(value)],
}

export type Figure = keyof typeof WRITERS

/** `value` is in metres, seconds or seconds a kilometre. Null shows a dash. */
function useFigureWords(name: Figure, value: number | null) {
  const { t } = useTranslation()
  const { units } = useProfile()
  const label = t(`run.figures.${name}`)
  const [text = '—', unit = ''] = value === null ? [] : WRITERS[name](value, units)
  const spoken = value === null ? t('run.figures.none') : `${text} ${unit}`.trim()
  return { label, text, unit, spoken: `${label}: ${spoken}` }
}

/** A lesser figure as a few words: "217 kcal (estimate)". */
export function FigureLine({
  name,
  value,
}: {
  name: 'averagePace' | 'calories' | 'steps'
  value: number | null
}) {
  const { t } = useTranslation()
  const { text, unit, spoken } = useFigureWords(name, value)
  return (
    <View accessible role="group" aria-label={spoken} style={styles.line}>
      <AppText tone="muted" style={styles.label}>
        <AppText variant="small" testID={`figure-${name}`} style={styles.strong}>
          {text}
        </AppText>
        {unit && ` ${unit}`} {t(`run.figures.after.${name}`)}
      </AppText>
    </View>
  )
}

interface Props {
  name: Figure
  value: number | null
  large?: boolean
  style?: StyleProp<ViewStyle>
}

/** A figure over its label. */
export function FigureText({ name, value, large, style }: Props) {
  const { label, text, unit, spoken } = useFigureWords(name, value)
  return (
    <View accessible role="group" aria-label={spoken} style={style}>
      <View style={styles.value}>
        <AppText
          variant={large ? 'figure' : 'subtitle'}
          testID={`figure-${name}`}
          style={styles.number}
        >
          {text}
        </AppText>
        <Hint>{unit}</Hint>
      </View>
      <AppText tone="muted" style={styles.label}>
        {label}
      </AppText>
    </View>
  )
}

const styles = StyleSheet.create({
  value: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 3 },
  line: { maxWidth: '100%' },
  strong: { fontWeight: '700' },
  number: { fontVariant: ['tabular-nums'] },
  label: { fontSize: fontSize(13), lineHeight: fontSize(17) },
})
