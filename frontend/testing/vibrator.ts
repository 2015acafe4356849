import { currentPhone } from './phone'

const LONGEST_TOUCH_FEEDBACK_MS = 1000

/** How many of the app's own patterns the runner has felt. React Native gives them no usage. */
export function vibrationsFelt() {
  const { os, touchFeedbackOff, batterySaver } = currentPhone()
  const lengthOf = (pattern = 400) => [pattern].flat().reduce((sum, ms) => sum + ms)
  const isDropped = ([pattern]) =>
    os === 'android' &&
    (batterySaver || (touchFeedbackOff && lengthOf(pattern) <= LONGEST_TOUCH_FEEDBACK_MS))
  return require('react-native').Vibration.vibrate.mock.calls.filter((call) => !isDropped(call))
    .length
}
