import { MIN_RUN_M } from '../figures'
import { activeMsAt, type Timeline } from '../timeline'
import { MOVING_MPS } from './fix'
import { distanceAt, type Reviewed } from './review/review'
import type { Period } from './review/samples'

const REST_ENDS_RUN_MS = 5 * 60_000
/** Less than this between rides and rests is a walk to the door, not more of the outing. */
const INTERLUDE = { metres: 100, ms: 3 * 60_000 }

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

/** The rides and rests that lead up to `end` with no real going between them, if there are any. */
export function idleAtEnd(run: Timeline, reviewed: Reviewed, end: number): Idle | null {
  const { rides, rests, fastAt } = reviewed
  const activeMs = (from: number, to: number) => activeMsAt(run, to) - activeMsAt(run, from)
  const latestFirst = [...rides, ...rests, ...lastStandstill(reviewed)].sort(
    (a, b) => Math.min(b.to, end) - Math.min(a.to, end),
  )
  let since = end
  for (const { from, to } of latestFirst) {
    const metres = distanceAt(reviewed, since) - distanceAt(reviewed, to)
    // Setting off again from the last rest needs less to count.
    const limitM = end - since < INTERLUDE.ms ? MIN_RUN_M : INTERLUDE.metres
    if (to < since && (metres >= limitM || activeMs(to, since) >= INTERLUDE.ms)) break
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
