import { clamp } from '../../clamp'
import {
  isPlausibleSpeed,
  isPlausibleStep,
  metresBetween,
  type TrackPoint,
} from '../../track/track'
import { MOVING_MPS, pointOf, SIGNAL_GAP_MS } from '../fix'
import { DRIFT_M, LONG_GAP_MS } from './going'
import type { Position } from './line'
import { FASTEST_ON_FOOT_MPS } from './signs'

/** Shorter steps add points and wobble; longer ones cut corners. */
const STRIDE_M = 4
/** A receiver that is warming up wanders for this long, and its fixes get many times sharper. */
const WARM_UP = { ms: 30_000, sharper: 2 }
/** A long gap may be covered this much faster than before, and a walker may break into a jog. */
const GAP_PACE = { times: 1.5, leastMps: 3 }
const PACE_MEMORY_M = 200

/** How far turning positions into points has got. */
export interface Strides {
  /** The segment's last point, or the place where its first will be. */
  anchor: TrackPoint | null
  /** A segment opens with its first stride, so a start that goes nowhere leaves no point. */
  opened: boolean
  /** The farthest place reached from the anchor while moving, short of a full stride. */
  tail: TrackPoint | null
  /** The last position that could be reached, at rest or not. */
  seen: Position | null
  paceMps: number | null
  segments: number
}

export const NO_STRIDES: Strides = {
  anchor: null,
  opened: false,
  tail: null,
  seen: null,
  paceMps: null,
  segments: 0,
}

function learnPace(strides: Strides, metres: number, speedMps: number) {
  const paceMps = strides.paceMps ?? speedMps
  strides.paceMps = paceMps + (speedMps - paceMps) * Math.min(1, metres / PACE_MEMORY_M)
}

/** Whether the runner could have crossed a gap or a jump on foot. */
function followsOn(strides: Strides, from: Position, to: Position): boolean {
  const ms = to.t - from.t
  if (to.span !== from.span) return false
  if (to.link === 'step' && ms <= SIGNAL_GAP_MS) return true
  const metres = metresBetween(from, to) - from.accuracyM - to.accuracyM
  if (ms <= LONG_GAP_MS) return isPlausibleSpeed(metres, ms)
  const ownMps = GAP_PACE.times * (strides.paceMps ?? Infinity)
  const limitMps = clamp(ownMps, GAP_PACE.leastMps, FASTEST_ON_FOOT_MPS)
  if (metres <= (limitMps * ms) / 1000) return true
  // Otherwise a runner who speeds up between sparse fixes would never be believed again.
  learnPace(strides, metres, limitMps)
  return false
}

function keep(strides: Strides, point: TrackPoint, points: TrackPoint[]) {
  const { anchor, opened } = strides
  if (anchor && !opened) {
    points.push(anchor)
    strides.segments++
  }
  points.push(point)
  strides.anchor = point
  strides.opened = true
  strides.tail = null
}

function endSegment(strides: Strides, points: TrackPoint[]) {
  if (strides.tail) points.push(strides.tail)
  strides.anchor = strides.tail = null
  strides.opened = false
}

/** Along the line, so that reaching the tip of a U-turn, or the end of a gap, is moving too. */
const speedSince = (seen: Position | null, position: Position) =>
  seen ? (1000 * metresBetween(seen, position)) / (position.t - seen.t) : position.speedMps

/** False if the position is out of reach, for now. */
function stride(strides: Strides, position: Position, points: TrackPoint[]): boolean {
  const { anchor, opened, tail, seen } = strides
  const point = pointOf(position, anchor?.segment ?? strides.segments)
  const speedMps = speedSince(seen, position)
  const moving = speedMps >= MOVING_MPS
  // While the receiver warms up, a much sharper fix corrects the start and adds no distance.
  if (!anchor || (!opened && !moving && WARM_UP.sharper * point.accuracyM < anchor.accuracyM)) {
    strides.anchor = point
    return true
  }
  if (!isPlausibleStep(anchor, point)) {
    if (!opened) strides.anchor = point
    return !opened
  }

  const metres = metresBetween(anchor, point)
  const driftM = Math.max(DRIFT_M, 2 * point.accuracyM, 2 * anchor.accuracyM)
  const strideM = opened || point.t - anchor.t > WARM_UP.ms ? STRIDE_M : DRIFT_M
  if (metres >= (moving ? strideM : driftM)) {
    if (moving) learnPace(strides, metres, speedMps)
    keep(strides, point, points)
  } else if (moving && opened) {
    // A stride across a U-turn would cut off its tip, so the tip becomes a point.
    if (tail && metres < metresBetween(anchor, tail)) keep(strides, tail, points)
    else strides.tail = point
  }
  return true
}

/** Adds the points that `positions` complete to `points`, about four metres apart. */
export function addStrides(
  before: Strides,
  positions: readonly Position[],
  points: TrackPoint[],
): Strides {
  const strides = { ...before }
  for (const position of positions) {
    const { seen } = strides
    if (seen && !followsOn(strides, seen, position)) endSegment(strides, points)
    if (stride(strides, position, points)) strides.seen = position
  }
  return strides
}
