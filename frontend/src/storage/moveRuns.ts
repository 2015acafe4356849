import { z } from 'zod'
import { deletions, readDeletions, writeDeletion } from './deletions'
import { storedAccount } from './device'
import { ownerStorage, routesStorage } from './owner'
import { addRunWithPoints } from './points'
import { changeRuns, readAllRuns, readRun } from './runs'
import { INDEX_PREFIX, NEVER_SENT, RUN_PREFIX, type StoredRun } from './storedRun'

interface Move {
  only?(run: StoredRun): boolean
  makePrivate?: boolean
}

/**
 * Moves another owner's runs to the current one, where they count as never sent. It needs room for
 * one run. If it throws, each run is whole in one place or both, and calling again finishes it.
 */
export function moveRunsFrom(owner: string, { only, makePrivate }: Move = {}) {
  const [source, routes] = [ownerStorage(owner), routesStorage(owner)]
  const compact = () => [source, routes].forEach((storage) => storage.compact())

  function move(run: StoredRun) {
    const packed = routes.read(run.id, z.string())
    const visibility = makePrivate ? 'private' : run.visibility
    // Without points it cannot be sent, and waits for the phone that has them.
    if (!readRun(run.id) && !deletions().has(run.id))
      addRunWithPoints({ ...run, ...NEVER_SENT, visibility, refused: !packed }, packed)
    source.remove(RUN_PREFIX + run.id)
    routes.remove(run.id)
  }

  source.keys(INDEX_PREFIX).forEach(source.remove)
  changeRuns(() => {
    // Another phone may still bring these to the new account.
    if (storedAccount.read() && !only)
      for (const id of readDeletions(source).keys())
        writeDeletion(id, { pending: 'delete', checksum: 0 })
    for (const run of readAllRuns(owner).filter((run) => only?.(run) ?? true))
      try {
        move(run)
      } catch {
        // The runs moved so far take up room until their files are rewritten.
        compact()
        move(run)
      }
  })
  compact()
}
