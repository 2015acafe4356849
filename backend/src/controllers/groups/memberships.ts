import { membershipStart } from '@relaxed/core/groups/challenges'
import { LIMITS } from '@relaxed/core/limits'
import type { JoinRequest } from '@relaxed/core/schemas/group'
import type { Api } from '../../api'
import { withinQuota } from '../../db/accounts/quota'
import { asUser } from '../../db/accounts/users'
import { findGroupByInvite, lockGroups, setInviteCode } from '../../db/groups/groups'
import {
  addMember,
  endedMemberships,
  endMembership,
  findGroupOfMember,
  groupsOf,
  wasEverMember,
} from '../../db/groups/memberships'
import { shareRunsSinceJoining } from '../../db/groups/sharing'
import { ownerOfRunId } from '../../db/runs/changes'
import type { Db } from '../../db/tables'
import { notFound, Refusal } from '../../refusal'
import { newInviteCode } from '../../security/secrets'
import { asCreator, asMember } from './access'
import { showGroup } from './detail'

async function replaceInviteCode({ erasures }: Api, db: Db, groupId: string) {
  const inviteCode = newInviteCode()
  await setInviteCode(db, groupId, inviteCode)
  await erasures.add(db, { kind: 'invite', groupId, sealedCode: await erasures.seal(inviteCode) })
  return { inviteCode }
}

async function requireInvited(db: Db, code: string) {
  const group = await findGroupByInvite(db, code)
  if (!group) throw new Refusal('invite_not_recognised', 'Code not recognised')
  return group
}

export async function admitMember(
  db: Db,
  groupId: string,
  userId: string,
  now: number,
  sentAt?: string,
) {
  if ((await groupsOf(db, userId).execute()).length >= LIMITS.groupsPerUser)
    throw new Refusal('too_many_groups', `A user is in at most ${LIMITS.groupsPerUser} groups`)
  const ended = await endedMemberships(db, userId)
  if (ended.length >= LIMITS.departuresPerUser)
    throw new Refusal('too_many_groups', `A user leaves at most ${LIMITS.departuresPerUser} groups`)
  const departures = ended.filter((each) => each.groupId === groupId).map(({ leftAt }) => leftAt)
  const phoneTime = sentAt ? Date.parse(sentAt) : now
  const joinedAt = membershipStart(now, phoneTime, Math.max(...departures))
  if (!(await addMember(db, groupId, userId, joinedAt)))
    throw new Refusal('group_full', `A group has at most ${LIMITS.membersPerGroup} members`)
  await withinQuota(db, userId, () => shareRunsSinceJoining(db, userId, joinedAt, now))
}

export async function previewInvite({ db }: Api, code: string) {
  return { name: (await requireInvited(db, code)).name }
}

export async function join(api: Api, userId: string, { code, sentAt }: JoinRequest) {
  const groupId = await asUser(api.db, userId, async (trx) => {
    await lockGroups(trx, [(await requireInvited(trx, code)).id])
    // Looked up again, since the code may have been replaced while waiting for the lock.
    const { id } = await requireInvited(trx, code)
    if (!(await findGroupOfMember(trx, userId, id)))
      await admitMember(trx, id, userId, api.now(), sentAt)
    return id
  })
  return showGroup(api, userId, groupId)
}

export const renewInvite = (api: Api, userId: string, groupId: string) =>
  asCreator(api.db, userId, groupId, (trx) => replaceInviteCode(api, trx, groupId))

async function depart({ erasures, now }: Api, db: Db, groupId: string, userId: string) {
  const until = now()
  await endMembership(db, groupId, userId, until)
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
    if (!(await wasEverMember(trx, groupId, memberId))) throw notFound('member')
    await depart(api, trx, groupId, memberId)
    // Otherwise they could walk straight back in, even if they had just left by themselves.
    return replaceInviteCode(api, trx, groupId)
  })
}

export const removeMember = (api: Api, userId: string, groupId: string, memberId: string) =>
  memberId === userId ? leave(api, userId, groupId) : expel(api, userId, groupId, memberId)

/** The feed does not say whose a run is, so its runner is named by the run. */
export async function removeRunner(api: Api, userId: string, groupId: string, runId: string) {
  const runnerId = await asCreator(api.db, userId, groupId, (trx) => ownerOfRunId(trx, runId))
  if (!runnerId) throw notFound('member')
  return { ...(await removeMember(api, userId, groupId, runnerId)), userId: runnerId }
}
