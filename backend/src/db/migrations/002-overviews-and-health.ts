import { outlineOf } from '@relaxed/core/route/outline'
import { overviewOf } from '@relaxed/core/route/overview'
import { decodeTrack, encodeTrack } from '@relaxed/core/trackCodec'
import type { Db } from '../tables'
import { addColumn } from './steps'

const RUNS_PER_PAGE = 100

export async function up(db: Db) {
  await db.schema
    .createTable('health_checks')
    .ifNotExists()
    .addColumn('id', 'integer', (id) => id.primaryKey())
    .addColumn('checkedAt', 'bigint')
    .execute()
  await addColumn(db, 'runs', 'overview', 'text')
  for (let after = ''; ;) {
    const tracks = await db
      .selectFrom('tracks')
      .select(['runId', 'points'])
      .where('runId', '>', after)
      .orderBy('runId')
      .limit(RUNS_PER_PAGE)
      .execute()
    if (!tracks.length) return
    for (const { runId, points } of tracks) {
      const outline = outlineOf(decodeTrack(points))
      await db
        .updateTable('runs')
        .set({ overview: overviewOf(outline) })
        .where('id', '=', runId)
        .execute()
      // Private runs had none, and sharing one later should not have to read its points.
      await db
        .updateTable('tracks')
        .set({ outline: Buffer.from(encodeTrack(outline)) })
        .where('runId', '=', runId)
        .execute()
      after = runId
    }
  }
}
