import { metresBetween } from '../../track'
import { MOVING_MPS } from '../fix'
import {
  endLast,
  isGoingOn,
  speedBetween,
  WALKING_CADENCE,
  type Period,
  type Sample,
} from './samples'

/** Faster than a beginner's sprint. */
const VEHICLE_MPS = 7.5
/** Faster than anyone this app is for keeps up. */
export const FASTEST_ON_FOOT_MPS = 5.5
/** Reported speeds that make one sample proof enough. */
const ENOUGH_REPORTS = 5
/** Nobody takes a step to cover this much a second unless they are on wheels. */
const WHEELS = { mps: 4, cadence: 0.3 }
/** A long way, with no fix between, that is a ride and not a stray fix: a metro, say. */
const UNSEEN_RIDE = { metres: 1000, ms: 60_000 }
/** Traffic can crawl like a runner, but not evenly for this long. */
const ON_FOOT_MS = 120_000
/** A ride's slow parts reach no further than this from its fast ones. */
const REACH_MS = 5 * 60_000

export interface Rides {
  rides: readonly Period[]
  /** Even going on foot, less uneven going, from nothing up to `ON_FOOT_MS`. */
  evenMs: number
  evenSince: number
  /** No ride can have begun before this. */
  onFootUntil: number
  fastAt: number
}

const isAbove = (speedMps: number | null, limit: number) => speedMps !== null && speedMps > limit

/** A pedometer that has counted nothing so far may be in a pram, or broken. */
const hasNoSteps = ({ cadence, stepCounts }: Sample) =>
  cadence !== null && cadence < WHEELS.cadence && (stepCounts[0]?.count ?? 0) > 0

function showsVehicle(sample: Sample, before?: Sample, earlier?: Sample): boolean {
  if (sample.reports >= ENOUGH_REPORTS && isAbove(sample.reportedMps, VEHICLE_MPS)) return true
  if (!before) return false
  const limit = hasNoSteps(sample) && hasNoSteps(before) ? WHEELS.mps : VEHICLE_MPS
  if (!isAbove(sample.speedMps, limit) || !isAbove(before.speedMps, limit)) return false
  // A stray position makes two fast steps as well, but ends where it began.
  const wasReported = sample.reportedMps !== null && before.reportedMps !== null
  return wasReported || (earlier !== undefined && isAbove(speedBetween(earlier, sample), limit))
}

const isUnseenRide = (from: Sample, to: Sample) =>
  to.t - from.t >= UNSEEN_RIDE.ms &&
  metresBetween(from, to) >= UNSEEN_RIDE.metres &&
  isAbove(speedBetween(from, to), FASTEST_ON_FOOT_MPS)

function isEven(sample: Sample, before: Sample): boolean {
  const { speedMps, cadence } = sample
  if (speedMps === null || speedMps < MOVING_MPS || speedMps > FASTEST_ON_FOOT_MPS) return false
  if (cadence !== null && cadence >= WALKING_CADENCE) return true
  const change = Math.abs(speedMps - (before.speedMps ?? speedMps))
  return !hasNoSteps(sample) && change <= Math.max(0.5, speedMps / 4)
}

function inVehicle({ rides, onFootUntil }: Rides, since: number, t: number): Rides {
  const from = Math.max(onFootUntil, since - REACH_MS)
  const last = rides.at(-1)
  const going =
    last && last.to >= from
      ? [...rides.slice(0, -1), { from: last.from, to: Infinity }]
      : [...rides, { from, to: Infinity }]
  return { rides: going, evenMs: 0, evenSince: t, onFootUntil, fastAt: t }
}

/** What is known of rides once sample `index` is taken in. */
export function nextRides(samples: readonly Sample[], index: number, state?: Rides): Rides {
  const sample = samples[index] as Sample
  const [before, earlier] = [samples[index - 1], samples[index - 2]].map((other) =>
    other?.span === sample.span ? other : undefined,
  )
  if (!state || !before) {
    // Whoever presses Start or Resume is probably on foot, so half the proof will do.
    const rides = endLast(state?.rides ?? [], sample.from - 1)
    const since = sample.from - 1
    const fresh = { rides, evenMs: ON_FOOT_MS / 2, evenSince: since, onFootUntil: since, fastAt: 0 }
    return showsVehicle(sample) ? inVehicle(fresh, sample.t, sample.t) : fresh
  }
  if (showsVehicle(sample, before, earlier)) return inVehicle(state, before.t, sample.t)
  if (earlier && isUnseenRide(earlier, before) && isUnseenRide(earlier, sample))
    return inVehicle(state, earlier.t, before.t)

  const even = isEven(sample, before)
  const ms = Math.min(sample.t - before.t, ON_FOOT_MS / 2)
  const evenMs = Math.max(0, Math.min(ON_FOOT_MS, state.evenMs + (even ? ms : -ms)))
  const evenSince = state.evenMs ? state.evenSince : before.from - 1
  const fastAt = isAbove(sample.speedMps, FASTEST_ON_FOOT_MPS) ? sample.t : state.fastAt
  const next = { ...state, evenMs, evenSince, fastAt }
  if (evenMs === ON_FOOT_MS)
    return { ...next, rides: endLast(state.rides, evenSince), onFootUntil: sample.to }
  if (isGoingOn(state.rides) && sample.t - fastAt > REACH_MS) {
    const to = Math.min(fastAt + REACH_MS, evenMs ? evenSince : Infinity)
    return { ...next, rides: endLast(state.rides, to) }
  }
  return next
}
