import { countLeading } from '../lists'
import { SIGNAL_GAP_MS, type RunFix } from './fix'
import { activeMs, clockEnd, type LiveRun } from './liveRun'

interface StepCount {
  t: number
  count: number
}

type DistanceAt = (t: number) => number

/** Nobody this app is for covers more ground in a step. */
const LONGEST_FOOTSTEP_M = 1.8
const MOST_STEPS_A_SECOND = 5
/** Ground covered for this long with no report from the counter means that it was not counting. */
const UNREPORTED = { metres: 50, ms: 20_000 }
/** Between two counts this close, in time or in steps, the count at any instant is known. */
const CLOSE = { ms: 60_000, steps: 50 }
/** A clock that is corrected by this little moves only a few steps in or out of the run. */
const HARMLESS_SHIFT_MS = 5000

/** For a phone that can look up the steps of every active span up to `until`. */
export function setSteps(run: LiveRun, count: number, now: number, until?: number) {
  if (run.steps.misdated || Math.abs(run.clock.shiftMs) > HARMLESS_SHIFT_MS)
    run.steps = { ...run.steps, count: null, earlier: null, misdated: true }
  else if (until === undefined) run.steps = { ...run.steps, count, countedAt: now, waits: [] }
  else run.steps.earlier = { t: until, count }
}

/** For a phone that reports the steps since its last report, paused ones included. */
export function addSteps(run: LiveRun, added: number, now: number) {
  const { steps } = run
  const from = Math.min(steps.countedAt, now - 1)
  const activeShare = (activeMs(run, now) - activeMs(run, from)) / (now - from)
  if (clockEnd(run, now) - from > UNREPORTED.ms) steps.waits.push({ from, to: now, count: added })
  steps.count = (steps.count ?? 0) + added * activeShare
  steps.countedAt = now
}

/** The count to keep with a fix dated `t`, if it is the first since the pedometer reported. */
export function stepsForFix({ steps: { count, countedAt }, lastFix }: LiveRun, t: number) {
  const isFirst = countedAt >= (lastFix?.t ?? 0) && countedAt < t
  return count !== null && isFirst && t - countedAt <= SIGNAL_GAP_MS ? Math.round(count) : null
}

function countAt(run: LiveRun, fixes: readonly RunFix[], latest: StepCount, t: number) {
  const index = countLeading(fixes, (fix) => fix.t <= t)
  const [before = { t: run.startedAt, count: 0 }, after = latest] = [
    fixes.slice(0, index).findLast(({ steps }) => steps !== null),
    fixes.slice(index).find(({ steps }) => steps !== null),
  ].map((fix) => fix && { t: fix.t, count: fix.steps ?? 0 })
  const [ms, steps] = [after.t - before.t, after.count - before.count]
  if (ms > CLOSE.ms && steps > CLOSE.steps) return null
  return before.count + (steps * (t - before.t)) / ms
}

function ifBelievable(run: LiveRun, distanceAt: DistanceAt, counted: StepCount, end: number) {
  const metres = (from: number, to: number) => distanceAt(Math.min(to, end)) - distanceAt(from)
  const waits = [...run.steps.waits]
  if (end - counted.t > UNREPORTED.ms) waits.push({ from: counted.t, to: end, count: 0 })
  const missedSome = waits.some(
    ({ from, to, count }) =>
      metres(from, to) > Math.max(UNREPORTED.metres, count * LONGEST_FOOTSTEP_M),
  )
  const tooFew = counted.count * LONGEST_FOOTSTEP_M < metres(0, counted.t) - UNREPORTED.metres
  const tooMany = counted.count > MOST_STEPS_A_SECOND * (activeMs(run, end) / 1000 + 5)
  return missedSome || tooFew || tooMany ? null : Math.round(counted.count)
}

/** Null unless the count can be believed: a wrong figure is worse than none. */
export function believableSteps(run: LiveRun, distanceAt: DistanceAt, now: number): number | null {
  const { count, countedAt } = run.steps
  if (count === null) return null
  return ifBelievable(run, distanceAt, { t: countedAt, count }, clockEnd(run, now))
}

/** The steps of a run that is ended early, at `t`, if they can be known. */
export function stepsUntil(
  run: LiveRun,
  distanceAt: DistanceAt,
  fixes: readonly RunFix[],
  t: number,
) {
  const { count, countedAt, earlier } = run.steps
  if (earlier?.t === t) return ifBelievable(run, distanceAt, earlier, t)
  if (count === null) return null
  const latest = { t: countedAt, count }
  if (countedAt <= t) return ifBelievable(run, distanceAt, latest, t)
  const then = countAt(run, fixes, latest, t)
  return then === null ? null : ifBelievable(run, distanceAt, { t, count: then }, t)
}
