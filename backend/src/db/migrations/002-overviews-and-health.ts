import { zonesForRun } from '@relaxed/core/hiding/hiddenZones'
import { outlineOf } from '@relaxed/core/route/outline'
import { overviewOf } from '@relaxed/core/route/overview'
import { encodeTrack } from '@relaxed/core/track/trackCodec'
import { decodeStored, unlessDamaged } from '../../damage'
import { progressLog, type Log } from '../../progress'
import { secureRandom } from '../../security/secrets'
import { addZoneUses, zonesIn, zonesOfUser } from '../runs/zones'
import type { Db } from '../tables'
import { inTransaction } from '../transaction'
import { addColumn } from './steps'

const RUNS_PER_PAGE = 100

const runsAfter = (db: Db, id: string) =>
  db
    .selectFrom('runs')
    .innerJoin('tracks', 'tracks.runId', 'runs.id')
    .select(['id', 'runs.userId', 'zones', 'points'])
    .where('id', '>', id)
    .orderBy('id')
    .limit(RUNS_PER_PAGE)
    .execute()

/** The first release hid only a run's first and last point, and outlined only shared runs. */
async function redraw(db: Db, run: Awaited<ReturnType<typeof runsAfter>>[number], log: Log) {
  const { id, userId } = run
  const accountZones = await zonesOfUser(db, userId)
  const drawn = unlessDamaged(log, id, () => {
    const points = decodeStored(run.points)
    const outline = outlineOf(points)
    const zones = zonesForRun({ points }, accountZones, secureRandom, zonesIn(run))
    return { zones, overview: overviewOf(outline), outline: Buffer.from(encodeTrack(outline)) }
  })
  if (drawn) await addZoneUses(db, userId, drawn.zones.slice(zonesIn(run).length))
  await db
    .updateTable('runs')
    .set(
      drawn ? { overview: drawn.overview, zones: JSON.stringify(drawn.zones) } : { overview: '' },
    )
    .where('id', '=', id)
    .execute()
  // A run with no outline is in no feed, which is right for one whose ends cannot be hidden.
  await db
    .updateTable('tracks')
    .set({ outline: drawn?.outline ?? null })
    .where('runId', '=', id)
    .execute()
}

export async function up(db: Db, _: unknown, log: Log) {
  await db.schema
    .createTable('health_checks')
    .ifNotExists()
    .addColumn('id', 'integer', (id) => id.primaryKey())
    .addColumn('checkedAt', 'bigint')
    .execute()
  await addColumn(db, 'runs', 'overview', 'text')
  const { total } = await db
    .selectFrom('runs')
    .select((eb) => eb.fn.countAll<number>().as('total'))
    .executeTakeFirstOrThrow()
  const progress = progressLog(log, 'Redrawing runs', total)
  for (
    let page = await runsAfter(db, '');
    page.length;
    page = await runsAfter(db, page.at(-1)?.id ?? '')
  ) {
    await inTransaction(db, async (trx) => {
      for (const run of page) await redraw(trx, run, log)
    })
    progress(page.length)
  }
}
