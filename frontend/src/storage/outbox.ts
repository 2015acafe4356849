import { z } from 'zod'
import { accountSlot } from './device'
import { ownerSlot } from './owner'
import { isWaiting, readAllRuns } from './runs'

/** `deleteShared` is a delete of a run that groups can see until the server hears of it. */
const errandSchema = z.enum(['put', 'delete', 'deleteShared'])
type Errand = z.infer<typeof errandSchema>

/** What the server has yet to be told, by run id. If it is lost, the runs rebuild it. */
export const outboxSlot = ownerSlot('outbox', z.record(z.string(), errandSchema), () => {
  const waiting = accountSlot.read() ? readAllRuns().filter(isWaiting) : []
  return Object.fromEntries(waiting.map(({ id }) => [id, 'put' as const]))
})

/** Null takes the runs out of the queue. */
export function setErrand(ids: string[], errand: Errand | null) {
  if (!ids.length) return
  const outbox = { ...outboxSlot.read() }
  for (const id of ids)
    if (errand) outbox[id] = errand
    else delete outbox[id]
  // Written even if unchanged, so that a restored phone never has to rebuild it.
  outboxSlot.write(outbox)
}

/** How far down the server's list of changes this phone has read. */
export const cursorSlot = ownerSlot('cursor', z.int(), () => 0)
