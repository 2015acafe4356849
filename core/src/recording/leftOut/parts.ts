import { countLeading } from '../../lists'
import { MIN_RUN_M } from '../../track/figures'
import { activeMsBetween, type Timeline } from '../../track/timeline'
import { trackDistanceM, type TrackPoint } from '../../track/track'
import { leaveOut } from './leaveOut'
import type { Stretch } from '../review/labels'

/** A ride or a rest of a finished or an imported run, which the runner may count. */
export interface LeftOutPart extends Stretch {
  seconds: number
  /** It lasts until Finish. */
  isLast: boolean
  /** What counting it adds. */
  distanceM: number
}

/** A time in whatever the run ends in, whenever that began. */
export const AT_THE_END = Number.MAX_SAFE_INTEGER

/** A time in a part that stays in it if late fixes move its edges. */
export const middleOf = ({ from, to }: Stretch) => Math.round((from + to) / 2)

export const isChoiceOf = (part: LeftOutPart, t: number) =>
  t > part.from && (t < part.to || part.isLast)

/** What lies in a stretch, and the one either side that joins it to the rest. */
export function across<T extends { t: number }>(items: readonly T[], { from, to }: Stretch) {
  const first = countLeading(items, ({ t }) => t <= from)
  return items.slice(Math.max(0, first - 1), countLeading(items, ({ t }) => t < to) + 1)
}

/** `points` are the run's with everything counted, and `end` is its Finish. */
export function partOf(
  stretch: Stretch,
  run: Timeline,
  points: readonly TrackPoint[],
  end: number,
): LeftOutPart {
  const [from, to] = [Math.max(run.startedAt, stretch.from), Math.min(end, stretch.to)]
  const held = across(points, stretch)
  return {
    kind: stretch.kind,
    from,
    to,
    isLast: stretch.to === Infinity,
    seconds: Math.round(activeMsBetween(run, from, to) / 1000),
    distanceM: Math.max(0, trackDistanceM(held) - trackDistanceM(leaveOut(held, [stretch]))),
  }
}

/** Whether the runner is told of a part: a ride, a rest that ends the run, or one that holds `leastM`. */
export const matters = (part: LeftOutPart, endsRun: boolean, leastM = MIN_RUN_M) =>
  part.kind === 'ride' || endsRun || part.distanceM >= leastM
