import { removeFromAllGroups } from '../groups/sharing'
import type { Db } from '../tables'

/**
 * Frees the address, ends every session and takes the user out of everyone's view. What is left
 * waits for the job. An account that is newer than a restored backup gets only the request, so that
 * its other phones are still told.
 */
export async function deleteAccount(db: Db, userId: string, now: number) {
  // Also the lock on the user.
  const { numUpdatedRows } = await db
    .updateTable('users')
    .set({ email: null, displayName: null, weightKg: null, preferences: null })
    .where('id', '=', userId)
    .where('email', 'is not', null)
    .executeTakeFirstOrThrow()
  if (numUpdatedRows) await removeFromAllGroups(db, userId, now)
  await db
    .insertInto('deletion_requests')
    .ignore()
    .values({ userId, requestedAt: now, state: 'pending' })
    .execute()
  await db.deleteFrom('sessions').where('userId', '=', userId).execute()
}

export async function wasDeleted(db: Db, userId: string) {
  return Boolean(
    await db
      .selectFrom('deletion_requests')
      .select('state')
      .where('userId', '=', userId)
      .executeTakeFirst(),
  )
}

/** Those of the users that the database has, and who have not asked to be deleted. */
export async function liveUsers(db: Db, ids: string[]): Promise<Set<string>> {
  const live = db.selectFrom('users').select('id').where('email', 'is not', null)
  const rows = ids.length ? await live.where('id', 'in', ids).execute() : []
  return new Set(rows.map(({ id }) => id))
}

export async function pendingDeletions(db: Db): Promise<string[]> {
  const requests = await db
    .selectFrom('deletion_requests')
    .select('userId')
    .where('state', '=', 'pending')
    .execute()
  return requests.map(({ userId }) => userId)
}

const TABLES_BY_USER = [
  'tracks',
  'runs',
  'run_changes',
  'zones',
  'account_sizes',
  'badges',
  'memberships',
  'sessions',
] as const

export async function eraseUser(db: Db, userId: string) {
  await db
    .updateTable('deletion_requests')
    .set({ state: 'done' })
    .where('userId', '=', userId)
    .execute()
  for (const table of TABLES_BY_USER)
    await db.deleteFrom(table).where('userId', '=', userId).execute()
  await db.deleteFrom('users').where('id', '=', userId).execute()
}
