import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { AppText } from '../../../components/Basics/AppText'
import { IconButton } from '../../../components/Basics/IconButton'
import { ROW, TOUCH_TARGET, usePalette } from '../../../theme'
import { formatLength } from './words'

interface Props {
  name: string
  /** Seconds, shortest first. The value may lie between two of them. */
  lengths: readonly number[]
  value: number
  onChange(value: number): void
}

export function LengthStepper({ name, lengths, value, onChange }: Props) {
  const { t } = useTranslation()
  const { greenSoft } = usePalette()
  const shorter = lengths.findLast((length) => length < value)
  const longer = lengths.find((length) => length > value)
  function step(next: number | undefined, icon: 'remove' | 'add', label: string) {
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
        {step(shorter, 'remove', t('cues.shorter', { name }))}
        <AppText variant="strong" centred aria-live="polite" style={styles.value}>
          {formatLength(value)}
        </AppText>
        {step(longer, 'add', t('cues.longer', { name }))}
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  row: { ...ROW, flexWrap: 'wrap', gap: 8 },
  name: { flexGrow: 100, flexShrink: 1 },
  stepper: { ...ROW, flexGrow: 1, flexShrink: 1, borderRadius: TOUCH_TARGET / 2 },
  value: { flexGrow: 1, flexShrink: 1, minWidth: 96 },
  atEnd: { opacity: 0.3 },
})
