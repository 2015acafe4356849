import { sumOfChecksums } from '@relaxed/core/sync/runChecksum'
import { deletions, writeDeletion } from '../../storage/runs/deletions'
import { storedCursor, storedRestored } from '../../storage/owner/cursor'
import { changeRuns, runIndex } from '../../storage/runs/runs'
import { getRunChanges } from '../api/runService'
import { acceptDeletions, acceptLoss, acceptRuns } from './acceptRuns'
import { admitJoiningRuns } from './joiningRuns'

/** Takes in the server's list from `cursor` to its end. */
async function pullFrom(cursor: number) {
  const listed = new Set<string>()
  for (;;) {
    const page = await getRunChanges(cursor)
    try {
      acceptRuns(page.runs)
    } finally {
      // On a full phone these may make the room that was lacking.
      acceptDeletions(page.deleted)
    }
    for (const id of [...page.runs.map((run) => run.id), ...page.deleted]) listed.add(id)
    cursor = page.cursor
    if (cursor !== storedCursor.read()) storedCursor.write(cursor)
    if (!page.more) return { listed, checksum: page.checksum }
  }
}

/** Of everything that the server has confirmed to this phone. */
function confirmedChecksum() {
  const known = [...runIndex().entries.values(), ...deletions().values()]
  return sumOfChecksums(known.map(({ checksum }) => checksum))
}

function queueUnlisted(listed: Set<string>) {
  changeRuns(() => {
    for (const [id, { pending }] of deletions())
      if (!listed.has(id)) writeDeletion(id, { pending: pending ?? 'delete', checksum: 0 })
    for (const { id, checksum } of runIndex().entries.values())
      if (checksum && !listed.has(id)) acceptLoss(id)
  })
}

/**
 * Brings the phone up to date. If the server then holds something other than it confirmed, as
 * after a restore from a backup, its whole list is compared and what it lacks is queued.
 */
export async function pullRuns() {
  const { checksum } = await pullFrom(storedCursor.read())
  if (checksum !== undefined && checksum !== confirmedChecksum())
    queueUnlisted((await pullFrom(0)).listed)
  admitJoiningRuns()
  if (!storedRestored.read()) storedRestored.write(true)
}
