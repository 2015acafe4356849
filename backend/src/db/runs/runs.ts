import type { EditCounts } from '@relaxed/core/sync/editCounts'
import type { Db, RunRow } from '../tables'

export const editCountsIn = (run?: RunRow): EditCounts => JSON.parse(run?.editCounts ?? '{}')

export function findRun(db: Db, id: string) {
  return db.selectFrom('runs').selectAll().where('id', '=', id).executeTakeFirst()
}

export async function findPoints(db: Db, runId: string) {
  const track = await db
    .selectFrom('tracks')
    .select('points')
    .where('runId', '=', runId)
    .executeTakeFirst()
  return track?.points
}

export async function writeRun(db: Db, run: RunRow) {
  await db.replaceInto('runs').values(run).execute()
}

export async function writeTrack(
  db: Db,
  { id, userId }: RunRow,
  { points, outline }: Record<'points' | 'outline', Uint8Array>,
) {
  await db
    .replaceInto('tracks')
    .values({ runId: id, userId, points: Buffer.from(points), outline: Buffer.from(outline) })
    .execute()
}

export async function removeRun(db: Db, id: string) {
  await db.deleteFrom('runs').where('id', '=', id).execute()
  await db.deleteFrom('tracks').where('runId', '=', id).execute()
}
