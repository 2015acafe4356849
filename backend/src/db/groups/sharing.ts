import { isSharedDuring } from '@relaxed/core/groups/challenges'
import { countRun, withdrawRun, withdrawUser, type CountedRun } from './contributions'
import { feedsWithout } from './creatorActions'
import { endMembership, groupsOf, lockGroupsOfUser, removeGroup } from './groups'
import { removeHidingsOf } from './hiddenMembers'
import type { Db } from '../tables'

/** More than anyone runs in the day by which a phone's clock may be ahead. */
const MOST_RUNS_AHEAD = 10

/** Brings feeds and totals in line with a run that was added, changed or deleted. */
export async function updateFeedsAndTotals(
  db: Db,
  before: CountedRun | undefined,
  after: CountedRun | undefined,
  now = Date.now(),
) {
  const [was, is] = [before, after].map((run) => (run?.visibility === 'groups' ? run : undefined))
  const userId = (was ?? is)?.userId
  if (!userId) return
  const memberships = await lockGroupsOfUser(db, userId)

  const countedIn = was ? await withdrawRun(db, was, memberships) : []
  if (was) await db.deleteFrom('feed_entries').where('runId', '=', was.id).execute()
  if (!is) return

  // Leaving, or an early end, takes back nothing that was counted.
  await countRun(db, is, memberships, was?.startedAt === is.startedAt ? countedIn : [], now)
  const groupIds = memberships
    .filter((membership) => membership.leftAt === null && isSharedDuring(is, membership))
    .map(({ groupId }) => groupId)
  const takenOutOf = await feedsWithout(db, is.id, groupIds)
  const entries = groupIds
    .filter((groupId) => !takenOutOf.includes(groupId))
    .map((groupId) => ({ groupId, runId: is.id, userId, startedAt: is.startedAt }))
  if (entries.length) await db.insertInto('feed_entries').values(entries).execute()
}

/** For a new member, whose phone may be ahead and have sent a run that starts after they join. */
export async function shareRunsSinceJoining(db: Db, userId: string, joinedAt: number, now: number) {
  const runs = await db
    .selectFrom('runs')
    .select(['id', 'userId', 'startedAt', 'visibility', 'distanceM', 'activeSeconds'])
    .where((eb) => eb.and({ userId, visibility: 'groups' }))
    .where('startedAt', '>=', joinedAt)
    .orderBy('startedAt')
    .limit(MOST_RUNS_AHEAD)
    .execute()
  for (const run of runs) await updateFeedsAndTotals(db, run, run, now)
}

/** For a deleted account: its runs leave every total and feed, and the groups it created go. */
export async function removeFromAllGroups(db: Db, userId: string, now: number) {
  await withdrawUser(db, userId, await lockGroupsOfUser(db, userId))
  for (const { id, creatorId } of await groupsOf(db, userId).execute())
    await (creatorId === userId ? removeGroup(db, id) : endMembership(db, id, userId, now))
  await removeHidingsOf(db, userId)
}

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
