import { LIMITS } from '@relaxed/core/limits'
import { randomUUID } from 'node:crypto'
import { eraseSomeOfGroup } from './eraseGroups'
import type { Db, GroupRow } from '../tables'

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

export function findGroup(db: Db, id: string) {
  return db.selectFrom('groups').selectAll().where('id', '=', id).executeTakeFirst()
}

export function findGroupByInvite(db: Db, inviteCode: string) {
  return db.selectFrom('groups').selectAll().where('inviteCode', '=', inviteCode).executeTakeFirst()
}

/** Makes changes to a group's members, challenges and totals take turns. Lock the user first. */
export async function lockGroups(db: Db, ids: string[]) {
  if (!ids.length) return
  await db
    .updateTable('groups')
    .set((eb) => ({ version: eb('version', '+', 1) }))
    .where('id', 'in', ids)
    .execute()
}

/** Locks every group that the user is or was in, and gives their memberships as they then stand. */
export async function lockGroupsOfUser(db: Db, userId: string) {
  const memberships = db.selectFrom('memberships').selectAll().where('userId', '=', userId)
  const groupIds = (await memberships.execute()).map(({ groupId }) => groupId)
  await lockGroups(db, groupIds)
  return groupIds.length ? memberships.execute() : []
}

export async function wasEverMember(db: Db, groupId: string, userId: string) {
  const stay = await db
    .selectFrom('memberships')
    .select('id')
    .where((eb) => eb.and({ groupId, userId }))
    .executeTakeFirst()
  return Boolean(stay)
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

export async function addGroup(db: Db, group: GroupRow) {
  await db.insertInto('groups').values(group).execute()
}

export async function setInviteCode(db: Db, id: string, inviteCode: string) {
  await db.updateTable('groups').set({ inviteCode }).where('id', '=', id).execute()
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

/** Puts the group out of everyone's reach. A large one's rows are left for the job to erase. */
export async function removeGroup(db: Db, groupId: string) {
  await db.deleteFrom('memberships').where('groupId', '=', groupId).execute()
  // No typed code can match the id, which has hyphens.
  await db
    .updateTable('groups')
    .set({ name: '', inviteCode: groupId, memberCount: 0 })
    .where('id', '=', groupId)
    .execute()
  await eraseSomeOfGroup(db, groupId)
}
