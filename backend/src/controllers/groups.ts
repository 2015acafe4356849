import { INVITE_ALPHABET, INVITE_LENGTH } from '@relaxed/core/inviteCode'
import { LIMITS } from '@relaxed/core/limits'
import type { Group } from '@relaxed/core/schemas/group'
import { randomUUID } from 'node:crypto'
import { isoOf, notFound, Refusal, type Api } from '../api'
import * as groups from '../db/groups'
import { sharedRunsBetween } from '../db/runs'
import { updateFeedsAndTotals } from '../db/sharing'
import type { Db, GroupRow } from '../db/tables'
import { asUser } from '../db/users'
import { randomText } from '../security/secrets'

export const alphabetically = new Intl.Collator('en', { sensitivity: 'accent' }).compare

const newInviteCode = () => randomText(INVITE_ALPHABET, INVITE_LENGTH)

export function presentGroup(group: GroupRow, readerId: string): Group {
  const inviteCode = group.creatorId === readerId ? group.inviteCode : undefined
  return { ...group, createdAt: isoOf(group.createdAt), inviteCode }
}

export async function requireMember(db: Db, userId: string, groupId: string): Promise<GroupRow> {
  const group = await groups.findGroupOfMember(db, userId, groupId)
  if (!group) throw notFound('group')
  return group
}

/** A transaction on a locked group, for its creator alone. */
export function asCreator<T>(
  db: Db,
  userId: string,
  groupId: string,
  work: (trx: Db) => Promise<T>,
) {
  return asUser(db, userId, async (trx) => {
    await groups.lockGroups(trx, [groupId])
    const { creatorId } = await requireMember(trx, userId, groupId)
    if (creatorId !== userId)
      throw new Refusal('creator_only', 'Only the creator of the group can do this')
    return work(trx)
  })
}

async function admitMember(db: Db, groupId: string, userId: string, now: number) {
  if ((await groups.groupsOf(db, userId).execute()).length >= LIMITS.groupsPerUser)
    throw new Refusal('too_many_groups', `A user is in at most ${LIMITS.groupsPerUser} groups`)
  if (!(await groups.addMember(db, groupId, userId, now)))
    throw new Refusal('group_full', `A group has at most ${LIMITS.membersPerGroup} members`)
  // A phone whose clock is ahead may already have sent a run that starts after this moment.
  for (const run of await sharedRunsBetween(db, [userId], now, Number.MAX_SAFE_INTEGER))
    await updateFeedsAndTotals(db, run, run)
  return presentGroup(await requireMember(db, userId, groupId), userId)
}

export async function list({ db }: Api, userId: string) {
  const rows = await groups.groupsOf(db, userId).execute()
  return rows
    .sort((a, b) => alphabetically(a.name, b.name))
    .map((group) => presentGroup(group, userId))
}

export function create({ db, now }: Api, userId: string, name: string) {
  return asUser(db, userId, async (trx) => {
    const [id, createdAt] = [randomUUID(), now()]
    await groups.addGroup(trx, {
      id,
      name,
      creatorId: userId,
      inviteCode: newInviteCode(),
      createdAt,
      memberCount: 0,
      version: 0,
    })
    return admitMember(trx, id, userId, createdAt)
  })
}

export function join({ db, now }: Api, userId: string, code: string) {
  return asUser(db, userId, async (trx) => {
    const invited = await groups.findGroupByInvite(trx, code)
    if (invited) await groups.lockGroups(trx, [invited.id])
    // Looked up again, since the code may have been replaced while waiting for the lock.
    if (!invited || !(await groups.findGroupByInvite(trx, code)))
      throw new Refusal('invite_not_recognised', 'Code not recognised')
    const joined = await groups.findGroupOfMember(trx, userId, invited.id)
    return joined ? presentGroup(joined, userId) : admitMember(trx, invited.id, userId, now())
  })
}

export async function remove({ db }: Api, userId: string, groupId: string) {
  await asCreator(db, userId, groupId, (trx) => groups.removeGroup(trx, groupId))
  return {}
}

export function renewInvite({ db }: Api, userId: string, groupId: string) {
  return asCreator(db, userId, groupId, async (trx) => {
    const inviteCode = newInviteCode()
    await groups.setInviteCode(trx, groupId, inviteCode)
    return { inviteCode }
  })
}

function leave({ db, now }: Api, userId: string, groupId: string) {
  return asUser(db, userId, async (trx) => {
    await groups.lockGroups(trx, [groupId])
    const { creatorId } = await requireMember(trx, userId, groupId)
    if (creatorId === userId)
      throw new Refusal('creator_cannot_leave', 'A creator deletes the group instead')
    await groups.endMembership(trx, groupId, userId, now())
  })
}

export async function removeMember(api: Api, userId: string, groupId: string, memberId: string) {
  if (memberId === userId) await leave(api, userId, groupId)
  else
    await asCreator(api.db, userId, groupId, async (trx) => {
      if (!(await groups.endMembership(trx, groupId, memberId, api.now()))) throw notFound('member')
      // Otherwise they could walk straight back in.
      await groups.setInviteCode(trx, groupId, newInviteCode())
    })
  return {}
}
