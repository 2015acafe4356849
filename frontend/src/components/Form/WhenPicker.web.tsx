import { useColorScheme } from 'react-native'
import { fontSize } from '../../device/textScale'
import { FONT_FAMILY, TOUCH_TARGET, usePalette } from '../../theme'
import type { WhenPickerProps } from './WhenPicker'

export function WhenPicker({ label, mode, value, onChange }: WhenPickerProps) {
  const { text, card, outline } = usePalette()
  const look = {
    color: text,
    background: card,
    border: `1px solid ${outline}`,
    colorScheme: useColorScheme(),
  }
  return (
    <input
      type={mode}
      aria-label={label}
      defaultValue={value}
      onChange={({ target }) => onChange(target.value)}
      style={{ ...box, ...look }}
    />
  )
}

const box = {
  boxSizing: 'border-box',
  width: '100%',
  minHeight: TOUCH_TARGET,
  padding: '0 12px',
  borderRadius: 10,
  font: `${fontSize(17)}px ${FONT_FAMILY}`,
} as const
