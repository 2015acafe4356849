import { averagePaceSecPerKm } from '@relaxed/core/figures'
import { zonesForRun } from '@relaxed/core/route/hiddenZones'
import { outlineOf } from '@relaxed/core/route/outline'
import { overviewOf } from '@relaxed/core/route/overview'
import { thumbnailOf } from '@relaxed/core/route/thumbnail'
import type { HiddenZone, Pause } from '@relaxed/core/schemas/run'
import type { RunUpload } from '@relaxed/core/schemas/sync'
import { roundPoint, type TrackPoint } from '@relaxed/core/track'
import { decodeTrack, encodeTrack } from '@relaxed/core/trackCodec'
import { isoOf, notFound, Refusal, type Api } from '../api'
import { addRun, findPoints, findRun, removeRun } from '../db/runs'
import { logChange, ownerOfRunId } from '../db/runChanges'
import { updateFeedsAndTotals } from '../db/sharing'
import type { Db, RunRow } from '../db/tables'
import { asUser } from '../db/users'
import { moveZoneUses, zonesOfUsers } from '../db/zones'
import { secureRandom } from '../security/secrets'
import { checkTimes, invalidRun, measure } from './checkUpload'

const zonesIn = (run?: RunRow): HiddenZone[] => JSON.parse(run?.zones ?? '[]')
const pack = (points: TrackPoint[]) => Buffer.from(encodeTrack(points))

export function presentRun(run: RunRow) {
  return {
    ...run,
    startedAt: isoOf(run.startedAt),
    endedAt: isoOf(run.endedAt),
    updatedAt: isoOf(run.updatedAt),
    pauses: JSON.parse(run.pauses) as Pause[],
    zones: zonesIn(run),
    avgPaceSecPerKm: averagePaceSecPerKm(run),
  }
}

async function storedPoints(db: Db, id: string) {
  const packed = await findPoints(db, id)
  return packed && decodeTrack(packed)
}

/** Whether the id is in use. Another user's is refused. */
async function isKnownId(db: Db, userId: string, id: string) {
  const owner = await ownerOfRunId(db, id)
  if (owner && owner !== userId) throw notFound('run')
  return Boolean(owner)
}

function isStale({ updatedAt, baseUpdatedAt }: RunUpload, stored: RunRow): boolean {
  const editedAnother =
    baseUpdatedAt !== undefined && Date.parse(baseUpdatedAt ?? '') !== stored.updatedAt
  return editedAnother || Date.parse(updatedAt) <= stored.updatedAt
}

/** Replies with the run as the server now has it, which is not the upload if that was stale. */
export async function upload({ db, now }: Api, userId: string, id: string, body: RunUpload) {
  checkTimes(body, now())
  const sentPoints = body.points?.map(roundPoint)
  const sentDistanceM = sentPoints && measure(body, sentPoints)

  return asUser(db, userId, async (trx) => {
    const known = await isKnownId(trx, userId, id)
    const before = known ? await findRun(trx, id) : undefined
    if (known && !before) throw new Refusal('run_deleted', 'This run has been deleted')
    if (before && isStale(body, before)) return presentRun(before)
    const points = sentPoints ?? (await storedPoints(trx, id))
    if (!points) throw invalidRun('points: Required for a new run')

    const accountZones = (await zonesOfUsers(trx, [userId])).get(userId) ?? []
    const zones = zonesForRun({ points }, accountZones, secureRandom, [
      ...zonesIn(before),
      ...(body.zones ?? []),
    ])
    const run: RunRow = {
      id,
      userId,
      startedAt: Date.parse(body.startedAt),
      endedAt: Date.parse(body.endedAt),
      updatedAt: Date.parse(body.updatedAt),
      timeZone: body.timeZone ?? before?.timeZone ?? 'UTC',
      activeSeconds: body.activeSeconds,
      distanceM: sentDistanceM ?? measure(body, points),
      calories: body.calories,
      steps: body.steps ?? null,
      visibility: body.visibility,
      note: body.note || null,
      thumbnail: thumbnailOf(points),
      overview: overviewOf(points),
      pauses: body.pauses ? JSON.stringify(body.pauses) : (before?.pauses ?? '[]'),
      zones: JSON.stringify(zones),
    }
    if (before) await removeRun(trx, id)
    await addRun(trx, run, {
      points: pack(points),
      outline: run.visibility === 'groups' ? pack(outlineOf(points)) : null,
    })
    await logChange(trx, userId, id)
    await moveZoneUses(trx, userId, zonesIn(before), zones)
    await updateFeedsAndTotals(trx, before, run)
    return presentRun(run)
  })
}

/** An unknown id is marked deleted too, in case its upload is still on the way. */
export async function remove({ db }: Api, userId: string, id: string) {
  await asUser(db, userId, async (trx) => {
    const before = (await isKnownId(trx, userId, id)) ? await findRun(trx, id) : undefined
    await removeRun(trx, id)
    await logChange(trx, userId, id)
    await moveZoneUses(trx, userId, zonesIn(before), [])
    await updateFeedsAndTotals(trx, before, undefined)
  })
  return {}
}

export async function show({ db }: Api, userId: string, id: string) {
  const run = await findRun(db, id)
  const points = run?.userId === userId && (await storedPoints(db, id))
  if (!run || !points) throw notFound('run')
  return { ...presentRun(run), points }
}
