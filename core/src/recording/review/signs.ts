import { metresBetween } from '../../track'
import { isPlaced, SAMPLE_MS, type Sample } from './samples'

/** How far a phone at rest wanders, even with a good signal. */
export const DRIFT_M = 12
/** The speed that it seems to have, which grows as its fixes get rougher. */
const DRIFT_MPS = { least: 0.3, perMetre: 0.05 }
/** Few of the people this app is for pass the first speed, and none keeps up the second. */
const BRISK_MPS = 4
export const FASTEST_ON_FOOT_MPS = 5.5
/** Steps a second: in the slowest walk that keeps going, and when sitting on a bus. */
export const WALKING_CADENCE = 1.2
const SEATED_CADENCE = 0.3
/** A pedometer that is silent through this much slow, even going is in a pram or a wheelchair. */
const CARRIED_MS = 60_000
/** People keep their speed from one sample to the next, and traffic does not. */
const EVEN_MPS = 0.5
/** Uneven going is taken for traffic this long after a brisk stretch. */
const TRAFFIC_MS = 5 * 60_000
/** How many samples either side bear on one. */
export const LOOK_AROUND = 9
/** What a second of each sign adds to the case for a ride or a rest. Even going is the unit. */
const WEIGHT = {
  mostSpeed: 5,
  wheels: 1,
  traffic: 0.5,
  waiting: 0.1,
  uneven: -0.1,
  even: -1,
  steps: -2,
  rest: 0.5,
}

/** What the stretch between two samples says, in seconds' worth of evidence against being on foot. */
export interface Signs {
  ride: number
  rest: number
  /** The part of `ride` that nothing but a vehicle explains. */
  vehicle: number
  briskAt: number
  carriedMs: number
}

export const NO_SIGNS: Signs = { ride: 0, rest: 0, vehicle: 0, briskAt: -Infinity, carriedMs: 0 }

function groundMps(from: Sample | undefined, to: Sample): number | null {
  if (from?.span !== to.span || !isPlaced(from) || !isPlaced(to)) return null
  return (1000 * metresBetween(from, to)) / (to.t - from.t)
}

const leastMps = (from: Sample, to: Sample) =>
  (1000 * Math.max(0, metresBetween(from, to) - from.accuracyM - to.accuracyM)) / (to.t - from.t)

/** Null if the pedometer has not reported lately, or has never counted a step. */
function cadenceAt(samples: readonly Sample[], i: number): number | null {
  const hasCount = ({ counted }: Sample) => counted
  const before = samples.slice(Math.max(0, i - LOOK_AROUND), i).findLast(hasCount)?.counted
  const after = before && samples.slice(i, i + LOOK_AROUND).find(hasCount)?.counted
  if (!before || !after?.count) return null
  return (1000 * (after.count - before.count)) / (after.t - before.t)
}

const PROGRESS_MS = LOOK_AROUND * SAMPLE_MS

/** How far the runner got from one sample to another in a minute and a half, against drift. */
function progress(from: Sample, to: Sample) {
  const driftM = Math.max(DRIFT_M, from.accuracyM, to.accuracyM)
  return (metresBetween(from, to) / driftM) * Math.min(1, PROGRESS_MS / Math.abs(to.t - from.t))
}

function progressFrom(samples: readonly Sample[], i: number, way: 1 | -1): number | null {
  const here = samples[i] as Sample
  let there = here
  for (let j = i + way; Math.abs(j - i) <= LOOK_AROUND; j += way) {
    const next = samples[j]
    if (next?.span !== here.span || Math.abs(there.t - here.t) >= PROGRESS_MS) break
    there = next
  }
  return Math.abs(there.t - here.t) < PROGRESS_MS / 2 ? null : progress(here, there)
}

/** Slow going shows as progress both before and after, where a rest's edge has only one. */
function progressAround(samples: readonly Sample[], i: number) {
  const [behind, ahead] = [progressFrom(samples, i - 1, -1), progressFrom(samples, i, 1)]
  return Math.min(behind ?? ahead ?? 0, ahead ?? behind ?? 0)
}

/** A stray position makes two fast steps, but ends where it began. */
function confirmedMps(samples: readonly Sample[], i: number, seconds: number) {
  const across = (from?: Sample, to?: Sample) =>
    from && from.span === to?.span ? metresBetween(from, to) / seconds : Infinity
  return Math.min(across(samples[i - 2], samples[i]), across(samples[i - 1], samples[i + 1]))
}

/** Weighs positions, reported speed and steps from the sample before `i` to that one. */
export function signsAt(samples: readonly Sample[], i: number, before: Signs): Signs {
  const [from, to] = [samples[i - 1], samples[i]]
  if (!from || from.span !== to?.span) return { ...NO_SIGNS, carriedMs: before.carriedMs }
  const ms = to.t - from.t
  const seconds = ms / 1000
  const isSeen = to.from - from.to <= 3 * SAMPLE_MS
  const ground = groundMps(from, to) ?? (isSeen ? null : leastMps(from, to))
  const reported =
    isSeen && from.reportedMps && to.reportedMps ? (from.reportedMps + to.reportedMps) / 2 : null
  if (ground === null && reported === null) return { ...before, ride: 0, rest: 0, vehicle: 0 }
  // Either may be false, so neither is believed beyond what the other allows.
  const mps = Math.min(ground ?? Infinity, reported ?? Infinity)
  const sureMps = reported === null ? Math.min(mps, confirmedMps(samples, i, seconds)) : mps

  const cadence = cadenceAt(samples, i)
  const hasSteps = cadence !== null && cadence >= WALKING_CADENCE
  const hasNone = cadence !== null && cadence < SEATED_CADENCE
  const driftMps = Math.max(
    DRIFT_MPS.least,
    DRIFT_MPS.perMetre * Math.max(from.accuracyM, to.accuracyM),
  )
  const gotSomewhere = isSeen ? progressAround(samples, i) : progress(from, to)
  // Above 1, the runner is moving more than a resting phone seems to.
  const moving = Math.max(mps / driftMps, gotSomewhere) * (hasSteps ? 2 : 1)
  const now = to.reportedMps ?? ground ?? 0
  const change = Math.abs(now - (from.reportedMps ?? groundMps(samples[i - 2], from) ?? now))
  const isGoing = moving > 1 && mps > DRIFT_MPS.least
  const isEven = isGoing && isSeen && change <= EVEN_MPS

  const isBrisk = sureMps > BRISK_MPS
  const briskAt = isBrisk ? to.t : before.briskAt
  const carriedMs = hasSteps ? 0 : before.carriedMs + (hasNone && isEven && !isBrisk ? ms : 0)
  const wheels = isBrisk && hasNone && carriedMs < CARRIED_MS ? WEIGHT.wheels : 0
  const speed = Math.min(WEIGHT.mostSpeed, Math.max(0, sureMps - FASTEST_ON_FOOT_MPS) ** 2 / 2)
  const inTraffic = to.t - briskAt < TRAFFIC_MS
  const gait = hasSteps
    ? 'steps'
    : isEven
      ? 'even'
      : mps <= driftMps
        ? 'waiting'
        : inTraffic
          ? 'traffic'
          : 'uneven'
  return {
    ride: (speed + (wheels || WEIGHT[gait])) * seconds,
    rest: Math.max(WEIGHT.steps, WEIGHT.rest * (1 - moving)) * seconds,
    vehicle: (speed + wheels) * seconds,
    briskAt,
    carriedMs,
  }
}
