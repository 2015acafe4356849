import { believablePace, MIN_PACE_DISTANCE_M } from '../track/figures'
import { activeMsAt } from '../track/timeline'
import { isAccurate, lineLengthM } from '../track/track'
import { MOVING_MPS, SIGNAL_GAP_MS } from './fix'
import { seemsIndoors } from './indoors'
import { withoutRides } from './leftOut/leaveOut'
import type { LiveReview } from './review/liveReview'
import { clockEnd, phaseOf, resumedAt, silentSince, type LiveRun } from './liveRun'
import type { Position } from './review/line'
import { lastOf, splitAt } from '../lists'
import type { Labelled } from './review/review'
import { believableSteps } from './stepCount'

const SEARCHING_ABOVE_M = 50
const PACE_WINDOW_MS = 30_000
/** A signal that has been lost for this long takes as long again to settle. */
const SETTLING_MS = 20_000
const STANDING_AFTER_MS = 8000
export const SILENT_AFTER_MS = 60_000
/** A shorter spell of poor signal, or of standing, passes without the runner needing to know. */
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
  /** Why distance is not rising, once that has lasted long enough to say so. */
  notCounting: 'poorSignal' | 'ride' | null
  /** The runner seems to be standing still, so distance is not rising either. */
  resting: boolean
  /** Minutes have passed on the spot, as on a treadmill. */
  seemsIndoors: boolean
}

function signalOf({ lastFix }: LiveRun, now: number): Signal {
  if (!lastFix || lastFix.accuracyM > SEARCHING_ABOVE_M) return 'searching'
  if (now - lastFix.t > SIGNAL_GAP_MS) return 'searching'
  return isAccurate(lastFix.accuracyM) ? 'good' : 'weak'
}

/** The ride or rest that is going on, unless the run has only just started or resumed. */
function leftOutNow(run: LiveRun, { stretches }: Labelled, now: number) {
  const last = stretches.at(-1)
  return last?.to === Infinity && now - resumedAt(run) > NOT_COUNTING_AFTER_MS ? last.kind : null
}

/** Needs only the labels, so it is cheap enough to ask with the screen off. */
export function whyNotCounting(run: LiveRun, labelled: Labelled, now: number) {
  if (phaseOf(run) !== 'recording') return null
  if (leftOutNow(run, labelled, now) === 'ride') return 'ride'
  const since = now - NOT_COUNTING_AFTER_MS
  const isCounting =
    resumedAt(run) > since ||
    labelled.samples.slice(-4).some(({ to, accuracyM }) => to > since && isAccurate(accuracyM))
  return isCounting ? null : 'poorSignal'
}

const isLost = (from: Position, to: Position) =>
  to.link === 'jump' || (to.link === 'gap' && to.t - from.t > SETTLING_MS)

function currentPace(run: LiveRun, { latest, stretches }: LiveReview, now: number) {
  const unbroken = splitAt(
    latest.filter(({ t }) => t >= resumedAt(run)),
    isLost,
  )
  const line = unbroken.at(-1)
  if (!line || stretches.at(-1)?.to === Infinity) return null
  const last = lastOf(line)
  if (silentSince(run) - last.t > STANDING_AFTER_MS || last.speedMps < MOVING_MPS) return null

  const settledAt = unbroken.length > 1 ? line[0].t + SETTLING_MS : 0
  const recent = line.filter(({ t }) => t >= Math.max(settledAt, now - PACE_WINDOW_MS))
  const elapsedMs = last.t - (recent[0] ?? last).t
  const metres = lineLengthM(recent)
  return elapsedMs >= PACE_WINDOW_MS / 3 && metres > 0 ? elapsedMs / metres : null
}

export function readoutOf(run: LiveRun, live: LiveReview, now: number): Readout {
  const { distanceM, stretches, points } = live
  const end = clockEnd(run, now)
  // The clock on screen never runs back, but a pace would be wrong with a ride's time in it.
  const onFootSeconds = Math.floor(activeMsAt(withoutRides(run, stretches, end), end) / 1000)
  const going = phaseOf(run) === 'recording'
  const signal = signalOf(run, now)
  const hasPace = going && distanceM >= MIN_PACE_DISTANCE_M && signal !== 'searching'
  return {
    activeSeconds: Math.floor(activeMsAt(run, end) / 1000),
    distanceM,
    currentPaceSecPerKm: hasPace ? currentPace(run, live, now) : null,
    averagePaceSecPerKm: believablePace({ activeSeconds: onFootSeconds, distanceM }, points),
    steps: believableSteps(run, live.distanceAt, now),
    signal,
    silent: going && now - silentSince(run) > SILENT_AFTER_MS,
    notCounting: whyNotCounting(run, live, now),
    resting: going && leftOutNow(run, live, now) === 'rest',
    seemsIndoors: going && seemsIndoors(run, live, distanceM, now),
  }
}
