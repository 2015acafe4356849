import { z } from 'zod'
import { ownerSlot } from './owner'
import { readAllRuns } from './runs'

/** `deleteShared` is a delete of a run that groups can see until the server hears of it. */
const errandSchema = z.enum(['put', 'delete', 'deleteShared'])
export type Errand = z.infer<typeof errandSchema>

/** What the server has yet to be told, by run id. */
export const outboxSlot = ownerSlot('outbox', z.record(z.string(), errandSchema), () => {
  const waiting = readAllRuns().filter(
    ({ syncState, refused }) => syncState === 'local' && !refused,
  )
  return Object.fromEntries(waiting.map(({ id }) => [id, 'put' as const]))
})

/** Null takes the runs out of the queue. */
export function setErrand(ids: string[], errand: Errand | null) {
  const outbox = { ...outboxSlot.read() }
  const changed = ids.filter((id) => (outbox[id] ?? null) !== errand)
  for (const id of changed)
    if (errand) outbox[id] = errand
    else delete outbox[id]
  if (changed.length) outboxSlot.write(outbox)
}

/** How far down the server's list of changes this phone has read. */
export const cursorSlot = ownerSlot('cursor', z.int(), () => 0)
