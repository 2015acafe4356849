import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native'

const PRESSED = { opacity: 0.65 }

/** Anything that can be tapped. It fades under the finger, and is a button unless given a role. */
export const Tappable = ({
  style,
  ...props
}: PressableProps & { style?: StyleProp<ViewStyle> }) => (
  <Pressable role="button" {...props} style={({ pressed }) => [style, pressed && PRESSED]} />
)
