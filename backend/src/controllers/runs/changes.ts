import { checksumOfDeletion, checksumOfRun, sumOfChecksums } from '@relaxed/core/sync/runChecksum'
import type { RunChanges } from '@relaxed/core/schemas/runChanges'
import { setImmediate as letOthersRun } from 'node:timers/promises'
import type { Api } from '../../api'
import { unlessDamaged } from '../../damage'
import { changesBetween, sizesSince, versionsSince } from '../../db/runs/changes'
import { noteRunsSent } from '../../db/runs/zoneRelease'
import type { Db, RunRow } from '../../db/tables'
import type { Bearer } from '../../security/tokens'
import { presentRun } from './replies'

const CHANGES_PER_PAGE = 200
/** Of the lists inside a page's runs. A page holds one run, however large. */
const BYTES_PER_PAGE = 2 ** 20
const VERSIONS_PER_QUERY = 2000

/** How the list ends: with a checksum of everything in it, unless it has just grown. */
async function endOfList(db: Db, userId: string, cursor: number) {
  for (let latest = 0, checksum = 0; ; await letOthersRun()) {
    const versions = await versionsSince(db, userId, latest, VERSIONS_PER_QUERY)
    const checksums = versions.map(({ runId, ...run }) =>
      run.visibility ? checksumOfRun(runId, run as RunRow & typeof run) : checksumOfDeletion(runId),
    )
    checksum = sumOfChecksums([checksum, ...checksums])
    latest = versions.at(-1)?.revision ?? latest
    if (latest > cursor) return { more: true }
    // After a restore, the phone's cursor may lie beyond changes that are yet to be made.
    if (versions.length < VERSIONS_PER_QUERY) return { cursor: latest, checksum }
  }
}

async function endOfPage(db: Db, userId: string, cursor: number) {
  const sizes = await sizesSince(db, userId, cursor, CHANGES_PER_PAGE)
  let room = BYTES_PER_PAGE
  const fitting = sizes.filter(({ bytes }, i) => (room -= bytes) >= 0 || i === 0)
  return {
    cursor: fitting.at(-1)?.revision ?? cursor,
    more: sizes.length === CHANGES_PER_PAGE || fitting.length < sizes.length,
  }
}

export async function listChanges(
  { db, log, now }: Api,
  { userId, sessionId }: Bearer,
  cursor: number,
  withChecksum = false,
): Promise<RunChanges> {
  await noteRunsSent(db, { userId, sessionId }, now())
  const end = await endOfPage(db, userId, cursor)
  const changes = end.cursor > cursor ? await changesBetween(db, userId, cursor, end.cursor) : []
  const page = {
    runs: changes
      .filter(({ id }) => id)
      .flatMap((run) => unlessDamaged(log, run.runId, () => presentRun(run as RunRow, log)) ?? []),
    deleted: changes.filter(({ id }) => !id).map(({ runId }) => runId),
    ...end,
  }
  if (page.more || !withChecksum) return page
  return { ...page, ...(await endOfList(db, userId, page.cursor)) }
}
