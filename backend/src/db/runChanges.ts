import type { Db } from './tables'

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
export async function logChange(db: Db, userId: string, runId: string) {
  const revision = db.selectFrom('users').select('revision').where('id', '=', userId)
  await db
    .deleteFrom('run_changes')
    .where('runId', '=', runId)
    .where('userId', '=', userId)
    .execute()
  await db.insertInto('run_changes').values({ runId, userId, revision }).execute()
}

/** A deleted run comes with nulls for its columns. */
export function changesSince(db: Db, userId: string, revision: number, limit: number) {
  return db
    .selectFrom('run_changes')
    .leftJoin('runs', 'runs.id', 'run_changes.runId')
    .select(['runId', 'revision'])
    .selectAll('runs')
    .where('run_changes.userId', '=', userId)
    .where('revision', '>', revision)
    .orderBy('revision')
    .limit(limit)
    .execute()
}

/** What the checksum covers, for every run that the user has or had. */
export function versionsOf(db: Db, userId: string) {
  return db
    .selectFrom('run_changes')
    .leftJoin('runs', 'runs.id', 'run_changes.runId')
    .select(['runId', 'revision', 'updatedAt', 'endedAt', 'visibility', 'note'])
    .where('run_changes.userId', '=', userId)
    .execute()
}
