import { TOUCH_TARGET, usePalette } from '../../theme'
import type { SliderProps } from './Slider'

// The library's web slider cannot be worked from a keyboard.
export function Slider({ label, spokenValue, max, onChange }: SliderProps) {
  return (
    <input
      type="range"
      aria-label={label}
      aria-valuetext={spokenValue}
      max={max}
      defaultValue={max}
      onChange={({ target }) => onChange(target.valueAsNumber)}
      style={{ height: TOUCH_TARGET, margin: 0, accentColor: usePalette().green }}
    />
  )
}
