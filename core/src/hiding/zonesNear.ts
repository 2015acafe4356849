import { wrapLongitude } from '../route/plane'
import type { HiddenZone } from '../schemas/run'
import type { Place } from '../track/track'

const METRES_PER_DEGREE_AT_LEAST = 110_000
/** More than the margin with which a zone is cut out. */
const SLACK_M = 10

const degreesEast = (from: Place, to: Place) => wrapLongitude(to.lon - from.lon)

/** Gives a test of whether the box between two places reaches the square round a zone. */
function reaches(zone: HiddenZone, beyondM = 0) {
  const north = (zone.radiusM + beyondM + SLACK_M) / METRES_PER_DEGREE_AT_LEAST
  const east = north / Math.cos((zone.lat * Math.PI) / 180)
  return (a: Place, b: Place) => {
    if (Math.min(a.lat, b.lat) > zone.lat + north || Math.max(a.lat, b.lat) < zone.lat - north)
      return false
    const [toA, toB] = [degreesEast(zone, a), degreesEast(zone, b)]
    return Math.min(toA, toB) <= east && Math.max(toA, toB) >= -east
  }
}

/** Two opposite corners, unless the places go so far round the Earth that a box means nothing. */
function cornersOf(places: Place[]): [Place, Place] | undefined {
  const [origin] = places
  if (!origin) return undefined
  const lats = places.map(({ lat }) => lat)
  const lons = places.map((place) => origin.lon + degreesEast(origin, place))
  const southWest = { lat: Math.min(...lats), lon: Math.min(...lons) }
  const northEast = { lat: Math.max(...lats), lon: Math.max(...lons) }
  return northEast.lon - southWest.lon < 90 ? [southWest, northEast] : undefined
}

/** Every zone that the lines come within `beyondM` of, and few others, found without measuring. */
export function zonesNear(
  lines: readonly Place[][],
  zones: readonly HiddenZone[],
  { beyondM = 0, most = Infinity } = {},
): HiddenZone[] {
  const corners = cornersOf(lines.flat())
  const near: HiddenZone[] = []
  for (const zone of zones) {
    if (near.length === most) break
    const isReached = reaches(zone, beyondM)
    if (corners && !isReached(...corners)) continue
    if (lines.some((line) => line.some((to, i) => isReached(line[i - 1] ?? to, to))))
      near.push(zone)
  }
  return near
}
