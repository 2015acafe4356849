import { Button } from '@rneui/themed'
import { useLayoutEffect, useRef } from 'react'
import { ActivityIndicator, StyleSheet } from 'react-native'
import { RADIUS, usePalette } from '../../theme'
import { AppText } from './AppText'
import { guardTaps } from '../Layout/DoubleTapGuard'
import { Icon, type IconName } from './Icon'

interface Props {
  label: string
  onPress(): unknown
  kind?: keyof typeof LOOKS
  icon?: IconName
  busy?: boolean
  disabled?: boolean
  /** For screen readers, when the label needs its context. */
  spokenLabel?: string
}

const LOOKS = {
  main: { type: 'solid', tone: 'onGreen' },
  second: { type: 'outline', tone: 'green' },
  quiet: { type: 'clear', tone: 'green' },
  destructive: { type: 'clear', tone: 'danger' },
} as const

export function ActionButton({
  label,
  onPress,
  kind = 'main',
  icon,
  busy,
  disabled,
  spokenLabel,
}: Props) {
  const palette = usePalette()
  const { type, tone } = LOOKS[kind]
  // A button that goes, or turns into another as Pause does, leaves something new under the finger.
  const pressed = useRef(false)
  useLayoutEffect(
    () => () => {
      if (pressed.current) guardTaps()
      pressed.current = false
    },
    [label],
  )
  function press() {
    pressed.current = true
    if (!busy) onPress()
  }
  return (
    <Button
      type={type}
      radius={RADIUS}
      onPress={press}
      aria-label={spokenLabel ?? label}
      aria-busy={busy}
      disabled={disabled}
      aria-disabled={disabled}
      disabledStyle={styles.disabled}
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
  disabled: { opacity: 0.4 },
  label: { flexShrink: 1 },
})
