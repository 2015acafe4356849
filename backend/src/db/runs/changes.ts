import { bytesIn } from '../accounts/sizes'
import type { Db } from '../tables'

/** Who has, or once had, a run with this id. */
export async function ownerOfRunId(db: Db, runId: string) {
  const change = await db
    .selectFrom('run_changes')
    .select('userId')
    .where('runId', '=', runId)
    .executeTakeFirst()
  return change?.userId
}

/** Puts the run at the end of its owner's list of changes. The owner must be locked. */
export async function recordChange(db: Db, userId: string, runId: string) {
  const revision = db.selectFrom('users').select('revision').where('id', '=', userId)
  await db
    .deleteFrom('run_changes')
    .where('runId', '=', runId)
    .where('userId', '=', userId)
    .execute()
  await db.insertInto('run_changes').values({ runId, userId, revision }).execute()
}

const changesAfter = (db: Db, userId: string, revision: number) =>
  db
    .selectFrom('run_changes')
    .leftJoin('runs', 'runs.id', 'run_changes.runId')
    .select(['runId', 'revision'])
    .where('run_changes.userId', '=', userId)
    .where('revision', '>', revision)
    .orderBy('revision')

/** How large each of the next changes is, without reading them. */
export const sizesSince = (db: Db, userId: string, revision: number, limit: number) =>
  changesAfter(db, userId, revision)
    .select(bytesIn(['pauses', 'zones', 'editCounts']).as('bytes'))
    .limit(limit)
    .execute()

/** A deleted run comes with nulls for its columns. */
export const changesBetween = (db: Db, userId: string, after: number, upTo: number) =>
  changesAfter(db, userId, after).where('revision', '<=', upTo).selectAll('runs').execute()

/** What the checksum covers, for runs that the user has or had. */
export const versionsSince = (db: Db, userId: string, revision: number, limit: number) =>
  changesAfter(db, userId, revision)
    .select(['updatedAt', 'endedAt', 'visibility', 'note'])
    .limit(limit)
    .execute()
