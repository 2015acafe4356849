import { countsToward, partsContributed } from '@relaxed/core/groups/challenges'
import { sql } from 'kysely'
import { hasRoomForGroupRows } from '../accounts/quota'
import type { ChallengeRow, Db, MembershipRow, RunRow } from '../tables'
import { challengesOf } from './challenges'
import { addParts, batchesOf, changeTotals } from './totals'

// Everything here needs the challenge's group locked, since totals are read and written back.
//
// A run that started before `summedBefore` is in the total without a row in `contributions`: nobody
// can join, leave or end the challenge that far back, so the rule alone says whether it counts.
// That is what lets a new challenge take in any number of past runs with one sum.

export type CountedRun = Pick<
  RunRow,
  'id' | 'userId' | 'startedAt' | 'visibility' | 'distanceM' | 'activeSeconds'
>

/** `partsContributed` in SQL. MariaDB's own rounding takes halves to the even side. */
const PARTS = {
  distance: sql<number>`floor(runs.distanceM * 1000 + 0.5)`,
  runs: sql<number>`1`,
  minutes: sql<number>`runs.activeSeconds`,
}

/** `countsToward` in SQL: the shared runs of a challenge's group from `from` up to `before`. */
function runsCounting(
  db: Db,
  { groupId, opensAt, closesAt }: ChallengeRow,
  from: number,
  before: number,
) {
  return (
    db
      .selectFrom('memberships')
      .innerJoin('runs', 'runs.userId', 'memberships.userId')
      .where('groupId', '=', groupId)
      .where('visibility', '=', 'groups')
      .where('startedAt', '>=', Math.max(opensAt, from))
      .where('startedAt', '<', Math.min(closesAt, before))
      .whereRef('startedAt', '>=', 'joinedAt')
      .where((eb) => eb('leftAt', 'is', null).or('startedAt', '<', eb.ref('leftAt')))
      // A deleted account's runs wait for the job, but must not reach a total meanwhile.
      .where(
        'memberships.userId',
        'not in',
        db.selectFrom('deletion_requests').select('userId').where('state', '=', 'pending'),
      )
  )
}

async function summedParts(db: Db, challenge: ChallengeRow, userId?: string) {
  const runs = runsCounting(db, challenge, 0, challenge.summedBefore)
  const { parts } = await (userId ? runs.where('memberships.userId', '=', userId) : runs)
    .select((eb) => eb.fn.sum<number | null>(PARTS[challenge.metric]).as('parts'))
    .executeTakeFirstOrThrow()
  return parts ?? 0
}

/** Takes a run's or a user's rows out of the totals, and gives the challenges' ids. */
async function withdrawRows(db: Db, column: 'runId' | 'userId', id: string): Promise<string[]> {
  const sums = await db
    .selectFrom('contributions')
    .select((eb) => ['challengeId', eb.fn.sum<number>('parts').as('parts')])
    .where(column, '=', id)
    .groupBy('challengeId')
    .execute()
  await changeTotals(db, sums, -1)
  if (sums.length) await db.deleteFrom('contributions').where(column, '=', id).execute()
  return sums.map(({ challengeId }) => challengeId)
}

const groupIdsOf = (memberships: MembershipRow[]) => memberships.map(({ groupId }) => groupId)

/** The challenges that a run counts toward, and those in `also`. */
async function challengesCounting(
  db: Db,
  run: CountedRun,
  memberships: MembershipRow[],
  also: string[] = [],
) {
  if (!memberships.length) return []
  const candidates = await challengesOf(db, groupIdsOf(memberships))
    .where((eb) => eb('closesAt', '>', run.startedAt).or('id', 'in', ['', ...also]))
    .execute()
  const counted = new Set(also)
  return candidates.filter((challenge) => {
    const inThatGroup = memberships.filter(({ groupId }) => groupId === challenge.groupId)
    return counted.has(challenge.id) || countsToward(run, challenge, inThatGroup)
  })
}

/** Takes a run out of the totals. Gives the challenges in which it had a row. */
export async function withdrawRun(db: Db, run: CountedRun, memberships: MembershipRow[]) {
  const summed = (await challengesCounting(db, run, memberships))
    .filter(({ summedBefore }) => run.startedAt < summedBefore)
    .map(({ id, metric }) => ({ challengeId: id, parts: partsContributed(metric, run) }))
  await changeTotals(db, summed, -1)
  return withdrawRows(db, 'runId', run.id)
}

export async function withdrawUser(db: Db, userId: string, memberships: MembershipRow[]) {
  const withSums = challengesOf(db, groupIdsOf(memberships)).whereRef(
    'summedBefore',
    '>',
    'opensAt',
  )
  for (const challenge of await withSums.execute()) {
    const parts = await summedParts(db, challenge, userId)
    await changeTotals(db, [{ challengeId: challenge.id, parts }], -1)
  }
  await withdrawRows(db, 'userId', userId)
}

/** Adds a run to each challenge that it counts toward, and to those in `alreadyCountedIn`. */
export async function countRun(
  db: Db,
  run: CountedRun,
  memberships: MembershipRow[],
  alreadyCountedIn: string[],
  now: number,
) {
  const additions = (await challengesCounting(db, run, memberships, alreadyCountedIn)).map(
    (challenge) => ({ challenge, parts: partsContributed(challenge.metric, run) }),
  )
  const { id: runId, userId } = run
  const rows = additions
    .filter(({ challenge }) => run.startedAt >= challenge.summedBefore)
    .map(({ challenge, parts }) => ({ challengeId: challenge.id, runId, userId, parts }))
  for (const batch of batchesOf(rows)) await db.insertInto('contributions').values(batch).execute()
  await addParts(db, additions, now)
}

/** Gives a row in a new challenge to each run that needs one, unless its runner's account is full. */
async function addRecentRows(db: Db, challenge: ChallengeRow) {
  const { id, metric, summedBefore, closesAt } = challenge
  const recent = runsCounting(db, challenge, summedBefore, closesAt)
  for (const { userId } of await recent.select('runs.userId').distinct().execute()) {
    if (!(await hasRoomForGroupRows(db, userId))) continue
    const rows = recent
      .where('memberships.userId', '=', userId)
      .select((eb) => [
        eb.val(id).as('id'),
        'runs.id as runId',
        'runs.userId',
        PARTS[metric].as('parts'),
      ])
    await db
      .insertInto('contributions')
      .columns(['challengeId', 'runId', 'userId', 'parts'])
      .expression(rows)
      .execute()
  }
}

/** Gives a new challenge the runs that were shared inside its dates before it was made. */
export async function countEarlierRuns(db: Db, challenge: ChallengeRow): Promise<ChallengeRow> {
  await addRecentRows(db, challenge)
  const { parts } = await db
    .selectFrom('contributions')
    .select((eb) => eb.fn.sum<number | null>('parts').as('parts'))
    .where('challengeId', '=', challenge.id)
    .executeTakeFirstOrThrow()
  const earlier = { challenge, parts: (parts ?? 0) + (await summedParts(db, challenge)) }
  return (await addParts(db, [earlier], challenge.createdAt))[0] ?? challenge
}
