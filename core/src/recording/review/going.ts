import { metresBetween } from '../../track/track'
import { isPlaced, SAMPLE_MS, type Sample } from './samples'

/** How far a phone at rest wanders, even with a good signal. */
export const DRIFT_M = 12
/** The speed that it seems to have, which grows with each metre of its fixes' accuracy. */
export const DRIFT_MPS = { least: 0.3, perMetre: 0.05 }
/** Over a longer gap, only the straight line between its ends says what happened. */
export const LONG_GAP_MS = 30_000
/** How many samples either side bear on one, and how long that is. */
export const LOOK_AROUND = 9
export const LOOK_AROUND_MS = LOOK_AROUND * SAMPLE_MS

/** How the runner went from one sample to the next. */
export interface Going {
  ms: number
  /** Positions and reported speed may each be false, so this is the lesser. */
  mps: number
  /** The same, unless it came from a stray position. */
  sureMps: number
  /** How much the speed changed. Infinity across a gap. */
  changeMps: number
  /** Speed and progress, each as a multiple of what a resting phone shows. */
  speedOverDrift: number
  progressOverDrift: number
  /** Steps a second. Null if the pedometer has not reported lately, or has never counted one. */
  cadence: number | null
}

function groundMps(from: Sample | undefined, to: Sample): number | null {
  if (from?.span !== to.span || !isPlaced(from) || !isPlaced(to)) return null
  return (1000 * metresBetween(from, to)) / (to.t - from.t)
}

const leastMps = (from: Sample, to: Sample) =>
  (1000 * Math.max(0, metresBetween(from, to) - from.accuracyM - to.accuracyM)) / (to.t - from.t)

/** A stray position makes two fast steps, but ends where it began. */
function confirmedM(samples: readonly Sample[], i: number) {
  const across = (from?: Sample, to?: Sample) =>
    from && from.span === to?.span ? metresBetween(from, to) : Infinity
  return Math.min(across(samples[i - 2], samples[i]), across(samples[i - 1], samples[i + 1]))
}

function cadenceAt(samples: readonly Sample[], i: number): number | null {
  const hasCount = ({ counted }: Sample) => counted
  const before = samples.slice(Math.max(0, i - LOOK_AROUND), i).findLast(hasCount)?.counted
  const after = before && samples.slice(i, i + LOOK_AROUND).find(hasCount)?.counted
  if (!before || !after?.count) return null
  return (1000 * (after.count - before.count)) / (after.t - before.t)
}

function progress(from: Sample, to: Sample) {
  const driftM = Math.max(DRIFT_M, from.accuracyM, to.accuracyM)
  return (metresBetween(from, to) / driftM) * Math.min(1, LOOK_AROUND_MS / Math.abs(to.t - from.t))
}

function progressFrom(samples: readonly Sample[], i: number, way: 1 | -1): number | null {
  const here = samples[i] as Sample
  let there = here
  for (let j = i + way; Math.abs(j - i) <= LOOK_AROUND; j += way) {
    const next = samples[j]
    if (next?.span !== here.span || Math.abs(there.t - here.t) >= LOOK_AROUND_MS) break
    there = next
  }
  return Math.abs(there.t - here.t) < LOOK_AROUND_MS / 2 ? null : progress(here, there)
}

/** Slow going shows as progress both before and after, where a rest's edge has only one. */
function progressAround(samples: readonly Sample[], i: number) {
  const [behind, ahead] = [progressFrom(samples, i - 1, -1), progressFrom(samples, i, 1)]
  return Math.min(behind ?? ahead ?? 0, ahead ?? behind ?? 0)
}

/** From the sample before `i` to that one. Null across a pause, or with nothing to go by. */
export function goingAt(samples: readonly Sample[], i: number): Going | null {
  const [from, to] = [samples[i - 1], samples[i]]
  if (!from || from.span !== to?.span) return null
  const ms = to.t - from.t
  const isGap = to.from - from.to > LONG_GAP_MS
  const ground = groundMps(from, to) ?? (isGap ? leastMps(from, to) : null)
  const reported =
    !isGap && from.reportedMps && to.reportedMps ? (from.reportedMps + to.reportedMps) / 2 : null
  const mps = Math.min(ground ?? Infinity, reported ?? Infinity)
  if (mps === Infinity) return null
  const speedNow = to.reportedMps ?? ground ?? 0
  const speedBefore = from.reportedMps ?? groundMps(samples[i - 2], from) ?? speedNow
  const accuracyM = Math.max(from.accuracyM, to.accuracyM)
  return {
    ms,
    mps,
    sureMps: reported === null ? Math.min(mps, (1000 * confirmedM(samples, i)) / ms) : mps,
    changeMps: isGap ? Infinity : Math.abs(speedNow - speedBefore),
    speedOverDrift: mps / Math.max(DRIFT_MPS.least, DRIFT_MPS.perMetre * accuracyM),
    progressOverDrift: isGap ? progress(from, to) : progressAround(samples, i),
    cadence: cadenceAt(samples, i),
  }
}
