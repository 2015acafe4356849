import type { GroupDraft, GroupPatch } from '@relaxed/core/schemas/group'
import { randomUUID } from 'node:crypto'
import type { Api } from '../../api'
import { asUser } from '../../db/accounts/users'
import { openChallenges, recentlyCompletedChallenges } from '../../db/groups/challenges'
import { addGroup, findGroup, removeGroup, renameGroup } from '../../db/groups/groups'
import { endedMemberships, groupsOf, handOverGroup } from '../../db/groups/memberships'
import { notFound } from '../../refusal'
import { newInviteCode } from '../../security/secrets'
import { asCreator } from './access'
import { showGroup } from './detail'
import { admitMember } from './memberships'
import { alphabetically, presentGroup } from './replies'

export async function list({ db, now }: Api, userId: string) {
  const rows = await groupsOf(db, userId).execute()
  const at = now()
  const ids = rows.map(({ id }) => id)
  const challenges = [
    ...(await openChallenges(db, ids, at)),
    ...(await recentlyCompletedChallenges(db, ids, at)),
  ]
  const reader = { userId, ended: await endedMemberships(db, userId) }
  return rows
    .sort((a, b) => alphabetically(a.name, b.name))
    .map((group) => presentGroup(group, challenges, reader, at))
}

export async function create(api: Api, userId: string, draft: GroupDraft) {
  const { id = randomUUID(), name, sentAt } = draft
  await asUser(api.db, userId, async (trx) => {
    const existing = await findGroup(trx, id)
    if (existing && existing.creatorId !== userId) throw notFound('group')
    if (existing) return
    const createdAt = api.now()
    await addGroup(trx, {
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

export async function edit(api: Api, userId: string, groupId: string, patch: GroupPatch) {
  const { name, creatorId } = patch
  await asCreator(api.db, userId, groupId, async (trx, { renamedAt, handedOverAt }) => {
    // After the change that it replaces, whatever this server's clock says.
    const until = Math.max(api.now(), renamedAt + 1, handedOverAt + 1)
    if (name) {
      await renameGroup(trx, groupId, name, until)
      const sealedName = await api.erasures.seal(name)
      await api.erasures.add(trx, { kind: 'name', groupId, sealedName, until })
    }
    if (!creatorId) return
    if (!(await handOverGroup(trx, groupId, creatorId, until))) throw notFound('member')
    await api.erasures.add(trx, { kind: 'handover', groupId, userId, creatorId, until })
  })
  return showGroup(api, userId, groupId)
}

export async function remove({ db, now, erasures }: Api, userId: string, groupId: string) {
  await asCreator(db, userId, groupId, async (trx) => {
    await removeGroup(trx, groupId)
    await erasures.add(trx, { kind: 'group', groupId, until: now() })
  })
  return {}
}
