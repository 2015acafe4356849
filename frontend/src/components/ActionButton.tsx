import { Button } from '@rneui/themed'
import { ActivityIndicator, StyleSheet } from 'react-native'
import { RADIUS, usePalette } from '../theme'
import { AppText } from './AppText'
import { Icon, type IconName } from './Icon'

interface Props {
  label: string
  onPress(): unknown
  kind?: keyof typeof LOOKS
  icon?: IconName
  busy?: boolean
  /** For screen readers, when the label needs its context. */
  spokenLabel?: string
}

const LOOKS = {
  main: { type: 'solid', tone: 'onGreen' },
  second: { type: 'outline', tone: 'green' },
  quiet: { type: 'clear', tone: 'green' },
  destructive: { type: 'clear', tone: 'danger' },
} as const

export function ActionButton({ label, onPress, kind = 'main', icon, busy, spokenLabel }: Props) {
  const palette = usePalette()
  const { type, tone } = LOOKS[kind]
  return (
    <Button
      type={type}
      radius={RADIUS}
      onPress={() => busy || onPress()}
      aria-label={spokenLabel ?? label}
      aria-busy={busy}
      buttonStyle={[styles.button, kind === 'second' && styles.outlined]}
    >
      {busy ? (
        <ActivityIndicator color={palette[tone]} aria-hidden />
      ) : (
        icon && <Icon name={icon} tone={tone} />
      )}
      <AppText variant="strong" tone={tone} centred style={styles.label}>
        {label}
      </AppText>
    </Button>
  )
}

const styles = StyleSheet.create({
  button: { minHeight: 52, gap: 8 },
  outlined: { borderWidth: 1.5 },
  label: { flexShrink: 1 },
})
