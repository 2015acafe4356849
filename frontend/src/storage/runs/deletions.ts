import { z } from 'zod'
import type { JsonStore } from '../disk/jsonStore'
import { createOwnerCache, ownerStorage } from '../owner/owner'
import { changeRuns, runIndex } from './runs'
import { DELETION_PREFIX } from './storedRun'

const deletionSchema = z.object({
  /** Null once the server has it. `deleteShared` is of a run that groups can see until then. */
  pending: z.enum(['delete', 'deleteShared']).nullable(),
  /** Of what the server is known to have under this id. */
  checksum: z.number(),
})
export type Deletion = z.infer<typeof deletionSchema>

/** The key alone says that the run was deleted, so a damaged value is sent again, not forgotten. */
export function readDeletions(storage: JsonStore) {
  return new Map(
    storage
      .keys(DELETION_PREFIX)
      .map((key): [string, Deletion] => [
        key.slice(DELETION_PREFIX.length),
        storage.read(key, deletionSchema) ?? { pending: 'deleteShared', checksum: 0 },
      ]),
  )
}

/** An account's deleted runs, by id. They are kept, in case a restored server brings one back. */
export const deletions = createOwnerCache(() => readDeletions(ownerStorage()))

export function writeDeletion(id: string, deletion: Deletion) {
  const before = deletions().get(id)
  if (before?.pending === deletion.pending && before.checksum === deletion.checksum) return
  changeRuns(() => {
    runIndex().invalidate(id)
    ownerStorage().write(DELETION_PREFIX + id, deletion)
    deletions().set(id, deletion)
  })
}

export function removeDeletion(id: string) {
  changeRuns(() => {
    ownerStorage().remove(DELETION_PREFIX + id)
    deletions().delete(id)
  })
}
