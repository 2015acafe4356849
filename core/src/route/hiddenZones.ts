import { computeDestinationPoint } from 'geolib'
import type { HiddenZone } from '../schemas/run'
import { metresBetween, type Place } from '../track'

export const HIDDEN_WITHIN_M = 200
const ZONE_RADIUS_M = 300
// Less than the spare 100 m, so that GPS scatter at one door does not call for a second zone.
const MAX_OFFSET_M = 70

/** A number from 0 up to 1. It must be unguessable, or the zone's centre gives the door away. */
export type Random = () => number

export const zoneKey = ({ lat, lon, radiusM }: HiddenZone) => JSON.stringify({ lat, lon, radiusM })

export function distinctZones(zones: readonly HiddenZone[]): HiddenZone[] {
  return [...new Map(zones.map((zone) => [zoneKey(zone), zone])).values()]
}

const depthInside = (zone: HiddenZone, place: Place) => zone.radiusM - metresBetween(zone, place)

function zoneAround(place: Place, random: Random): HiddenZone {
  const offsetM = MAX_OFFSET_M * Math.sqrt(random())
  const centre = computeDestinationPoint([place.lon, place.lat], offsetM, 360 * random())
  return { lat: centre.latitude, lon: centre.longitude, radiusM: ZONE_RADIUS_M }
}

/**
 * The zones that a run starts or ends in: the account's own, and a new one for each end that
 * none of them covers by 200 m.
 */
export function zonesForRun(
  points: readonly Place[],
  accountZones: readonly HiddenZone[],
  random: Random,
): HiddenZone[] {
  const ends = [points[0], points.at(-1)].filter((end) => end !== undefined)
  const zones = distinctZones(
    accountZones.filter((zone) => ends.some((end) => depthInside(zone, end) >= 0)),
  )
  for (const end of ends)
    if (!zones.some((zone) => depthInside(zone, end) >= HIDDEN_WITHIN_M))
      zones.push(zoneAround(end, random))
  return zones
}
