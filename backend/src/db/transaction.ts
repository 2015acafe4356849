import { setTimeout as sleep } from 'node:timers/promises'
import type { Db } from './tables'

const MOST_ATTEMPTS = 30
const LOST_A_RACE = [
  'ER_LOCK_DEADLOCK',
  'ER_DUP_ENTRY',
  'SQLITE_CONSTRAINT_UNIQUE',
  'SQLITE_CONSTRAINT_PRIMARYKEY',
]

/**
 * Every write goes through here. Work that loses a race, as Galera reports any conflict, is done
 * again. Its first statement must be a write, or SQLite may refuse to upgrade the lock.
 */
export async function inTransaction<T>(db: Db, work: (trx: Db) => Promise<T>): Promise<T> {
  for (let attempt = 1; ; attempt++) {
    try {
      return await db.transaction().execute(work)
    } catch (error) {
      const { code = '' } = error as { code?: string }
      if (attempt === MOST_ATTEMPTS || !LOST_A_RACE.includes(code)) throw error
      await sleep(Math.random() * 10 * attempt)
    }
  }
}
