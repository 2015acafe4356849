import type {
  Challenge,
  ChallengeDraft,
  GroupDetail,
  GroupDraft,
  HideRequest,
} from '@relaxed/core/schemas/group'
import { failedWith } from '../../services/api/client'
import * as service from '../../services/api/groupService'
import { services } from '../../services/phoneServices'
import { editGroup, editGroupsWhere, queryClient, refreshGroups, setGroup } from './groupsCache'

const { owner } = services

/**
 * Shows what the reply says, so success never depends on the refresh that follows. A failure is
 * followed by one too, since the server may have done the work and only its reply was lost.
 */
async function change<T>(request: Promise<T>, show: (reply: T) => void): Promise<T> {
  const { id } = owner()
  try {
    const reply = await request
    // A fetch that set off earlier would bring the old state back.
    await queryClient.cancelQueries({ predicate: ({ queryKey }) => queryKey[1] === id })
    show(reply)
    return reply
  } finally {
    void refreshGroups()
  }
}

const orNullIfGone = <T>(request: Promise<T>) =>
  request.catch((error: unknown) => {
    if (failedWith(error, 'not_found')) return null
    throw error
  })

/** If the group turns out to be gone, the screens say that instead of reporting a failure. */
const changeGroup = <T>(
  id: string,
  request: Promise<T>,
  edit: (group: GroupDetail, reply: T) => Partial<GroupDetail>,
) =>
  change(orNullIfGone(request), (reply) =>
    reply ? editGroup(id, (group) => edit(group, reply)) : setGroup(id, null),
  )

const enter = (request: Promise<GroupDetail>) =>
  change(request, (group) => setGroup(group.id, group))

const exit = (id: string, request: Promise<unknown>) =>
  change(orNullIfGone(request), () => setGroup(id, null))

export const createGroup = (draft: GroupDraft) => enter(service.createGroup(owner(), draft))
export const joinGroup = (code: string) => enter(service.joinGroup(owner(), code))
export const leaveGroup = (id: string) => exit(id, service.removeMember(owner(), id, owner().id))
export const deleteGroup = (id: string) => exit(id, service.deleteGroup(owner(), id))

export const renameGroup = (id: string, name: string) =>
  change(orNullIfGone(service.patchGroup(owner(), id, { name })), (group) => setGroup(id, group))

export function handOverGroup(id: string, creatorId: string) {
  const request = service.patchGroup(owner(), id, { creatorId }).catch(async (error: unknown) => {
    // A first try whose reply was lost has left the user with nothing to hand over.
    const group = failedWith(error, 'creator_only') && (await service.getGroup(owner(), id))
    if (group && group.creatorId === creatorId) return group
    throw error
  })
  return enter(request)
}

export const renewInvite = (id: string) =>
  changeGroup(id, service.renewInvite(owner(), id), (_, invite) => invite)

const withChallenge = ({ challenges }: GroupDetail, challenge: Challenge) => ({
  challenges: [challenge, ...challenges.filter(({ id }) => id !== challenge.id)],
})

export const createChallenge = (id: string, draft: ChallengeDraft) =>
  changeGroup(id, service.createChallenge(owner(), id, draft), withChallenge)

export const endChallenge = (id: string, challengeId: string) =>
  change(service.endChallenge(owner(), id, challengeId), (ended) =>
    editGroup(id, (group) => withChallenge(group, ended)),
  )

export const deleteChallenge = (id: string, challengeId: string) =>
  changeGroup(id, service.deleteChallenge(owner(), id, challengeId), ({ challenges }) => ({
    challenges: challenges.filter((challenge) => challenge.id !== challengeId),
  }))

export const takeOutRun = (id: string, runId: string) =>
  change(orNullIfGone(service.takeOutRun(owner(), id, runId)), () =>
    editGroup(id, ({ runs }) => ({ runs: runs.filter((run) => run.id !== runId) })),
  )

// The feed gives only names, so a namesake's runs go too until the refresh brings them back.
function runsOfOthers({ members, runs }: GroupDetail, userId: string) {
  const name = members.find((member) => member.userId === userId)?.displayName
  return runs.filter(({ displayName }) => displayName !== name)
}

function without(group: GroupDetail, userId: string) {
  const members = group.members.filter((member) => member.userId !== userId)
  return { members, memberCount: members.length, runs: runsOfOthers(group, userId) }
}

export const removeMember = (id: string, userId: string) =>
  change(orNullIfGone(service.removeMember(owner(), id, userId)), (invite) =>
    editGroup(id, (group) => ({ ...invite, ...without(group, userId) })),
  )

export const removeRunner = (id: string, runId: string) =>
  change(service.removeRunner(owner(), id, runId), ({ userId, ...invite }) =>
    editGroup(id, (group) => ({ ...invite, ...without(group, userId) })),
  )

// Hiding holds in every group that the two share.
const has = (userId: string) => (group: GroupDetail) =>
  group.members.some((member) => member.userId === userId)

export const hideMember = (id: string, whom: HideRequest) =>
  change(service.hideMember(owner(), id, whom), ({ userId }) =>
    editGroupsWhere(has(userId), (group) => ({
      hiddenUserIds: [...group.hiddenUserIds, userId],
      runs: runsOfOthers(group, userId),
    })),
  )

export const unhideMember = (id: string, userId: string) =>
  change(service.unhideMember(owner(), id, userId), () =>
    editGroupsWhere(has(userId), ({ hiddenUserIds }) => ({
      hiddenUserIds: hiddenUserIds.filter((hidden) => hidden !== userId),
    })),
  )
