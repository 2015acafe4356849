import NativeSlider from '@react-native-community/slider'
import { StyleSheet } from 'react-native'
import { TOUCH_TARGET, usePalette } from '../../theme'

export interface SliderProps {
  label: string
  spokenValue: string
  /** It runs from 0 to this, in whole steps. */
  max: number
  value: number
  /** The thumb stops at these. */
  lowerLimit?: number
  upperLimit?: number
  onChange(value: number): void
}

export function Slider({ label, spokenValue, max, onChange, ...position }: SliderProps) {
  const { green, outline } = usePalette()
  return (
    <NativeSlider
      accessibilityLabel={label}
      accessibilityValue={{ text: spokenValue }}
      maximumValue={max}
      step={1}
      {...position}
      onValueChange={onChange}
      minimumTrackTintColor={green}
      maximumTrackTintColor={outline}
      thumbTintColor={green}
      style={styles.slider}
    />
  )
}

const styles = StyleSheet.create({
  slider: { flex: 1, height: TOUCH_TARGET },
})
