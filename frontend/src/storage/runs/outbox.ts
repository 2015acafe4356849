import type { Deletions } from './deletions'
import type { Runs } from './runs'

type Outbox = Record<string, 'put' | 'delete' | 'deleteShared'>

/** What the server has yet to be told, by run id. It is read off the runs and the deletions. */
export function openOutbox(runs: Runs, deletions: Deletions, isGuest: boolean) {
  let last: { revision: number; outbox: Outbox } | undefined

  function listWaiting(): Outbox {
    const outbox: Outbox = {}
    if (isGuest) return outbox
    for (const { id, waiting } of runs.index().entries.values()) if (waiting) outbox[id] = 'put'
    for (const [id, { pending }] of deletions.all()) if (pending) outbox[id] = pending
    return outbox
  }

  function read() {
    const revision = runs.revision()
    if (last?.revision !== revision) last = { revision, outbox: listWaiting() }
    return last.outbox
  }

  return { read, subscribe: runs.subscribe }
}
