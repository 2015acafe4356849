import type { Outing } from '@relaxed/core/files/sameOuting'
import { countLeading } from '@relaxed/core/lists'
import type { Owner } from '../createServices'

/** The same outing, as another device saw it, began within this long. */
const SAME_OUTING_WITHIN_MS = 24 * 3600_000

/** The saved runs that may be the same outing as this one. */
export function savedAround(owner: Owner, { startedAt, endedAt }: Outing) {
  const newestFirst = owner.runs.newestFirst()
  const countAfter = (t: number) => countLeading(newestFirst, (entry) => entry.startedAt > t)
  return newestFirst
    .slice(
      countAfter(Date.parse(endedAt)),
      countAfter(Date.parse(startedAt) - SAME_OUTING_WITHIN_MS),
    )
    .flatMap(({ id }) => owner.runs.read(id) ?? [])
}
