import { StyleSheet } from 'react-native'
import { circle, TOUCH_TARGET, usePalette } from '../../theme'
import { Icon, type IconName } from './Icon'
import { Tappable } from './Tappable'

interface Props {
  icon: IconName
  label: string
  onPress(): void
  raised?: boolean
}

export function IconButton({ icon, label, onPress, raised }: Props) {
  const { card, shadow } = usePalette()
  return (
    <Tappable
      aria-label={label}
      onPress={onPress}
      style={[styles.button, raised && { backgroundColor: card, boxShadow: shadow }]}
    >
      <Icon name={icon} tone="text" />
    </Tappable>
  )
}

const styles = StyleSheet.create({
  button: circle(TOUCH_TARGET),
})
