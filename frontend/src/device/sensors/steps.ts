import { Pedometer } from 'expo-sensors'
import { Platform } from 'react-native'

/** iOS can be asked about the past. Android only reports while something listens. */
export const KEEPS_STEP_HISTORY = Platform.OS === 'ios'

export async function stepsDuring(spans: { from: number; to: number }[]): Promise<number> {
  const counts = await Promise.all(
    spans.map(({ from, to }) => Pedometer.getStepCountAsync(new Date(from), new Date(to))),
  )
  return counts.reduce((sum, { steps }) => sum + steps, 0)
}

/** Reports the steps added since the last report. Gives the function that stops it. */
export function watchSteps(onSteps: (added: number) => void) {
  // The first event reads 1, whatever has been walked.
  let reported = 1
  const subscription = Pedometer.watchStepCount(({ steps }) => {
    onSteps(Math.max(0, steps - reported))
    reported = steps
  })
  return () => subscription.remove()
}
