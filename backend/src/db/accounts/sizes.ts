import { sql } from 'kysely'
import type { Db, RunRow, Tables } from '../tables'

type AccountSize = Omit<Tables['account_sizes'], 'userId'>

/** The rest of a run is small. Leaving it out lets a full account still edit a note, or unshare. */
const COUNTED = ['pauses', 'zones', 'overview', 'thumbnail'] as const

export const bytesOfRun = (run?: RunRow) =>
  COUNTED.reduce((sum, column) => sum + Buffer.byteLength(run?.[column] ?? ''), 0)

export function bytesIn(columns: readonly string[]) {
  const lengths = columns.map((column) => sql`coalesce(octet_length(${sql.ref(column)}), 0)`)
  return sql<number>`${sql.join(lengths, sql` + `)}`
}

export async function bytesOfTracks(db: Db, column: 'runId' | 'userId', id: string) {
  const { bytes } = await db
    .selectFrom('tracks')
    .select((eb) => eb.fn.sum<number | null>(bytesIn(['points', 'outline'])).as('bytes'))
    .where(column, '=', id)
    .executeTakeFirstOrThrow()
  return bytes ?? 0
}

async function measureAccount(db: Db, userId: string): Promise<AccountSize> {
  const { runIds, runs, bytes } = await db
    .selectFrom('run_changes')
    .leftJoin('runs', 'runs.id', 'run_changes.runId')
    .select(({ fn }) => [
      fn.countAll<number>().as('runIds'),
      fn.count<number>('runs.id').as('runs'),
      fn.sum<number | null>(bytesIn(COUNTED)).as('bytes'),
    ])
    .where('run_changes.userId', '=', userId)
    .executeTakeFirstOrThrow()
  return { runIds, runs, bytes: (bytes ?? 0) + (await bytesOfTracks(db, 'userId', userId)) }
}

/** Measured when first needed, so that an upgrade need not read every run. */
export async function sizeOfAccount(db: Db, userId: string): Promise<AccountSize> {
  const known = db.selectFrom('account_sizes').selectAll().where('userId', '=', userId)
  return (await known.executeTakeFirst()) ?? measureAccount(db, userId)
}

/** Counts a change that is about to be made. Lock the user first. */
export async function resizeAccount(db: Db, userId: string, change: Partial<AccountSize>) {
  const { runs, runIds, bytes } = await sizeOfAccount(db, userId)
  const size = {
    runs: runs + (change.runs ?? 0),
    runIds: runIds + (change.runIds ?? 0),
    bytes: bytes + (change.bytes ?? 0),
  }
  await db
    .replaceInto('account_sizes')
    .values({ userId, ...size })
    .execute()
}

/** Counted afresh each time, since other members' requests add and remove them too. */
export async function countGroupRows(db: Db, userId: string) {
  const countIn = (table: 'contributions' | 'feed_entries') =>
    db.selectFrom(table).select(db.fn.countAll().as('count')).where('userId', '=', userId)
  const { count } = await db
    .selectNoFrom(sql<number>`${countIn('contributions')} + ${countIn('feed_entries')}`.as('count'))
    .executeTakeFirstOrThrow()
  return count
}
