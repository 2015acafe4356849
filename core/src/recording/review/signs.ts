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
/** How much each way of going speaks for a ride. A wait next to one is part of it. */
const RIDE_BY_GAIT = {
  steps: -STRONG,
  even: -1,
  uneven: -FAINT,
  wheels: 0,
  waiting: FAINT,
  traffic: WEAK,
}

/** What the way between two samples says, in seconds' worth of evidence against being on foot. */
export interface Signs {
  ride: number
  rest: number
  /** What nothing but a vehicle explains. The more uneven going a ride takes in, the more it needs. */
  vehicle: number
  briskAt: number
  /** Even going at a speed for feet with no steps since the last one, as with a pram or in a wheelchair. */
  carriedMs: number
  /** The even speed of the last minutes with steps. */
  ownMps: number
}

export const NO_SIGNS: Signs = {
  ride: 0,
  rest: 0,
  vehicle: 0,
  briskAt: -Infinity,
  carriedMs: 0,
  ownMps: 0,
}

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
  const briskAt = sureMps > BRISK_MPS ? t : before.briskAt
  const learned = before.ownMps ? Math.min(1, ms / LOOK_AROUND_MS) : 1
  const ownMps = before.ownMps + (hasSteps && isEven ? learned * (mps - before.ownMps) : 0)
  const isUnusual = sureMps > Math.max(BRISK_MPS, ownMps + EVEN_MPS)
  const carriedMs = hasSteps ? 0 : before.carriedMs + (hasNone && isEven && !isUnusual ? ms : 0)
  const isOnWheels = isUnusual && hasNone && carriedMs < LOOK_AROUND_MS

  function gaitOf(): keyof typeof RIDE_BY_GAIT {
    if (isOnWheels) return 'wheels'
    if (hasSteps) return 'steps'
    if (isEven) return 'even'
    if (speedOverDrift <= 1) return 'waiting'
    return t - briskAt < TRAFFIC_MS ? 'traffic' : 'uneven'
  }

  const gait = gaitOf()
  const tooFast = Math.min(PROOF, WEAK * Math.max(0, sureMps - FASTEST_ON_FOOT_MPS) ** 2)
  const vehicle = tooFast + Number(isOnWheels)
  const seconds = ms / 1000
  return {
    ride: (vehicle + RIDE_BY_GAIT[gait]) * seconds,
    rest: Math.max(-STRONG, WEAK * (1 - overDrift)) * seconds,
    vehicle: (vehicle - (gait === 'traffic' ? FAINT : 0)) * seconds,
    briskAt,
    carriedMs,
    ownMps,
  }
}
