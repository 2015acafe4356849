import type { Recording } from '../../schemas/run'
import { isLongEnough } from '../../track/figures'
import { clockEnd, type LiveRun } from '../liveRun'
import type { Stretch } from '../review/labels'
import type { RunFixes } from '../runFixes'
import { believableSteps, stepsUntil } from '../stepCount'
import { endingOf } from './ending'
import { distanceAlong, leaveOut, onFootUntil } from './leaveOut'

/** The run with `leftOut` taken out, ended where the outing did if Finish was forgotten. */
export function recordingWithout(
  leftOut: readonly Stretch[],
  run: LiveRun,
  fixes: RunFixes,
  now: number,
) {
  const [review, finishedAt] = [fixes.review(), clockEnd(run, now)]

  function endedAt(end: number): Recording {
    const onFoot = onFootUntil(run, review.points, leftOut, end)
    const distanceAt = distanceAlong(onFoot.points)
    const steps =
      end === finishedAt
        ? believableSteps(run, distanceAt, now)
        : stepsUntil(run, distanceAt, fixes.list, end)
    return { id: run.id, timeZone: run.timeZone, ...onFoot, distanceM: distanceAt(end), steps }
  }

  const lastMovedAt = () => leaveOut(review.points, leftOut).at(-1)?.t ?? run.startedAt
  const wholeEnd = run.abandoned ? lastMovedAt() : finishedAt
  const outingEnd = endingOf(run, review, leftOut, finishedAt)?.since ?? Infinity
  const outing = outingEnd < wholeEnd && endedAt(outingEnd)
  // Ending early is a kindness, so it never makes a run too short to keep.
  return outing && isLongEnough(outing) ? outing : endedAt(wholeEnd)
}
