import { metresBetween } from '../../track'
import { hasPosition, type Sample } from '../activity'
import { forEachInTurns, type Checkpoint } from '../checkpoint'
import type { Stretch } from './outings'

/** 19 km/h, or 3:09 a kilometre. Few runners keep that up, and most cyclists do. */
export const RIDING_MPS = 5.3
const UNNAMED_MPS = 4.17
/** For a file that says that it was on foot. It is quicker than anyone has run 5 km. */
const BEYOND_RUNNING_MPS = 6.7
export const STANDING_MPS = 0.5
/** Speed is taken over this long, because single steps are noisy. */
const SPEED_WINDOW_MS = 20_000

/** The median time between an activity's positions, in whole seconds. */
export async function usualStepMsOf(stretches: Sample[][], checkpoint: Checkpoint) {
  const stepsBySeconds: number[] = []
  let steps = 0
  for (const stretch of stretches) {
    let last: Sample | undefined
    await forEachInTurns(stretch, checkpoint, (sample) => {
      if (!hasPosition(sample)) return
      if (last) {
        const seconds = Math.min(3600, Math.ceil((sample.t - last.t) / 1000))
        stepsBySeconds[seconds] = (stepsBySeconds[seconds] ?? 0) + 1
        steps++
      }
      last = sample
    })
  }
  let counted = 0
  const medianSeconds = stepsBySeconds.findIndex((count = 0) => (counted += count) >= steps / 2)
  return 1000 * Math.max(1, medianSeconds)
}

/** Whether most of an outing's moving time was too quick for feet. */
export async function isRide(outing: Stretch[], checkpoint: Checkpoint) {
  let [ridingWindows, movingWindows] = [0, 0]
  for (const { samples, activity } of outing) {
    const limitMps = activity.sport === 'onFoot' ? BEYOND_RUNNING_MPS : UNNAMED_MPS
    let windowStart: Sample | undefined
    await forEachInTurns(samples, checkpoint, (sample) => {
      if (sample.t - (windowStart?.t ?? 0) < SPEED_WINDOW_MS || !hasPosition(sample)) return
      if (windowStart) {
        const mps = (1000 * metresBetween(windowStart, sample)) / (sample.t - windowStart.t)
        if (mps > STANDING_MPS) movingWindows++
        if (mps > limitMps) ridingWindows++
      }
      windowStart = sample
    })
  }
  return ridingWindows > movingWindows / 2
}
