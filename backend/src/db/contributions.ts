import { countsToward, partsContributed, totalOf, type Membership } from '@relaxed/core/challenges'
import { membershipsOfGroup } from './groups'
import { sharedRunsBetween } from './runs'
import type { ChallengeRow, Db, RunRow } from './tables'

// Everything here needs the challenge's group locked, since totals are read and written back.

export type CountedRun = Pick<
  RunRow,
  'id' | 'userId' | 'startedAt' | 'visibility' | 'distanceM' | 'activeSeconds'
>

const ROWS_PER_INSERT = 1000

async function contribute(
  db: Db,
  challenge: ChallengeRow,
  runs: CountedRun[],
): Promise<ChallengeRow> {
  const { id, metric, target } = challenge
  const rows = runs.map((run) => ({
    challengeId: id,
    runId: run.id,
    userId: run.userId,
    parts: partsContributed(metric, run),
  }))
  for (let from = 0; from < rows.length; from += ROWS_PER_INSERT)
    await db
      .insertInto('contributions')
      .values(rows.slice(from, from + ROWS_PER_INSERT))
      .execute()
  const parts = rows.reduce((sum, row) => sum + row.parts, challenge.parts)
  const completed = challenge.completed || Number(totalOf(metric, parts) >= target)
  await db.updateTable('challenges').set({ parts, completed }).where('id', '=', id).execute()
  return { ...challenge, parts, completed }
}

/** Takes a run's or a user's contributions out of the totals, and gives the challenges' ids. */
export async function withdraw(db: Db, column: 'runId' | 'userId', id: string): Promise<string[]> {
  const sums = await db
    .selectFrom('contributions')
    .select((eb) => ['challengeId', eb.fn.sum<number>('parts').as('parts')])
    .where(column, '=', id)
    .groupBy('challengeId')
    .execute()
  for (const { challengeId, parts } of sums)
    await db
      .updateTable('challenges')
      .set((eb) => ({ parts: eb('parts', '-', parts) }))
      .where('id', '=', challengeId)
      .execute()
  if (sums.length) await db.deleteFrom('contributions').where(column, '=', id).execute()
  return sums.map(({ challengeId }) => challengeId)
}

/** Adds a run to each challenge that it counts toward, and to those in `alreadyCountedIn`. */
export async function countRun(
  db: Db,
  run: CountedRun,
  memberships: (Membership & { groupId: string })[],
  alreadyCountedIn: string[],
) {
  if (!memberships.length) return
  const challenges = await db
    .selectFrom('challenges')
    .selectAll()
    .where(
      'groupId',
      'in',
      memberships.map(({ groupId }) => groupId),
    )
    .where((eb) => eb('closesAt', '>', run.startedAt).or('id', 'in', ['', ...alreadyCountedIn]))
    .execute()
  for (const challenge of challenges) {
    const inThatGroup = memberships.filter(({ groupId }) => groupId === challenge.groupId)
    if (alreadyCountedIn.includes(challenge.id) || countsToward(run, challenge, inThatGroup))
      await contribute(db, challenge, [run])
  }
}

/** Gives a new challenge the runs that were shared inside its dates before it was made. */
export async function countEarlierRuns(db: Db, challenge: ChallengeRow): Promise<ChallengeRow> {
  const memberships = await membershipsOfGroup(db, challenge.groupId)
  const runs = await sharedRunsBetween(
    db,
    memberships.map(({ userId }) => userId),
    challenge.opensAt,
    challenge.closesAt,
  )
  const counted = runs.filter((run) =>
    countsToward(
      run,
      challenge,
      memberships.filter(({ userId }) => userId === run.userId),
    ),
  )
  return contribute(db, challenge, counted)
}
