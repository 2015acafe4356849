import { z } from 'zod'
import { storedAccount } from './device'
import { createOwnerValue } from './owner'
import { isWaiting, readAllRuns } from './runs'

/** `deleteShared` is a delete of a run that groups can see until the server hears of it. */
const pendingChangeSchema = z.enum(['put', 'delete', 'deleteShared'])
type PendingChange = z.infer<typeof pendingChangeSchema>

/** What the server has yet to be told, by run id. If it is lost, the runs rebuild it. */
export const storedOutbox = createOwnerValue(
  'outbox',
  z.record(z.string(), pendingChangeSchema),
  () => {
    const waiting = storedAccount.read() ? readAllRuns().filter(isWaiting) : []
    return Object.fromEntries(waiting.map(({ id }) => [id, 'put' as const]))
  },
)

/** Null takes the runs out of the queue. */
export function setPendingChange(ids: string[], pending: PendingChange | null) {
  if (!ids.length) return
  const outbox = { ...storedOutbox.read() }
  for (const id of ids)
    if (pending) outbox[id] = pending
    else delete outbox[id]
  // Written even if unchanged, so that a restored phone never has to rebuild it.
  storedOutbox.write(outbox)
}

/** How far down the server's list of changes this phone has read. */
export const storedCursor = createOwnerValue('cursor', z.int(), () => 0)
