import type { Disk } from '../disk/disk'
import type { JsonStore } from '../disk/jsonStore'
import { once } from '../once'
import { openDeletions } from '../runs/deletions'
import { openOutbox } from '../runs/outbox'
import { openPoints } from '../runs/points'
import { openRuns } from '../runs/runs'
import { openZones } from '../runs/zones'
import { openOwnerValues } from './ownerValues'
import type { Region } from './profile'

export const GUEST_PREFIX = 'guest-'

/** An owner's two files, each opened at its first use. */
export interface OwnerStorage {
  storage(): JsonStore
  /** Points have a file of their own, which start-up never has to open. */
  routes(): JsonStore
}

/** All that one account, or the guest, has on this phone. What it keeps in memory goes with it. */
export function openOwnerData(id: string, disk: Disk, region: Region) {
  let isOpen = true

  function open(kind: 'owner' | 'routes'): JsonStore {
    const store = disk.open(`${kind}.${id}`)
    function write(key: string, value: unknown) {
      if (!isOpen) throw new Error("This owner's data is closed")
      store.write(key, value)
    }
    return { ...store, write }
  }

  const isGuest = id.startsWith(GUEST_PREFIX)
  const [storage, routes] = [once(() => open('owner')), once(() => open('routes'))]
  const zones = openZones(storage)
  const runs = openRuns({ storage, routes }, zones)
  const deletions = openDeletions(storage, runs)

  return {
    ...{ id, isGuest, storage, routes, zones, runs, deletions },
    points: openPoints({ storage, routes }, runs),
    outbox: openOutbox(runs, deletions, isGuest),
    ...openOwnerValues(storage, region),
    isEmpty: () => storage().keys('').length === 0,
    isOpen: () => isOpen,
    /** Work that is still under way can then write nothing, so it cannot bring back erased data. */
    close: () => void (isOpen = false),
  }
}

export type OwnerData = ReturnType<typeof openOwnerData>
