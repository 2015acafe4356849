import { isLongEnough } from '../figures'
import type { Recording } from '../schemas/run'
import { countLeading } from '../search'
import { activeMsAt } from '../timeline'
import { stepM, trackDistanceM } from '../track'

function secondsAt(run: Recording, t: number): number {
  const ms = activeMsAt({ startedAt: Date.parse(run.startedAt), pauses: run.pauses }, t)
  return Math.min(run.activeSeconds, Math.floor(ms / 1000))
}

/** The earliest time that a run can be cut back to and still be long enough to keep. */
export function earliestEnd(run: Recording): number {
  let distanceM = 0
  const firstLongEnough = run.points.find((point, i) => {
    distanceM += stepM(run.points[i - 1], point)
    return isLongEnough({ distanceM, activeSeconds: secondsAt(run, point.t) })
  })
  return firstLongEnough?.t ?? Date.parse(run.endedAt)
}

/** The run as if Finish had been pressed at its last point up to `end`. Steps cannot be split. */
export function trimEnd<T extends Recording>(run: T, end: number): T {
  const keptUntil = Math.max(end, earliestEnd(run))
  const points = run.points.slice(
    0,
    countLeading(run.points, ({ t }) => t <= keptUntil),
  )
  const last = points.at(-1)
  if (!last || keptUntil >= Date.parse(run.endedAt)) return run
  return {
    ...run,
    points,
    endedAt: new Date(last.t).toISOString(),
    activeSeconds: secondsAt(run, last.t),
    pauses: run.pauses.filter(({ to }) => to <= last.t),
    distanceM: trackDistanceM(points),
    steps: null,
  }
}

export function scaleCalories(
  whole: { calories: number; distanceM: number },
  keptM: number,
): number {
  return Math.round((whole.calories * keptM) / whole.distanceM)
}
