import { storedOutbox, setPendingChange } from '../../storage/outbox'
import { readPoints, readRun, writeRuns, type StoredRun } from '../../storage/runs'
import { createEmitter } from '../../storage/emitter'
import { ApiError, failedWith } from '../client'
import { deleteRun, putRun } from '../runService'
import { acceptDeletions, acceptRuns } from './pullRuns'
import { sameVersion, versionOf } from './reconcile'

const refusals = createEmitter()
export const onRefusal = refusals.subscribe

/** The server has answered for good, so sending the same again would be pointless. */
export function isRefusal(error: unknown): boolean {
  const isAboutTransport =
    failedWith(error, 'tls_required') || failedWith(error, 'host_not_allowed')
  return (
    error instanceof ApiError && [400, 403, 404, 413].includes(error.status) && !isAboutTransport
  )
}

async function upload(run: StoredRun) {
  const { syncState, refused, confirmed, sent, thumbnail, overview, id, ...fields } = run
  // Noted first, so that this upload is known for our own if its reply gets lost.
  if (!sent.some((version) => sameVersion(version, run)))
    writeRuns([{ ...run, sent: [...sent, versionOf(run)] }])
  const routeChanged = confirmed?.endedAt !== run.endedAt
  // Left out, they would mean "unchanged". Damaged ones go as none, which the server refuses.
  const points = routeChanged ? (readPoints(id) ?? []) : undefined
  acceptRuns([await putRun(id, { ...fields, points, baseUpdatedAt: confirmed?.updatedAt ?? null })])
}

function giveUpOn(id: string, sentVersion: StoredRun | undefined) {
  const run = readRun(id)
  const changedMeanwhile = sentVersion && (!run || !sameVersion(run, sentVersion))
  if (changedMeanwhile) return
  if (run) writeRuns([{ ...run, refused: true }])
  setPendingChange([id], null)
  refusals.emit()
}

async function push(id: string) {
  const pending = storedOutbox.read()[id]
  const run = pending === 'put' ? readRun(id) : undefined
  try {
    if (run?.syncState === 'local') await upload(run)
    else if (!pending || pending === 'put') setPendingChange([id], null)
    else await deleteRun(id).then(() => acceptDeletions([id]))
  } catch (error) {
    if (failedWith(error, 'run_deleted')) acceptDeletions([id])
    else if (isRefusal(error)) giveUpOn(id, run)
    else throw error
  }
}

/** Works through the outbox. A run that trips the server up does not hold back the others. */
export async function pushRuns() {
  const outbox = Object.entries(storedOutbox.read())
  // Deletes and edits go first: they are small, and may be taking a run out of view.
  const isNew = ([id, pending]: (typeof outbox)[number]) =>
    Number(pending === 'put' && !readRun(id)?.confirmed)
  for (const [id] of outbox.sort((a, b) => isNew(a) - isNew(b)))
    await push(id).catch((error: unknown) => {
      if (!failedWith(error, 'server_error')) throw error
    })
}
