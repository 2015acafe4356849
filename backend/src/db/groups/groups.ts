import type { Db, GroupRow } from '../tables'
import { eraseSomeOfGroup } from './eraseGroups'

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

export async function addGroup(db: Db, group: GroupRow) {
  await db.insertInto('groups').values(group).execute()
}

export async function setInviteCode(db: Db, id: string, inviteCode: string) {
  await db.updateTable('groups').set({ inviteCode }).where('id', '=', id).execute()
}

/** One that is dated before the latest is ignored, so a restore can repeat them in any order. */
export async function renameGroup(db: Db, id: string, name: string, at: number) {
  await db
    .updateTable('groups')
    .set({ name, renamedAt: at })
    .where('id', '=', id)
    .where('memberCount', '>', 0)
    .where('renamedAt', '<', at)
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
