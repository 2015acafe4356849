import { hasPosition, roundPoint, type Place, type TrackPoint } from '../track/track'

/** Fixes come every second, so this long without one is a gap in the signal. */
export const SIGNAL_GAP_MS = 10_000
/** Slower than any walk, and above the speed that a phone at rest reports. */
export const MOVING_MPS = 0.25
const MEANINGLESS_M = 100_000

/** A position as the phone reports it. Any part of it may be wrong. */
export interface RawFix extends Place {
  t: number
  accuracyM: number | null
  speedMps: number | null
  /** Clockwise from north. */
  headingDeg?: number | null
}

/** A fix that has a position and an accuracy. */
export interface Fix extends RawFix {
  accuracyM: number
}

/** A fix of the run in progress, dated by the run's clock and rounded as it is stored. */
export interface RunFix extends Fix {
  headingDeg: number | null
  /** How many pauses came before it. */
  span: number
  /** The run's step count, if the pedometer had just reported. */
  steps: number | null
}

/** Phones report an unknown accuracy as null, 0 or -1. */
export function isFix(raw: RawFix): raw is Fix {
  const { accuracyM } = raw
  return hasPosition(raw) && accuracyM !== null && accuracyM > 0 && accuracyM < MEANINGLESS_M
}

export function pointOf(fix: Omit<TrackPoint, 'segment'>, segment: number): TrackPoint {
  return roundPoint({ ...fix, segment })
}

/** An unknown speed or heading comes as null, NaN or -1. Android gives 0, which may also be real. */
const known = (value: number | null | undefined, steps: number) =>
  typeof value === 'number' && value >= 0 && value < Infinity
    ? Math.round(value * steps) / steps
    : null

export function runFixOf(fix: Fix, span: number, steps: number | null): RunFix {
  const { t, lat, lon, accuracyM } = pointOf(fix, span)
  return {
    t,
    lat,
    lon,
    accuracyM,
    speedMps: known(fix.speedMps, 100),
    headingDeg: known(fix.headingDeg || null, 1),
    span,
    steps,
  }
}

/** Oldest first, and one fix for each instant. */
export function inTimeOrder<T extends { t: number }>(fixes: readonly T[]): T[] {
  return [...fixes].sort((a, b) => a.t - b.t).filter((fix, i, all) => fix.t !== all[i - 1]?.t)
}
