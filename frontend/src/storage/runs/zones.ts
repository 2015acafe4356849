import { zoneKey } from '@relaxed/core/hiding/hiddenZones'
import { hiddenZoneSchema, type HiddenZone } from '@relaxed/core/schemas/run'
import type { JsonStore } from '../disk/jsonStore'
import { once } from '../once'
import { ZONE_PREFIX } from './storedRun'

/** Every hidden zone that some run lists. */
export function openZones(storage: () => JsonStore) {
  // A zone is written out in its key, so it cannot be there and yet be unreadable.
  const zones = once(() => {
    const keys = storage()
      .keys(ZONE_PREFIX)
      .map((key) => key.slice(ZONE_PREFIX.length))
    return new Map(keys.map((key) => [key, hiddenZoneSchema.parse(JSON.parse(key))]))
  })

  function remove(unlisted: readonly HiddenZone[]) {
    for (const key of unlisted.map(zoneKey)) {
      storage().remove(ZONE_PREFIX + key)
      zones().delete(key)
    }
  }

  /** Adds all or none, and gives those that were new. */
  function add(listed: readonly HiddenZone[]): HiddenZone[] {
    const fresh = listed.filter((zone) => !zones().has(zoneKey(zone)))
    try {
      for (const zone of fresh) {
        storage().write(ZONE_PREFIX + zoneKey(zone), true)
        zones().set(zoneKey(zone), zone)
      }
    } catch (error) {
      remove(fresh)
      throw error
    }
    return fresh
  }

  return { all: (): HiddenZone[] => [...zones().values()], add, remove }
}

export type Zones = ReturnType<typeof openZones>
