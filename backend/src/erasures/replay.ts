import { setImmediate as letOthersRun } from 'node:timers/promises'
import { findEntries, takePlaces, writeEntries } from '../db/erasures'
import type { Db } from '../db/tables'
import { inTransaction } from '../db/transaction'
import { loggable } from '../errors'
import { progressLog } from '../progress'
import { isNewer, keyOf, type Erasure } from './entries'
import { repeat, type Replayer } from './repeats'
import { worthRepeating } from './runRepeats'

/** So many are no longer a fault of the entries. */
const MOST_FAILURES = 1000

/** An entry is written in the transaction that erases, so the database reflects those it holds. */
export async function lostAmong(db: Db, entries: Erasure[]): Promise<Erasure[]> {
  const held = await findEntries(db, entries.map(keyOf))
  return entries.filter((entry) => {
    const isLost = isNewer(entry, held.get(keyOf(entry)))
    if (isLost) held.set(keyOf(entry), entry)
    return isLost
  })
}

function repeatTogether(server: Replayer, entries: Erasure[]) {
  return inTransaction(server.db, async (trx) => {
    const { lastPlace, forgottenBefore } = await takePlaces(trx, entries.length)
    // Looked up again under the lock, since another process may be doing the same.
    const lost = (await lostAmong(trx, entries))
      .map((entry) => ({ ...entry, at: entry.at ?? server.now() }))
      .filter(({ at }) => at >= forgottenBefore)
    for (const entry of await worthRepeating(trx, lost)) await repeat({ ...server, db: trx }, entry)
    await writeEntries(trx, lost, lastPlace)
  })
}

/** Repeats the entries that the database has lost, in order. Gives those that failed. */
export async function replay(server: Replayer, batches: AsyncIterable<Erasure[]> | Erasure[][]) {
  const failed: Erasure[] = []
  async function repeatEach(entries: Erasure[]) {
    for (const entry of entries)
      await repeatTogether(server, [entry]).catch((error: unknown) => {
        if (failed.push(entry) > MOST_FAILURES) throw error
        server.log({ erasureNotRepeated: keyOf(entry), ...loggable(error) })
      })
  }

  const progress = progressLog(server.log, 'Reading the erasure log')
  for await (const entries of batches) {
    const lost = await lostAmong(server.db, entries)
    if (lost.length) await repeatTogether(server, lost).catch(() => repeatEach(lost))
    progress(entries.length)
    // SQLite answers without ever letting a waiting request in.
    await letOthersRun()
  }
  return failed
}
