import { metresBetween } from '../../track'
import { hasPosition, type Sample } from '../activity'
import { forEachInTurns, type Checkpoint } from '../checkpoint'
import type { Sport } from '../sport'

/** 19 km/h, or 3:09 a kilometre. Few runners keep that up, and most cyclists do. */
export const RIDING_MPS = 5.3
/** For a file that says that it was on foot. It is quicker than anyone has run 5 km. */
const BEYOND_RUNNING_MPS = 6.7
export const STANDING_MPS = 0.5
/** Speed is taken over this long, because single steps are noisy. */
const SPEED_WINDOW_MS = 20_000

/** How an activity was recorded, and whether most of its moving time was too quick for feet. */
export async function movementOf(
  stretches: Sample[][],
  sport: Sport | undefined,
  checkpoint: Checkpoint,
) {
  const limitMps = sport === 'onFoot' ? BEYOND_RUNNING_MPS : RIDING_MPS
  const stepsBySeconds: number[] = []
  let [steps, ridingWindows, movingWindows] = [0, 0, 0]
  for (const stretch of stretches) {
    let last: Sample | undefined
    let windowStart: Sample | undefined
    await forEachInTurns(stretch, checkpoint, (sample) => {
      if (!hasPosition(sample)) return
      if (last) {
        const seconds = Math.min(3600, Math.ceil((sample.t - last.t) / 1000))
        stepsBySeconds[seconds] = (stepsBySeconds[seconds] ?? 0) + 1
        steps++
      }
      last = sample
      windowStart ??= sample
      if (sample.t - windowStart.t < SPEED_WINDOW_MS) return
      const mps = (1000 * metresBetween(windowStart, sample)) / (sample.t - windowStart.t)
      if (mps > STANDING_MPS) movingWindows++
      if (mps > limitMps) ridingWindows++
      windowStart = sample
    })
  }
  let counted = 0
  const medianSeconds = stepsBySeconds.findIndex((count = 0) => (counted += count) >= steps / 2)
  return {
    usualStepMs: 1000 * Math.max(1, medianSeconds),
    isRide: ridingWindows > movingWindows / 2,
  }
}
