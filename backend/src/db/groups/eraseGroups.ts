import { setTimeout as sleep } from 'node:timers/promises'
import { flushErasedRows } from '../open'
import type { Db } from '../tables'
import { inTransaction } from '../transaction'

// SQLite has one connection, so every other request waits while a batch is erased.
const ROWS_PER_BATCH = 50
const PAUSE_MS = 2

/** Erases one batch of a deleted group's rows. True once nothing of it is left. */
export async function eraseSomeOfGroup(db: Db, groupId: string): Promise<boolean> {
  let room = ROWS_PER_BATCH
  async function erase(
    table: 'feed_entries' | 'feed_removals' | 'contributions',
    column: 'groupId' | 'challengeId',
    id: string,
  ) {
    const rows = await db
      .selectFrom(table)
      .select('runId')
      .where(column, '=', id)
      .limit(room)
      .execute()
    const runIds = rows.map(({ runId }) => runId)
    if (runIds.length)
      await db.deleteFrom(table).where(column, '=', id).where('runId', 'in', runIds).execute()
    room -= runIds.length
    return room > 0
  }

  if (!(await erase('feed_entries', 'groupId', groupId))) return false
  if (!(await erase('feed_removals', 'groupId', groupId))) return false
  const challenges = db.selectFrom('challenges').select('id').where('groupId', '=', groupId)
  for (const { id } of await challenges.execute()) {
    if (!(await erase('contributions', 'challengeId', id))) return false
    await db.deleteFrom('challenges').where('id', '=', id).execute()
    room -= 1
  }
  await db.deleteFrom('groups').where('id', '=', groupId).execute()
  return true
}

/** Finishes off every deleted group, letting other requests in between batches. */
export async function eraseDeletedGroups(db: Db) {
  const deleted = await db.selectFrom('groups').select('id').where('memberCount', '=', 0).execute()
  for (const { id } of deleted) {
    const eraseBatch = async (trx: Db) => {
      // Also the lock, and the check that the id has not been given to a new group meanwhile.
      const { numUpdatedRows } = await trx
        .updateTable('groups')
        .set((eb) => ({ version: eb('version', '+', 1) }))
        .where((eb) => eb.and({ id, memberCount: 0 }))
        .executeTakeFirstOrThrow()
      return !numUpdatedRows || eraseSomeOfGroup(trx, id)
    }
    while (!(await inTransaction(db, eraseBatch))) {
      await sleep(PAUSE_MS)
      // Left alone, SQLite would fold in the log of many batches at once, inside one commit.
      await flushErasedRows(db)
      await sleep(PAUSE_MS)
    }
  }
}
