import { sameField } from '@relaxed/core/sync/editCounts'
import { checksumOfDeletion, checksumOfRun } from '@relaxed/core/sync/runChecksum'
import type { ServerRun } from '@relaxed/core/schemas/sync'
import { trackDistanceM } from '@relaxed/core/track/track'
import { deletions, writeDeletion } from '../../storage/runs/deletions'
import {
  hasPoints,
  readPackedPoints,
  readPoints,
  removePoints,
  unpackFor,
  writeTrimmedRun,
} from '../../storage/runs/points'
import { changeRuns, readRun, runIndex, writeRuns } from '../../storage/runs/runs'
import { NEVER_SENT, storedRunSchema, type StoredRun } from '../../storage/runs/storedRun'
import { forgetRuns } from '../runs/forgetRuns'
import { syncNotices } from './notices'
import { reconcile } from './reconcile'
import { withEdit } from '../runs/versions'

const SAME_ROUTE_WITHIN_M = 0.01

const textOf = (run: StoredRun) => JSON.stringify(storedRunSchema.parse(run))

/** The points here are cut to fit, since this phone may have to send them to a restored server. */
function writeWithNewRoute(run: StoredRun) {
  const points = unpackFor(run, readPackedPoints(run.id))
  const fits = points && Math.abs(trackDistanceM(points) - run.distanceM) < SAME_ROUTE_WITHIN_M
  if (fits) return writeTrimmedRun(run, points)
  removePoints(run.id)
  writeRuns([run])
}

function acceptRun(remote: ServerRun) {
  const { id } = remote
  if (deletions().has(id)) {
    const pending = remote.visibility === 'groups' ? 'deleteShared' : 'delete'
    return writeDeletion(id, { pending, checksum: checksumOfRun(id, remote) })
  }

  const local = readRun(id)
  let run = reconcile(local, remote, () => readPoints(id))
  // Of a damaged run, the index still knows that it had been made Private.
  if (!local && runIndex().entries.get(id)?.waiting === 'private')
    run = withEdit(run, { visibility: 'private' })

  if (local && textOf(run) === textOf(local)) return
  if (!(local && sameField('route', local, run)) && hasPoints(id)) writeWithNewRoute(run)
  else writeRuns([run])
  if ((run.otherNotes?.length ?? 0) > (local?.otherNotes?.length ?? 0))
    syncNotices.emit('noteConflict')
}

/** Takes in the server's copies of some runs. One that was deleted here is deleted again. */
export function acceptRuns(runs: ServerRun[]) {
  if (runs.length) changeRuns(() => runs.forEach(acceptRun))
}

export function acceptDeletions(ids: string[]) {
  if (!ids.length) return
  changeRuns(() => {
    // First, which makes room for the rest.
    forgetRuns(ids)
    for (const id of ids) writeDeletion(id, { pending: null, checksum: checksumOfDeletion(id) })
  })
}

/** The server has lost this run. Without its points, it waits for the phone that has them. */
export function acceptLoss(id: string) {
  const run = readRun(id)
  if (run) writeRuns([{ ...run, ...NEVER_SENT, refused: !hasPoints(id) }])
}
