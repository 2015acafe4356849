import { Platform, Vibration } from 'react-native'

/** The only length that iOS has. */
export const PULSE_MS = 400
const GAP_MS = 300
/** Android takes a pattern of a second or less for touch feedback, which the runner may have off. */
const CLOSING_SILENCE_MS = 700

export function vibrate(pulses: number) {
  const afterFirst = (step: number[]) => Array.from({ length: pulses - 1 }, () => step).flat()
  // iOS takes the times between pulses. The others take each pulse too, Android after a first wait.
  const onAndOff = [PULSE_MS, ...afterFirst([GAP_MS, PULSE_MS])]
  Vibration.vibrate(
    Platform.select({
      ios: [0, ...afterFirst([PULSE_MS + GAP_MS])],
      android: [0, ...onAndOff, CLOSING_SILENCE_MS],
      default: onAndOff,
    }),
  )
}
