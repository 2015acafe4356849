import type { GroupDetail } from '@relaxed/core/schemas/group'
import { isoOf, type Api } from '../../api'
import { nameOf } from '../../db/accounts/users'
import { closedChallenges, openChallenges } from '../../db/groups/challenges'
import { hiddenBy } from '../../db/groups/hiddenMembers'
import { endedMemberships, membersOf } from '../../db/groups/memberships'
import type { Db } from '../../db/tables'
import { requireMember } from './access'
import { readFeed } from './feed'
import { alphabetically, presentGroup } from './replies'

async function readMembers(db: Db, groupId: string) {
  return (await membersOf(db, groupId))
    .map((member) => ({ ...member, displayName: nameOf(member), hasName: !!member.displayName }))
    .sort(
      (a, b) => alphabetically(a.displayName, b.displayName) || alphabetically(a.userId, b.userId),
    )
}

type Member = Awaited<ReturnType<typeof readMembers>>[number]

const namesakesAmong = (members: Member[]) =>
  members
    .filter(({ displayName }, i) =>
      [members[i - 1], members[i + 1]].some(
        (neighbour) => neighbour && !alphabetically(neighbour.displayName, displayName),
      ),
    )
    .map(({ userId, joinedAt }) => ({ userId, joinedAt: isoOf(joinedAt) }))

export async function showGroup(
  api: Api,
  userId: string,
  groupId: string,
  cursor?: string,
): Promise<GroupDetail> {
  const { db, now } = api
  const group = await requireMember(db, userId, groupId)
  const members = await readMembers(db, groupId)
  const at = now()
  const challenges = [
    ...(await openChallenges(db, [groupId], at)),
    ...(await closedChallenges(db, groupId, at)),
  ]
  const hiddenUserIds = (await hiddenBy(db, userId)).filter((id) =>
    members.some((member) => member.userId === id),
  )
  const feed = await readFeed(api, groupId, members, hiddenUserIds, cursor)
  return {
    ...presentGroup(group, challenges, { userId, ended: await endedMemberships(db, userId) }, at),
    members,
    hiddenUserIds,
    namelessIds: [
      ...members.filter(({ hasName }) => !hasName).map((member) => member.userId),
      ...feed.runs.filter(({ hasName }) => !hasName).map(({ id }) => id),
    ],
    namesakes: group.creatorId === userId ? namesakesAmong(members) : [],
    ...feed,
  }
}
