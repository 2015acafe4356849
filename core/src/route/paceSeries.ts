import { countLeading } from '../lists'
import type { Recording } from '../schemas/run'
import { activeMsAt, timelineOf } from '../track/timeline'
import { isLine, runningDistancesM, splitSegments, type TrackPoint } from '../track/track'

const MOST_PACES = 180
/** Long enough to hide GPS wobble, short enough to show a minute of walking. */
const SMOOTHING_MS = 45_000
/** Anything slower is standing still, which has no pace. */
const SLOWEST_SEC_PER_KM = 1800
/** Walking is within this of jogging. Beyond it lies a wait, which should not set the graph's scale. */
const MOST_TIMES_MEDIAN = 2

export interface PaceAt {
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

/** The lines spent moving. A pace within `reachS` of a standstill averages some of it in. */
function withoutStandstills(line: PaceAt[], reachS: number): PaceAt[][] {
  const still = line.filter(({ secPerKm }) => secPerKm > SLOWEST_SEC_PER_KM)
  const moving: PaceAt[][] = [[]]
  for (const pace of line) {
    const isNear = (other: PaceAt) =>
      Math.abs(other.activeSeconds - pace.activeSeconds) <= 1.5 * reachS
    if (still.some(isNear)) moving.push([])
    else moving.at(-1)?.push(pace)
  }
  return moving.filter(isLine)
}

/** The paces that a graph's axis should span, or null with nothing to draw. */
export function paceRange(lines: PaceAt[][]) {
  const paces = lines.flatMap((line) => line.map(({ secPerKm }) => secPerKm)).sort((a, b) => a - b)
  const [least, median = 0] = [paces[0], paces[paces.length >> 1]]
  const most = paces.filter((pace) => pace <= MOST_TIMES_MEDIAN * median).at(-1)
  return least && most ? { least, most } : null
}

/** Smoothed pace over the run's own clock. A pause or a standstill breaks the line. */
export function paceSeries(
  run: Pick<Recording, 'startedAt' | 'pauses' | 'activeSeconds' | 'points'>,
): PaceAt[][] {
  const timeline = timelineOf(run)
  const everyMs = Math.max(5000, (run.activeSeconds * 1000) / MOST_PACES)
  const reachMs = Math.max(SMOOTHING_MS / 2, 2.5 * everyMs)
  return splitSegments(run.points).flatMap((segment) => {
    const [start, end] = [segment[0]?.t ?? 0, segment.at(-1)?.t ?? 0]
    const steps = Math.min(MOST_PACES, Math.floor((end - start) / everyMs))
    if (!steps) return []
    const distanceAt = distanceAtTime(segment)
    const startedMs = activeMsAt(timeline, start)
    const line = Array.from({ length: steps + 1 }, (_, step) => {
      const t = start + ((end - start) * step) / steps
      const [from, to] = [Math.max(start, t - reachMs), Math.min(end, t + reachMs)]
      const secPerKm = (to - from) / (distanceAt(to) - distanceAt(from))
      return { activeSeconds: (startedMs + t - start) / 1000, secPerKm }
    })
    return withoutStandstills(line, reachMs / 1000)
  })
}
