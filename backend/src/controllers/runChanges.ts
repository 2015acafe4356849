import { checksumOfDeletion, checksumOfRun, sumOfChecksums } from '@relaxed/core/runChecksum'
import type { RunChanges } from '@relaxed/core/schemas/runChanges'
import type { Api } from '../api'
import { changesSince, versionsOf } from '../db/runChanges'
import type { Db, RunRow } from '../db/tables'
import { presentRun } from './runs'

const CHANGES_PER_PAGE = 200

/** How the list ends: with a checksum of everything in it, unless it has just grown. */
async function endOfList(db: Db, userId: string, cursor: number) {
  const versions = await versionsOf(db, userId)
  const latest = versions.reduce((most, { revision }) => Math.max(most, revision), 0)
  if (latest > cursor) return { more: true }
  const checksums = versions.map(({ runId, ...run }) =>
    run.visibility ? checksumOfRun(runId, run as RunRow & typeof run) : checksumOfDeletion(runId),
  )
  // After a restore, the phone's cursor may lie beyond changes that are yet to be made.
  return { cursor: latest, checksum: sumOfChecksums(checksums) }
}

export async function listChanges(
  { db }: Api,
  userId: string,
  cursor: number,
  withChecksum = false,
): Promise<RunChanges> {
  const changes = await changesSince(db, userId, cursor, CHANGES_PER_PAGE)
  const page = {
    runs: changes.filter(({ id }) => id).map((change) => presentRun(change as RunRow)),
    deleted: changes.filter(({ id }) => !id).map(({ runId }) => runId),
    cursor: changes.at(-1)?.revision ?? cursor,
    more: changes.length === CHANGES_PER_PAGE,
  }
  if (page.more || !withChecksum) return page
  return { ...page, ...(await endOfList(db, userId, page.cursor)) }
}
