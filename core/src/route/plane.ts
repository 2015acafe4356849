import { metresPerDegree } from '../track/ellipsoid'
import type { Place } from '../track/track'

/** Metres east and north of a plane's origin. */
export interface Offset {
  x: number
  y: number
}

export const distanceBetween = (a: Offset, b: Offset) => Math.hypot(b.x - a.x, b.y - a.y)

export interface Plane {
  toOffset(place: Place): Offset
  toPlace(offset: Offset): Place
}

export const wrapLongitude = (degrees: number) => degrees - 360 * Math.round(degrees / 360)

/** A flat map in metres that is true near `origin`, at any latitude and across longitude 180. */
export function planeAround(origin: Place): Plane {
  const { east, north } = metresPerDegree(origin.lat)
  return {
    toOffset: ({ lat, lon }) => ({
      x: wrapLongitude(lon - origin.lon) * east,
      y: (lat - origin.lat) * north,
    }),
    toPlace: ({ x, y }) => ({
      lat: origin.lat + y / north,
      lon: wrapLongitude(origin.lon + x / east),
    }),
  }
}

export interface Extent {
  centre: Offset
  width: number
  height: number
}

/** The box round some offsets. There must be at least one, and at most a few thousand. */
export function extentOf(offsets: readonly Offset[]): Extent {
  const xs = offsets.map(({ x }) => x)
  const ys = offsets.map(({ y }) => y)
  const [west, east] = [Math.min(...xs), Math.max(...xs)]
  const [south, north] = [Math.min(...ys), Math.max(...ys)]
  const centre = { x: (west + east) / 2, y: (south + north) / 2 }
  return { centre, width: east - west, height: north - south }
}

/** The place a `share` of the way along the straight line between two others. */
export function placeBetween(from: Place, to: Place, share: number): Place {
  const plane = planeAround(from)
  const { x, y } = plane.toOffset(to)
  return plane.toPlace({ x: x * share, y: y * share })
}
