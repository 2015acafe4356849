import { zoneKey } from '@relaxed/core/hiding/hiddenZones'
import { hiddenZoneSchema, type HiddenZone } from '@relaxed/core/schemas/run'
import { createOwnerCache, ownerStorage } from '../owner/owner'
import { ZONE_PREFIX } from './storedRun'

// A zone is written out in its key, so it cannot be there and yet be unreadable.
const zones = createOwnerCache(() => {
  const keys = ownerStorage()
    .keys(ZONE_PREFIX)
    .map((key) => key.slice(ZONE_PREFIX.length))
  return new Map(keys.map((key) => [key, hiddenZoneSchema.parse(JSON.parse(key))]))
})

/** Every hidden zone that some run lists. */
export const accountZones = (): HiddenZone[] => [...zones().values()]

export function removeZones(unlisted: readonly HiddenZone[]) {
  for (const key of unlisted.map(zoneKey)) {
    ownerStorage().remove(ZONE_PREFIX + key)
    zones().delete(key)
  }
}

/** Adds all or none, and gives those that were new. */
export function addZones(listed: readonly HiddenZone[]): HiddenZone[] {
  const fresh = listed.filter((zone) => !zones().has(zoneKey(zone)))
  try {
    for (const zone of fresh) {
      ownerStorage().write(ZONE_PREFIX + zoneKey(zone), true)
      zones().set(zoneKey(zone), zone)
    }
  } catch (error) {
    removeZones(fresh)
    throw error
  }
  return fresh
}
