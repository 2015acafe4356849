import { hasUnseenEdit } from '@relaxed/core/sync/editCounts'
import { zonesPassedBy } from '@relaxed/core/hiding/zoneRelease'
import { runSchema } from '@relaxed/core/schemas/run'
import { MOST_ZONES } from '@relaxed/core/schemas/sync'
import { deletions, removeDeletion } from '../../storage/runs/deletions'
import { storedJoiningRunIds } from '../../storage/owner/joiningRuns'
import { StorageFullError } from '../../storage/disk/jsonStore'
import { storedOutbox } from '../../storage/runs/outbox'
import { packedFor, readPackedPoints } from '../../storage/runs/points'
import { readRun, runIndex, writeRuns } from '../../storage/runs/runs'
import { isWaiting, type StoredRun } from '../../storage/runs/storedRun'
import { accountZones } from '../../storage/runs/zones'
import { ApiError, failedWith } from '../api/client'
import { deleteRun, getRun, putRun } from '../api/runService'
import { acceptDeletions, acceptLoss, acceptRuns } from './acceptRuns'
import { syncNotices } from './notices'
import { sameVersion, versionOf } from '../runs/versions'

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
async function pointsToSend(run: StoredRun) {
  const { id, confirmed } = run
  const serverHasRoute =
    confirmed?.endedAt === run.endedAt &&
    !hasUnseenEdit('route', run.editCounts, confirmed.editCounts)
  if (serverHasRoute) return undefined
  return packedFor(run, readPackedPoints(id)) ?? packedFor(run, (await getRun(id)).points)
}

/** Until the server has the run, another phone can delete a zone that only this run still needs. */
const zonesToSend = (run: StoredRun) =>
  run.confirmed
    ? run.zones
    : [...run.zones, ...zonesPassedBy(run, accountZones())].slice(0, MOST_ZONES)

async function upload(run: StoredRun) {
  // Noted first, since groups may see it even if the reply gets lost.
  if (run.visibility === 'groups' && !run.sent.some((version) => sameVersion(version, run)))
    writeRuns([{ ...run, sent: [...run.sent, versionOf(run)] }])
  const saved = await putRun(run.id, {
    ...uploadedFields.parse(run),
    zones: zonesToSend(run),
    editCounts: run.editCounts,
    baseUpdatedAt: run.confirmed?.updatedAt ?? null,
    points: await pointsToSend(run),
  })
  acceptRuns([saved])
}

function giveUpOn(sent: StoredRun, { code: refusal }: ApiError) {
  const run = readRun(sent.id)
  const changedMeanwhile = !run || !sameVersion(run, sent)
  if (changedMeanwhile) return
  writeRuns([{ ...run, refused: true, refusal }])
  syncNotices.emit(refusal === 'account_full' ? 'accountFull' : 'refused')
}

async function pushRun(id: string): Promise<void> {
  const run = readRun(id)
  if (!run || !isWaiting(run)) return
  try {
    await upload(run)
  } catch (error) {
    if (failedWith(error, 'run_deleted')) acceptDeletions([id])
    else if (failedWith(error, 'points_required') && run.confirmed) {
      acceptLoss(id)
      await pushRun(id)
    } else if (isRefusal(error)) giveUpOn(run, error)
    else throw error
  }
}

async function pushDeletion(id: string) {
  try {
    await deleteRun(id)
    acceptDeletions([id])
  } catch (error) {
    if (!isRefusal(error)) throw error
    removeDeletion(id)
  }
}

/** Deletes and edits go first: they are small, and may be taking a run out of view. */
function nextRound(tried: Set<string>) {
  const isNew = (id: string) => !deletions().has(id) && !runIndex().entries.get(id)?.checksum
  const joining = new Set(storedJoiningRunIds.read())
  return Object.entries(storedOutbox.read())
    .map(([id, pending]) => ({ id, key: `${pending} ${id}`, isNew: isNew(id) }))
    .filter(({ id, key, isNew }) => !tried.has(key) && !(isNew && joining.has(id)))
    .sort((a, b) => Number(a.isNew) - Number(b.isNew))
    .slice(0, CHANGES_PER_ROUND)
}

/** Works through the outbox. A run that trips the server up does not hold back the others. */
export async function pushRuns() {
  const tried = new Set<string>()
  for (let round; (round = nextRound(tried)).length;)
    for (const { id, key, isNew } of round) {
      tried.add(key)
      await (deletions().has(id) ? pushDeletion(id) : pushRun(id)).catch((error: unknown) => {
        // Nor does a full phone hold back deletes and edits, though it cannot note the replies.
        const carryOn =
          error instanceof StorageFullError ? !isNew : failedWith(error, 'server_error')
        if (!carryOn) throw error
      })
    }
}
