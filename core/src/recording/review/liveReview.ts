import { countLeading } from '../../lists'
import { stepM, type TrackPoint } from '../../track/track'
import type { RunFix } from '../fix'
import { distanceAlong, leaveOut } from '../leftOut/leaveOut'
import { LOOK_AROUND } from './going'
import { labelOn, stretchesOf, UNLABELLED } from './labels'
import { lineOf, type Position } from './line'
import { SAMPLE_MS, samplesOf, type Sample } from './samples'
import { addStrides, NO_STRIDES } from './strides'

/** The latest fixes are gone over again, so one of them may come late. */
export const UNSETTLED_FIXES = 20

/** The review's own labels, redoing only the last samples. */
function followLabels(fixes: readonly RunFix[]) {
  const samples: Sample[] = []
  let [sampledUntil, settled] = [-Infinity, UNLABELLED]
  const settledCount = () => countLeading(samples, ({ from }) => from < sampledUntil)
  return () => {
    const [origin, unsettledAt] = [fixes[0]?.t ?? 0, fixes.at(-UNSETTLED_FIXES)?.t]
    samples.length = settledCount()
    const fresh = fixes.slice(countLeading(fixes, ({ t }) => t < sampledUntil))
    for (const sample of samplesOf(fresh, origin)) samples.push(sample)
    if (unsettledAt) sampledUntil = unsettledAt - ((unsettledAt - origin) % SAMPLE_MS)
    settled = labelOn(settled, samples, settledCount() - LOOK_AROUND)
    const labelling = labelOn(settled, samples, samples.length)
    return { samples, stretches: stretchesOf(labelling), briskAt: labelling.signs.briskAt }
  }
}

/** The review's line, near enough, smoothed a little at a time. */
function followLine(fixes: readonly RunFix[]) {
  const points: TrackPoint[] = []
  const distancesM: number[] = []
  let settled = { fixCount: 0, pointCount: 0, strides: NO_STRIDES }
  return () => {
    const isBefore = (count: number) => (position: Position) =>
      position.t <= (fixes[count - 1]?.t ?? -Infinity)
    const line = lineOf(fixes.slice(Math.max(0, settled.fixCount - UNSETTLED_FIXES)))
    const fixCount = Math.max(0, fixes.length - UNSETTLED_FIXES)
    const [from, to] = [settled.fixCount, fixCount].map((n) => countLeading(line, isBefore(n)))
    points.length = distancesM.length = settled.pointCount
    const strides = addStrides(settled.strides, line.slice(from, to), points)
    settled = { fixCount, pointCount: points.length, strides }
    const { tail } = addStrides(strides, line.slice(to), points)
    if (tail) points.push(tail)
    for (let i = distancesM.length, point; (point = points[i]); i++)
      distancesM.push((distancesM[i - 1] ?? 0) + stepM(points[i - 1], point))
    return { points, distancesM, latest: line }
  }
}

/**
 * Follows the review of a growing list of fixes, at the same small cost however long it is. The
 * labels are the review's own. The distance is close to it, having less hindsight.
 */
export function createLiveReviewer(fixes: readonly RunFix[]) {
  const [labels, line] = [followLabels(fixes), followLine(fixes)]
  return {
    labels,
    soFar() {
      const [labelled, { points, distancesM, latest }] = [labels(), line()]
      const wholeAt = distanceAlong(points, distancesM)
      const distanceAt = (t: number) =>
        labelled.stretches.reduce(
          (metres, { from, to }) =>
            metres - (wholeAt(Math.min(to, t)) - wholeAt(Math.min(from, t))),
          wholeAt(t),
        )
      let counted: TrackPoint[] | undefined
      return {
        ...labelled,
        /** The last half minute or more of the line. */
        latest,
        distanceAt,
        distanceM: Math.max(0, distanceAt(Infinity)),
        /** With everything counted, which costs nothing to ask for. */
        allPoints: points as readonly TrackPoint[],
        points: () => (counted ??= leaveOut(points, labelled.stretches)),
      }
    },
  }
}

export type LiveReview = ReturnType<ReturnType<typeof createLiveReviewer>['soFar']>
