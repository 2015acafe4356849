import type { Db } from './tables'

const CODE_LIFE_MS = 10 * 60_000
const TRIES_PER_CODE = 5
const CODES_PER_PERIOD = 5
const PERIOD_MS = 30 * 60_000

interface HashedCode {
  emailHash: string
  codeHash: string
}

/** Replaces the address's code. False if it has asked too often. */
export async function storeCode(db: Db, { emailHash, codeHash }: HashedCode, now: number) {
  const unused = { codeHash: '', expiresAt: 0, tries: 0, sent: 0, countedUntil: 0 }
  await db
    .insertInto('sign_in_codes')
    .ignore()
    .values({ emailHash, ...unused })
    .execute()
  const update = db.updateTable('sign_in_codes').where('emailHash', '=', emailHash)
  await update
    .set({ sent: 0, countedUntil: now + PERIOD_MS })
    .where('countedUntil', '<=', now)
    .execute()
  const { numUpdatedRows } = await update
    .set((eb) => ({ codeHash, expiresAt: now + CODE_LIFE_MS, tries: 0, sent: eb('sent', '+', 1) }))
    .where('sent', '<', CODES_PER_PERIOD)
    .executeTakeFirstOrThrow()
  return numUpdatedRows > 0
}

/** Spends one try, and the code too if it is right. */
export async function spendCode(db: Db, { emailHash, codeHash }: HashedCode, now: number) {
  const { numUpdatedRows } = await db
    .updateTable('sign_in_codes')
    .set((eb) => ({ tries: eb('tries', '+', 1) }))
    .where('emailHash', '=', emailHash)
    .where('tries', '<', TRIES_PER_CODE)
    .where('expiresAt', '>', now)
    .executeTakeFirstOrThrow()
  if (!numUpdatedRows) return false
  const { numDeletedRows } = await db
    .deleteFrom('sign_in_codes')
    .where((eb) => eb.and({ emailHash, codeHash }))
    .executeTakeFirstOrThrow()
  return numDeletedRows > 0
}

export async function removeStaleCodes(db: Db, now: number) {
  await db
    .deleteFrom('sign_in_codes')
    .where('expiresAt', '<', now)
    .where('countedUntil', '<', now)
    .execute()
}
