import { countLeading } from '../../search'
import { metresBetween, type Place } from '../../track'
import { median } from './lists'
import { endLast, medianPlace, SLOWEST_WALK_MPS, type Period, type Sample } from './samples'

/** A rest is this long with most samples on one spot. */
const REST = { ms: 120_000, share: 0.75 }
/** How far a phone at rest wanders, even with a good signal. */
export const DRIFT_M = 12
/** Leaving takes this many times the spot's size, so that drift does not end a rest. */
const LEAVING = 3
/** A position that settles again within this many times the spot's size never left. */
const WANDER_SPOTS = 6
/** With fixes this sharp, a walking speed is real however small the loop. */
const STRIDING = { accuracyM: 10, mps: 0.7 }
/** Rougher fixes would look like a rest even on a run. */
export const ROUGHEST_M = 100
const MOST_SAMPLES_BACK = 30

export interface Rest extends Period {
  place: Place
}

export interface Rests {
  rests: readonly Rest[]
  /** The last time that the runner was still, at the rest that is going on. */
  stillAt: number
  /** How many samples in a row have been away from it. */
  away: number
}

const spotM = ({ accuracyM }: Sample) => Math.max(DRIFT_M, accuracyM)
const isOnSpot = (sample: Sample, place: Place) => metresBetween(sample, place) <= spotM(sample)

export const isStriding = (sample: Sample, speedMps = sample.reportedMps) =>
  sample.accuracyM <= STRIDING.accuracyM && (speedMps ?? 0) >= STRIDING.mps

const isAway = (sample: Sample, place: Place) =>
  isStriding(sample) || metresBetween(sample, place) > LEAVING * spotM(sample)

/** Leaves out the last steps to the spot and the first from it, which are part of the outing. */
const isStill = (sample: Sample, place: Place) =>
  isOnSpot(sample, place) && (sample.speedMps ?? 0) < SLOWEST_WALK_MPS

/** The spot, if the last two minutes of `recent` were spent on one. */
function spotOf(recent: readonly Sample[], now: number): Place | null {
  const start = recent.findLastIndex(({ t }) => now - t >= REST.ms)
  if (start < 0) return null
  const window = recent.slice(start)
  const needed = REST.share * window.length
  const calm = window.filter((sample) => !isStriding(sample))
  if (calm.length < needed) return null
  const place = medianPlace(window)
  if (calm.filter((sample) => isOnSpot(sample, place)).length < needed) return null
  // A slow walk with a poor signal also stays near its middle, but it gets somewhere.
  const third = Math.ceil(window.length / 3)
  const progressM = metresBetween(
    medianPlace(window.slice(0, third)),
    medianPlace(window.slice(-third)),
  )
  return progressM <= median(window.map(spotM)) ? place : null
}

function arrivalAt(place: Place, recent: readonly Sample[], sinceStart: boolean): number {
  const cameFrom = recent.findLastIndex(
    (sample, i) => isAway(sample, place) && isAway(recent[i - 1] ?? sample, place),
  )
  if (cameFrom < 0 && sinceStart) return (recent[0]?.from ?? 0) - 1
  const first = recent.findIndex((sample, i) => i > cameFrom && isStill(sample, place))
  const [still = recent.at(-1), before] = [recent[first], recent[first - 1]]
  // Indoors, the first fix at rest may come long after the last one on the way in.
  return before && isOnSpot(before, place) ? before.to : (still?.from ?? 0)
}

/** Whether all that happened since the last rest was a position wandering indoors. */
function wasDrift(samples: readonly Sample[], index: number, { to, place }: Rest): boolean {
  const first = countLeading(samples, ({ t }) => t <= to)
  if (index - first > 2 * MOST_SAMPLES_BACK) return false
  return samples
    .slice(first, index + 1)
    .every(
      (sample) =>
        sample.span === samples[first - 1]?.span &&
        !isStriding(sample) &&
        metresBetween(sample, place) <= WANDER_SPOTS * spotM(sample),
    )
}

function stay(state: Rests, { place }: Rest, sample: Sample): Rests {
  const away = isAway(sample, place) ? state.away + 1 : 0
  if (away > 1) return { ...state, rests: endLast(state.rests, state.stillAt), away: 0 }
  return { ...state, away, stillAt: isStill(sample, place) ? sample.to : state.stillAt }
}

/** What is known of rests once sample `index` is taken in. */
export function nextRests(samples: readonly Sample[], index: number, state?: Rests): Rests {
  const sample = samples[index] as Sample
  const previous = samples[index - 1]
  if (!state || previous?.span !== sample.span)
    return { rests: endLast(state?.rests ?? [], sample.from - 1), stillAt: 0, away: 0 }
  if (sample.accuracyM > ROUGHEST_M) return state
  const last = state.rests.at(-1)
  if (last?.to === Infinity) return stay(state, last, sample)

  const oldest = Math.max(0, index - MOST_SAMPLES_BACK)
  const recent = samples
    .slice(oldest, index + 1)
    .filter(({ span, accuracyM }) => span === sample.span && accuracyM <= ROUGHEST_M)
  const place = spotOf(
    recent.filter(({ t }) => t > (last?.to ?? 0)),
    sample.t,
  )
  if (!place) return state

  if (last && wasDrift(samples, index, last))
    return {
      rests: [...state.rests.slice(0, -1), { from: last.from, to: Infinity, place }],
      stillAt: sample.to,
      away: 0,
    }
  const arrivedAt = arrivalAt(place, recent, samples[oldest - 1]?.span !== sample.span)
  const from = Math.max(last?.to ?? 0, arrivedAt)
  return { rests: [...state.rests, { from, to: Infinity, place }], stillAt: sample.to, away: 0 }
}
