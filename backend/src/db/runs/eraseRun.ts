import { bytesOfRun, bytesOfTracks, resizeAccount } from '../accounts/sizes'
import { updateFeedsAndTotals } from '../groups/sharing'
import type { Db, RunRow } from '../tables'
import { recordChange } from './changes'
import { removeRun } from './runs'
import { releaseZones } from './zoneRelease'
import { zonesIn } from './zones'

/** Leaves only the run's id, which marks it as deleted. Its owner must be locked. */
export async function eraseRun(db: Db, run: RunRow, now: number) {
  const { id, userId } = run
  const bytes = bytesOfRun(run) + (await bytesOfTracks(db, 'runId', id))
  await resizeAccount(db, userId, { runs: -1, bytes: -bytes })
  await removeRun(db, id)
  await recordChange(db, userId, id)
  await releaseZones(db, userId, zonesIn(run), now)
  await updateFeedsAndTotals(db, run, undefined, now)
}

/** The same for an id that the server has never seen. */
export async function markDeleted(db: Db, userId: string, runId: string) {
  await resizeAccount(db, userId, { runIds: 1 })
  await recordChange(db, userId, runId)
}
