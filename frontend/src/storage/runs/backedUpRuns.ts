import { settleZones } from '@relaxed/core/hiding/zoneRelease'
import { storedCursor, storedRestored } from '../owner/cursor'
import { deletions, removeDeletion } from './deletions'
import { ownerStorage } from '../owner/owner'
import { allRunIds, changeRuns, readAllRuns, removeRuns } from './runs'
import type { StoredRun } from './storedRun'
import { accountZones, removeZones } from './zones'

const isSent = (run: StoredRun) => run.syncState === 'synced'

/** The text that lost to another phone's note is never sent. */
const hasOtherNote = (run: StoredRun) => Boolean(run.otherNotes?.some(Boolean))

const isBackedUp = (run: StoredRun) => isSent(run) && !hasOtherNote(run)

/** Whether the server lacks a run, a change or a delete. */
export const hasUnsentRuns = () =>
  readAllRuns().filter(isSent).length < allRunIds().length ||
  [...deletions().values()].some(({ pending }) => pending)

export const hasNotesToSettle = () => readAllRuns().some(hasOtherNote)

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
