import { countLeading } from '../lists'
import { isLongEnough } from '../track/figures'
import type { Recording } from '../schemas/run'
import { activeMsAt, timelineOf } from '../track/timeline'
import { placeOf, renumberSegments, runningDistancesM, trackDistanceM } from '../track/track'
import { endsOf } from '../hiding/ends'

const STEP_M = 10
/** Both sides of a longer wait are steps, since that is where an outing starts or ends. */
const WAIT_MS = 30_000

/** A place along the route where a run can be cut. */
export interface TrimStep {
  t: number
  distanceM: number
  activeMs: number
}

const activeMsOf = (run: Recording, t: number) => activeMsAt(timelineOf(run), t)

/** From Start to Finish, about 10 m apart, so that hours on the spot take up no room. */
export function trimSteps(run: Recording): TrimStep[] {
  const steps: TrimStep[] = []
  const add = (t: number, distanceM: number) => {
    if (t !== steps.at(-1)?.t) steps.push({ t, distanceM, activeMs: activeMsOf(run, t) })
  }
  const { points } = run
  const distances = runningDistancesM(points)
  add(Date.parse(run.startedAt), 0)
  points.forEach(({ t, segment }, i) => {
    const distanceM = distances[i] ?? 0
    const isEdge = [points[i - 1], points[i + 1]].some(
      (next) => next?.segment !== segment || Math.abs(next.t - t) > WAIT_MS,
    )
    if (isEdge || distanceM - (steps.at(-1)?.distanceM ?? 0) >= STEP_M) add(t, distanceM)
  })
  add(Date.parse(run.endedAt), distances.at(-1) ?? 0)
  return steps
}

function isLongEnoughBetween(from: TrimStep | undefined, to: TrimStep | undefined) {
  if (!from || !to) return false
  const activeSeconds = (to.activeMs - from.activeMs) / 1000
  // Adding up the kept points afresh may come out a rounding error shorter.
  return isLongEnough({ activeSeconds, distanceM: to.distanceM - from.distanceM - 0.001 })
}

/** How far each end, an index into `steps`, can move inwards and leave a run that can be kept. */
export function trimLimits(steps: readonly TrimStep[], start: number, end: number) {
  const latestStart = countLeading(steps, (step) => isLongEnoughBetween(step, steps[end])) - 1
  const earliestEnd = countLeading(steps, (step) => !isLongEnoughBetween(steps[start], step))
  return { latestStart: Math.max(start, latestStart), earliestEnd: Math.min(end, earliestEnd) }
}

/**
 * The run as if it had gone from its first point in the range to its last. It is given back as it
 * is if that cuts nothing, or leaves too little to keep. Steps cannot be split.
 */
export function trimRun<T extends Recording>(run: T, range: { from: number; to: number }): T {
  const [startedAt, endedAt] = [Date.parse(run.startedAt), Date.parse(run.endedAt)]
  if (range.from <= startedAt && range.to >= endedAt) return run
  const kept = run.points.filter(({ t }) => t >= range.from && t <= range.to)
  const [first, last] = [kept[0], kept.at(-1)]
  if (!first || !last) return run
  const start = range.from > startedAt ? first.t : startedAt
  const end = range.to < endedAt ? last.t : endedAt
  const activeMs = activeMsOf(run, end) - activeMsOf(run, start)
  const trimmed = {
    ...run,
    points: renumberSegments(kept),
    startedAt: new Date(start).toISOString(),
    endedAt: new Date(end).toISOString(),
    activeSeconds: Math.min(run.activeSeconds, Math.floor(activeMs / 1000)),
    pauses: run.pauses.filter(({ from, to }) => from >= start && to <= end),
    distanceM: trackDistanceM(kept),
    steps: null,
    // The part that is cut may hold the front door, and what is left may pass it.
    realEnds: endsOf(run).map(placeOf),
  }
  return isLongEnough(trimmed) ? trimmed : run
}

export function scaleCalories(
  whole: { calories: number; distanceM: number },
  keptM: number,
): number {
  return Math.round((whole.calories * keptM) / whole.distanceM)
}
