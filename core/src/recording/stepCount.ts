import { activeMs, clockEnd, type LiveRun } from './liveRun'

/** Nobody this app is for covers more ground in a step. */
const LONGEST_STEP_M = 1.8
const MOST_STEPS_A_SECOND = 5
/** Ground covered for this long with no word from the counter means that it was not counting. */
const UNHEARD = { metres: 50, ms: 20_000 }

function unheardM(run: LiveRun, now: number, distanceM: number): number {
  const metres = distanceM - run.steps.countedAtM
  const ms = clockEnd(run, now) - run.steps.countedAt
  return metres > UNHEARD.metres && ms > UNHEARD.ms ? metres : 0
}

/** For a phone that can look up the steps of every active span. */
export function setSteps(run: LiveRun, count: number, now: number, distanceM: number) {
  run.steps = { count, countedAt: now, countedAtM: distanceM, incomplete: false }
}

/** For a phone that reports the steps since its last report, paused ones included. */
export function addSteps(run: LiveRun, added: number, now: number, distanceM: number) {
  const { count, countedAt, incomplete } = run.steps
  const from = Math.min(countedAt, now - 1)
  const activeShare = (activeMs(run, now) - activeMs(run, from)) / (now - from)
  const missedSome = added * LONGEST_STEP_M < unheardM(run, now, distanceM)
  setSteps(run, (count ?? 0) + added * activeShare, now, distanceM)
  run.steps.incomplete = incomplete || missedSome
}

/** Null unless the count can be believed: a wrong figure is worse than none. */
export function believableSteps(run: LiveRun, now: number, distanceM: number): number | null {
  const { count, countedAtM, incomplete } = run.steps
  if (count === null || incomplete || unheardM(run, now, distanceM)) return null
  const tooFew = count * LONGEST_STEP_M < countedAtM - UNHEARD.metres
  const tooMany = count > MOST_STEPS_A_SECOND * (activeMs(run, now) / 1000 + 5)
  return tooFew || tooMany ? null : Math.round(count)
}
