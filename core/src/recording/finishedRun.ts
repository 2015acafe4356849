import { realEndsOf } from '../hiding/realEnds'
import { isLongEnough, MIN_RUN_M } from '../track/figures'
import { endsOf } from '../hiding/ends'
import type { Recording } from '../schemas/run'
import { placeOf, type Place } from '../track/track'
import { withLastSilence } from './leftOut/ending'
import { seemsIndoors } from './indoors'
import { isInside } from './leftOut/leaveOut'
import { recordingWithout } from './leftOut/recordingWithout'
import { across, matters, partOf, type LeftOutPart } from './leftOut/parts'
import { clockEnd, type LiveRun } from './liveRun'
import type { Stretch } from './review/labels'
import { isPlaced } from './review/samples'
import type { RunFixes } from './runFixes'
import { signalTrouble, type SignalTrouble } from './signalTrouble'

export interface OfferedPart extends LeftOutPart {
  /** Where it went, to draw. */
  line: Place[]
  counted: boolean
  /** It is why the run ends before Finish, unless it is counted. */
  endsRun: boolean
}

export interface FinishedRun extends Recording, SignalTrouble {
  abandoned: boolean
  seemsIndoors: boolean
  /** The rides and rests that make a difference, whether the runner has counted them or not. */
  leftOut: OfferedPart[]
  /** With everything counted, it could be saved. */
  canBeSaved: boolean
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
  const without = (leftOut: readonly Stretch[]) => recordingWithout(leftOut, run, fixes, now)
  const usual = without(stretches)
  const uncounted = stretches.filter((stretch) => !isCounted(stretch))
  const chosen = uncounted.length < stretches.length ? without(uncounted) : usual
  const isTooShort = !isLongEnough(usual)

  function offer(stretch: Stretch): OfferedPart[] {
    const part = partOf(stretch, run, review.points, finishedAt)
    const endsRun = !run.abandoned && part.from >= Date.parse(usual.endedAt)
    const counted = isCounted(stretch)
    if (!counted && !matters(part, endsRun, isTooShort ? 1 : MIN_RUN_M)) return []
    // A vehicle is too fast to leave points, or even believed fixes.
    const line =
      part.kind === 'ride'
        ? across(review.samples, stretch).filter(isPlaced)
        : across(review.points, stretch)
    return [{ ...part, line, counted, endsRun }]
  }

  return {
    ...chosen,
    ...signalTrouble(run, fixes, Date.parse(chosen.endedAt), finishedAt),
    realEnds: [
      ...realEndsOf(fixes.list, review.stretches, usual.points),
      // Counting a stretch never takes a hidden zone away.
      ...(chosen === usual ? [] : endsOf(usual).map(placeOf)),
    ],
    abandoned: run.abandoned,
    seemsIndoors: seemsIndoors(run, review, chosen.distanceM, now),
    leftOut: stretches.flatMap(offer),
    canBeSaved: !isTooShort || isLongEnough(without([])),
  }
}
