import type { RunChanges } from '@relaxed/core/schemas/runChanges'
import type { Api } from '../api'
import { changesSince } from '../db/runChanges'
import type { RunRow } from '../db/tables'
import { presentRun } from './runs'

const CHANGES_PER_PAGE = 200

export async function listChanges(
  { db }: Api,
  userId: string,
  cursor: number,
): Promise<RunChanges> {
  const changes = await changesSince(db, userId, cursor, CHANGES_PER_PAGE)
  return {
    runs: changes.filter(({ id }) => id).map((change) => presentRun(change as RunRow)),
    deleted: changes.filter(({ id }) => !id).map(({ runId }) => runId),
    cursor: changes.at(-1)?.revision ?? cursor,
    more: changes.length === CHANGES_PER_PAGE,
  }
}
