import {
  countsToward,
  isCompleted,
  partsContributed,
  type Membership,
} from '@relaxed/core/challenges'
import { sql } from 'kysely'
import { challengesOf } from './challenges'
import type { ChallengeRow, Db, RunRow } from './tables'

// Everything here needs the challenge's group locked, since totals are read and written back.
//
// A run that started before `summedBefore` is in the total without a row in `contributions`: nobody
// can join, leave or end the challenge that far back, so the rule alone says whether it counts.
// That is what lets a new challenge take in any number of past runs with one sum.

export type CountedRun = Pick<
  RunRow,
  'id' | 'userId' | 'startedAt' | 'visibility' | 'distanceM' | 'activeSeconds'
>
type Stay = Membership & { groupId: string }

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

async function addParts(
  db: Db,
  challenge: ChallengeRow,
  added: number,
  now: number,
): Promise<ChallengeRow> {
  const parts = challenge.parts + added
  const completed = Number(isCompleted(challenge, Boolean(challenge.completed), parts))
  const completedAt = completed > challenge.completed ? now : challenge.completedAt
  await db
    .updateTable('challenges')
    .set({ parts, completed, completedAt })
    .where('id', '=', challenge.id)
    .execute()
  return { ...challenge, parts, completed, completedAt }
}

async function subtractParts(db: Db, challengeId: string, parts: number) {
  await db
    .updateTable('challenges')
    .set((eb) => ({ parts: eb('parts', '-', parts) }))
    .where('id', '=', challengeId)
    .execute()
}

/** Takes a run's or a user's rows out of the totals, and gives the challenges' ids. */
async function withdrawRows(db: Db, column: 'runId' | 'userId', id: string): Promise<string[]> {
  const sums = await db
    .selectFrom('contributions')
    .select((eb) => ['challengeId', eb.fn.sum<number>('parts').as('parts')])
    .where(column, '=', id)
    .groupBy('challengeId')
    .execute()
  for (const { challengeId, parts } of sums) await subtractParts(db, challengeId, parts)
  if (sums.length) await db.deleteFrom('contributions').where(column, '=', id).execute()
  return sums.map(({ challengeId }) => challengeId)
}

const groupIdsOf = (stays: Stay[]) => stays.map(({ groupId }) => groupId)

/** The challenges that a run counts toward, and those in `also`. */
async function challengesCounting(db: Db, run: CountedRun, stays: Stay[], also: string[] = []) {
  if (!stays.length) return []
  const candidates = await challengesOf(db, groupIdsOf(stays))
    .where((eb) => eb('closesAt', '>', run.startedAt).or('id', 'in', ['', ...also]))
    .execute()
  return candidates.filter((challenge) => {
    const inThatGroup = stays.filter(({ groupId }) => groupId === challenge.groupId)
    return also.includes(challenge.id) || countsToward(run, challenge, inThatGroup)
  })
}

/** Takes a run out of the totals. Gives the challenges in which it had a row. */
export async function withdrawRun(db: Db, run: CountedRun, stays: Stay[]) {
  for (const { id, metric, summedBefore } of await challengesCounting(db, run, stays))
    if (run.startedAt < summedBefore) await subtractParts(db, id, partsContributed(metric, run))
  return withdrawRows(db, 'runId', run.id)
}

export async function withdrawUser(db: Db, userId: string, stays: Stay[]) {
  const withSums = challengesOf(db, groupIdsOf(stays)).whereRef('summedBefore', '>', 'opensAt')
  for (const challenge of await withSums.execute())
    await subtractParts(db, challenge.id, await summedParts(db, challenge, userId))
  await withdrawRows(db, 'userId', userId)
}

/** Adds a run to each challenge that it counts toward, and to those in `alreadyCountedIn`. */
export async function countRun(
  db: Db,
  run: CountedRun,
  stays: Stay[],
  alreadyCountedIn: string[],
  now: number,
) {
  for (const challenge of await challengesCounting(db, run, stays, alreadyCountedIn)) {
    const parts = partsContributed(challenge.metric, run)
    if (run.startedAt >= challenge.summedBefore)
      await db
        .insertInto('contributions')
        .values({ challengeId: challenge.id, runId: run.id, userId: run.userId, parts })
        .execute()
    await addParts(db, challenge, parts, now)
  }
}

/** Gives a new challenge the runs that were shared inside its dates before it was made. */
export async function countEarlierRuns(db: Db, challenge: ChallengeRow): Promise<ChallengeRow> {
  const { id, metric, summedBefore, closesAt, createdAt } = challenge
  const recent = runsCounting(db, challenge, summedBefore, closesAt)
  await db
    .insertInto('contributions')
    .columns(['challengeId', 'runId', 'userId', 'parts'])
    .expression(
      recent.select((eb) => [
        eb.val(id).as('challengeId'),
        'runs.id',
        'runs.userId',
        PARTS[metric].as('parts'),
      ]),
    )
    .execute()
  const { parts } = await db
    .selectFrom('contributions')
    .select((eb) => eb.fn.sum<number | null>('parts').as('parts'))
    .where('challengeId', '=', id)
    .executeTakeFirstOrThrow()
  return addParts(db, challenge, (parts ?? 0) + (await summedParts(db, challenge)), createdAt)
}
