import { settleZones } from '@relaxed/core/hiding/zoneRelease'
import type { OwnerData } from '../owner/ownerData'
import type { StoredRun } from './storedRun'

const isSent = (run: StoredRun) => run.syncState === 'synced'

/** The text that lost to another phone's note is never sent. */
const hasOtherNote = (run: StoredRun) => Boolean(run.otherNotes?.some(Boolean))

const isBackedUp = (run: StoredRun) => isSent(run) && !hasOtherNote(run)

/** Whether the server lacks a run, a change or a delete. */
export const hasUnsentRuns = ({ runs, deletions }: OwnerData) =>
  runs.readAll().filter(isSent).length < runs.ids().length ||
  [...deletions.all().values()].some(({ pending }) => pending)

export const hasNotesToSettle = ({ runs }: OwnerData) => runs.readAll().some(hasOtherNote)

/** Removes what the server has, without deleting it there. The next sync fetches it afresh. */
export function removeBackedUpRuns({
  runs,
  zones,
  deletions,
  cursor,
  restored,
  storage,
}: OwnerData) {
  cursor.remove()
  restored.remove()
  const all = runs.readAll()
  const staying = all.filter((run) => !isBackedUp(run))
  runs.change(() => {
    runs.remove(all.filter(isBackedUp).map(({ id }) => id))
    zones.remove(settleZones(zones.all(), staying).unused)
    for (const [id, { pending }] of deletions.all()) if (!pending) deletions.remove(id)
  })
  storage().wipe()
}
