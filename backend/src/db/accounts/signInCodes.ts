import { CODE_LIFE_MS } from '@relaxed/core/schemas/account'
import type { Db } from '../tables'

const TRIES_PER_CODE = 5
const CODES_PER_PERIOD = 5
const PERIOD_MS = 30 * 60_000

// An address has the code last mailed to it, and perhaps a pending one, whose mail is not known to
// have gone. That one is sent again until it does go, and works meanwhile in case it has arrived.

const updateRow = (db: Db, emailHash: string) =>
  db.updateTable('sign_in_codes').where('emailHash', '=', emailHash)

const readRow = (db: Db, emailHash: string) =>
  db
    .selectFrom('sign_in_codes')
    .selectAll()
    .where('emailHash', '=', emailHash)
    .executeTakeFirstOrThrow()

/** Counts one mail, and gives the seed of its code. If the address has asked too often, the wait. */
export async function beginSending(db: Db, emailHash: string, newSeed: string, now: number) {
  const unused = { codeHash: '', expiresAt: 0, tries: 0, sent: 0, countedUntil: 0 }
  await db
    .insertInto('sign_in_codes')
    .ignore()
    .values({ emailHash, ...unused, pendingSeed: '', pendingUntil: 0 })
    .execute()
  const update = updateRow(db, emailHash)
  await update
    .set({ sent: 0, countedUntil: now + PERIOD_MS })
    .where('countedUntil', '<=', now)
    .execute()
  const { numUpdatedRows } = await update
    .set((eb) => ({ sent: eb('sent', '+', 1) }))
    .where('sent', '<', CODES_PER_PERIOD)
    .executeTakeFirstOrThrow()
  if (!numUpdatedRows) return { waitMs: (await readRow(db, emailHash)).countedUntil - now }
  await update
    .set({ pendingSeed: newSeed, pendingUntil: now + CODE_LIFE_MS })
    .where('pendingUntil', '<=', now)
    .execute()
  return { seed: (await readRow(db, emailHash)).pendingSeed }
}

/** The mail went, so its code replaces the one before. */
export async function finishSending(db: Db, emailHash: string, codeHash: string, now: number) {
  await updateRow(db, emailHash)
    .set({ codeHash, expiresAt: now + CODE_LIFE_MS, tries: 0, pendingSeed: '', pendingUntil: 0 })
    .execute()
}

/** A mail that failed is not counted. It gives no new tries, so it is no help in guessing. */
export async function cancelSending(db: Db, emailHash: string) {
  await updateRow(db, emailHash)
    .set((eb) => ({ sent: eb('sent', '-', 1) }))
    .where('sent', '>', 0)
    .execute()
}

/** Spends one try, and gives what it may be checked against. Null if no code can work any more. */
export async function spendTry(db: Db, emailHash: string, now: number) {
  const { numUpdatedRows } = await updateRow(db, emailHash)
    .set((eb) => ({ tries: eb('tries', '+', 1) }))
    .where('tries', '<', TRIES_PER_CODE)
    .where((eb) => eb('expiresAt', '>', now).or('pendingUntil', '>', now))
    .executeTakeFirstOrThrow()
  if (!numUpdatedRows) return null
  const { codeHash, expiresAt, pendingSeed, pendingUntil } = await readRow(db, emailHash)
  return {
    codeHash: expiresAt > now ? codeHash : null,
    pendingSeed: pendingUntil > now ? pendingSeed : null,
  }
}

export async function removeCodes(db: Db, emailHash: string) {
  await db.deleteFrom('sign_in_codes').where('emailHash', '=', emailHash).execute()
}

export async function removeStaleCodes(db: Db, now: number) {
  await db
    .deleteFrom('sign_in_codes')
    .where('expiresAt', '<', now)
    .where('pendingUntil', '<', now)
    .where('countedUntil', '<', now)
    .execute()
}
