import { countLeading } from '../search'
import { activeMsAt, type Timeline } from '../track/timeline'
import { trackDistanceM, type Place } from '../track/track'
import { leaveOut } from './leftOut/leaveOut'
import type { Stretch } from './review/labels'
import type { Review } from './review/review'

/** A ride or a rest of a finished run, which the runner may count. */
export interface LeftOutPart extends Stretch {
  seconds: number
  /** It lasts until Finish. */
  isLast: boolean
  /** What counting it adds. */
  distanceM: number
  /** Where it went, to draw. */
  line: Place[]
}

/** A time in whatever the run ends in, whenever that began. */
export const AT_THE_END = Number.MAX_SAFE_INTEGER

/** A time in a part that stays in it if late fixes move its edges. */
export const middleOf = ({ from, to }: Stretch) => Math.round((from + to) / 2)

export const isChoiceOf = (part: LeftOutPart, t: number) =>
  t > part.from && (t < part.to || part.isLast)

/** What lies in a stretch, and the one either side that joins it to the rest. */
function across<T extends { t: number }>(items: readonly T[], { from, to }: Stretch) {
  const first = countLeading(items, ({ t }) => t <= from)
  return items.slice(Math.max(0, first - 1), countLeading(items, ({ t }) => t < to) + 1)
}

export function partOf(stretch: Stretch, run: Timeline, review: Review, end: number): LeftOutPart {
  const [from, to] = [Math.max(run.startedAt, stretch.from), Math.min(end, stretch.to)]
  const points = across(review.points, stretch)
  return {
    kind: stretch.kind,
    from,
    to,
    isLast: stretch.to === Infinity,
    seconds: Math.round((activeMsAt(run, to) - activeMsAt(run, from)) / 1000),
    distanceM: Math.max(0, trackDistanceM(points) - trackDistanceM(leaveOut(points, [stretch]))),
    // A vehicle is too fast to leave points.
    line: stretch.kind === 'ride' ? across(review.line, stretch) : points,
  }
}
