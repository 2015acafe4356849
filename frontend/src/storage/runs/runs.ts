import { runSchema } from '@relaxed/core/schemas/run'
import { createEmitter } from '@relaxed/core/emitter'
import {
  createOwnerCache,
  currentOwner,
  onOwnerChange,
  ownerStorage,
  routesStorage,
} from '../owner/owner'
import { openRunIndex } from './runIndex'
import { RUN_PREFIX, storedRunSchema, type StoredRun } from './storedRun'
import { addZones, removeZones } from './zones'

export type { StoredRun } from './storedRun'

export interface RunEntry {
  id: string
  startedAt: number
  day: string
  distanceM: number
  activeSeconds: number
}

const memory = createOwnerCache(() => ({
  runs: new Map<string, StoredRun | undefined>(),
  damagedIds: new Set<string>(),
  newestFirst: undefined as RunEntry[] | undefined,
}))
export const runIndex = createOwnerCache(() => openRunIndex(ownerStorage(), readRun))

const runsChanged = createEmitter()
export const onRunsChange = runsChanged.subscribe
onOwnerChange(runsChanged.emit)

const damageFound = createEmitter()
/** May fire while a screen is being drawn. */
export const onDamagedRun = damageFound.subscribe
/** The runs that were found unreadable. */
export const damagedRunIds = () => memory().damagedIds

/** Gives the same object until the run changes. */
export function readRun(id: string): StoredRun | undefined {
  const { runs, damagedIds } = memory()
  if (!runs.has(id)) {
    const { status, value } = ownerStorage().lookUp(RUN_PREFIX + id, storedRunSchema)
    runs.set(id, value)
    if (status === 'unreadable') {
      damagedIds.add(id)
      damageFound.emit()
    }
  }
  return runs.get(id)
}

export const isRunStored = (id: string) => ownerStorage().has(RUN_PREFIX + id)

/** Unreadable runs included. */
export const allRunIds = (owner = currentOwner()) =>
  ownerStorage(owner)
    .keys(RUN_PREFIX)
    .map((key) => key.slice(RUN_PREFIX.length))

export function readAllRuns(owner = currentOwner()): StoredRun[] {
  const storage = ownerStorage(owner)
  return storage.keys(RUN_PREFIX).flatMap((key) => storage.read(key, storedRunSchema) ?? [])
}

const placeSchema = runSchema.pick({ id: true, overview: true, distanceM: true, zones: true })

/** Where a run went. Cheaper than `readRun`, for going through them all. */
export const readRunPlace = (id: string) =>
  memory().runs.get(id) ?? ownerStorage().read(RUN_PREFIX + id, placeSchema)

const overviewSchema = runSchema.pick({ overview: true })

/** Empty if it is not known. */
export const readRunOverview = (id: string) =>
  (memory().runs.get(id) ?? ownerStorage().read(RUN_PREFIX + id, overviewSchema))?.overview ?? ''

/** All that Home, Badges and History's order need. It is a new list after any route has changed. */
export const storedRunIndex = {
  read: (): RunEntry[] =>
    (memory().newestFirst ??= [...runIndex().entries.values()].sort(
      (a, b) => b.startedAt - a.startedAt,
    )),
  subscribe: onRunsChange,
}

let depth = 0

/** Saves the index and tells the listeners once, after all of `work`, even if it fails midway. */
export function changeRuns(work: () => void) {
  depth++
  try {
    work()
  } finally {
    if (--depth === 0) {
      runIndex().save()
      runsChanged.emit()
    }
  }
}

function writeRun(run: StoredRun) {
  const [index, before] = [runIndex(), readRun(run.id)]
  index.invalidate(run.id)
  const newZones = addZones(run.zones)
  try {
    ownerStorage().write(RUN_PREFIX + run.id, run)
  } catch (error) {
    removeZones(newZones)
    throw error
  }
  memory().runs.set(run.id, run)
  memory().damagedIds.delete(run.id)
  index.set(run)
  const listed = ['startedAt', 'distanceM', 'overview'] as const
  if (listed.some((field) => run[field] !== before?.[field])) memory().newestFirst = undefined
}

export const writeRuns = (runs: StoredRun[]) => changeRuns(() => runs.forEach(writeRun))

/** Takes a run off the list, and leaves what is stored of it. */
export function unlistRun(id: string) {
  changeRuns(() => {
    runIndex().remove(id)
    memory().damagedIds.delete(id)
    memory().newestFirst = undefined
  })
}

/** Removes runs with their points, bytes and all. Their zones are left to `removeZones`. */
export function removeRuns(ids: string[]) {
  const stored = ids.filter(isRunStored)
  if (!stored.length) return
  changeRuns(() => {
    for (const id of stored) {
      unlistRun(id)
      routesStorage().remove(id)
      ownerStorage().remove(RUN_PREFIX + id)
      memory().runs.delete(id)
    }
  })
  ownerStorage().wipe()
  routesStorage().wipe()
}
