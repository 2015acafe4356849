import { z } from 'zod'
import { isPlausibleStep, metresBetween, type TrackPoint } from '../track'
import { pointOf, storedPointSchema, type Fix } from './fix'
import { jitterSchema, nextJitter } from './jitter'

/** Shorter steps are mostly GPS wobble; longer ones cut corners. */
const STRIDE_M = 4.5
/** A shaky receiver gets longer strides, in which its noise is a small part. */
const JITTERS_PER_STRIDE = 6
/** Slower than any walk, and above the speed that a phone at rest reports. */
export const MOVING_MPS = 0.25
const SPEED_MEMORY_MS = 4000

/** How far a phone at rest wanders. Only beyond it does position alone prove movement. */
export const driftRadiusM = (accuracyM: number) => Math.max(12, 2.5 * accuracyM)

export const stridesSchema = z.object({
  /** The segment's last point, or the place where its first will be. */
  anchor: storedPointSchema,
  /** A segment opens with its first stride, so a bad start that goes nowhere leaves no point. */
  opened: z.boolean(),
  /** The farthest position reached from the anchor while moving, short of a full stride. */
  tail: storedPointSchema.nullable(),
  /** Reported speed, smoothed. Null while the phone gives none that can be believed. */
  speedMps: z.number().nullable(),
  jitter: jitterSchema,
})

/** Turns the trusted fixes of one segment into points about five metres apart. */
export type Strides = z.infer<typeof stridesSchema>

export function beginStrides(fix: Fix, segment: number): Strides {
  const speedMps = smoothSpeed(null, fix, 0)
  return {
    anchor: pointOf(fix, segment),
    opened: false,
    tail: null,
    speedMps,
    jitter: { recent: [fix], metres: 0 },
  }
}

function smoothSpeed(smoothed: number | null, { speedMps }: Fix, elapsedMs: number) {
  if (speedMps === null || !(speedMps >= 0)) return null
  // Android reports a missing speed as 0, so zeros count only after a real reading.
  if (smoothed === null) return speedMps || null
  return speedMps + (smoothed - speedMps) * Math.exp(-elapsedMs / SPEED_MEMORY_MS)
}

/** The points that `fix` completes. */
export function stride(strides: Strides, fix: Fix): TrackPoint[] {
  const { anchor, opened, tail } = strides
  const point = pointOf(fix, anchor.segment)
  const metres = metresBetween(anchor, point)
  const previous = strides.jitter.recent.at(-1) ?? fix
  strides.speedMps = smoothSpeed(strides.speedMps, fix, fix.t - previous.t)
  strides.jitter = nextJitter(strides.jitter, fix)
  const moving = (strides.speedMps ?? (1000 * metres) / (point.t - anchor.t)) >= MOVING_MPS

  // While the receiver warms up, a sharper fix corrects the start instead of adding distance.
  if (!opened && !moving && point.accuracyM < anchor.accuracyM) {
    strides.anchor = point
    return []
  }
  if (!isPlausibleStep(anchor, point)) return []
  const accuracyM = Math.max(anchor.accuracyM, point.accuracyM)
  const noiseM = strides.jitter.metres * JITTERS_PER_STRIDE
  const strideM = Math.max(
    noiseM,
    moving ? Math.max(STRIDE_M, accuracyM / 2) : driftRadiusM(accuracyM),
  )

  const tailM = tail ? metresBetween(anchor, tail) : 0
  // A stride across a U-turn would cut off its tip, so the tip becomes a point.
  const detourM = tail ? tailM + metresBetween(tail, point) - metres : 0
  if (tail && moving && detourM > Math.max(strideM / 3, noiseM)) {
    Object.assign(strides, { anchor: tail, tail: null })
    return [tail]
  }
  if (metres < strideM) {
    if (moving && opened && metres > tailM) strides.tail = point
    return []
  }
  // The runner moved although the reported speed said otherwise, so stop believing it.
  if (!moving) strides.speedMps = null
  Object.assign(strides, { anchor: point, opened: true, tail: null })
  return opened ? [point] : [anchor, point]
}
