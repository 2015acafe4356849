import type { ChallengeRow, Db } from './tables'

const CLOSED_CHALLENGES_SHOWN = 30

const challengesOf = (db: Db, groupId: string) =>
  db.selectFrom('challenges').selectAll().where('groupId', '=', groupId)

export function findChallenge(db: Db, groupId: string, id: string) {
  return challengesOf(db, groupId).where('id', '=', id).executeTakeFirst()
}

export function openChallenges(db: Db, groupId: string, now: number) {
  return challengesOf(db, groupId)
    .where('completed', '=', 0)
    .where('closesAt', '>', now)
    .orderBy('opensAt')
    .orderBy('createdAt')
    .execute()
}

export function closedChallenges(db: Db, groupId: string, now: number) {
  return challengesOf(db, groupId)
    .where((eb) => eb('completed', '=', 1).or('closesAt', '<=', now))
    .orderBy('createdAt', 'desc')
    .limit(CLOSED_CHALLENGES_SHOWN)
    .execute()
}

export async function addChallenge(db: Db, challenge: ChallengeRow) {
  await db.insertInto('challenges').values(challenge).execute()
}

export async function closeChallenge(db: Db, id: string, closesAt: number) {
  await db.updateTable('challenges').set({ closesAt }).where('id', '=', id).execute()
}
