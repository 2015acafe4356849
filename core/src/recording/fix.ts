import { z } from 'zod'
import { isAccurate, roundPoint, type Place, type TrackPoint } from '../track'

/** A position as the phone reports it. Any part of it may be wrong. */
export interface RawFix extends Place {
  t: number
  accuracyM: number | null
  speedMps: number | null
  /** Clockwise from north. */
  headingDeg?: number | null
}

const located = { t: z.number(), lat: z.number(), lon: z.number(), accuracyM: z.number() }
export const storedPointSchema = z.object({ ...located, segment: z.int() })
export const fixSchema = z.object({ ...located, speedMps: z.number().nullable() })

/** A fix that is accurate enough to become a point. */
export type Fix = z.infer<typeof fixSchema>

/** Phones report an unknown accuracy as null, 0 or -1, and an unknown position as 0,0. */
export function hasPosition(fix: RawFix): fix is Fix {
  const { lat, lon, accuracyM } = fix
  const onEarth = Math.abs(lat) <= 90 && Math.abs(lon) <= 180 && (lat !== 0 || lon !== 0)
  return onEarth && accuracyM !== null && accuracyM > 0
}

export function isUsable(fix: RawFix): fix is Fix {
  return hasPosition(fix) && isAccurate(fix.accuracyM)
}

export function pointOf(fix: Fix, segment: number): TrackPoint {
  return roundPoint({ ...fix, segment })
}

/** Oldest first, and one fix for each instant. */
export function inTimeOrder<T extends { t: number }>(fixes: readonly T[]): T[] {
  return [...fixes].sort((a, b) => a.t - b.t).filter((fix, i, all) => fix.t !== all[i - 1]?.t)
}
