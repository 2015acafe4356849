import type { Run } from '@relaxed/core/schemas/run'
import type { TrackPoint } from '@relaxed/core/track'
import { storedCursor, storedOutbox, setPendingChange } from '../../storage/outbox'
import {
  isWaiting,
  readRun,
  removePoints,
  removeRuns,
  writePoints,
  writeRuns,
} from '../../storage/runs'
import { getRun, getRunChanges } from '../runService'
import { reconcile } from './reconcile'

const idsOf = (runs: Run[]) => runs.map(({ id }) => id)

/** Takes in the server's copies of some runs. */
export function acceptRuns(remote: Run[]) {
  const outbox = storedOutbox.read()
  const runs = remote
    .filter(({ id }) => (outbox[id] ?? 'put') === 'put')
    .map((run) => reconcile(readRun(run.id), run))
  const trimmedElsewhere = runs.filter(
    ({ id, endedAt }) => (readRun(id)?.endedAt ?? endedAt) !== endedAt,
  )
  removePoints(idsOf(trimmedElsewhere))
  setPendingChange(idsOf(runs.filter(isWaiting)), 'put')
  writeRuns(runs)
  setPendingChange(idsOf(runs.filter((run) => !isWaiting(run))), null)
}

export function acceptDeletions(ids: string[]) {
  removeRuns(ids.filter(readRun))
  setPendingChange(ids, null)
}

export async function pullRuns() {
  for (let more = true; more;) {
    const changes = await getRunChanges(storedCursor.read())
    acceptRuns(changes.runs)
    acceptDeletions(changes.deleted)
    if (changes.cursor !== storedCursor.read()) storedCursor.write(changes.cursor)
    more = changes.more
  }
}

/** The points of a restored run, which are fetched when it is first opened. */
export async function fetchPoints(id: string): Promise<TrackPoint[]> {
  const { points, endedAt } = await getRun(id)
  try {
    // If another phone has just trimmed it, the next pull brings the figures to match.
    if (readRun(id)?.endedAt === endedAt) writePoints(id, points)
  } catch {
    // A full phone can still show the route.
  }
  return points
}
