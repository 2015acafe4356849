import { settleZones } from '@relaxed/core/route/zoneRelease'
import { storedCursor, storedRestored } from './cursor'
import { deletions, removeDeletion } from './deletions'
import { ownerStorage } from './owner'
import { allRunIds, changeRuns, readAllRuns, removeRuns } from './runs'
import type { StoredRun } from './storedRun'
import { accountZones, removeZones } from './zones'

const isBackedUp = (run: StoredRun) => run.syncState === 'synced' && !run.otherNotes?.length

/** Whether erasing the current owner would lose a run, a change or a delete. */
export function hasUnsentRuns(): boolean {
  const backedUp = readAllRuns().filter(isBackedUp)
  return (
    backedUp.length < allRunIds().length || [...deletions().values()].some(({ pending }) => pending)
  )
}

/** Removes what the server has, without deleting it there. The next sync fetches it afresh. */
export function removeBackedUpRuns() {
  for (const key of ['cursor', 'restored']) ownerStorage().remove(key)
  storedCursor.reload()
  storedRestored.reload()
  const runs = readAllRuns()
  const staying = runs.filter((run) => !isBackedUp(run))
  changeRuns(() => {
    removeRuns(runs.filter(isBackedUp).map(({ id }) => id))
    removeZones(settleZones(accountZones(), staying).unused)
    for (const [id, { pending }] of deletions()) if (!pending) removeDeletion(id)
  })
  ownerStorage().wipe()
}
