import { z } from 'zod'
import type { OwnerData } from '../owner/ownerData'
import { INDEX_PREFIX, NEVER_SENT, RUN_PREFIX, storedRunSchema } from './storedRun'

/** It is stored as unreadable here too, and looking at it has the next sync rebuild it. */
function addDamaged({ points, runs, storage }: OwnerData, id: string, packed: string | undefined) {
  if (!packed) return
  points.writePacked(id, packed)
  storage().write(RUN_PREFIX + id, null)
  runs.read(id)
}

/**
 * Moves one owner's runs to another, where they count as never sent. It needs room for one run.
 * If it throws, each run is whole in one place or both, and calling again finishes it.
 */
export function moveRuns(from: OwnerData, to: OwnerData, { makePrivate = false } = {}) {
  const [source, routes] = [from.storage(), from.routes()]
  const wipe = () => [source, routes].forEach((storage) => storage.wipe())

  function add(id: string) {
    const run = source.read(RUN_PREFIX + id, storedRunSchema)
    const packed = routes.read(id, z.string())
    if (!run) return addDamaged(to, id, packed)
    const visibility = makePrivate ? 'private' : run.visibility
    // Without points it cannot be sent, and waits for the phone that has them.
    to.points.addWithRun({ ...run, ...NEVER_SENT, visibility, refused: !packed }, packed)
  }

  function move(id: string) {
    if (!to.runs.has(id) && !to.deletions.has(id)) add(id)
    source.remove(RUN_PREFIX + id)
    routes.remove(id)
  }

  source.keys(INDEX_PREFIX).forEach(source.remove)
  to.runs.change(() => {
    // Another phone may still bring these to the new account.
    if (!to.isGuest)
      for (const id of from.deletions.all().keys())
        to.deletions.write(id, { pending: 'delete', checksum: 0 })
    for (const id of from.runs.ids())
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
