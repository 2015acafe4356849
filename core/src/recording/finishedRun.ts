import { isLongEnough } from '../figures'
import type { Recording } from '../schemas/run'
import { countLeading } from '../search'
import { activeMsAt } from '../timeline'
import { isAccurate } from '../track'
import { outingEnd } from './ending'
import { seemsIndoors } from './indoors'
import { clockEnd, type LiveRun } from './liveRun'
import { realEndsOf } from './realEnds'
import { distanceAt, type Review, type Reviewed } from './review/review'
import { isWithin } from './review/samples'
import { believableSteps, stepsUntil } from './stepCount'

/** Longer than a tunnel or an underpass usually lasts. */
const NOTABLE_SILENCE_MS = 3 * 60_000
/** Less poor signal than this is bridged with little loss. */
const NOTABLY_POOR = { ms: 60_000, share: 0.1 }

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

/** How the signal fared up to `end`, while the runner was on foot. */
function signalTrouble(run: LiveRun, { samples, rides, rests }: Reviewed, end: number) {
  const leftOut = [...rides, ...rests]
  let [wentSilent, poorMs, from] = [false, 0, run.startedAt]
  const onFootMs = (to: number) =>
    isWithin(leftOut, (from + to) / 2) ? 0 : activeMsAt(run, to) - activeMsAt(run, from)
  for (const { to, accuracyM } of samples) {
    if (to > end) break
    if (to - from > NOTABLE_SILENCE_MS) wentSilent ||= onFootMs(to) > NOTABLE_SILENCE_MS
    else if (!isAccurate(accuracyM)) poorMs += onFootMs(to)
    from = to
  }
  const notableMs = Math.max(NOTABLY_POOR.ms, NOTABLY_POOR.share * activeMsAt(run, end))
  return {
    wentSilent: wentSilent || onFootMs(end) > NOTABLE_SILENCE_MS,
    missedDistance: poorMs >= notableMs,
  }
}

/** The run as Run summary offers it: ended where the outing did, if Finish was forgotten. */
export function finishedRunOf(run: LiveRun, review: Review, now: number): FinishedRun {
  const reviewed = review.result()
  const { points, rides } = reviewed
  const finishedAt = clockEnd(run, now)
  const realEnds = realEndsOf(review.fixes, reviewed, finishedAt)

  function endedAt(t: number): Recording {
    const end = run.pauses.find(({ from, to }) => t > from && t < to)?.from ?? t
    return {
      id: run.id,
      startedAt: new Date(run.startedAt).toISOString(),
      endedAt: new Date(end).toISOString(),
      timeZone: run.timeZone,
      activeSeconds: Math.floor(activeMsAt(run, end) / 1000),
      pauses: run.pauses.filter(({ to }) => to <= end),
      distanceM: distanceAt(reviewed, end),
      steps:
        end === finishedAt
          ? believableSteps(run, reviewed, now)
          : stepsUntil(run, reviewed, review.fixes, end),
      points: points.slice(
        0,
        countLeading(points, (point) => point.t <= end),
      ),
      realEnds,
    }
  }

  const wholeEnd = run.abandoned ? (points.at(-1)?.t ?? run.startedAt) : finishedAt
  const whole = endedAt(wholeEnd)
  const ending = outingEnd(run, reviewed, finishedAt)
  const outing = ending && ending.t < wholeEnd ? endedAt(ending.t) : null
  // Ending early is a kindness, so it never makes a run too short to keep.
  const endedEarly =
    ending && outing && isLongEnough(outing) ? { reason: ending.reason, whole } : null
  const offered = (endedEarly && outing) ?? whole
  const end = Date.parse(offered.endedAt)
  return {
    ...offered,
    ...signalTrouble(run, reviewed, end),
    abandoned: run.abandoned,
    leftOutRide: rides.some(({ from }) => from < end),
    seemsIndoors: seemsIndoors(run, reviewed, now),
    endedEarly,
  }
}
