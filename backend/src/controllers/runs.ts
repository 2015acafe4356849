import { countEdit, type EditCounts } from '@relaxed/core/editCounts'
import { averagePaceSecPerKm } from '@relaxed/core/figures'
import { zonesForEnds } from '@relaxed/core/route/hiddenZones'
import type { Pause } from '@relaxed/core/schemas/run'
import { decodeTrack } from '@relaxed/core/trackCodec'
import { isoOf, notFound, Refusal, type Api } from '../api'
import { logChange, ownerOfRunId } from '../db/runChanges'
import { findPoints, findRun, removeRun, writeRun, writeTrack } from '../db/runs'
import { updateFeedsAndTotals } from '../db/sharing'
import type { Db, RunRow } from '../db/tables'
import { asUser } from '../db/users'
import { addZoneUses, releaseZones, zonesIn, zonesOfUsers } from '../db/zones'
import { secureRandom } from '../security/secrets'
import { checkFigures } from '../uploads/checkUpload'
import type { Upload } from '../uploads/readUpload'

const editCountsIn = (run: RunRow): EditCounts => JSON.parse(run.editCounts ?? '{}')

export function presentRun(run: RunRow) {
  return {
    ...run,
    startedAt: isoOf(run.startedAt),
    endedAt: isoOf(run.endedAt),
    updatedAt: isoOf(run.updatedAt),
    pauses: JSON.parse(run.pauses) as Pause[],
    zones: zonesIn(run),
    editCounts: editCountsIn(run),
    avgPaceSecPerKm: averagePaceSecPerKm(run),
  }
}

/** Whether the id is in use. Another user's is refused. */
async function isKnownId(db: Db, userId: string, id: string) {
  const owner = await ownerOfRunId(db, id)
  if (owner && owner !== userId) throw notFound('run')
  return Boolean(owner)
}

function isStale({ updatedAt, baseUpdatedAt }: Upload, stored: RunRow): boolean {
  const editedAnother =
    baseUpdatedAt !== undefined && Date.parse(baseUpdatedAt ?? '') !== stored.updatedAt
  return editedAnother || Date.parse(updatedAt) <= stored.updatedAt
}

/** A run keeps the zones that it had, since a trim does not move the runner's door. */
async function zonesAfter(db: Db, userId: string, { route, zones = [] }: Upload, before?: RunRow) {
  const accountZones = route && (await zonesOfUsers(db, [userId])).get(userId)
  const had = [...zonesIn(before), ...zones]
  return zonesForEnds(route?.ends ?? [], accountZones ?? [], secureRandom, had)
}

/** Replies with the run as the server now has it, which is not the upload if that was stale. */
export async function upload({ db, now, erasures }: Api, userId: string, id: string, sent: Upload) {
  const { run, before } = await asUser(db, userId, async (trx) => {
    const known = await isKnownId(trx, userId, id)
    const before = known ? await findRun(trx, id) : undefined
    if (known && !before) throw new Refusal('run_deleted', 'This run has been deleted')
    if (before && isStale(sent, before)) return { run: before, before }
    const route = sent.route?.figures ?? before
    if (!route) throw new Refusal('points_required', 'points: Required for a new run')

    const zones = await zonesAfter(trx, userId, sent, before)
    const run: RunRow = {
      id,
      userId,
      startedAt: Date.parse(sent.startedAt),
      endedAt: Date.parse(sent.endedAt),
      updatedAt: Date.parse(sent.updatedAt),
      timeZone: sent.timeZone ?? before?.timeZone ?? 'UTC',
      activeSeconds: sent.activeSeconds,
      calories: sent.calories,
      steps: sent.steps ?? null,
      visibility: sent.visibility,
      note: sent.note || null,
      distanceM: route.distanceM,
      thumbnail: route.thumbnail,
      overview: route.overview,
      pauses: sent.pauses ?? before?.pauses ?? '[]',
      zones: JSON.stringify(zones),
      editCounts: sent.editCounts ? JSON.stringify(sent.editCounts) : null,
    }
    if (before && !sent.editCounts)
      run.editCounts = JSON.stringify(countEdit(editCountsIn(before), 'server', before, run))
    checkFigures(run, now())
    await writeRun(trx, run)
    if (sent.route) await writeTrack(trx, run, sent.route)
    await logChange(trx, userId, id)
    await addZoneUses(trx, userId, zones.slice(zonesIn(before).length))
    await updateFeedsAndTotals(trx, before, run, now())
    return { run, before }
  })
  if (before?.visibility === 'groups' && run.visibility === 'private')
    await erasures.add({ kind: 'sharing', userId, runId: id, until: run.updatedAt })
  return presentRun(run)
}

/** An unknown id is marked deleted too, in case its upload is still on the way. */
export function eraseRun(db: Db, userId: string, id: string) {
  return asUser(db, userId, async (trx) => {
    const before = (await isKnownId(trx, userId, id)) ? await findRun(trx, id) : undefined
    await removeRun(trx, id)
    await logChange(trx, userId, id)
    await releaseZones(trx, userId, zonesIn(before))
    await updateFeedsAndTotals(trx, before, undefined)
  })
}

export async function remove({ db, erasures }: Api, userId: string, runId: string) {
  await eraseRun(db, userId, runId)
  await erasures.add({ kind: 'run', userId, runId })
  return {}
}

export async function show({ db }: Api, userId: string, id: string, form: 'list' | 'packed') {
  const run = await findRun(db, id)
  const packed = run?.userId === userId && (await findPoints(db, id))
  if (!run || !packed) throw notFound('run')
  const points = form === 'packed' ? packed.toString('base64') : decodeTrack(packed)
  return { ...presentRun(run), points }
}
