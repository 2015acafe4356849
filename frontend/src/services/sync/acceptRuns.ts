import type { ServerRun } from '@relaxed/core/schemas/sync'
import { sameField } from '@relaxed/core/sync/editCounts'
import { checksumOfDeletion, checksumOfRun } from '@relaxed/core/sync/runChecksum'
import { trackDistanceM } from '@relaxed/core/track/track'
import { unpackFor } from '../../storage/runs/points'
import { NEVER_SENT, storedRunSchema, type StoredRun } from '../../storage/runs/storedRun'
import type { Owner } from '../createServices'
import { forgetRuns } from '../runs/forgetRuns'
import { withEdit } from '../runs/versions'
import { reconcile } from './reconcile'

const SAME_ROUTE_WITHIN_M = 0.01

const textOf = (run: StoredRun) => JSON.stringify(storedRunSchema.parse(run))

/** The points here are cut to fit, since this phone may have to send them to a restored server. */
function writeWithNewRoute(owner: Owner, run: StoredRun) {
  const points = unpackFor(run, owner.points.readPacked(run.id))
  const fits = points && Math.abs(trackDistanceM(points) - run.distanceM) < SAME_ROUTE_WITHIN_M
  if (fits) return owner.points.writeTrimmed(run, points)
  owner.points.remove(run.id)
  owner.runs.write(run)
}

function acceptRun(owner: Owner, remote: ServerRun) {
  const { id } = remote
  if (owner.deletions.has(id)) {
    const pending = remote.visibility === 'groups' ? 'deleteShared' : 'delete'
    return owner.deletions.write(id, { pending, checksum: checksumOfRun(id, remote) })
  }

  const local = owner.runs.read(id)
  let run = reconcile(local, remote, () => owner.points.read(id))
  // Of a damaged run, the index still knows that it had been made Private.
  if (!local && owner.runs.index().entries.get(id)?.waiting === 'private')
    run = withEdit(owner, run, { visibility: 'private' })

  if (local && textOf(run) === textOf(local)) return
  if (!(local && sameField('route', local, run)) && owner.points.has(id))
    writeWithNewRoute(owner, run)
  else owner.runs.write(run)
  if ((run.otherNotes?.length ?? 0) > (local?.otherNotes?.length ?? 0))
    owner.events.notices.emit('noteConflict')
}

/** Takes in the server's copies of some runs. One that was deleted here is deleted again. */
export function acceptRuns(owner: Owner, runs: ServerRun[]) {
  if (runs.length) owner.runs.change(() => runs.forEach((run) => acceptRun(owner, run)))
}

export function acceptDeletions(owner: Owner, ids: string[]) {
  if (!ids.length) return
  owner.runs.change(() => {
    // First, which makes room for the rest.
    forgetRuns(owner, ids)
    for (const id of ids)
      owner.deletions.write(id, { pending: null, checksum: checksumOfDeletion(id) })
  })
}

/** The server has lost this run. Without its points, it waits for the phone that has them. */
export function acceptLoss(owner: Owner, id: string) {
  const run = owner.runs.read(id)
  if (run) owner.runs.write({ ...run, ...NEVER_SENT, refused: !owner.points.has(id) })
}
