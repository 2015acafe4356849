import { averagePaceSecPerKm, MIN_RUN_M } from '../figures'
import type { Recording } from '../schemas/run'
import { isAccurate, renumberSegments, trackDistanceM, type TrackPoint } from '../track'
import { closingPoints } from './fixFilter'
import { SIGNAL_GAP_MS } from './gate'
import { activeMs, clockEnd, phaseOf, type LiveRun } from './liveRun'
import { neighboursAt, type LiveTrack } from './liveTrack'
import { believableSteps } from './stepCount'

const SEARCHING_ABOVE_M = 50
const PACE_WINDOW_MS = 30_000
const STANDING_AFTER_MS = 6000
export const SILENT_AFTER_MS = 60_000
const INDOORS_AFTER_MS = 150_000
/** Longer than a tunnel or an underpass usually lasts. */
const NOTABLE_SILENCE_MS = 3 * 60_000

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

function signalOf({ heard }: LiveRun, now: number): Signal {
  if (heard.accuracyM === null || heard.accuracyM > SEARCHING_ABOVE_M) return 'searching'
  if (now - heard.t > SIGNAL_GAP_MS) return 'searching'
  return isAccurate(heard.accuracyM) ? 'good' : 'weak'
}

function currentPace(recent: TrackPoint[], heardAt: number): number | null {
  const last = recent.at(-1)
  if (!last || heardAt - last.t > STANDING_AFTER_MS) return null
  const stretch = recent.filter(({ segment }) => segment === last.segment)
  const elapsedMs = last.t - (stretch[0] ?? last).t
  const metres = trackDistanceM(stretch)
  return elapsedMs >= PACE_WINDOW_MS / 3 && metres > 0 ? elapsedMs / metres : null
}

export function readoutOf(run: LiveRun, track: LiveTrack, now: number): Readout {
  const closing = closingPoints(run.filter)
  const distanceM = track.distanceM + trackDistanceM([...track.points.slice(-1), ...closing])
  const activeSeconds = Math.floor(activeMs(run, now) / 1000)
  const averagePace = averagePaceSecPerKm({ activeSeconds, distanceM })
  const recent = track.points.slice(neighboursAt(track, now - PACE_WINDOW_MS).index)
  const going = phaseOf(run) === 'recording'
  const signal = signalOf(run, now)
  const hasPace = going && averagePace !== null && signal !== 'searching'
  return {
    activeSeconds,
    distanceM,
    currentPaceSecPerKm: hasPace ? currentPace([...recent, ...closing], run.heard.t) : null,
    averagePaceSecPerKm: averagePace,
    steps: believableSteps(run, now, track.distanceM),
    signal,
    silent: going && now - run.heard.t > SILENT_AFTER_MS,
    notCounting: null,
    seemsIndoors: going && activeSeconds * 1000 > INDOORS_AFTER_MS && distanceM < MIN_RUN_M / 2,
  }
}

export interface FinishedRun extends Recording {
  abandoned: boolean
  /** The phone gave no location for minutes on end. */
  wentSilent: boolean
  /** The signal was too poor, for long enough, that distance is missing. */
  missedDistance: boolean
  leftOutRide: boolean
  seemsIndoors: boolean
  /** Set when the run was ended where the outing did, before Finish was pressed. */
  endedEarly: { reason: 'ride' | 'rest'; whole: Recording } | null
}

export const allPoints = (run: LiveRun, track: LiveTrack) => [
  ...track.points,
  ...closingPoints(run.filter),
]

export function finishedRunOf(run: LiveRun, track: LiveTrack, now: number): FinishedRun {
  const endedAt = clockEnd(run, now)
  const points = renumberSegments(allPoints(run, track))
  const lastSilenceMs = activeMs(run, endedAt) - activeMs(run, run.heard.t)
  return {
    id: run.id,
    startedAt: new Date(run.startedAt).toISOString(),
    endedAt: new Date(endedAt).toISOString(),
    timeZone: run.timeZone,
    activeSeconds: Math.floor(activeMs(run, endedAt) / 1000),
    pauses: run.pauses,
    distanceM: trackDistanceM(points),
    steps: believableSteps(run, now, track.distanceM),
    points,
    abandoned: run.abandoned,
    missedDistance: false,
    leftOutRide: false,
    seemsIndoors: false,
    endedEarly: null,
    wentSilent: Math.max(run.longestSilenceMs, lastSilenceMs) > NOTABLE_SILENCE_MS,
  }
}
