import { asUser } from '../../db/accounts/users'
import { lockGroups } from '../../db/groups/groups'
import { findGroupOfMember } from '../../db/groups/memberships'
import type { Db, GroupRow } from '../../db/tables'
import { notFound, Refusal } from '../../refusal'

export async function requireMember(db: Db, userId: string, groupId: string) {
  const group = await findGroupOfMember(db, userId, groupId)
  if (!group) throw notFound('group')
  return group
}

type Work<T> = (trx: Db, group: GroupRow) => Promise<T>

/** A transaction on a locked group, for one of its members. */
export function asMember<T>(db: Db, userId: string, groupId: string, work: Work<T>) {
  return asUser(db, userId, async (trx) => {
    await lockGroups(trx, [groupId])
    return work(trx, await requireMember(trx, userId, groupId))
  })
}

export function asCreator<T>(db: Db, userId: string, groupId: string, work: Work<T>) {
  return asMember(db, userId, groupId, (trx, group) => {
    if (group.creatorId !== userId)
      throw new Refusal('creator_only', 'Only the creator of the group can do this')
    return work(trx, group)
  })
}
