import { clamp } from '@relaxed/core/clamp'
import { TOUCH_TARGET, usePalette } from '../../theme'
import type { SliderProps } from './Slider'

// The library's web slider cannot be worked from a keyboard.
export function Slider({
  label,
  spokenValue,
  max,
  value,
  lowerLimit = 0,
  upperLimit = max,
  onChange,
}: SliderProps) {
  return (
    <input
      type="range"
      aria-label={label}
      aria-valuetext={spokenValue}
      max={max}
      value={value}
      onChange={({ target }) => onChange(clamp(target.valueAsNumber, lowerLimit, upperLimit))}
      style={{
        flex: 1,
        minWidth: 0,
        height: TOUCH_TARGET,
        margin: 0,
        accentColor: usePalette().green,
      }}
    />
  )
}
