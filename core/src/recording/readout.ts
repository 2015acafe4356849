import { averagePaceSecPerKm } from '../figures'
import { isAccurate, metresBetween } from '../track'
import { MOVING_MPS, SIGNAL_GAP_MS } from './fix'
import { seemsIndoors } from './indoors'
import { activeMs, phaseOf, resumedAt, silentSince, type LiveRun } from './liveRun'
import { speedAt, type Position } from './review/line'
import { lastOf, splitAt } from './review/lists'
import type { Reviewed } from './review/review'
import { isGoingOn } from './review/samples'
import { believableSteps } from './stepCount'

const SEARCHING_ABOVE_M = 50
const PACE_WINDOW_MS = 30_000
/** A signal that has been lost for this long takes as long again to settle. */
const SETTLING_MS = 20_000
const STANDING_AFTER_MS = 6000
export const SILENT_AFTER_MS = 60_000
/** A shorter spell of poor signal is bridged without the runner needing to know. */
const NOT_COUNTING_AFTER_MS = 30_000

export type Signal = 'good' | 'weak' | 'searching'

/** What Live run shows. */
export interface Readout {
  activeSeconds: number
  distanceM: number
  currentPaceSecPerKm: number | null
  averagePaceSecPerKm: number | null
  steps: number | null
  signal: Signal
  /** No fix at all for a minute. */
  silent: boolean
  /** Why distance is not being counted, once that has lasted long enough to say so. */
  notCounting: 'poorSignal' | 'ride' | null
  /** Minutes have passed on the spot, as on a treadmill. */
  seemsIndoors: boolean
}

function signalOf({ lastFix }: LiveRun, now: number): Signal {
  if (!lastFix || lastFix.accuracyM > SEARCHING_ABOVE_M) return 'searching'
  if (now - lastFix.t > SIGNAL_GAP_MS) return 'searching'
  return isAccurate(lastFix.accuracyM) ? 'good' : 'weak'
}

function notCounting(run: LiveRun, { rides, samples }: Reviewed, now: number) {
  if (isGoingOn(rides)) return 'ride'
  const since = now - NOT_COUNTING_AFTER_MS
  const isCounting =
    resumedAt(run) > since ||
    samples.slice(-4).some(({ to, accuracyM }) => to > since && isAccurate(accuracyM))
  return isCounting ? null : 'poorSignal'
}

const isLost = (from: Position, to: Position) =>
  to.link === 'jump' || (to.link === 'gap' && to.t - from.t > SETTLING_MS)

function currentPace(run: LiveRun, { latest, rides, rests }: Reviewed, now: number) {
  const stretches = splitAt(
    latest.filter(({ t }) => t >= resumedAt(run)),
    isLost,
  )
  const stretch = stretches.at(-1)
  if (!stretch || isGoingOn(rides) || isGoingOn(rests)) return null
  const last = lastOf(stretch)
  if (silentSince(run) - last.t > STANDING_AFTER_MS || speedAt(last) < MOVING_MPS) return null

  const settledAt = stretches.length > 1 ? stretch[0].t + SETTLING_MS : 0
  const recent = stretch.filter(({ t }) => t >= Math.max(settledAt, now - PACE_WINDOW_MS))
  const elapsedMs = last.t - (recent[0] ?? last).t
  const metres = recent.reduce((sum, to, i) => sum + metresBetween(recent[i - 1] ?? to, to), 0)
  return elapsedMs >= PACE_WINDOW_MS / 3 && metres > 0 ? elapsedMs / metres : null
}

export function readoutOf(run: LiveRun, reviewed: Reviewed, now: number): Readout {
  const { distanceM } = reviewed
  const activeSeconds = Math.floor(activeMs(run, now) / 1000)
  const averagePace = averagePaceSecPerKm({ activeSeconds, distanceM })
  const going = phaseOf(run) === 'recording'
  const signal = signalOf(run, now)
  const hasPace = going && averagePace !== null && signal !== 'searching'
  return {
    activeSeconds,
    distanceM,
    currentPaceSecPerKm: hasPace ? currentPace(run, reviewed, now) : null,
    averagePaceSecPerKm: averagePace,
    steps: believableSteps(run, reviewed, now),
    signal,
    silent: going && now - silentSince(run) > SILENT_AFTER_MS,
    notCounting: going ? notCounting(run, reviewed, now) : null,
    seemsIndoors: going && seemsIndoors(run, reviewed, now),
  }
}
