import { challengeState, periodOf, totalOf } from '@relaxed/core/challenges'
import { LIMITS } from '@relaxed/core/limits'
import type { Challenge, ChallengeDraft } from '@relaxed/core/schemas/group'
import { randomUUID } from 'node:crypto'
import { notFound, Refusal, type Api } from '../api'
import { addChallenge, closeChallenge, findChallenge, openChallenges } from '../db/challenges'
import { countEarlierRuns } from '../db/contributions'
import type { ChallengeRow } from '../db/tables'
import { asCreator } from './groups'

export function presentChallenge(challenge: ChallengeRow, now: number): Challenge {
  return {
    ...challenge,
    total: totalOf(challenge.metric, challenge.parts),
    state: challengeState(challenge, Boolean(challenge.completed), now),
  }
}

export function create({ db, now }: Api, userId: string, groupId: string, draft: ChallengeDraft) {
  return asCreator(db, userId, groupId, async (trx) => {
    if ((await openChallenges(trx, groupId, now())).length >= LIMITS.openChallengesPerGroup)
      throw new Refusal(
        'too_many_challenges',
        `A group has at most ${LIMITS.openChallengesPerGroup} open challenges`,
      )
    const challenge = {
      ...draft,
      ...periodOf(draft),
      id: randomUUID(),
      groupId,
      createdAt: now(),
      parts: 0,
      completed: 0,
    }
    await addChallenge(trx, challenge)
    return presentChallenge(await countEarlierRuns(trx, challenge), now())
  })
}

export function end({ db, now }: Api, userId: string, groupId: string, id: string) {
  return asCreator(db, userId, groupId, async (trx) => {
    const challenge = await findChallenge(trx, groupId, id)
    if (!challenge) throw notFound('challenge')
    const closesAt = Math.min(challenge.closesAt, now())
    await closeChallenge(trx, id, closesAt)
    return presentChallenge({ ...challenge, closesAt }, now())
  })
}
