import { isSharedDuring } from '@relaxed/core/groups/challenges'
import type { Db } from '../tables'
import { countRun, withdrawRun, withdrawUser, type CountedRun } from './contributions'
import { feedsWithout } from './feed'
import { removeGroup } from './groups'
import { removeHidingsOf } from './hiddenMembers'
import { endMembership, groupsOf, lockGroupsOfUser } from './memberships'

/** More than anyone runs in the day by which a phone's clock may be ahead. */
const MOST_RUNS_AHEAD = 10

/** Brings feeds and totals in line with a run that was added, changed or deleted. */
export async function updateFeedsAndTotals(
  db: Db,
  before: CountedRun | undefined,
  after: CountedRun | undefined,
  now: number,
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
