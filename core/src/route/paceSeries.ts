import type { Recording } from '../schemas/run'
import { countLeading } from '../search'
import { activeMsAt } from '../timeline'
import { runningDistancesM, splitSegments, type TrackPoint } from '../track'

const MOST_SAMPLES = 180
/** Long enough to hide GPS wobble, short enough to show a minute of walking. */
const SMOOTHING_MS = 45_000
/** Standing still has no pace, so it is drawn at that of the slowest stroll. */
const SLOWEST_SEC_PER_KM = 1800

export interface PaceSample {
  activeSeconds: number
  secPerKm: number
}

function distanceAtTime(segment: TrackPoint[]): (t: number) => number {
  const distances = runningDistancesM(segment)
  return (t) => {
    const next = countLeading(segment, (point) => point.t <= t)
    const [from, to] = [segment[next - 1], segment[next]]
    const [fromM = 0, toM = 0] = [distances[next - 1], distances[next]]
    return from && to ? fromM + ((toM - fromM) * (t - from.t)) / (to.t - from.t) : fromM
  }
}

/** Smoothed pace over the run's own clock, one line for each segment. */
export function paceSeries(
  run: Pick<Recording, 'startedAt' | 'pauses' | 'activeSeconds' | 'points'>,
): PaceSample[][] {
  const timeline = { startedAt: Date.parse(run.startedAt), pauses: run.pauses }
  const everyMs = Math.max(5000, (run.activeSeconds * 1000) / MOST_SAMPLES)
  const reachMs = Math.max(SMOOTHING_MS / 2, everyMs)
  return splitSegments(run.points).flatMap((segment) => {
    const [start, end] = [segment[0]?.t ?? 0, segment.at(-1)?.t ?? 0]
    const steps = Math.min(MOST_SAMPLES, Math.floor((end - start) / everyMs))
    if (!steps) return []
    const distanceAt = distanceAtTime(segment)
    const startedMs = activeMsAt(timeline, start)
    const line = Array.from({ length: steps + 1 }, (_, step) => {
      const t = start + ((end - start) * step) / steps
      const [from, to] = [Math.max(start, t - reachMs), Math.min(end, t + reachMs)]
      const secPerKm = Math.min(
        SLOWEST_SEC_PER_KM,
        (to - from) / (distanceAt(to) - distanceAt(from)),
      )
      return { activeSeconds: (startedMs + t - start) / 1000, secPerKm }
    })
    return [line]
  })
}
