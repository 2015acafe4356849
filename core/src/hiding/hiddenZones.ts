import { computeDestinationPoint } from 'geolib'
import type { HiddenZone, Recording } from '../schemas/run'
import { metresBetween, type Place } from '../track/track'
import { endsOf } from './ends'
import { planeAround } from '../route/plane'

const HIDDEN_WITHIN_M = 200
const ZONE_RADIUS_M = 300
// Less than the spare 100 m, so that GPS scatter at one door does not call for a second zone.
const MAX_OFFSET_M = 70

/** A number from 0 up to 1. It must be unguessable, or the zone's centre gives the door away. */
export type Random = () => number

export const zoneKey = ({ lat, lon, radiusM }: HiddenZone) => JSON.stringify({ lat, lon, radiusM })

export function distinctZones(zones: readonly HiddenZone[]): HiddenZone[] {
  return [...new Map(zones.map((zone) => [zoneKey(zone), zone])).values()]
}

// Most of an account's zones are far away, which latitude or a flat map shows.
const hides = (zone: HiddenZone, place: Place) =>
  Math.abs(zone.lat - place.lat) < 0.01 &&
  Math.abs(planeAround(zone).toOffset(place).x) < zone.radiusM &&
  zone.radiusM - metresBetween(zone, place) >= HIDDEN_WITHIN_M

function zoneAround(place: Place, random: Random): HiddenZone {
  const offsetM = MAX_OFFSET_M * Math.sqrt(random())
  const centre = computeDestinationPoint([place.lon, place.lat], offsetM, 360 * random())
  return { lat: centre.latitude, lon: centre.longitude, radiusM: ZONE_RADIUS_M }
}

/**
 * The zones that a run lists: those it `had`, then one for each end that they do not cover by
 * 200 m. That is one of the account's if there is one, so that many runs show the same circle.
 */
export function zonesForEnds(
  ends: readonly Place[],
  accountZones: readonly HiddenZone[],
  random: Random,
  had: readonly HiddenZone[] = [],
): HiddenZone[] {
  const zones = distinctZones(had)
  for (const end of ends) {
    const covers = (zone: HiddenZone) => hides(zone, end)
    if (!zones.some(covers)) zones.push(accountZones.find(covers) ?? zoneAround(end, random))
  }
  return zones
}

export const zonesForRun = (
  run: Pick<Recording, 'points' | 'realEnds'>,
  accountZones: readonly HiddenZone[],
  random: Random,
  had?: readonly HiddenZone[],
) => zonesForEnds(endsOf(run), accountZones, random, had)
