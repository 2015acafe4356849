import { DRIFT_MPS, goingAt, LOOK_AROUND_MS } from './going'
import type { Sample } from './samples'

/** Few of the people this app is for pass the first speed, and none keeps up the second. */
const BRISK_MPS = 4
export const FASTEST_ON_FOOT_MPS = 5.5
/** Steps a second: in the slowest walk that keeps going, and when sitting on a bus. */
export const WALKING_CADENCE = 1.2
const SEATED_CADENCE = 0.3
/** People keep their speed from one sample to the next, and traffic does not. */
const EVEN_MPS = 0.5
/** Uneven going is taken for traffic this long after brisk going. */
const TRAFFIC_MS = 5 * 60_000
/** What a second of a sign is worth. A second of even going is worth one. */
const [FAINT, WEAK, STRONG, PROOF] = [0.1, 0.5, 2, 5]

/** What the way between two samples says, in seconds' worth of evidence against being on foot. */
export interface Signs {
  ride: number
  rest: number
  /** The part of `ride` that nothing but a vehicle explains. */
  vehicle: number
  briskAt: number
  /** Slow, even going with no steps since the last one, as with a pram or in a wheelchair. */
  carriedMs: number
}

export const NO_SIGNS: Signs = { ride: 0, rest: 0, vehicle: 0, briskAt: -Infinity, carriedMs: 0 }

/** Weighs positions, reported speed and steps from the sample before `i` to that one. */
export function signsAt(samples: readonly Sample[], i: number, before: Signs): Signs {
  const going = goingAt(samples, i)
  if (!going) return { ...before, ride: 0, rest: 0, vehicle: 0 }
  const { ms, mps, sureMps, changeMps, speedOverDrift, progressOverDrift, cadence } = going
  const { t } = samples[i] as Sample
  const hasSteps = cadence !== null && cadence >= WALKING_CADENCE
  const hasNone = cadence !== null && cadence < SEATED_CADENCE
  const overDrift = Math.max(speedOverDrift, progressOverDrift) * (hasSteps ? STRONG : 1)
  const isEven = overDrift > 1 && mps > DRIFT_MPS.least && changeMps <= EVEN_MPS
  const isBrisk = sureMps > BRISK_MPS
  const briskAt = isBrisk ? t : before.briskAt
  const carriedMs = hasSteps ? 0 : before.carriedMs + (hasNone && isEven && !isBrisk ? ms : 0)
  const isOnWheels = isBrisk && hasNone && carriedMs < LOOK_AROUND_MS

  function gait() {
    if (isOnWheels) return 0
    if (hasSteps) return -STRONG
    if (isEven) return -1
    // A wait next to a ride is part of it.
    if (speedOverDrift <= 1) return FAINT
    return t - briskAt < TRAFFIC_MS ? WEAK : -FAINT
  }

  const tooFast = Math.min(PROOF, WEAK * Math.max(0, sureMps - FASTEST_ON_FOOT_MPS) ** 2)
  const vehicle = tooFast + Number(isOnWheels)
  const seconds = ms / 1000
  return {
    ride: (vehicle + gait()) * seconds,
    rest: Math.max(-STRONG, WEAK * (1 - overDrift)) * seconds,
    vehicle: vehicle * seconds,
    briskAt,
    carriedMs,
  }
}
