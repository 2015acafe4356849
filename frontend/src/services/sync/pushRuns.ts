import { zonesPassedBy } from '@relaxed/core/hiding/zoneRelease'
import { runSchema } from '@relaxed/core/schemas/run'
import { MOST_ZONES } from '@relaxed/core/schemas/sync'
import { hasUnseenEdit } from '@relaxed/core/sync/editCounts'
import { StorageFullError } from '../../storage/disk/jsonStore'
import { packedFor } from '../../storage/runs/points'
import { isWaiting, type StoredRun } from '../../storage/runs/storedRun'
import { ApiError, failedWith } from '../api/client'
import { deleteRun, getRun, putRun } from '../api/runService'
import type { Owner } from '../createServices'
import { sameVersion, versionOf } from '../runs/versions'
import { acceptDeletions, acceptLoss, acceptRuns } from './acceptRuns'

/** The outbox is looked at again this often, so that a delete need not wait for a long upload. */
const CHANGES_PER_ROUND = 20

const uploadedFields = runSchema.omit({ id: true, thumbnail: true, overview: true })

/** The server has answered for good, so sending the same again would be pointless. */
export function isRefusal(error: unknown): error is ApiError {
  const isAboutTransport =
    failedWith(error, 'tls_required') || failedWith(error, 'host_not_allowed')
  return (
    error instanceof ApiError && [400, 403, 404, 413].includes(error.status) && !isAboutTransport
  )
}

/** None if the server has this route. A phone that has only the trim cuts the server's points. */
async function pointsToSend(owner: Owner, run: StoredRun) {
  const { id, confirmed } = run
  const serverHasRoute =
    confirmed?.endedAt === run.endedAt &&
    !hasUnseenEdit('route', run.editCounts, confirmed.editCounts)
  if (serverHasRoute) return undefined
  return (
    packedFor(run, owner.points.readPacked(id)) ?? packedFor(run, (await getRun(owner, id)).points)
  )
}

/** Until the server has the run, another phone can delete a zone that only this run still needs. */
const zonesToSend = (owner: Owner, run: StoredRun) =>
  run.confirmed
    ? run.zones
    : [...run.zones, ...zonesPassedBy(run, owner.zones.all())].slice(0, MOST_ZONES)

async function upload(owner: Owner, run: StoredRun) {
  // Noted first, since groups may see it even if the reply gets lost.
  if (run.visibility === 'groups' && !run.sent.some((version) => sameVersion(version, run)))
    owner.runs.write({ ...run, sent: [...run.sent, versionOf(run)] })
  const saved = await putRun(owner, run.id, {
    ...uploadedFields.parse(run),
    zones: zonesToSend(owner, run),
    editCounts: run.editCounts,
    baseUpdatedAt: run.confirmed?.updatedAt ?? null,
    points: await pointsToSend(owner, run),
  })
  acceptRuns(owner, [saved])
}

function giveUpOn(owner: Owner, sent: StoredRun, { code: refusal }: ApiError) {
  const run = owner.runs.read(sent.id)
  const changedMeanwhile = !run || !sameVersion(run, sent)
  if (changedMeanwhile) return
  owner.runs.write({ ...run, refused: true, refusal })
  owner.events.notices.emit(refusal === 'account_full' ? 'accountFull' : 'refused')
}

async function pushRun(owner: Owner, id: string): Promise<void> {
  const run = owner.runs.read(id)
  if (!run || !isWaiting(run)) return
  try {
    await upload(owner, run)
  } catch (error) {
    if (failedWith(error, 'run_deleted')) acceptDeletions(owner, [id])
    else if (failedWith(error, 'points_required') && run.confirmed) {
      acceptLoss(owner, id)
      await pushRun(owner, id)
    } else if (isRefusal(error)) giveUpOn(owner, run, error)
    else throw error
  }
}

async function pushDeletion(owner: Owner, id: string) {
  try {
    await deleteRun(owner, id)
    acceptDeletions(owner, [id])
  } catch (error) {
    if (!isRefusal(error)) throw error
    owner.deletions.remove(id)
  }
}

/** Deletes and edits go first: they are small, and may be taking a run out of view. */
function nextRound(owner: Owner, tried: Set<string>) {
  const isNew = (id: string) =>
    !owner.deletions.has(id) && !owner.runs.index().entries.get(id)?.checksum
  const joining = new Set(owner.joiningRunIds.read())
  return Object.entries(owner.outbox.read())
    .map(([id, pending]) => ({ id, key: `${pending} ${id}`, isNew: isNew(id) }))
    .filter(({ id, key, isNew }) => !tried.has(key) && !(isNew && joining.has(id)))
    .sort((a, b) => Number(a.isNew) - Number(b.isNew))
    .slice(0, CHANGES_PER_ROUND)
}

/** Works through the outbox. A run that trips the server up does not hold back the others. */
export async function pushRuns(owner: Owner) {
  const tried = new Set<string>()
  for (let round; (round = nextRound(owner, tried)).length;)
    for (const { id, key, isNew } of round) {
      tried.add(key)
      await (owner.deletions.has(id) ? pushDeletion(owner, id) : pushRun(owner, id)).catch(
        (error: unknown) => {
          // Nor does a full phone hold back deletes and edits, though it cannot note the replies.
          const carryOn =
            error instanceof StorageFullError ? !isNew : failedWith(error, 'server_error')
          if (!carryOn) throw error
        },
      )
    }
}
