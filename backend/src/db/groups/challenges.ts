import { DAY_MS } from '@relaxed/core/calendar'
import { DAYS_COMPLETION_IS_RECENT } from '@relaxed/core/groups/challenges'
import { randomUUID } from 'node:crypto'
import type { ChallengeRow, Db } from '../tables'
import { addGroup, findGroup, removeGroup } from './groups'

const CLOSED_CHALLENGES_SHOWN = 30
/** More than are shown, since deleting one brings an earlier one into view. */
const CLOSED_CHALLENGES_KEPT = 50

/** The challenges of these groups. The empty id keeps an empty list valid SQL. */
export const challengesOf = (db: Db, groupIds: string[]) =>
  db
    .selectFrom('challenges')
    .selectAll()
    .where('groupId', 'in', ['', ...groupIds])

export function findChallenge(db: Db, id: string) {
  return db.selectFrom('challenges').selectAll().where('id', '=', id).executeTakeFirst()
}

export function openChallenges(db: Db, groupIds: string[], now: number) {
  return challengesOf(db, groupIds)
    .where('completed', '=', 0)
    .where('closesAt', '>', now)
    .orderBy('opensAt')
    .orderBy('createdAt')
    .execute()
}

export function recentlyCompletedChallenges(db: Db, groupIds: string[], now: number) {
  return challengesOf(db, groupIds)
    .where('completedAt', '>', now - DAYS_COMPLETION_IS_RECENT * DAY_MS)
    .orderBy('completedAt', 'desc')
    .limit(CLOSED_CHALLENGES_SHOWN)
    .execute()
}

/** The latest to complete or end comes first, whenever it was made. */
function closedOf(db: Db, groupId: string, now: number) {
  return challengesOf(db, [groupId])
    .where((eb) => eb('completed', '=', 1).or('closesAt', '<=', now))
    .orderBy((eb) => eb.fn.coalesce('completedAt', 'closesAt'), 'desc')
    .orderBy('createdAt', 'desc')
}

export const closedChallenges = (db: Db, groupId: string, now: number) =>
  closedOf(db, groupId, now).limit(CLOSED_CHALLENGES_SHOWN).execute()

/** One that nobody can see any more, though every shared run would still be checked against it. */
export const outdatedChallenge = (db: Db, groupId: string, now: number) =>
  closedOf(db, groupId, now).limit(1).offset(CLOSED_CHALLENGES_KEPT).executeTakeFirst()

export async function addChallenge(db: Db, challenge: ChallengeRow) {
  await db.insertInto('challenges').values(challenge).execute()
}

export async function closeChallenge(db: Db, id: string, closesAt: number) {
  await db.updateTable('challenges').set({ closesAt }).where('id', '=', id).execute()
}

/** It moves to a group of its own, which is deleted, so a large one's rows go a batch at a time. */
export async function removeChallenge(db: Db, groupId: string, challengeId: string) {
  const group = await findGroup(db, groupId)
  if (!group || (await findChallenge(db, challengeId))?.groupId !== groupId) return
  const id = randomUUID()
  await addGroup(db, { ...group, id, inviteCode: id })
  await db.updateTable('challenges').set({ groupId: id }).where('id', '=', challengeId).execute()
  await removeGroup(db, id)
}
