import { countLeading } from '../../lists'
import { MIN_RUN_M } from '../../track/figures'
import type { Pause } from '../../schemas/pause'
import { timesUntil, type Timeline } from '../../track/timeline'
import { isPlausibleStep, runningDistancesM, stepM, type TrackPoint } from '../../track/track'
import type { Stretch } from '../review/labels'

export const isInside = ({ from, to }: Stretch, t: number) => t > from && t < to

/** A position that froze looks like a rest, and the way from it to the next fix was still run. */
const leadsAway = ({ kind, to }: Stretch, point: TrackPoint, next?: TrackPoint) =>
  kind === 'rest' && next && next.t >= to && stepM(point, next) >= MIN_RUN_M

/** The points outside `stretches`. The route goes straight on after a rest, and breaks at a ride. */
export function leaveOut(points: readonly TrackPoint[], stretches: readonly Stretch[]) {
  const kept: TrackPoint[] = []
  let before: TrackPoint | undefined
  let [next, rode, segment] = [0, false, -1]
  for (const [i, point] of points.entries()) {
    for (let passed; (passed = stretches[next]) && passed.to <= point.t; next++)
      rode ||= passed.kind === 'ride'
    const stretch = stretches[next]
    if (stretch && isInside(stretch, point.t) && !leadsAway(stretch, point, points[i + 1])) continue
    const wasCut = next > 0 && before && before.t < (stretches[next - 1] as Stretch).to
    if (rode || before?.segment !== point.segment || (wasCut && !isPlausibleStep(before, point)))
      segment++
    kept.push(segment === point.segment ? point : { ...point, segment })
    ;[before, rode] = [point, false]
  }
  return kept
}

/** A ride's time is left out like a pause. Gives the clock up to `end`, with the two merged. */
export function withoutRides(
  { startedAt, pauses }: Timeline,
  stretches: readonly Stretch[],
  end: number,
): Timeline {
  const merged: Pause[] = []
  const all = [...pauses, ...stretches.filter(({ kind }) => kind === 'ride')]
  for (const pause of all.sort((a, b) => a.from - b.from)) {
    const [from, to] = [Math.max(startedAt, pause.from), Math.min(end, pause.to)]
    const last = merged.at(-1)
    if (last && from < last.to) last.to = Math.max(last.to, to)
    else if (from <= to && from < end) merged.push({ from, to })
  }
  return { startedAt, pauses: merged }
}

/** A recorded or imported run without `stretches`, ended at `end`. Its distance is yet to be added up. */
export function onFootUntil(
  run: Timeline,
  points: readonly TrackPoint[],
  stretches: readonly Stretch[],
  end: number,
) {
  return {
    ...timesUntil(withoutRides(run, stretches, end), end),
    points: leaveOut(points, stretches).filter(({ t }) => t <= end),
  }
}

/** The distance covered by any time. */
export const distanceAlong =
  (points: readonly TrackPoint[], distancesM: readonly number[] = runningDistancesM(points)) =>
  (t: number) =>
    distancesM[countLeading(points, (point) => point.t <= t) - 1] ?? 0
