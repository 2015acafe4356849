import { metresBetween } from '../../track'
import {
  endLast,
  isPlaced,
  speedBetween,
  SLOWEST_WALK_MPS,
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
  /** The last three samples that were sharp enough to give a speed. */
  placed: readonly Sample[]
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

const isUnseenRide = (left: Sample, arrived: Sample, stayed: Sample) =>
  arrived.t - left.t >= UNSEEN_RIDE.ms &&
  [arrived, stayed].every((to) => metresBetween(left, to) >= UNSEEN_RIDE.metres) &&
  isAbove(speedBetween(left, arrived), FASTEST_ON_FOOT_MPS)

function isEven(sample: Sample, before: Sample): boolean {
  const { speedMps, cadence } = sample
  if (speedMps === null || speedMps < SLOWEST_WALK_MPS) return false
  if (cadence !== null && cadence >= WALKING_CADENCE) return true
  const change = Math.abs(speedMps - (before.speedMps ?? speedMps))
  return !hasNoSteps(sample) && change <= Math.max(0.5, speedMps / 4)
}

function inVehicle(state: Rides, since: number, t: number): Rides {
  const from = Math.max(state.onFootUntil, since - REACH_MS)
  const last = state.rides.at(-1)
  const rides =
    last && last.to >= from
      ? [...state.rides.slice(0, -1), { from: last.from, to: Infinity }]
      : [...state.rides, { from, to: Infinity }]
  return { ...state, rides, evenMs: 0, fastAt: t }
}

/** Whoever presses Start or Resume is probably on foot, so half the proof will do. */
function setOff(rides: readonly Period[], sample: Sample): Rides {
  const since = sample.from - 1
  return {
    rides: endLast(rides, since),
    evenMs: ON_FOOT_MS / 2,
    evenSince: since,
    onFootUntil: since,
    fastAt: 0,
    placed: [],
  }
}

function weighGoing(state: Rides, sample: Sample, before: Sample): Rides {
  if (isAbove(sample.speedMps, FASTEST_ON_FOOT_MPS))
    return { ...state, evenMs: 0, fastAt: sample.t }
  const ms = Math.min(sample.t - before.t, ON_FOOT_MS / 2) * (isEven(sample, before) ? 1 : -1)
  const evenMs = Math.max(0, Math.min(ON_FOOT_MS, state.evenMs + ms))
  const evenSince = state.evenMs ? state.evenSince : before.from - 1
  const next = { ...state, evenMs, evenSince }
  if (evenMs === ON_FOOT_MS)
    return { ...next, rides: endLast(state.rides, evenSince), onFootUntil: sample.to }
  // Until the next fast part could no longer reach back, or with no speed to go by, it may go on.
  if (sample.speedMps === null || sample.t - state.fastAt <= 2 * REACH_MS) return next
  const to = Math.min(state.fastAt + REACH_MS, evenMs ? evenSince : Infinity)
  return { ...next, rides: endLast(state.rides, to) }
}

/** What is known of rides once sample `index` is taken in. */
export function nextRides(samples: readonly Sample[], index: number, previous?: Rides): Rides {
  const sample = samples[index] as Sample
  const [before, earlier] = [samples[index - 1], samples[index - 2]].map((other) =>
    other?.span === sample.span ? other : undefined,
  )
  const known = previous && before ? previous : setOff(previous?.rides ?? [], sample)
  const placed = isPlaced(sample) ? [...known.placed.slice(-2), sample] : known.placed
  const state = { ...known, placed }

  const [left, arrived, stayed] = placed
  if (left && arrived && stayed === sample && isUnseenRide(left, arrived, stayed))
    return inVehicle(state, left.t, arrived.t)
  if (showsVehicle(sample, before, earlier)) {
    // Cadence lags, so what looked like running may already have been without steps.
    const lastStepAt = before && hasNoSteps(before) ? before.stepCounts[0]?.t : undefined
    const onFootUntil = Math.min(state.onFootUntil, lastStepAt ?? Infinity)
    return inVehicle({ ...state, onFootUntil }, (before ?? sample).t, sample.t)
  }
  return before ? weighGoing(state, sample, before) : state
}
