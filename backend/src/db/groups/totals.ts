import { isCompleted } from '@relaxed/core/groups/challenges'
import type { ChallengeRow, Db } from '../tables'

const ROWS_PER_STATEMENT = 1000

export function* batchesOf<T>(list: T[]) {
  for (let from = 0; from < list.length; from += ROWS_PER_STATEMENT)
    yield list.slice(from, from + ROWS_PER_STATEMENT)
}

/** One statement for each amount, since a run can count toward thousands of challenges. */
export async function changeTotals(
  db: Db,
  changes: { challengeId: string; parts: number }[],
  sign = 1,
) {
  for (const amount of new Set(changes.map(({ parts }) => parts)))
    for (const batch of batchesOf(changes.filter(({ parts }) => parts === amount))) {
      const ids = batch.map(({ challengeId }) => challengeId)
      await db
        .updateTable('challenges')
        .set((eb) => ({ parts: eb('parts', '+', sign * amount) }))
        .where('id', 'in', ids)
        .execute()
    }
}

type Addition = { challenge: ChallengeRow; parts: number }

/** Gives the challenges as they are afterwards. */
export async function addParts(
  db: Db,
  additions: Addition[],
  now: number,
): Promise<ChallengeRow[]> {
  await changeTotals(
    db,
    additions.map(({ challenge, parts }) => ({ challengeId: challenge.id, parts })),
  )
  const justCompleted: string[] = []
  const completion = { completed: 1, completedAt: now }
  const after = additions.map(({ challenge, parts }) => {
    const grown = { ...challenge, parts: challenge.parts + parts }
    if (challenge.completed || !isCompleted(challenge, false, grown.parts)) return grown
    justCompleted.push(challenge.id)
    return { ...grown, ...completion }
  })
  for (const ids of batchesOf(justCompleted))
    await db.updateTable('challenges').set(completion).where('id', 'in', ids).execute()
  return after
}
