import type { Interval } from '../../track/timeline'
import type { Sample } from './samples'
import { NO_SIGNS, signsAt, type Signs } from './signs'

/** The seconds' worth of evidence that it takes to get into or out of each. */
const SWITCH = { foot: 0, rest: 20, ride: 90 }

type Kind = keyof typeof SWITCH

/** A ride or a rest. One that reaches the first or the last fix goes on to infinity. */
export interface Stretch extends Interval {
  kind: 'ride' | 'rest'
}

/** The best labels for the outing so far that end in this kind of going. */
interface Path {
  kind: Kind
  from: number
  score: number
  vehicle: number
  before: Path | null
}

export interface Labelling {
  /** How many samples have been weighed. */
  count: number
  signs: Signs
  paths: Path[]
}

export const UNLABELLED: Labelling = {
  count: 1,
  signs: NO_SIGNS,
  paths: (['foot', 'rest', 'ride'] as const).map((kind) => ({
    kind,
    from: -Infinity,
    score: 0,
    vehicle: 0,
    before: null,
  })),
}

function extend(own: Path, all: Path[], signs: Signs, t: number, paused: boolean): Path {
  const { kind } = own
  let best = own
  for (const other of all) {
    // Anything may change during a pause.
    const score = other.score - (paused ? 0 : Math.max(SWITCH[kind], SWITCH[other.kind]))
    if (score > best.score) best = { kind, from: t, score, vehicle: 0, before: other }
  }
  const score = best.score + (kind === 'foot' ? 0 : signs[kind])
  return { ...best, score, vehicle: best.vehicle + signs.vehicle }
}

/** Goes on labelling up to sample `count`, as a best path through three states (Viterbi). */
export function labelOn(known: Labelling, samples: readonly Sample[], count: number): Labelling {
  let { signs, paths } = known
  for (let i = known.count; i < count; i++) {
    const { t, span } = samples[i - 1] as Sample
    signs = signsAt(samples, i, signs)
    paths = paths.map((own, _, all) => extend(own, all, signs, t, span !== samples[i]?.span))
  }
  return { count: Math.max(count, known.count), signs, paths }
}

export function stretchesOf({ paths }: Labelling): Stretch[] {
  const stretches: Stretch[] = []
  let path: Path | null = paths.reduce((best, next) => (next.score > best.score ? next : best))
  for (let to = Infinity; path; to = path.from, path = path.before) {
    const { kind, from, vehicle } = path
    // Uneven going only lengthens a ride. Without a vehicle's own signs, it counts.
    if (kind === 'rest' || (kind === 'ride' && vehicle >= SWITCH.ride))
      stretches.unshift({ kind, from, to })
  }
  return stretches
}

/** The rides and rests among a run's samples. */
export const labelSamples = (samples: readonly Sample[]) =>
  stretchesOf(labelOn(UNLABELLED, samples, samples.length))
