import { deletions } from './deletions'
import { storedAccount } from '../device'
import { createOwnerCache } from '../owner/owner'
import { onRunsChange, runIndex } from './runs'

type Outbox = Record<string, 'put' | 'delete' | 'deleteShared'>

function listWaiting(): Outbox {
  const outbox: Outbox = {}
  if (!storedAccount.read()) return outbox
  for (const { id, waiting } of runIndex().entries.values()) if (waiting) outbox[id] = 'put'
  for (const [id, { pending }] of deletions()) if (pending) outbox[id] = pending
  return outbox
}

const cache = createOwnerCache((): { outbox?: Outbox } => ({}))
onRunsChange(() => delete cache().outbox)

/** What the server has yet to be told, by run id. It is read off the runs and the deletions. */
export const storedOutbox = {
  read: () => (cache().outbox ??= listWaiting()),
  subscribe: onRunsChange,
}
