import type { ExpressionBuilder } from 'kysely'
import type { Bearer, RefreshToken } from '../../security/tokens'
import type { Db, Tables } from '../tables'

/** Long enough to sit out a winter or an injury and still be signed in. */
const IDLE_LIFE_MS = 400 * 24 * 3600_000

const columnsFor = ({ hash, generation }: RefreshToken, now: number) => ({
  tokenHash: hash,
  generation,
  expiresAt: now + IDLE_LIFE_MS,
})

export async function addSession(db: Db, token: RefreshToken, now: number) {
  await db
    .insertInto('sessions')
    .values({
      id: token.sessionId,
      userId: token.userId,
      previousHash: '',
      ...columnsFor(token, now),
    })
    .execute()
}

export async function sessionExists(db: Db, { sessionId }: Bearer) {
  return Boolean(
    await db.selectFrom('sessions').select('id').where('id', '=', sessionId).executeTakeFirst(),
  )
}

/**
 * The token before the current one works until the current one is used. So does a later one, which
 * can only mean that the database was restored from a backup.
 */
const isOpenedBy =
  ({ sessionId, hash, generation }: RefreshToken) =>
  (eb: ExpressionBuilder<Tables, 'sessions'>) =>
    eb('id', '=', sessionId).and(
      eb('tokenHash', '=', hash).or('previousHash', '=', hash).or('generation', '<', generation),
    )

export async function rotateSession(db: Db, used: RefreshToken, next: RefreshToken, now: number) {
  const { numUpdatedRows } = await db
    .updateTable('sessions')
    .set({ previousHash: used.hash, ...columnsFor(next, now) })
    .where(isOpenedBy(used))
    .where('expiresAt', '>', now)
    .executeTakeFirstOrThrow()
  return numUpdatedRows > 0
}

export async function removeSession(db: Db, id: string) {
  await db.deleteFrom('sessions').where('id', '=', id).execute()
}

/** False if the token opens no session. */
export async function removeSessionOf(db: Db, used: RefreshToken) {
  const removed = await db.deleteFrom('sessions').where(isOpenedBy(used)).executeTakeFirstOrThrow()
  return removed.numDeletedRows > 0
}

export async function removeStaleSessions(db: Db, now: number) {
  await db.deleteFrom('sessions').where('expiresAt', '<', now).execute()
}
