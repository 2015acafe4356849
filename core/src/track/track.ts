import { getPreciseDistance } from 'geolib'
import { metresPerDegree } from './ellipsoid'

export const MAX_ACCURACY_M = 30
export const MAX_SPEED_MPS = 8

/** Points are kept to about a centimetre, and their accuracy to a decimetre. */
export const STEPS_PER_DEGREE = 1e7
export const STEPS_PER_ACCURACY_M = 10

export interface Place {
  lat: number
  lon: number
}

export interface TrackPoint extends Place {
  /** Epoch milliseconds. */
  t: number
  accuracyM: number
  segment: number
}

// Adding zero turns -0 into 0, which is how it comes back from storage.
const roundTo = (value: number, steps: number) => Math.round(value * steps) / steps + 0

/** The rules are checked on rounded points, so that storing a point never changes a verdict. */
export function roundPoint({ t, lat, lon, accuracyM, segment }: TrackPoint): TrackPoint {
  return {
    t: Math.round(t),
    lat: roundTo(lat, STEPS_PER_DEGREE),
    lon: roundTo(lon, STEPS_PER_DEGREE),
    accuracyM: roundTo(accuracyM, STEPS_PER_ACCURACY_M),
    segment,
  }
}

/** Up to this many degrees, a flat map agrees with the exact formula to a millimetre. */
const NEARBY_DEGREES = 0.005

/** On the ellipsoid, to a millimetre: geolib's default of whole metres ruins short steps. */
export function metresBetween(from: Place, to: Place): number {
  const north = to.lat - from.lat
  const east = to.lon - from.lon
  // Nearly every call is for one stride, where iterating the exact formula is most of the cost.
  if (Math.abs(north) < NEARBY_DEGREES && Math.abs(east) < NEARBY_DEGREES) {
    const perDegree = metresPerDegree(from.lat + north / 2)
    const x = east * perDegree.east
    const y = north * perDegree.north
    return Math.round(Math.sqrt(x * x + y * y) * 1000) / 1000
  }
  const metres = getPreciseDistance([from.lon, from.lat], [to.lon, to.lat], 0.001)
  // The formula does not converge for places on opposite sides of the Earth.
  return Number.isNaN(metres) ? 20_000_000 : metres
}

export function isAccurate(accuracyM: number): boolean {
  return accuracyM <= MAX_ACCURACY_M
}

export function isPlausibleSpeed(metres: number, elapsedMs: number): boolean {
  return metres <= (MAX_SPEED_MPS * elapsedMs) / 1000
}

type Timed = Place & { t: number }

export function isPlausibleStep(from: Timed, to: Timed): boolean {
  return isPlausibleSpeed(metresBetween(from, to), to.t - from.t)
}

/** What the step from one point to the next adds to a run: nothing across a segment break. */
export function stepM(from: TrackPoint | undefined, to: TrackPoint): number {
  return from?.segment === to.segment ? metresBetween(from, to) : 0
}

export function trackDistanceM(points: readonly TrackPoint[]): number {
  return points.reduce((total, point, i) => total + stepM(points[i - 1], point), 0)
}

/** The distance covered on reaching each point. */
export function runningDistancesM(points: readonly TrackPoint[]): number[] {
  let total = 0
  return points.map((point, i) => (total += stepM(points[i - 1], point)))
}

/** Numbers the segments from zero, in order. */
export function renumberSegments(points: readonly TrackPoint[]): TrackPoint[] {
  return splitSegments(points).flatMap((line, segment) =>
    line.map((point) => ({ ...point, segment })),
  )
}

export function splitSegments(points: readonly TrackPoint[]): TrackPoint[][] {
  const segments: TrackPoint[][] = []
  for (const point of points) {
    const current = segments.at(-1)
    if (current?.[0]?.segment === point.segment) current.push(point)
    else segments.push([point])
  }
  return segments
}
