import { findChallenge } from './challenges'
import { findGroup, findGroupOfMember } from './groups'
import type { Db } from '../tables'

// Each needs the group locked. Each is safe to repeat, in any order and after the group has gone,
// which is what lets them be replayed over a restored backup.

const liveGroup = (db: Db, id: string) =>
  db.updateTable('groups').where('id', '=', id).where('memberCount', '>', 0)

export async function renameGroup(db: Db, groupId: string, name: string, at: number) {
  await liveGroup(db, groupId).set({ name, renamedAt: at }).where('renamedAt', '<', at).execute()
}

/** False if they are not a member. */
export async function handOverGroup(db: Db, groupId: string, creatorId: string, at: number) {
  if (!(await findGroupOfMember(db, creatorId, groupId))) return false
  await liveGroup(db, groupId)
    .set({ creatorId, handedOverAt: at })
    .where('handedOverAt', '<', at)
    .execute()
  return true
}

export async function removeChallenge(db: Db, groupId: string, challengeId: string) {
  if ((await findChallenge(db, challengeId))?.groupId !== groupId) return
  await db.deleteFrom('contributions').where('challengeId', '=', challengeId).execute()
  await db.deleteFrom('challenges').where('id', '=', challengeId).execute()
}

/** It still counts. The run need not be on the server: a phone may send it again later. */
export async function takeRunOutOfFeed(db: Db, groupId: string, runId: string) {
  if (!(await findGroup(db, groupId))?.memberCount) return
  await db.insertInto('feed_removals').ignore().values({ groupId, runId }).execute()
  await db
    .deleteFrom('feed_entries')
    .where((eb) => eb.and({ groupId, runId }))
    .execute()
}

/** Those of the groups whose feed the run was taken out of. */
export async function feedsWithout(db: Db, runId: string, groupIds: string[]) {
  if (!groupIds.length) return []
  const removals = await db
    .selectFrom('feed_removals')
    .select('groupId')
    .where('groupId', 'in', groupIds)
    .where('runId', '=', runId)
    .execute()
  return removals.map(({ groupId }) => groupId)
}
