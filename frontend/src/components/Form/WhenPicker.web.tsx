import { useState } from 'react'
import { useColorScheme } from 'react-native'
import { fontSize } from '../../device/screen/textScale'
import { FONT_FAMILY, TOUCH_TARGET, usePalette } from '../../theme'
import type { WhenPickerProps } from './WhenPicker'

export function WhenPicker({ label, mode, value, onChange }: WhenPickerProps) {
  const { text, card, outline } = usePalette()
  // Half-typed, the input has no value, and must not be put back to the last whole one.
  const [typed, setTyped] = useState<string>()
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
      value={typed ?? value}
      onBlur={() => setTyped(undefined)}
      onChange={({ target }) => {
        setTyped(target.value ? undefined : '')
        onChange(target.value)
      }}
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
