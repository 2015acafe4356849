import { checkTrack } from '../track/checkTrack'
import { finishedRunOf } from '../recording/finishedRun'
import type { RawFix } from '../recording/fix'
import { finish, newLiveRun, pause, resume } from '../recording/liveRun'
import { addFixes, openRun, timeAt } from '../recording/openRun'
import { readoutOf } from '../recording/readout'
import { addSteps, setSteps } from '../recording/stepCount'
import { splitSegments } from '../track/track'
import { simulateFixes, type Leg } from './fixes'
import { MONDAY_MORNING } from './routes'

export const at = (seconds: number) => MONDAY_MORNING + seconds * 1000

/** A run with no storage or GPS behind it. Times are seconds on the phone's clock since Start. */
export function beginRun() {
  const open = openRun(newLiveRun('run', at(0), 'UTC'), [], false)
  const { run, fixes: kept } = open
  const moment = (second: number) => ({ phoneNow: at(second), monotonicNow: null, inFront: false })
  const now = (second: number) => timeAt(open, moment(second))
  const batch = (second: number, fixes: RawFix[]) => addFixes(open, fixes, moment(second))
  return {
    open,
    batch,
    /** Delivers fix number i at second i, whatever it says its time is. */
    feed(fixes: (RawFix | null)[], from = 0, to = fixes.length) {
      fixes.slice(from, to).forEach((fix, i) => batch(from + i, fix ? [fix] : []))
    },
    press: (button: 'pause' | 'resume' | 'finish', second: number) =>
      ({ pause, resume, finish })[button](run, now(second)),
    addSteps: (count: number, second: number) => addSteps(run, count, now(second)),
    setSteps: (count: number, second: number) => setSteps(run, count, now(second)),
    readout: (second: number) => readoutOf(run, kept.soFar(now(second)), now(second)),
    /** Throws if the points break a rule, or do not add up to the distance. */
    result(countedAt?: number[]) {
      const finished = finishedRunOf(run, kept, run.clock.readAt, countedAt)
      const checked = checkTrack(finished.points)
      if ('fault' in checked || checked.distanceM !== finished.distanceM)
        throw new Error(JSON.stringify(checked))
      const endedEarly = finished.leftOut.find(({ endsRun, counted }) => endsRun && !counted)
      const segments = splitSegments(finished.points).length
      return { ...finished, segments, endedEarly: endedEarly?.kind ?? null }
    },
  }
}

/** Changes fix number i, or drops it. */
export type Spoil = (fix: RawFix, i: number) => RawFix | null

export const between =
  (from: number, to: number, spoil: Spoil): Spoil =>
  (fix, i) =>
    i >= from && i < to ? spoil(fix, i) : fix

export const always =
  (changes: Partial<RawFix>): Spoil =>
  (fix) => ({ ...fix, ...changes })

export const noSpeed = always({ speedMps: null, headingDeg: null })

export const every =
  (seconds: number, spoil: Spoil = (fix) => fix): Spoil =>
  (fix, i) =>
    i % seconds ? null : spoil(fix, i)

export function record(legs: Leg[], spoil: Spoil = (fix) => fix, options = {}) {
  const run = beginRun()
  run.feed(simulateFixes(legs, options).map(spoil))
  return run.result()
}

export const relativeError = (measured: number, truth: number) => Math.abs(measured / truth - 1)
