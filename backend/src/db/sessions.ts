import type { Bearer } from '../security/tokens'
import type { Db } from './tables'

/** Long enough to sit out a winter or an injury and still be signed in. */
const IDLE_LIFE_MS = 400 * 24 * 3600_000

export async function addSession(
  db: Db,
  { userId, sessionId }: Bearer,
  tokenHash: string,
  now: number,
) {
  const session = {
    id: sessionId,
    userId,
    tokenHash,
    previousHash: '',
    expiresAt: now + IDLE_LIFE_MS,
  }
  await db.insertInto('sessions').values(session).execute()
}

export async function sessionExists(db: Db, { sessionId }: Bearer) {
  return Boolean(
    await db.selectFrom('sessions').select('id').where('id', '=', sessionId).executeTakeFirst(),
  )
}

/** The token before the current one works until the current one is used. */
export async function rotateSession(
  db: Db,
  { sessionId }: Bearer,
  usedHash: string,
  nextHash: string,
  now: number,
) {
  const { numUpdatedRows } = await db
    .updateTable('sessions')
    .set({ tokenHash: nextHash, previousHash: usedHash, expiresAt: now + IDLE_LIFE_MS })
    .where('id', '=', sessionId)
    .where('expiresAt', '>', now)
    .where((eb) => eb.or({ tokenHash: usedHash, previousHash: usedHash }))
    .executeTakeFirstOrThrow()
  return numUpdatedRows > 0
}

export async function removeSession(db: Db, { sessionId }: Bearer, usedHash: string) {
  await db
    .deleteFrom('sessions')
    .where('id', '=', sessionId)
    .where((eb) => eb.or({ tokenHash: usedHash, previousHash: usedHash }))
    .execute()
}

export async function removeStaleSessions(db: Db, now: number) {
  await db.deleteFrom('sessions').where('expiresAt', '<', now).execute()
}
