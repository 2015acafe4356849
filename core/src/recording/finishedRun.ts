import { isLongEnough, MIN_RUN_M } from '../track/figures'
import { endsOf } from '../hiding/ends'
import type { Recording } from '../schemas/run'
import { countLeading } from '../search'
import { activeMsAt } from '../track/timeline'
import { endingOf, withLastSilence } from './leftOut/ending'
import { MOVING_MPS } from './fix'
import { seemsIndoors } from './indoors'
import { distanceAlong, isInside, leaveOut, pausesWith } from './leftOut/leaveOut'
import { partOf, type LeftOutPart } from './leftOutPart'
import { clockEnd, type LiveRun } from './liveRun'
import { realEndsOf } from '../hiding/realEnds'
import type { Stretch } from './review/labels'
import type { RunFixes } from './runFixes'
import { signalTrouble } from './signalTrouble'
import { believableSteps, stepsUntil } from './stepCount'

export interface OfferedPart extends LeftOutPart {
  counted: boolean
  /** It is why the run ends before Finish, unless it is counted. */
  endsRun: boolean
}

export interface FinishedRun extends Recording, ReturnType<typeof signalTrouble> {
  abandoned: boolean
  seemsIndoors: boolean
  /** The rides and rests that make a difference, whether the runner has counted them or not. */
  leftOut: OfferedPart[]
  /** With everything counted, it could be saved. */
  canBeSaved: boolean
}

/** The run with `leftOut` taken out, ended where the outing did if Finish was forgotten. */
function recordingOf(run: LiveRun, fixes: RunFixes, leftOut: readonly Stretch[], now: number) {
  const [review, finishedAt] = [fixes.review(), clockEnd(run, now)]
  const points = leaveOut(review.points, leftOut)
  const distanceAt = distanceAlong(points)

  function endedAt(t: number): Recording {
    const { startedAt } = run
    const end = run.pauses.find(({ from, to }) => t > from && t < to)?.from ?? t
    const pauses = pausesWith(run.pauses, leftOut, startedAt, end)
    return {
      id: run.id,
      startedAt: new Date(startedAt).toISOString(),
      endedAt: new Date(end).toISOString(),
      timeZone: run.timeZone,
      activeSeconds: Math.floor(activeMsAt({ startedAt, pauses }, end) / 1000),
      pauses,
      distanceM: distanceAt(end),
      steps:
        end === finishedAt
          ? believableSteps(run, distanceAt, now)
          : stepsUntil(run, distanceAt, fixes.list, end),
      points: points.slice(
        0,
        countLeading(points, (point) => point.t <= end),
      ),
    }
  }

  const wholeEnd = run.abandoned ? (points.at(-1)?.t ?? run.startedAt) : finishedAt
  const outingEnd = endingOf(run, review, leftOut, finishedAt)?.since ?? Infinity
  const outing = outingEnd < wholeEnd && endedAt(outingEnd)
  // Ending early is a kindness, so it never makes a run too short to keep.
  return outing && isLongEnough(outing) ? outing : endedAt(wholeEnd)
}

/** The run as Run summary offers it. A ride or a rest that holds a time in `countedAt` is counted. */
export function finishedRunOf(
  run: LiveRun,
  fixes: RunFixes,
  now: number,
  countedAt: readonly number[] = [],
): FinishedRun {
  const [review, finishedAt] = [fixes.review(), clockEnd(run, now)]
  const stretches = withLastSilence(run, review, finishedAt)
  const isCounted = (stretch: Stretch) => countedAt.some((t) => isInside(stretch, t))
  const usual = recordingOf(run, fixes, stretches, now)
  const leftOut = stretches.filter((stretch) => !isCounted(stretch))
  const chosen = leftOut.length < stretches.length ? recordingOf(run, fixes, leftOut, now) : usual
  const isTooShort = !isLongEnough(usual)

  const offered = stretches.flatMap((stretch) => {
    const part = partOf(stretch, run, review, finishedAt)
    const endsRun = !run.abandoned && part.from >= Date.parse(usual.endedAt)
    const matters = part.kind === 'ride' || part.distanceM >= (isTooShort ? 1 : MIN_RUN_M)
    const counted = isCounted(stretch)
    return matters || endsRun || counted ? { ...part, counted, endsRun } : []
  })
  // A phone that was moving when its fixes stopped may have been silenced, and not taken indoors.
  const wasMoving = (review.line.at(-1)?.speedMps ?? 0) >= MOVING_MPS
  const trouble = signalTrouble(run, fixes.list, review.stretches, Date.parse(chosen.endedAt))
  return {
    ...chosen,
    ...trouble,
    wentSilent:
      trouble.wentSilent ||
      (wasMoving &&
        !run.abandoned &&
        signalTrouble(run, fixes.list, review.stretches, finishedAt).wentSilent),
    realEnds: [
      ...realEndsOf(fixes.list, review.stretches, usual.points),
      // Counting a stretch never takes a hidden zone away.
      ...(chosen === usual ? [] : endsOf(usual).map(({ lat, lon }) => ({ lat, lon }))),
    ],
    abandoned: run.abandoned,
    seemsIndoors: seemsIndoors(run, review, chosen.distanceM, now),
    leftOut: offered,
    canBeSaved: !isTooShort || isLongEnough(recordingOf(run, fixes, [], now)),
  }
}
