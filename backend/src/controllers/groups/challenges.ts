import { periodOf } from '@relaxed/core/groups/challenges'
import { LIMITS } from '@relaxed/core/limits'
import type { ChallengeDraft } from '@relaxed/core/schemas/group'
import { randomUUID } from 'node:crypto'
import type { Api } from '../../api'
import {
  addChallenge,
  closeChallenge,
  findChallenge,
  openChallenges,
  outdatedChallenge,
  removeChallenge,
} from '../../db/groups/challenges'
import { countEarlierRuns } from '../../db/groups/contributions'
import { notFound, Refusal } from '../../refusal'
import { asCreator } from './access'
import { presentChallenge } from './replies'

/** Far more than the clocks of two servers could differ by. */
const SETTLED_AFTER_MS = 3600_000

export function create({ db, now }: Api, userId: string, groupId: string, draft: ChallengeDraft) {
  return asCreator(db, userId, groupId, async (trx) => {
    const { id = randomUUID() } = draft
    const createdAt = now()
    const existing = await findChallenge(trx, id)
    if (existing && existing.groupId !== groupId) throw notFound('challenge')
    if (existing) return presentChallenge(existing, createdAt)
    if ((await openChallenges(trx, [groupId], createdAt)).length >= LIMITS.openChallengesPerGroup)
      throw new Refusal(
        'too_many_challenges',
        `A group has at most ${LIMITS.openChallengesPerGroup} open challenges`,
      )
    const outdated = await outdatedChallenge(trx, groupId, createdAt)
    if (outdated) await removeChallenge(trx, groupId, outdated.id)
    const challenge = {
      ...draft,
      ...periodOf(draft),
      id,
      groupId,
      createdAt,
      summedBefore: createdAt - SETTLED_AFTER_MS,
      parts: 0,
      completed: 0,
      completedAt: null,
    }
    await addChallenge(trx, challenge)
    return presentChallenge(await countEarlierRuns(trx, challenge), createdAt)
  })
}

export function end({ db, now, erasures }: Api, userId: string, groupId: string, id: string) {
  return asCreator(db, userId, groupId, async (trx) => {
    const challenge = await findChallenge(trx, id)
    if (challenge?.groupId !== groupId) throw notFound('challenge')
    const closesAt = Math.min(challenge.closesAt, now())
    await closeChallenge(trx, id, closesAt)
    await erasures.add(trx, { kind: 'challengeEnd', groupId, challengeId: id, until: closesAt })
    return presentChallenge({ ...challenge, closesAt }, now())
  })
}

/** One that is already gone is no failure, since the reply to a first try may have been lost. */
export async function remove(api: Api, userId: string, groupId: string, id: string) {
  await asCreator(api.db, userId, groupId, async (trx) => {
    if ((await findChallenge(trx, id))?.groupId !== groupId) return
    await removeChallenge(trx, groupId, id)
    await api.erasures.add(trx, { kind: 'challenge', groupId, challengeId: id })
  })
  return {}
}
