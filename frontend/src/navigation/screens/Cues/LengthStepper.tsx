import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { AppText } from '../../../components/AppText'
import { IconButton } from '../../../components/IconButton'
import { TOUCH_TARGET, usePalette } from '../../../theme'
import { formatLength } from './words'

interface Props<T> {
  name: string
  /** Seconds, shortest first. Null is off. */
  lengths: readonly T[]
  value: T
  onChange(value: T): void
}

export function LengthStepper<T extends number | null>({
  name,
  lengths,
  value,
  onChange,
}: Props<T>) {
  const { t } = useTranslation()
  const { greenSoft } = usePalette()
  function step(by: number, icon: 'remove' | 'add', label: string) {
    const next = lengths[lengths.indexOf(value) + by]
    return (
      <View style={next === undefined && styles.atEnd}>
        <IconButton
          icon={icon}
          label={label}
          onPress={() => next === undefined || onChange(next)}
        />
      </View>
    )
  }
  return (
    <View role="group" aria-label={name} style={styles.row}>
      <AppText variant="strong" style={styles.name}>
        {name}
      </AppText>
      <View style={[styles.stepper, { backgroundColor: greenSoft }]}>
        {step(-1, 'remove', t('cues.shorter', { name }))}
        <AppText variant="strong" centred aria-live="polite" style={styles.value}>
          {value === null ? t('cues.turnHome.off') : formatLength(value)}
        </AppText>
        {step(1, 'add', t('cues.longer', { name }))}
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 8 },
  name: { flexGrow: 100, flexShrink: 1 },
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    flexGrow: 1,
    flexShrink: 1,
    borderRadius: TOUCH_TARGET / 2,
  },
  value: { flexGrow: 1, flexShrink: 1, minWidth: 96 },
  atEnd: { opacity: 0.3 },
})
