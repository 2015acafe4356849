import type { Db } from '../tables'
import { findGroup } from './groups'

export function findFeedEntry(db: Db, groupId: string, runId: string) {
  return db
    .selectFrom('feed_entries')
    .selectAll()
    .where((eb) => eb.and({ groupId, runId }))
    .executeTakeFirst()
}

/** Newest first, starting after the entry `olderThan`. */
export function feedPage(
  db: Db,
  groupId: string,
  hiddenUserIds: string[],
  limit: number,
  olderThan?: { startedAt: number; runId: string },
) {
  let entries = db
    .selectFrom('feed_entries')
    .select(['runId', 'startedAt'])
    .where('groupId', '=', groupId)
  if (hiddenUserIds.length) entries = entries.where('userId', 'not in', hiddenUserIds)
  if (olderThan)
    entries = entries
      .where('startedAt', '<=', olderThan.startedAt)
      .where((eb) => eb('startedAt', '<', olderThan.startedAt).or('runId', '<', olderThan.runId))
  // The page is picked first, so that no planner can choose to join the whole feed.
  const page = entries.orderBy('startedAt', 'desc').orderBy('runId', 'desc').limit(limit).as('page')
  return db
    .selectFrom(page)
    .innerJoin('runs', 'runs.id', 'page.runId')
    .innerJoin('tracks', 'tracks.runId', 'page.runId')
    .select([
      'runs.id',
      'runs.userId',
      'runs.startedAt',
      'timeZone',
      'note',
      'outline',
      'zones as ownZones',
    ])
    .orderBy('page.startedAt', 'desc')
    .orderBy('page.runId', 'desc')
    .execute()
}

/** It still counts. The run need not be on the server: a phone may send it again later. */
export async function takeRunOutOfFeed(db: Db, groupId: string, runId: string) {
  if (!(await findGroup(db, groupId))?.memberCount) return
  await db.insertInto('feed_removals').ignore().values({ groupId, runId }).execute()
  await db
    .deleteFrom('feed_entries')
    .where((eb) => eb.and({ groupId, runId }))
    .execute()
}

/** Those of the groups whose feed the run was taken out of. */
export async function feedsWithout(db: Db, runId: string, groupIds: string[]) {
  if (!groupIds.length) return []
  const removals = await db
    .selectFrom('feed_removals')
    .select('groupId')
    .where('groupId', 'in', groupIds)
    .where('runId', '=', runId)
    .execute()
  return removals.map(({ groupId }) => groupId)
}
