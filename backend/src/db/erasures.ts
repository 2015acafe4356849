import { DAY_MS } from '@relaxed/core/calendar'
import { setImmediate as letOthersRun } from 'node:timers/promises'
import { keyOf, readEntry, type Erasure } from '../erasures/entries'
import type { Db } from './tables'
import { inTransaction } from './transaction'

const ROWS_PER_BATCH = 1000
/** A day more than a backup is kept, and a day less than the app promises. */
const KEPT_MS = 29 * DAY_MS

export const readErasureState = (db: Db) =>
  db.selectFrom('erasure_state').selectAll().executeTakeFirstOrThrow()

/** Takes the next `count` places. It is also a lock, so places are in the order of commits. */
export async function takePlaces(db: Db, count: number) {
  await db
    .updateTable('erasure_state')
    .set((eb) => ({ lastPlace: eb('lastPlace', '+', count) }))
    .execute()
  return readErasureState(db)
}

/** The entries that the database holds under these keys. */
export async function findEntries(db: Db, keys: string[]) {
  const rows = await db.selectFrom('erasures').selectAll().where('key', 'in', keys).execute()
  return new Map(rows.map(({ key, line }) => [key, readEntry(line)]))
}

/** Writes entries into the places that end at `lastPlace`. */
export async function writeEntries(
  db: Db,
  entries: (Erasure & { at: number })[],
  lastPlace: number,
) {
  const rows = entries.map((entry, i) => ({
    key: keyOf(entry),
    place: lastPlace - entries.length + 1 + i,
    at: entry.at,
    line: JSON.stringify(entry),
  }))
  if (rows.length) await db.replaceInto('erasures').values(rows).execute()
}

export async function* rowsAfter(db: Db, place: number) {
  for (;;) {
    const rows = await db
      .selectFrom('erasures')
      .selectAll()
      .where('place', '>', place)
      .orderBy('place')
      .limit(ROWS_PER_BATCH)
      .execute()
    if (rows.length) yield rows
    if (rows.length < ROWS_PER_BATCH) return
    place = rows.at(-1)?.place ?? place
  }
}

/** Drops the entries that every backup already reflects. */
export async function forgetOldEntries(db: Db, now: number) {
  const { oldestBackupAt } = await readErasureState(db)
  const before = Math.min(now - KEPT_MS, oldestBackupAt ?? Infinity)
  await inTransaction(db, (trx) =>
    trx
      .updateTable('erasure_state')
      .set({ forgottenBefore: before })
      .where('forgottenBefore', '<', before)
      .execute(),
  )
  const old = db.selectFrom('erasures').select('key').where('at', '<', before).limit(ROWS_PER_BATCH)
  for (let rows; (rows = await old.execute()).length; await letOthersRun()) {
    const keys = rows.map(({ key }) => key)
    await inTransaction(db, (trx) =>
      trx.deleteFrom('erasures').where('key', 'in', keys).where('at', '<', before).execute(),
    )
  }
}
