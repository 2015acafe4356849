import { zoneKey } from '@relaxed/core/hiding/hiddenZones'
import { hiddenZoneSchema } from '@relaxed/core/schemas/run'
import { z } from 'zod'
import type { JsonStore } from '../disk/jsonStore'
import type { Migration } from './migrate'

const version = z.looseObject({
  visibility: z.string(),
  note: z.string().nullable(),
  endedAt: z.string(),
})
const runOfFormat1 = version.extend({
  zones: z.array(hiddenZoneSchema),
  confirmed: version.nullable(),
  sent: z.array(version),
})
const FIELDS = { visibility: 'visibility', note: 'note', route: 'endedAt' } as const

/** An edit that was still waiting becomes a counted one, or the server's version would replace it. */
function migrateRun(storage: JsonStore, key: string) {
  const run = storage.read(key, runOfFormat1)
  if (!run) return
  for (const zone of run.zones) storage.write(`zone:${zoneKey(zone)}`, true)
  const earlier = run.confirmed ? [run.confirmed, ...run.sent] : run.sent
  const edited = Object.entries(FIELDS)
    .filter(([, name]) => earlier.some((other) => other[name] !== run[name]))
    .map(([field]) => [field, { [`v1_${Date.parse(String(run.updatedAt)).toString(36)}`]: 1 }])
  if (edited.length && !run.editCounts)
    storage.write(key, { ...run, editCounts: Object.fromEntries(edited) })
}

/** Format 1 kept the index, the zones and the outbox as one value each, and had no overviews. */
export const runsMigration: Migration = {
  to: 2,
  run(storage) {
    // The runs give these again, and removing them first makes room.
    for (const key of ['runIndex', 'zones']) storage.remove(key)

    const outbox = storage.read('outbox', z.record(z.string(), z.string()))
    for (const [id, pending] of Object.entries(outbox ?? {}))
      if (pending !== 'put') storage.write(`deleted:${id}`, { pending, checksum: 0 })
    if (outbox) storage.remove('outbox')

    const keys = storage.keys('run:')
    for (const key of keys) migrateRun(storage, key)
    if (keys.length) storage.write('lacksOverviews', true)

    // Reading the server's list again brings the overviews of runs whose points are not here.
    if (storage.has('cursor')) storage.write('restored', true)
    storage.remove('cursor')
  },
}
