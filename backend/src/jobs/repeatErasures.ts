import { setImmediate as letOthersRun } from 'node:timers/promises'
import type { Api } from '../api'
import { applyDeletion } from '../controllers/deletion'
import * as groups from '../controllers/groups'
import { eraseRun } from '../controllers/runs'
import type { Erasure } from '../db/erasureLog'
import { logChange } from '../db/runChanges'
import { findRun, writeRun } from '../db/runs'
import { updateFeedsAndTotals } from '../db/sharing'
import type { Db } from '../db/tables'
import { asUser } from '../db/users'

const ERASURES_PER_QUERY = 200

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

/** What the database holds now of the things that these erasures name. */
async function lookUp(db: Db, erasures: Erasure[]) {
  const userIds = erasures.map(({ userId }) => userId)
  const runIds = erasures.map((each) => ('runId' in each ? each.runId : ''))
  const groupIds = erasures.map((each) => ('groupId' in each ? each.groupId : ''))
  return {
    users: await db
      .selectFrom('users')
      .select('id')
      .where('email', 'is not', null)
      .where('id', 'in', userIds)
      .execute(),
    runs: await db
      .selectFrom('runs')
      .select(['id', 'visibility', 'updatedAt'])
      .where('id', 'in', runIds)
      .execute(),
    memberships: await db
      .selectFrom('memberships')
      .innerJoin('groups', 'groups.id', 'memberships.groupId')
      .select(['groupId', 'userId', 'joinedAt', 'creatorId'])
      .where('groupId', 'in', groupIds)
      .where('userId', 'in', userIds)
      .where('leftAt', 'is', null)
      .execute(),
  }
}

/** Gives the work that repeats an erasure, unless the database already reflects it. */
function repeatOf(api: Api, erasure: Erasure, held: Awaited<ReturnType<typeof lookUp>>) {
  const { kind, userId } = erasure
  if (!held.users.some(({ id }) => id === userId)) return null
  if (kind === 'account') return () => applyDeletion(api, userId)
  if (kind === 'run' || kind === 'sharing') {
    const run = held.runs.find(({ id }) => id === erasure.runId)
    if (kind === 'run') return run && (() => eraseRun(api.db, userId, run.id))
    const isShared = run?.visibility === 'groups' && run.updatedAt < erasure.until
    return isShared && (() => unshare(api.db, userId, run.id, erasure.until))
  }
  const { groupId, until } = erasure
  const membership = held.memberships.find(
    (each) => each.groupId === groupId && each.userId === userId && each.joinedAt < until,
  )
  if (!membership) return null
  const then = { ...api, now: () => until }
  if (kind === 'group') return () => groups.remove(then, userId, groupId)
  return () => groups.removeMember(then, membership.creatorId, groupId, userId)
}

/** Takes away again whatever a restored backup has brought back. */
export async function repeatErasures(api: Api) {
  const erasures = await api.erasures.read()
  for (let from = 0; from < erasures.length; from += ERASURES_PER_QUERY) {
    const some = erasures.slice(from, from + ERASURES_PER_QUERY)
    let held = await lookUp(api.db, some)
    for (const erasure of some) {
      const repeat = repeatOf(api, erasure, held)
      if (!repeat) continue
      await repeat()
      held = await lookUp(api.db, some)
    }
    // SQLite answers without ever letting a waiting request in.
    await letOthersRun()
  }
}
