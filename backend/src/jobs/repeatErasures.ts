import type { Api } from '../api'
import { applyDeletion } from '../controllers/deletion'
import { eraseRun } from '../controllers/runs'
import type { Erasure } from '../db/erasureLog'
import { logChange } from '../db/runChanges'
import { findRun, writeRun } from '../db/runs'
import { updateFeedsAndTotals } from '../db/sharing'
import type { Db } from '../db/tables'
import { asUser } from '../db/users'

const ERASURES_PER_QUERY = 500

function unshare(db: Db, userId: string, runId: string, until: number) {
  return asUser(db, userId, async (trx) => {
    const before = await findRun(trx, runId)
    if (before?.visibility !== 'groups' || before.updatedAt >= until) return
    // A version of its own, but no later than the one that the runner's phone will send again.
    const run = { ...before, visibility: 'private' as const, updatedAt: before.updatedAt + 1 }
    await writeRun(trx, run)
    await logChange(trx, userId, runId)
    await updateFeedsAndTotals(trx, before, run)
  })
}

/** The erasures that the database does not reflect, which is none unless it has been restored. */
async function undone(db: Db, erasures: Erasure[]): Promise<Erasure[]> {
  const users = await db
    .selectFrom('users')
    .select('id')
    .where('email', 'is not', null)
    .where('id', 'in', [...new Set(erasures.map(({ userId }) => userId))])
    .execute()
  const runs = await db
    .selectFrom('runs')
    .select(['id', 'visibility', 'updatedAt'])
    .where('id', 'in', ['', ...erasures.flatMap((each) => ('runId' in each ? each.runId : []))])
    .execute()
  return erasures.filter((erasure) => {
    if (!users.some(({ id }) => id === erasure.userId)) return false
    if (erasure.kind === 'account') return true
    const run = runs.find(({ id }) => id === erasure.runId)
    if (!run || erasure.kind === 'run') return Boolean(run)
    return run.visibility === 'groups' && run.updatedAt < erasure.until
  })
}

/** Takes away again whatever a restored backup has brought back. */
export async function repeatErasures(api: Api) {
  const { db } = api
  const erasures = await api.erasures.read()
  for (let from = 0; from < erasures.length; from += ERASURES_PER_QUERY)
    for (const erasure of await undone(db, erasures.slice(from, from + ERASURES_PER_QUERY))) {
      if (erasure.kind === 'account') await applyDeletion(api, erasure.userId)
      else if (erasure.kind === 'run') await eraseRun(db, erasure.userId, erasure.runId)
      else await unshare(db, erasure.userId, erasure.runId, erasure.until)
    }
}
