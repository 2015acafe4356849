import { z } from 'zod'
import { deletions, readDeletions, writeDeletion } from './deletions'
import { storedAccount } from '../device'
import { ownerStorage, routesStorage } from '../owner/owner'
import { addRunWithPoints, writePackedPoints } from './points'
import { allRunIds, changeRuns, readRun } from './runs'
import { INDEX_PREFIX, NEVER_SENT, RUN_PREFIX, storedRunSchema } from './storedRun'

/** It is stored as unreadable here too, and looking at it has the next sync rebuild it. */
function addDamaged(id: string, packed: string | undefined) {
  if (!packed) return
  writePackedPoints(id, packed)
  ownerStorage().write(RUN_PREFIX + id, null)
  readRun(id)
}

/**
 * Moves another owner's runs to the current one, where they count as never sent. It needs room for
 * one run. If it throws, each run is whole in one place or both, and calling again finishes it.
 */
export function moveRunsFrom(owner: string, { makePrivate = false } = {}) {
  const [source, routes] = [ownerStorage(owner), routesStorage(owner)]
  const wipe = () => [source, routes].forEach((storage) => storage.wipe())

  function add(id: string) {
    const run = source.read(RUN_PREFIX + id, storedRunSchema)
    const packed = routes.read(id, z.string())
    if (!run) return addDamaged(id, packed)
    const visibility = makePrivate ? 'private' : run.visibility
    // Without points it cannot be sent, and waits for the phone that has them.
    addRunWithPoints({ ...run, ...NEVER_SENT, visibility, refused: !packed }, packed)
  }

  function move(id: string) {
    if (!ownerStorage().has(RUN_PREFIX + id) && !deletions().has(id)) add(id)
    source.remove(RUN_PREFIX + id)
    routes.remove(id)
  }

  source.keys(INDEX_PREFIX).forEach(source.remove)
  changeRuns(() => {
    // Another phone may still bring these to the new account.
    if (storedAccount.read())
      for (const id of readDeletions(source).keys())
        writeDeletion(id, { pending: 'delete', checksum: 0 })
    for (const id of allRunIds(owner))
      try {
        move(id)
      } catch {
        // The runs moved so far take up room until their files are rewritten.
        wipe()
        move(id)
      }
  })
  wipe()
}
