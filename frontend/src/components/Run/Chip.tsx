import { StyleSheet, View } from 'react-native'
import { ROW, TOUCH_TARGET, usePalette } from '../../theme'
import { AppText } from '../Basics/AppText'
import { Icon, type IconName } from '../Basics/Icon'
import { Tappable } from '../Basics/Tappable'

interface Props {
  label: string
  checked?: boolean
  onPress(): void
  role?: 'checkbox' | 'radio' | 'button'
  icon?: IconName
  /** For screen readers, when the label needs its context. */
  spokenLabel?: string
  /** Shares out the width of its row. */
  stretch?: boolean
}

/** A small pill inside a full-sized target. */
export function Chip({
  label,
  checked,
  onPress,
  role = 'checkbox',
  icon,
  spokenLabel,
  stretch,
}: Props) {
  const { green, card, divider } = usePalette()
  const tone = checked ? 'onGreen' : 'text'
  const look = { backgroundColor: checked ? green : card, borderColor: checked ? green : divider }
  return (
    <Tappable
      role={role}
      aria-label={spokenLabel ?? label}
      aria-checked={checked}
      onPress={onPress}
      style={[styles.target, stretch && styles.stretch]}
    >
      <View style={[styles.pill, stretch && styles.snug, look]}>
        {icon && <Icon name={icon} tone={tone} size={16} />}
        <AppText variant="small" tone={tone} style={styles.label}>
          {label}
        </AppText>
      </View>
    </Tappable>
  )
}

const styles = StyleSheet.create({
  target: {
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    maxWidth: '100%',
    paddingVertical: 3,
    justifyContent: 'center',
  },
  pill: {
    ...ROW,
    justifyContent: 'center',
    gap: 4,
    paddingVertical: 7,
    paddingHorizontal: 11,
    borderWidth: 1,
    borderRadius: 100,
  },
  stretch: { flexGrow: 1 },
  snug: { paddingHorizontal: 4 },
  label: { flexShrink: 1, fontWeight: '500' },
})
