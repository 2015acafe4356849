import { join } from 'node:path'
import * as table from '../db/erasures'
import type { Db } from '../db/tables'
import { logFirstFailure } from '../errors'
import { seal } from '../security/sealing'
import { keyOf, readEntry, type Erasure } from './entries'
import { appendToLog, readLog, replaceLog } from './logFile'
import type { Replayer } from './repeats'
import { lostAmong, replay } from './replay'

const REWRITE_EVERY_MS = 24 * 3600_000
/** A log is also rewritten once it has doubled, and grown by this many lines. */
const LEAST_GROWTH = 10_000

/**
 * What users have taken back. An entry is written to a table with the change itself, and every
 * process copies that table to a file, which a restore leaves alone. Whatever the file has and the
 * table lacks was undone by a restore, and is done again.
 */
export function erasureLog(server: Replayer, dataDir: string) {
  const path = join(dataDir, 'erasures.log')
  const { db, now, log } = server
  /** The last row in the file. Undefined until the file has been replayed. */
  let copied: { place: number; entry?: Erasure } | undefined
  let rewritten: { at: number; lines: number } | undefined
  let lines = 0
  let unrepeated: Erasure[] = []
  let lastAdded = 0
  let turn = Promise.resolve()

  async function wasRestored() {
    const { lastPlace, forgottenBefore } = await table.readErasureState(db)
    if (!copied || lastPlace < copied.place) return true
    const { entry } = copied
    if (!entry?.at || entry.at < forgottenBefore) return false
    return (await lostAmong(db, [entry])).length > 0
  }

  const markOf = ({ place, line } = { place: 0, line: '' }) => ({ place, entry: readEntry(line) })

  async function rewrite() {
    let last = markOf()
    let count = 0
    async function* everyLine() {
      yield unrepeated.map((entry) => JSON.stringify(entry))
      for await (const rows of table.rowsAfter(db, 0)) {
        yield rows.map(({ line }) => line)
        last = markOf(rows.at(-1))
        count += rows.length
      }
    }
    await replaceLog(path, everyLine())
    copied = last
    lines = count
    rewritten = { at: now(), lines }
  }

  async function append(after: number) {
    for await (const rows of table.rowsAfter(db, after)) {
      await appendToLog(
        path,
        rows.map(({ line }) => line),
      )
      copied = markOf(rows.at(-1))
      lines += rows.length
    }
  }

  /** The erasures have already happened, so this is for the operator, and is tried again. */
  const write = logFirstFailure(log, { erasureLog: 'Not written yet' })

  async function catchUp() {
    if (await wasRestored()) {
      const entries = readLog(path, (line) => log({ erasureLog: 'Unreadable line', line }))
      unrepeated = await replay(server, entries)
      // Should the rewrite fail, the whole table is appended, which needs no second file.
      copied = markOf()
      rewritten = undefined
      lastAdded = 0
      await write(rewrite())
    }
    await write(append(copied?.place ?? 0))
  }

  async function tidy() {
    await catchUp()
    if (unrepeated.length) unrepeated = await replay(server, [unrepeated])
    await table.forgetOldEntries(db, now())
    const isFresh =
      rewritten &&
      now() - rewritten.at < REWRITE_EVERY_MS &&
      lines < 2 * rewritten.lines + LEAST_GROWTH
    if (!isFresh) await write(rewrite())
  }

  const inTurn = (work: () => Promise<void>) => (turn = turn.then(work, work))

  return {
    /** Call it in the transaction that erases, after its other locks. */
    async add(trx: Db, erasure: Erasure) {
      const { lastPlace } = await table.takePlaces(trx, 1)
      const [earlier] = (await table.findEntries(trx, [keyOf(erasure)])).values()
      const at = Math.max(now(), (earlier?.at ?? 0) + 1)
      await table.writeEntries(trx, [{ ...erasure, at }], lastPlace)
      lastAdded = Math.max(lastAdded, lastPlace)
    },
    seal: (text: string) => seal(server.secret, 'erasure', text),
    /** Whether the file lacks an entry that this process added. */
    isBehind: () => lastAdded > (copied?.place ?? 0),
    /** Repeats what a restore has undone, and copies new entries to the file. */
    catchUp: () => inTurn(catchUp),
    /** The same, and drops the entries that no backup needs. */
    tidy: () => inTurn(tidy),
  }
}

export type ErasureLog = ReturnType<typeof erasureLog>
