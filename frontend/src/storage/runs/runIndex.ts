import { dayOfRun } from '@relaxed/core/calendar'
import { visibilitySchema } from '@relaxed/core/schemas/run'
import { checksumOfRun } from '@relaxed/core/sync/runChecksum'
import { z } from 'zod'
import { ifThereIsRoom } from '../disk/ifThereIsRoom'
import type { JsonStore } from '../disk/jsonStore'
import { DELETION_PREFIX, INDEX_PREFIX, isWaiting, RUN_PREFIX, type StoredRun } from './storedRun'

const ENTRIES_PER_PAGE = 32

const indexEntrySchema = z.object({
  id: z.string(),
  startedAt: z.number(),
  day: z.string(),
  distanceM: z.number(),
  activeSeconds: z.number(),
  /** The run's visibility, while the server has yet to be told of a change to it. */
  waiting: visibilitySchema.optional(),
  /** Of the version that the server is known to have. */
  checksum: z.number(),
})
const pageSchema = z.array(indexEntrySchema)
export type IndexEntry = z.infer<typeof indexEntrySchema>

function entryOf(run: StoredRun): IndexEntry {
  return {
    id: run.id,
    startedAt: Date.parse(run.startedAt),
    day: dayOfRun(run),
    distanceM: run.distanceM,
    activeSeconds: run.activeSeconds,
    waiting: isWaiting(run) ? run.visibility : undefined,
    checksum: run.confirmed ? checksumOfRun(run.id, run.confirmed) : 0,
  }
}

/**
 * A few facts about every run, so that start-up need not read the runs. It is kept in small pages,
 * so that a change costs the same however many there are. It is only a cache: a page is removed
 * before any run on it changes, and runs that are on no page are read again at the next launch.
 */
export function openRunIndex(storage: JsonStore, readRun: (id: string) => StoredRun | undefined) {
  const entries = new Map<string, IndexEntry>()
  const pageOf = new Map<string, number>()
  const pages: string[][] = []
  const unsaved = new Set<number>()

  function invalidatePage(page: number | undefined) {
    if (page === undefined || unsaved.has(page)) return
    storage.remove(INDEX_PREFIX + page)
    unsaved.add(page)
  }

  function put(entry: IndexEntry, page: number) {
    if (!entries.has(entry.id)) (pages[page] ??= []).push(entry.id)
    entries.set(entry.id, entry)
    pageOf.set(entry.id, page)
  }

  function set(run: StoredRun) {
    const lastHasRoom = (pages.at(-1)?.length ?? Infinity) < ENTRIES_PER_PAGE
    const page = pageOf.get(run.id) ?? pages.length - Number(lastHasRoom)
    invalidatePage(page)
    put(entryOf(run), page)
  }

  function remove(id: string) {
    const page = pageOf.get(id)
    if (page === undefined) return
    invalidatePage(page)
    pages[page] = pages[page]?.filter((other) => other !== id) ?? []
    entries.delete(id)
    pageOf.delete(id)
  }

  function save() {
    for (const page of unsaved) {
      const listed = pages[page]?.map((id) => entries.get(id))
      if (listed?.length) storage.write(INDEX_PREFIX + page, listed)
      unsaved.delete(page)
    }
  }

  const keys = storage.keys('')
  const after = (prefix: string) =>
    keys.filter((key) => key.startsWith(prefix)).map((key) => key.slice(prefix.length))
  const unlisted = new Set(after(RUN_PREFIX))
  for (const id of after(DELETION_PREFIX)) unlisted.delete(id)
  for (const page of after(INDEX_PREFIX).map(Number)) {
    const listed = storage.read(INDEX_PREFIX + page, pageSchema)
    if (listed?.every(({ id }) => unlisted.has(id)))
      for (const entry of listed) {
        put(entry, page)
        unlisted.delete(entry.id)
      }
    else invalidatePage(page)
  }
  for (const run of [...unlisted].flatMap((id) => readRun(id) ?? [])) set(run)
  ifThereIsRoom(save)

  return {
    entries: entries as ReadonlyMap<string, IndexEntry>,
    /** Comes before a run is written or removed. On a full phone it also makes room for that. */
    invalidate: (id: string) => invalidatePage(pageOf.get(id)),
    set,
    remove,
    save: () => ifThereIsRoom(save),
  }
}
