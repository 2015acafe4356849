import type { Api } from '../../api'
import { decodeStored, unlessDamaged } from '../../damage'
import { liveUsers } from '../../db/accounts/deletions'
import { withinQuota } from '../../db/accounts/quota'
import { asUser } from '../../db/accounts/users'
import { ownerOfRunId } from '../../db/runs/changes'
import { eraseRun, markDeleted } from '../../db/runs/eraseRun'
import { findPoints, findRun } from '../../db/runs/runs'
import type { Db } from '../../db/tables'
import { editsErasedBy, withErasedEdits } from '../../erasures/erasedEdits'
import { erasuresOfRun } from '../../erasures/runRepeats'
import { notFound, Refusal } from '../../refusal'
import { checkFigures } from '../../uploads/checkUpload'
import type { Upload } from '../../uploads/readUpload'
import { isStale, runFrom, storeUpload } from '../../uploads/storeUpload'
import { presentRun } from './replies'

/** What the server knows of an id. Another user's is refused, even if a restore has lost the run. */
async function lookUp(db: Db, userId: string, id: string) {
  const [owner, erased] = [await ownerOfRunId(db, id), await erasuresOfRun(db, id)]
  const others = erased.map((erasure) => erasure.userId).filter((other) => other !== userId)
  if (owner ? owner !== userId : (await liveUsers(db, others)).size) throw notFound('run')
  const stored = owner ? await findRun(db, id) : undefined
  return {
    stored,
    isListed: Boolean(owner),
    wasDeleted: owner ? !stored : erased.some(({ kind }) => kind === 'run'),
    edits: erased.filter((erasure) => erasure.kind !== 'run'),
  }
}

/** Replies with the run as the server now has it, which is not the upload if that was stale. */
export async function upload(api: Api, userId: string, id: string, sent: Upload) {
  const saved = await asUser(api.db, userId, async (trx) => {
    const { stored, wasDeleted, edits } = await lookUp(trx, userId, id)
    if (wasDeleted) throw new Refusal('run_deleted', 'This run has been deleted')
    if (stored && isStale(sent, stored)) return stored
    const hasCounts = Boolean(sent.editCounts)
    const run = withErasedEdits(await runFrom(trx, { id, userId }, sent, stored), hasCounts, edits)
    checkFigures(run, api.now())
    await withinQuota(trx, userId, () => storeUpload(trx, run, sent, stored, api.now()))
    for (const edit of editsErasedBy(run, stored, hasCounts, edits))
      await api.erasures.add(trx, edit)
    return run
  })
  return presentRun(saved, api.log)
}

export async function remove({ db, erasures, now }: Api, userId: string, runId: string) {
  await asUser(db, userId, async (trx) => {
    const { stored, isListed } = await lookUp(trx, userId, runId)
    if (stored) await eraseRun(trx, stored, now())
    else if (isListed) return
    // An unknown id is marked deleted too, in case its upload is still on the way.
    else await withinQuota(trx, userId, () => markDeleted(trx, userId, runId))
    await erasures.add(trx, { kind: 'run', userId, runId })
  })
  return {}
}

export async function show({ db, log }: Api, userId: string, id: string, form: 'list' | 'packed') {
  const run = await findRun(db, id)
  const packed = run?.userId === userId && (await findPoints(db, id))
  if (!run || !packed) throw notFound('run')
  const shown = unlessDamaged(log, id, () => {
    const points = decodeStored(packed)
    return { ...presentRun(run, log), points: form === 'list' ? points : packed.toString('base64') }
  })
  if (!shown) throw new Refusal('not_found', "The server's copy of this run is damaged")
  return shown
}
