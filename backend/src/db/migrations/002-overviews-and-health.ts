import { zonesForRun } from '@relaxed/core/route/hiddenZones'
import { outlineOf } from '@relaxed/core/route/outline'
import { overviewOf } from '@relaxed/core/route/overview'
import { decodeTrack, encodeTrack } from '@relaxed/core/trackCodec'
import { secureRandom } from '../../security/secrets'
import type { Db } from '../tables'
import { inTransaction } from '../transaction'
import { addZoneUses, zonesIn, zonesOfUsers } from '../zones'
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
async function redraw(db: Db, run: Awaited<ReturnType<typeof runsAfter>>[number]) {
  const { id, userId } = run
  const points = decodeTrack(run.points)
  const outline = outlineOf(points)
  const accountZones = (await zonesOfUsers(db, [userId])).get(userId) ?? []
  const zones = zonesForRun({ points }, accountZones, secureRandom, zonesIn(run))
  await addZoneUses(db, userId, zones.slice(zonesIn(run).length))
  await db
    .updateTable('runs')
    .set({ overview: overviewOf(outline), zones: JSON.stringify(zones) })
    .where('id', '=', id)
    .execute()
  await db
    .updateTable('tracks')
    .set({ outline: Buffer.from(encodeTrack(outline)) })
    .where('runId', '=', id)
    .execute()
}

export async function up(db: Db) {
  await db.schema
    .createTable('health_checks')
    .ifNotExists()
    .addColumn('id', 'integer', (id) => id.primaryKey())
    .addColumn('checkedAt', 'bigint')
    .execute()
  await addColumn(db, 'runs', 'overview', 'text')
  for (
    let page = await runsAfter(db, '');
    page.length;
    page = await runsAfter(db, page.at(-1)?.id ?? '')
  )
    await inTransaction(db, async (trx) => {
      for (const run of page) await redraw(trx, run)
    })
}
