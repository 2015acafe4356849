import { z } from 'zod'
import type { JsonStore } from '../disk/jsonStore'
import { once } from '../once'
import type { Runs } from './runs'
import { DELETION_PREFIX } from './storedRun'

const runDeletionSchema = once(() =>
  z.object({
    /** Null once the server has it. `deleteShared` is of a run that groups can see until then. */
    pending: z.enum(['delete', 'deleteShared']).nullable(),
    /** Of what the server is known to have under this id. */
    checksum: z.number(),
  }),
)
type Deletion = z.infer<ReturnType<typeof runDeletionSchema>>

/** The key alone says that the run was deleted, so a damaged value is sent again, not forgotten. */
function readDeletions(storage: JsonStore) {
  return new Map(
    storage
      .keys(DELETION_PREFIX)
      .map((key): [string, Deletion] => [
        key.slice(DELETION_PREFIX.length),
        storage.read(key, runDeletionSchema()) ?? { pending: 'deleteShared', checksum: 0 },
      ]),
  )
}

/** An account's deleted runs. They are kept, in case a restored server brings one back. */
export function openDeletions(storage: () => JsonStore, runs: Runs) {
  const byId = once(() => readDeletions(storage()))
  return {
    all: (): ReadonlyMap<string, Deletion> => byId(),
    has: (id: string) => byId().has(id),
    write(id: string, deletion: Deletion) {
      const before = byId().get(id)
      if (before?.pending === deletion.pending && before.checksum === deletion.checksum) return
      runs.change(() => {
        runs.index().invalidate(id)
        storage().write(DELETION_PREFIX + id, deletion)
        byId().set(id, deletion)
      })
    },
    remove(id: string) {
      runs.change(() => {
        storage().remove(DELETION_PREFIX + id)
        byId().delete(id)
      })
    },
  }
}

export type Deletions = ReturnType<typeof openDeletions>
