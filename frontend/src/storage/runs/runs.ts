import { createEmitter } from '@relaxed/core/emitter'
import { once } from '../once'
import type { OwnerStorage } from '../owner/ownerData'
import { openRunIndex, type IndexEntry } from './runIndex'
import {
  overviewSchema,
  placedRunSchema,
  RUN_PREFIX,
  storedRunSchema,
  type StoredRun,
} from './storedRun'
import type { Zones } from './zones'

export type { StoredRun } from './storedRun'

export type RunEntry = Omit<IndexEntry, 'waiting' | 'checksum'>

/** One owner's runs, without their points. */
export function openRuns({ storage, routes }: OwnerStorage, zones: Zones) {
  const known = new Map<string, StoredRun | undefined>()
  const damagedIds = new Set<string>()
  const [changed, damageFound] = [createEmitter(), createEmitter()]
  const index = once(() => openRunIndex(storage(), read))
  let newestFirst: RunEntry[] | undefined
  let [depth, revision] = [0, 0]

  /** Gives the same object until the run changes. */
  function read(id: string): StoredRun | undefined {
    if (!known.has(id)) {
      const { status, value } = storage().lookUp(RUN_PREFIX + id, storedRunSchema)
      known.set(id, value)
      if (status === 'unreadable') {
        damagedIds.add(id)
        damageFound.emit()
      }
    }
    return known.get(id)
  }

  const has = (id: string) => storage().has(RUN_PREFIX + id)
  const keys = () => storage().keys(RUN_PREFIX)

  /** Saves the index and tells the listeners once, after all of `work`, even if it fails midway. */
  function change(work: () => void) {
    depth++
    try {
      work()
    } finally {
      revision++
      if (--depth === 0) {
        index().save()
        changed.emit()
      }
    }
  }

  function write(run: StoredRun) {
    index().invalidate(run.id)
    const before = read(run.id)
    const newZones = zones.add(run.zones)
    try {
      storage().write(RUN_PREFIX + run.id, run)
    } catch (error) {
      zones.remove(newZones)
      throw error
    }
    known.set(run.id, run)
    damagedIds.delete(run.id)
    index().set(run)
    const listed = ['startedAt', 'distanceM', 'overview'] as const
    if (listed.some((field) => run[field] !== before?.[field])) newestFirst = undefined
  }

  /** Takes a run off the list, and leaves what is stored of it. */
  function unlist(id: string) {
    change(() => {
      index().remove(id)
      damagedIds.delete(id)
      newestFirst = undefined
    })
  }

  /** Removes runs with their points, bytes and all. Their zones are left to `zones.remove`. */
  function remove(ids: string[]) {
    const stored = ids.filter(has)
    if (!stored.length) return
    change(() => {
      for (const id of stored) {
        unlist(id)
        routes().remove(id)
        storage().remove(RUN_PREFIX + id)
        known.delete(id)
      }
    })
    storage().wipe()
    routes().wipe()
  }

  return {
    ...{ read, has, index, change, unlist, remove },
    write: (run: StoredRun) => change(() => write(run)),
    subscribe: changed.subscribe,
    /** Goes up with every change, for whatever is worked out from the runs and kept. */
    revision: () => revision,

    /** Unreadable runs included. */
    ids: () => keys().map((key) => key.slice(RUN_PREFIX.length)),
    readAll: () => keys().flatMap((key) => storage().read(key, storedRunSchema) ?? []),
    /** All that Home, Badges and History's order need. It is a new list after any route has changed. */
    newestFirst: (): RunEntry[] =>
      (newestFirst ??= [...index().entries.values()].sort((a, b) => b.startedAt - a.startedAt)),
    /** Where a run went. Cheaper than `read`, for going through them all. */
    readPlaced: (id: string) => known.get(id) ?? storage().read(RUN_PREFIX + id, placedRunSchema),
    /** Empty if it is not known. */
    readOverview: (id: string) =>
      (known.get(id) ?? storage().read(RUN_PREFIX + id, overviewSchema))?.overview ?? '',

    /** The runs that were found unreadable. */
    damagedIds: damagedIds as ReadonlySet<string>,
    /** May fire while a screen is being drawn. */
    onDamaged: damageFound.subscribe,
  }
}

export type Runs = ReturnType<typeof openRuns>
