import { Pressable, StyleSheet } from 'react-native'
import { TOUCH_TARGET, usePalette } from '../../theme'
import { Icon, type IconName } from './Icon'

interface Props {
  icon: IconName
  label: string
  onPress(): void
  raised?: boolean
}

export function IconButton({ icon, label, onPress, raised }: Props) {
  const { card, shadow } = usePalette()
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={onPress}
      style={({ pressed }) => [
        styles.button,
        raised && { backgroundColor: card, boxShadow: shadow },
        pressed && styles.pressed,
      ]}
    >
      <Icon name={icon} tone="text" />
    </Pressable>
  )
}

const styles = StyleSheet.create({
  button: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    borderRadius: TOUCH_TARGET / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  pressed: { opacity: 0.5 },
})
