import { liveUsers } from '../db/accounts/deletions'
import { lockUser } from '../db/accounts/users'
import { findEntries } from '../db/erasures'
import { updateFeedsAndTotals } from '../db/groups/sharing'
import { ownerOfRunId, recordChange } from '../db/runs/changes'
import { eraseRun, markDeleted } from '../db/runs/eraseRun'
import { findRun, writeRun } from '../db/runs/runs'
import type { Db } from '../db/tables'
import { keyOf, type Erasure, type ErasureOf } from './entries'
import { withErasedEdits, type ErasedEdit } from './erasedEdits'

/** What has been erased of a run, whether or not the server has the run. */
export async function erasuresOfRun(db: Db, runId: string) {
  const keys = (['run', 'sharing', 'note'] as const).map((kind) => keyOf({ kind, runId }))
  const entries = [...(await findEntries(db, keys)).values()]
  return entries.filter(Boolean) as (ErasureOf<'run'> | ErasedEdit)[]
}

/**
 * Locks and gives the account that an entry applies to. That is its own, unless the backup is older
 * than that account: its phones then bring their runs, with the same ids, to a new one.
 */
async function lockOwner(db: Db, { userId, runId }: ErasureOf<'run'> | ErasedEdit) {
  const holder = (await ownerOfRunId(db, runId)) ?? userId
  const live = await liveUsers(db, [userId, holder])
  if (!live.has(holder) || (holder !== userId && live.has(userId))) return undefined
  await lockUser(db, holder)
  return holder
}

export async function repeatDeletion(db: Db, erasure: ErasureOf<'run'>, now: number) {
  const userId = await lockOwner(db, erasure)
  if (!userId) return
  const run = await findRun(db, erasure.runId)
  if (run) return eraseRun(db, run, now)
  if (!(await ownerOfRunId(db, erasure.runId))) await markDeleted(db, userId, erasure.runId)
}

export async function repeatEdit(db: Db, edit: ErasedEdit, now: number) {
  const before = (await lockOwner(db, edit)) && (await findRun(db, edit.runId))
  if (!before) return
  const run = withErasedEdits(before, true, [edit])
  if (run === before) return
  await writeRun(db, run)
  await recordChange(db, run.userId, run.id)
  await updateFeedsAndTotals(db, before, run, now)
}

/** Leaves out, with two queries, the many entries of an old log whose runs are long gone. */
export async function worthRepeating<T extends Erasure>(db: Db, erasures: T[]): Promise<T[]> {
  const isOfRun = (erasure: Erasure) => 'runId' in erasure && 'userId' in erasure
  const ofRuns = (erasures as Erasure[]).filter(isOfRun)
  if (!ofRuns.length) return erasures
  const live = await liveUsers(db, [...new Set(ofRuns.map(({ userId }) => userId))])
  const known = await db
    .selectFrom('run_changes')
    .leftJoin('runs', 'runs.id', 'run_changes.runId')
    .select(['runId', 'runs.id'])
    .where(
      'runId',
      'in',
      ofRuns.map(({ runId }) => runId),
    )
    .execute()
  const isStored = new Map(known.map(({ runId, id }) => [runId, id !== null]))
  return erasures.filter(
    (erasure: Erasure) =>
      !isOfRun(erasure) || (isStored.get(erasure.runId) ?? live.has(erasure.userId)),
  )
}
