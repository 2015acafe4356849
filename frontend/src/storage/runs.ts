import { dayOfRun } from '@relaxed/core/calendar'
import { zoneKey } from '@relaxed/core/route/hiddenZones'
import { hiddenZoneSchema, runSchema, type HiddenZone } from '@relaxed/core/schemas/run'
import type { TrackPoint } from '@relaxed/core/track'
import { z } from 'zod'
import { currentOwner, onOwnerChange, ownerStorage, createOwnerValue, routesStorage } from './owner'
import { packedPointsSchema, packPoints } from './packedPoints'
import { createEmitter } from './emitter'

const RUN_PREFIX = 'run:'

/** The parts of a run that an edit can change. `endedAt` stands for the trim. */
const versionSchema = runSchema.pick({
  updatedAt: true,
  visibility: true,
  note: true,
  endedAt: true,
})
export type RunVersion = z.infer<typeof versionSchema>

const storedRunSchema = runSchema.extend({
  syncState: z.enum(['local', 'synced']),
  /** The server would not take it. It stays here, and is offered again after an edit. */
  refused: z.boolean(),
  /** The version that the server is known to have. */
  confirmed: versionSchema.nullable(),
  /** Versions sent since then, which the server may or may not have got. */
  sent: z.array(versionSchema),
})
export type StoredRun = z.infer<typeof storedRunSchema>

export const isWaiting = ({ syncState, refused }: StoredRun) => syncState === 'local' && !refused

const entrySchema = z.object({
  id: z.string(),
  startedAt: z.number(),
  day: z.string(),
  distanceM: z.number(),
})
export type RunEntry = z.infer<typeof entrySchema>

const parsed = new Map<string, StoredRun | undefined>()
const runsChanged = createEmitter()
export const onRunsChange = runsChanged.subscribe
onOwnerChange(() => {
  parsed.clear()
  runsChanged.emit()
})

/** Gives the same object until the run changes. */
export function readRun(id: string): StoredRun | undefined {
  if (!parsed.has(id)) parsed.set(id, ownerStorage().read(RUN_PREFIX + id, storedRunSchema))
  return parsed.get(id)
}

export function readAllRuns(owner = currentOwner()): StoredRun[] {
  const storage = ownerStorage(owner)
  return storage.keys(RUN_PREFIX).flatMap((key) => storage.read(key, storedRunSchema) ?? [])
}

function entryOf(run: StoredRun): RunEntry {
  const { id, startedAt, distanceM } = run
  return { id, startedAt: Date.parse(startedAt), day: dayOfRun(run), distanceM }
}

const newestFirst = (entries: RunEntry[]) => entries.sort((a, b) => b.startedAt - a.startedAt)

/** All that Home, Badges and History's order need. If it is damaged, the runs rebuild it. */
export const storedRunIndex = createOwnerValue('runIndex', z.array(entrySchema), () =>
  newestFirst(readAllRuns().map(entryOf)),
)

const zoneUsesSchema = z.record(
  z.string(),
  z.object({ zone: hiddenZoneSchema, runIds: z.array(z.string()) }),
)
type ZoneUses = z.infer<typeof zoneUsesSchema>

function withZonesOf(runs: StoredRun[], uses: ZoneUses = {}): ZoneUses {
  for (const { id, zones } of runs)
    for (const zone of zones) (uses[zoneKey(zone)] ??= { zone, runIds: [] }).runIds.push(id)
  return uses
}

const storedZoneUses = createOwnerValue('zones', zoneUsesSchema, () => withZonesOf(readAllRuns()))

/** Every hidden zone that some run starts or ends in. */
export const accountZones = (): HiddenZone[] =>
  Object.values(storedZoneUses.read()).map(({ zone }) => zone)

function reindex(written: StoredRun[], touchedIds: Set<string>) {
  const stillUsed = Object.entries(storedZoneUses.read())
    .map(
      ([key, { zone, runIds }]) =>
        [key, { zone, runIds: runIds.filter((id) => !touchedIds.has(id)) }] as const,
    )
    .filter(([, { runIds }]) => runIds.length)
  storedZoneUses.write(withZonesOf(written, Object.fromEntries(stillUsed)))
  storedRunIndex.update((entries) =>
    newestFirst([...written.map(entryOf), ...entries.filter(({ id }) => !touchedIds.has(id))]),
  )
}

const indexedPart = (run?: StoredRun) =>
  JSON.stringify([run?.startedAt, run?.distanceM, run?.zones])

export function writeRuns(runs: StoredRun[]) {
  if (!runs.length) return
  const listed = new Set(storedRunIndex.read().map(({ id }) => id))
  const moved = runs.filter(
    (run) => !listed.has(run.id) || indexedPart(run) !== indexedPart(readRun(run.id)),
  )
  for (const run of runs) {
    ownerStorage().write(RUN_PREFIX + run.id, run)
    parsed.set(run.id, run)
  }
  if (moved.length) reindex(moved, new Set(moved.map(({ id }) => id)))
  runsChanged.emit()
}

export function readPoints(id: string, owner = currentOwner()): TrackPoint[] | undefined {
  return routesStorage(owner).read(id, packedPointsSchema)
}

export function writePoints(id: string, points: readonly TrackPoint[]) {
  routesStorage().write(id, packPoints(points))
}

export function removePoints(ids: string[]) {
  const removed = ids.filter((id) => routesStorage().remove(id))
  // Compacting rewrites every route, so it is done only when one has gone.
  if (removed.length) routesStorage().compact()
}

export function removeRuns(ids: string[]) {
  if (!ids.length) return
  removePoints(ids)
  for (const id of ids) {
    ownerStorage().remove(RUN_PREFIX + id)
    parsed.delete(id)
  }
  reindex([], new Set(ids))
  ownerStorage().compact()
  runsChanged.emit()
}
