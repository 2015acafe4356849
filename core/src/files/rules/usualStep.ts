import { isUsable } from '../../track/track'
import type { Reading } from '../activity'
import { forEachInTurns, type Checkpoint } from '../checkpoint'

/** The median time between an activity's positions, in whole seconds. */
export async function usualStepMsOf(spans: Reading[][], checkpoint: Checkpoint) {
  const stepsBySeconds: number[] = []
  let steps = 0
  for (const span of spans) {
    let last: Reading | undefined
    await forEachInTurns(span, checkpoint, (reading) => {
      if (!isUsable(reading)) return
      if (last) {
        const seconds = Math.min(3600, Math.ceil((reading.t - last.t) / 1000))
        stepsBySeconds[seconds] = (stepsBySeconds[seconds] ?? 0) + 1
        steps++
      }
      last = reading
    })
  }
  let counted = 0
  const medianSeconds = stepsBySeconds.findIndex((count = 0) => (counted += count) >= steps / 2)
  return 1000 * Math.max(1, medianSeconds)
}
