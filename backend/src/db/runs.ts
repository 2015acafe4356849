import type { Db, RunRow, Tables } from './tables'

export function findRun(db: Db, id: string) {
  return db.selectFrom('runs').selectAll().where('id', '=', id).executeTakeFirst()
}

/** Who has, or once had, a run with this id. */
export async function ownerOfRunId(db: Db, runId: string) {
  const change = await db
    .selectFrom('run_changes')
    .select('userId')
    .where('runId', '=', runId)
    .executeTakeFirst()
  return change?.userId
}

export async function findPoints(db: Db, runId: string) {
  const track = await db
    .selectFrom('tracks')
    .select('points')
    .where('runId', '=', runId)
    .executeTakeFirst()
  return track?.points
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

export async function addRun(
  db: Db,
  run: RunRow,
  track: Pick<Tables['tracks'], 'points' | 'outline'>,
) {
  await db.insertInto('runs').values(run).execute()
  await db
    .insertInto('tracks')
    .values({ runId: run.id, userId: run.userId, ...track })
    .execute()
}

export async function removeRun(db: Db, id: string) {
  await db.deleteFrom('runs').where('id', '=', id).execute()
  await db.deleteFrom('tracks').where('runId', '=', id).execute()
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

export function sharedRunsBetween(db: Db, userIds: string[], from: number, before: number) {
  return (
    db
      .selectFrom('runs')
      .select(['id', 'userId', 'startedAt', 'visibility', 'distanceM', 'activeSeconds'])
      .where('userId', 'in', userIds)
      .where('startedAt', '>=', from)
      .where('startedAt', '<', before)
      .where('visibility', '=', 'groups')
      // A deleted account's runs wait for the job, but must not reach a new total meanwhile.
      .where(
        'userId',
        'not in',
        db.selectFrom('deletion_requests').select('userId').where('state', '=', 'pending'),
      )
      .execute()
  )
}
