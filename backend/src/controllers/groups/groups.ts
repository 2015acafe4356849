import { membershipStart } from '@relaxed/core/groups/challenges'
import { LIMITS } from '@relaxed/core/limits'
import type { GroupDraft, JoinRequest } from '@relaxed/core/schemas/group'
import { randomUUID } from 'node:crypto'
import { notFound, Refusal, type Api } from '../../api'
import { openChallenges, recentlyCompletedChallenges } from '../../db/groups/challenges'
import * as groups from '../../db/groups/groups'
import { shareRunsSinceJoining } from '../../db/groups/sharing'
import type { Db } from '../../db/tables'
import { withinQuota } from '../../db/accounts/quota'
import { asUser } from '../../db/accounts/users'
import { newInviteCode } from '../../security/secrets'
import { showGroup } from './detail'
import { asCreator, asMember } from './access'
import { alphabetically, presentGroup } from './replies'

async function replaceInviteCode({ erasures }: Api, db: Db, groupId: string) {
  const inviteCode = newInviteCode()
  await groups.setInviteCode(db, groupId, inviteCode)
  await erasures.add(db, { kind: 'invite', groupId, sealedCode: await erasures.seal(inviteCode) })
  return { inviteCode }
}

async function requireInvited(db: Db, code: string) {
  const group = await groups.findGroupByInvite(db, code)
  if (!group) throw new Refusal('invite_not_recognised', 'Code not recognised')
  return group
}

async function admitMember(db: Db, groupId: string, userId: string, now: number, sentAt?: string) {
  if ((await groups.groupsOf(db, userId).execute()).length >= LIMITS.groupsPerUser)
    throw new Refusal('too_many_groups', `A user is in at most ${LIMITS.groupsPerUser} groups`)
  const ended = await groups.endedMemberships(db, userId)
  if (ended.length >= LIMITS.departuresPerUser)
    throw new Refusal('too_many_groups', `A user leaves at most ${LIMITS.departuresPerUser} groups`)
  const departures = ended.filter((stay) => stay.groupId === groupId).map(({ leftAt }) => leftAt)
  const phoneTime = sentAt ? Date.parse(sentAt) : now
  const joinedAt = membershipStart(now, phoneTime, Math.max(...departures))
  if (!(await groups.addMember(db, groupId, userId, joinedAt)))
    throw new Refusal('group_full', `A group has at most ${LIMITS.membersPerGroup} members`)
  await withinQuota(db, userId, () => shareRunsSinceJoining(db, userId, joinedAt, now))
}

export async function list({ db, now }: Api, userId: string) {
  const rows = await groups.groupsOf(db, userId).execute()
  const at = now()
  const ids = rows.map(({ id }) => id)
  const challenges = [
    ...(await openChallenges(db, ids, at)),
    ...(await recentlyCompletedChallenges(db, ids, at)),
  ]
  const reader = { userId, ended: await groups.endedMemberships(db, userId) }
  return rows
    .sort((a, b) => alphabetically(a.name, b.name))
    .map((group) => presentGroup(group, challenges, reader, at))
}

export async function create(api: Api, userId: string, draft: GroupDraft) {
  const { id = randomUUID(), name, sentAt } = draft
  await asUser(api.db, userId, async (trx) => {
    const existing = await groups.findGroup(trx, id)
    if (existing && existing.creatorId !== userId) throw notFound('group')
    if (existing) return
    const createdAt = api.now()
    await groups.addGroup(trx, {
      id,
      name,
      creatorId: userId,
      inviteCode: newInviteCode(),
      createdAt,
      memberCount: 0,
      version: 0,
      renamedAt: 0,
      handedOverAt: 0,
    })
    await admitMember(trx, id, userId, createdAt, sentAt)
  })
  return showGroup(api, userId, id)
}

export async function previewInvite({ db }: Api, code: string) {
  return { name: (await requireInvited(db, code)).name }
}

export async function join(api: Api, userId: string, { code, sentAt }: JoinRequest) {
  const groupId = await asUser(api.db, userId, async (trx) => {
    await groups.lockGroups(trx, [(await requireInvited(trx, code)).id])
    // Looked up again, since the code may have been replaced while waiting for the lock.
    const { id } = await requireInvited(trx, code)
    if (!(await groups.findGroupOfMember(trx, userId, id)))
      await admitMember(trx, id, userId, api.now(), sentAt)
    return id
  })
  return showGroup(api, userId, groupId)
}

export async function remove({ db, now, erasures }: Api, userId: string, groupId: string) {
  await asCreator(db, userId, groupId, async (trx) => {
    await groups.removeGroup(trx, groupId)
    await erasures.add(trx, { kind: 'group', groupId, until: now() })
  })
  return {}
}

export const renewInvite = (api: Api, userId: string, groupId: string) =>
  asCreator(api.db, userId, groupId, (trx) => replaceInviteCode(api, trx, groupId))

async function depart({ erasures, now }: Api, db: Db, groupId: string, userId: string) {
  const until = now()
  await groups.endMembership(db, groupId, userId, until)
  await erasures.add(db, { kind: 'departure', groupId, userId, until })
}

function leave(api: Api, userId: string, groupId: string) {
  return asMember(api.db, userId, groupId, async (trx, { creatorId }) => {
    if (creatorId === userId)
      throw new Refusal('creator_cannot_leave', 'A creator hands over or deletes the group')
    await depart(api, trx, groupId, userId)
    return {}
  })
}

function expel(api: Api, userId: string, groupId: string, memberId: string) {
  return asCreator(api.db, userId, groupId, async (trx) => {
    if (!(await groups.wasEverMember(trx, groupId, memberId))) throw notFound('member')
    await depart(api, trx, groupId, memberId)
    // Otherwise they could walk straight back in, even if they had just left by themselves.
    return replaceInviteCode(api, trx, groupId)
  })
}

export const removeMember = (api: Api, userId: string, groupId: string, memberId: string) =>
  memberId === userId ? leave(api, userId, groupId) : expel(api, userId, groupId, memberId)
