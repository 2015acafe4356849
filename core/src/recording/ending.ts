import { MIN_RUN_M } from '../figures'
import { countLeading } from '../search'
import { activeMsAt, type Timeline } from '../timeline'
import { metresBetween } from '../track'
import { MOVING_MPS } from './fix'
import { isStriding } from './review/rests'
import { distanceAt, type Reviewed } from './review/review'
import { isPlaced, type Period } from './review/samples'

const REST_ENDS_RUN_MS = 5 * 60_000
/** More than a position wanders indoors: away from where it was, or in all. */
const WANDER = { awayM: 100, pathM: 300 }

export interface Idle {
  /** When the runner was last out on foot. */
  since: number
  ms: number
  /** How much of it was in a vehicle. Zero if it was all rest. */
  rideMs: number
}

/** A phone that was standing still when its fixes stopped has most likely gone indoors. */
function lastStandstill({ samples }: Reviewed): Period[] {
  const last = samples.at(-1)
  return last && (last.speedMps ?? Infinity) < MOVING_MPS ? [{ from: last.to, to: Infinity }] : []
}

/** Whether a stretch between rides and rests was more of the outing, or only drift. */
function wasOutOnFoot(reviewed: Reviewed, from: number, to: number): boolean {
  const pathM = distanceAt(reviewed, to) - distanceAt(reviewed, from)
  if (pathM >= WANDER.pathM) return true
  const indexAt = (t: number) => countLeading(reviewed.samples, (sample) => sample.from <= t)
  const [left, ...samples] = reviewed.samples.slice(Math.max(0, indexAt(from) - 1), indexAt(to))
  const reached = samples.findLast(isPlaced)
  const strides = samples.filter((sample) => isStriding(sample, sample.speedMps)).length
  if (pathM >= MIN_RUN_M && strides > 1) return true
  // With a poor signal there are no points, but the samples still move away.
  if (!left || reached?.span !== left.span) return false
  return metresBetween(left, reached) >= WANDER.awayM + left.accuracyM + reached.accuracyM
}

/** The rides and rests that lead up to `end` with no real going between them, if there are any. */
export function idleAtEnd(run: Timeline, reviewed: Reviewed, end: number): Idle | null {
  const { rides, rests, fastAt } = reviewed
  const activeMs = (from: number, to: number) => activeMsAt(run, to) - activeMsAt(run, from)
  const latestFirst = [...rides, ...rests, ...lastStandstill(reviewed)].sort(
    (a, b) => Math.min(b.to, end) - Math.min(a.to, end),
  )
  let since = end
  for (const { from, to } of latestFirst) {
    if (to < since && wasOutOnFoot(reviewed, to, since)) break
    since = Math.min(since, from)
  }
  if (since === end) return null
  const ride = rides.find(({ from }) => from >= since)
  const rideMs = ride ? Math.max(1, activeMs(ride.from, fastAt)) : 0
  return { since, ms: activeMs(since, end), rideMs }
}

/** Where the outing ended, if Finish was forgotten. */
export function outingEnd(run: Timeline, reviewed: Reviewed, end: number) {
  const idle = idleAtEnd(run, reviewed, end)
  if (idle?.rideMs) return { t: idle.since, reason: 'ride' as const }
  return idle && idle.ms >= REST_ENDS_RUN_MS ? { t: idle.since, reason: 'rest' as const } : null
}
