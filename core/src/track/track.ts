import { getPreciseDistance } from 'geolib'
import { splitAt } from '../lists'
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

export const placeOf = ({ lat, lon }: Place): Place => ({ lat, lon })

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
const FLAT_WITHIN_DEGREES = 0.005

/** On the ellipsoid, to a millimetre: geolib's default of whole metres ruins short steps. */
export function metresBetween(from: Place, to: Place): number {
  const north = to.lat - from.lat
  const east = to.lon - from.lon
  // Nearly every call is for one stride, where iterating the exact formula is most of the cost.
  if (Math.abs(north) < FLAT_WITHIN_DEGREES && Math.abs(east) < FLAT_WITHIN_DEGREES) {
    const perDegree = metresPerDegree(from.lat + north / 2)
    const x = east * perDegree.east
    const y = north * perDegree.north
    return Math.round(Math.sqrt(x * x + y * y) * 1000) / 1000
  }
  const metres = getPreciseDistance([from.lon, from.lat], [to.lon, to.lat], 0.001)
  // The formula does not converge for places on opposite sides of the Earth.
  return Number.isNaN(metres) ? 20_000_000 : metres
}

/** Within about 50 m, which is too near for a jump. It spares measuring every step of a long run. */
export const isNearby = (a: Place, b: Place) =>
  Math.abs(a.lat - b.lat) + Math.abs(a.lon - b.lon) <= 0.0005

/** A single place cannot be drawn. */
export const isLine = ({ length }: readonly unknown[]) => length > 1

export const lineLengthM = (line: readonly Place[]) =>
  line.reduce((sum, to, i) => sum + metresBetween(line[i - 1] ?? to, to), 0)

export function isAccurate(accuracyM: number): boolean {
  return accuracyM <= MAX_ACCURACY_M
}

/** Devices give 0,0 until they have a fix, and a file's missing position is NaN. */
export const hasPosition = ({ lat, lon }: Place) =>
  Math.abs(lat) <= 90 && Math.abs(lon) <= 180 && (lat !== 0 || lon !== 0)

/** Good enough to be a point of the route. A rougher one still shows where the runner was. */
export const isUsable = (place: Place & { accuracyM: number }) =>
  isAccurate(place.accuracyM) && hasPosition(place)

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

export const splitSegments = (points: readonly TrackPoint[]): TrackPoint[][] =>
  splitAt(points, (a, b) => a.segment !== b.segment)
