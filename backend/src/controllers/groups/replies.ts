import { dayIn } from '@relaxed/core/calendar'
import { challengeState, endedEarlyOn, roundTotal, totalOf } from '@relaxed/core/groups/challenges'
import type { Challenge, Group } from '@relaxed/core/schemas/group'
import { isoOf } from '../../api'
import { endedMemberships } from '../../db/groups/memberships'
import type { ChallengeRow, GroupRow } from '../../db/tables'

export const alphabetically = new Intl.Collator('en', { sensitivity: 'accent' }).compare

export function presentChallenge(challenge: ChallengeRow, now: number): Challenge {
  const { metric, parts, target, completed, completedAt, timeZone } = challenge
  return {
    ...challenge,
    total: roundTotal(metric, totalOf(metric, parts), target),
    state: challengeState(challenge, Boolean(completed), now),
    endedOn: endedEarlyOn(challenge),
    completedOn: completedAt === null ? undefined : dayIn(completedAt, timeZone),
  }
}

interface Reader {
  userId: string
  ended: Awaited<ReturnType<typeof endedMemberships>>
}

/** `challenges` may hold other groups' too. */
export function presentGroup(
  group: GroupRow & { joinedAt: number },
  challenges: ChallengeRow[],
  { userId, ended }: Reader,
  now: number,
): Group {
  const isOfGroup = ({ groupId }: { groupId: string }) => groupId === group.id
  return {
    ...group,
    createdAt: isoOf(group.createdAt),
    joinedAt: isoOf(group.joinedAt),
    earlierMemberships: ended
      .filter(isOfGroup)
      .map(({ joinedAt, leftAt }) => ({ joinedAt: isoOf(joinedAt), leftAt: isoOf(leftAt) })),
    challenges: challenges.filter(isOfGroup).map((challenge) => presentChallenge(challenge, now)),
    inviteCode: group.creatorId === userId ? group.inviteCode : undefined,
  }
}
