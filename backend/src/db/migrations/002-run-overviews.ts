import { overviewOf } from '@relaxed/core/route/overview'
import { decodeTrack } from '@relaxed/core/trackCodec'
import type { Db } from '../tables'
import { addColumn } from './steps'

const RUNS_PER_PAGE = 100

export async function up(db: Db) {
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
      const overview = overviewOf(decodeTrack(points))
      await db.updateTable('runs').set({ overview }).where('id', '=', runId).execute()
      after = runId
    }
  }
}
