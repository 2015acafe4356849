import { sumOfChecksums } from '@relaxed/core/sync/runChecksum'
import { getRunChanges } from '../api/runService'
import type { Owner } from '../createServices'
import { acceptDeletions, acceptLoss, acceptRuns } from './acceptRuns'
import { admitJoiningRuns } from './joiningRuns'

/** Takes in the server's list from `cursor` to its end. */
async function pullFrom(owner: Owner, cursor: number) {
  const listed = new Set<string>()
  for (;;) {
    const page = await getRunChanges(owner, cursor)
    try {
      acceptRuns(owner, page.runs)
    } finally {
      // On a full phone these may make the room that was lacking.
      acceptDeletions(owner, page.deleted)
    }
    for (const id of [...page.runs.map((run) => run.id), ...page.deleted]) listed.add(id)
    cursor = page.cursor
    if (cursor !== owner.cursor.read()) owner.cursor.write(cursor)
    if (!page.more) return { listed, checksum: page.checksum }
  }
}

/** Of everything that the server has confirmed to this phone. */
function confirmedChecksum(owner: Owner) {
  const known = [...owner.runs.index().entries.values(), ...owner.deletions.all().values()]
  return sumOfChecksums(known.map(({ checksum }) => checksum))
}

function queueUnlisted(owner: Owner, listed: Set<string>) {
  owner.runs.change(() => {
    for (const [id, { pending }] of owner.deletions.all())
      if (!listed.has(id)) owner.deletions.write(id, { pending: pending ?? 'delete', checksum: 0 })
    for (const { id, checksum } of owner.runs.index().entries.values())
      if (checksum && !listed.has(id)) acceptLoss(owner, id)
  })
}

/**
 * Brings the phone up to date. If the server then holds something other than it confirmed, as
 * after a restore from a backup, its whole list is compared and what it lacks is queued.
 */
export async function pullRuns(owner: Owner) {
  const { checksum } = await pullFrom(owner, owner.cursor.read())
  if (checksum !== undefined && checksum !== confirmedChecksum(owner))
    queueUnlisted(owner, (await pullFrom(owner, 0)).listed)
  admitJoiningRuns(owner)
  if (!owner.restored.read()) owner.restored.write(true)
}
