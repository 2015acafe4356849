import { challengeState, endedEarlyOn, roundTotal, totalOf } from '@relaxed/core/challenges'
import type { Challenge, Group } from '@relaxed/core/schemas/group'
import { isoOf } from '../api'
import type { ChallengeRow, GroupRow } from '../db/tables'

export const alphabetically = new Intl.Collator('en', { sensitivity: 'accent' }).compare

export function presentChallenge(challenge: ChallengeRow, now: number): Challenge {
  const { metric, parts, target, completed } = challenge
  return {
    ...challenge,
    total: roundTotal(metric, totalOf(metric, parts), target),
    state: challengeState(challenge, Boolean(completed), now),
    endedOn: endedEarlyOn(challenge),
  }
}

export function presentGroup(
  group: GroupRow & { joinedAt: number },
  challenges: ChallengeRow[],
  readerId: string,
  now: number,
): Group {
  return {
    ...group,
    createdAt: isoOf(group.createdAt),
    joinedAt: isoOf(group.joinedAt),
    challenges: challenges.map((challenge) => presentChallenge(challenge, now)),
    inviteCode: group.creatorId === readerId ? group.inviteCode : undefined,
  }
}
