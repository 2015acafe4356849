import type { Db } from './tables'

/** Frees the address and ends every session. What is left waits for the job. */
export async function addDeletionRequest(db: Db, userId: string, now: number) {
  await db
    .insertInto('deletion_requests')
    .ignore()
    .values({ userId, requestedAt: now, state: 'pending' })
    .execute()
  await db
    .updateTable('users')
    .set({ email: null, displayName: null, weightKg: null })
    .where('id', '=', userId)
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
