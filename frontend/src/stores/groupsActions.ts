import type {
  Challenge,
  ChallengeDraft,
  GroupDetail,
  GroupDraft,
  HideRequest,
} from '@relaxed/core/schemas/group'
import { failedWith } from '../services/client'
import * as service from '../services/groupService'
import { currentOwner } from '../storage/owner'
import { editGroup, queryClient, refreshGroups, setGroup } from './groupsCache'

/**
 * Shows what the reply says, so success never depends on the refresh that follows. A failure is
 * followed by one too, since the server may have done the work and only its reply was lost.
 */
async function change<T>(request: Promise<T>, show: (reply: T) => void): Promise<T> {
  const owner = currentOwner()
  try {
    const reply = await request
    // A fetch that set off earlier would bring the old state back.
    await queryClient.cancelQueries({ predicate: ({ queryKey }) => queryKey[1] === owner })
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

export const createGroup = (draft: GroupDraft) => enter(service.createGroup(draft))
export const joinGroup = (code: string) => enter(service.joinGroup(code))
export const leaveGroup = (id: string) => exit(id, service.removeMember(id, currentOwner()))
export const deleteGroup = (id: string) => exit(id, service.deleteGroup(id))

export const renewInvite = (id: string) =>
  changeGroup(id, service.renewInvite(id), (_, invite) => invite)

const withChallenge = ({ challenges }: GroupDetail, challenge: Challenge) => ({
  challenges: [challenge, ...challenges.filter(({ id }) => id !== challenge.id)],
})

export const createChallenge = (id: string, draft: ChallengeDraft) =>
  changeGroup(id, service.createChallenge(id, draft), withChallenge)

export const endChallenge = (id: string, challengeId: string) =>
  changeGroup(id, service.endChallenge(id, challengeId), withChallenge)

// The feed gives only names, so a namesake's runs go too until the refresh brings them back.
function runsOfOthers({ members, runs }: GroupDetail, userId: string) {
  const name = members.find((member) => member.userId === userId)?.displayName
  return runs.filter(({ displayName }) => displayName !== name)
}

export const removeMember = (id: string, userId: string) =>
  change(orNullIfGone(service.removeMember(id, userId)), (invite) =>
    editGroup(id, (group) => {
      const members = group.members.filter((member) => member.userId !== userId)
      return { ...invite, members, memberCount: members.length, runs: runsOfOthers(group, userId) }
    }),
  )

export const hideMember = (id: string, whom: HideRequest) =>
  change(service.hideMember(id, whom), ({ userId }) =>
    editGroup(id, (group) => ({
      hiddenUserIds: [...group.hiddenUserIds, userId],
      runs: runsOfOthers(group, userId),
    })),
  )

export const unhideMember = (id: string, userId: string) =>
  changeGroup(id, service.unhideMember(id, userId), ({ hiddenUserIds }) => ({
    hiddenUserIds: hiddenUserIds.filter((hidden) => hidden !== userId),
  }))
