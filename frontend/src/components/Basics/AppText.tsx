import { StyleSheet, Text, type TextProps } from 'react-native'
import { fontSize } from '../../device/screen/textScale'
import { usePalette, type Palette } from '../../theme'

interface Props extends TextProps {
  variant?: keyof typeof styles
  tone?: keyof Palette
  centred?: boolean
  /** Makes it a heading of this level for screen readers. */
  heading?: 1 | 2
}

export function AppText({
  variant = 'body',
  tone = 'text',
  centred,
  heading,
  style,
  ...rest
}: Props) {
  // Without a minimum, a browser lets one long word push its neighbours off the screen.
  const look = {
    minWidth: 0,
    color: usePalette()[tone],
    textAlign: centred ? 'center' : 'auto',
  } as const
  const role = heading && ({ role: 'heading', 'aria-level': heading } as const)
  return <Text {...role} {...rest} style={[styles[variant], look, style]} />
}

const sized = (size: number, lineHeight: number) => ({
  fontSize: fontSize(size),
  lineHeight: fontSize(lineHeight),
})

const styles = StyleSheet.create({
  title: { ...sized(26, 32), fontWeight: '700' },
  subtitle: { ...sized(19, 25), fontWeight: '700' },
  strong: { ...sized(16, 22), fontWeight: '600' },
  body: sized(16, 23),
  small: sized(14, 20),
  figure: { ...sized(30, 36), fontWeight: '700', fontVariant: ['tabular-nums'] },
  // Already huge, so it keeps to a size that fits the narrowest phone.
  clock: { fontSize: 68, lineHeight: 76, fontWeight: '700', fontVariant: ['tabular-nums'] },
})
