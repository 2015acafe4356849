import { LIMITS } from '@relaxed/core/limits'
import { randomUUID } from 'node:crypto'
import type { Db } from '../tables'
import { lockGroups } from './groups'

/** The groups that a user is in now. */
export function groupsOf(db: Db, userId: string) {
  return db
    .selectFrom('memberships')
    .innerJoin('groups', 'groups.id', 'memberships.groupId')
    .selectAll('groups')
    .select('joinedAt')
    .where('userId', '=', userId)
    .where('leftAt', 'is', null)
}

export function findGroupOfMember(db: Db, userId: string, groupId: string) {
  return groupsOf(db, userId).where('groupId', '=', groupId).executeTakeFirst()
}

/** Locks every group that the user is or was in, and gives their memberships as they then stand. */
export async function lockGroupsOfUser(db: Db, userId: string) {
  const memberships = db.selectFrom('memberships').selectAll().where('userId', '=', userId)
  const groupIds = (await memberships.execute()).map(({ groupId }) => groupId)
  await lockGroups(db, groupIds)
  return groupIds.length ? memberships.execute() : []
}

export async function wasEverMember(db: Db, groupId: string, userId: string) {
  const membership = await db
    .selectFrom('memberships')
    .select('id')
    .where((eb) => eb.and({ groupId, userId }))
    .executeTakeFirst()
  return Boolean(membership)
}

/** A user's memberships that have ended, in any group. */
export function endedMemberships(db: Db, userId: string) {
  return db
    .selectFrom('memberships')
    .select(['groupId', 'joinedAt', 'leftAt'])
    .where('userId', '=', userId)
    .where('leftAt', 'is not', null)
    .$narrowType<{ leftAt: number }>()
    .execute()
}

export function membersOf(db: Db, groupId: string) {
  return db
    .selectFrom('memberships')
    .innerJoin('users', 'users.id', 'memberships.userId')
    .select(['userId', 'displayName', 'joinedAt'])
    .where('groupId', '=', groupId)
    .where('leftAt', 'is', null)
    .execute()
}

const changeMemberCount = (db: Db, groupId: string, change: number) =>
  db
    .updateTable('groups')
    .set((eb) => ({ memberCount: eb('memberCount', '+', change) }))
    .where('id', '=', groupId)

/** False if the group is full. Only a conditional update holds that line on every database. */
export async function addMember(db: Db, groupId: string, userId: string, joinedAt: number) {
  const { numUpdatedRows } = await changeMemberCount(db, groupId, 1)
    .where('memberCount', '<', LIMITS.membersPerGroup)
    .executeTakeFirstOrThrow()
  if (!numUpdatedRows) return false
  await db
    .insertInto('memberships')
    .values({ id: randomUUID(), groupId, userId, joinedAt, leftAt: null })
    .execute()
  return true
}

/** Their runs leave the feed, but not the totals. */
export async function endMembership(db: Db, groupId: string, userId: string, now: number) {
  const { numUpdatedRows } = await db
    .updateTable('memberships')
    .set({ leftAt: now })
    .where((eb) => eb.and({ groupId, userId }))
    .where('leftAt', 'is', null)
    .executeTakeFirstOrThrow()
  if (!numUpdatedRows) return
  await changeMemberCount(db, groupId, -1).execute()
  await db
    .deleteFrom('feed_entries')
    .where((eb) => eb.and({ groupId, userId }))
    .execute()
}

/** False if they are not a member. Like a rename, one that is dated before the latest is ignored. */
export async function handOverGroup(db: Db, groupId: string, creatorId: string, at: number) {
  if (!(await findGroupOfMember(db, creatorId, groupId))) return false
  await db
    .updateTable('groups')
    .set({ creatorId, handedOverAt: at })
    .where('id', '=', groupId)
    .where('handedOverAt', '<', at)
    .execute()
  return true
}
