import { countEdit } from '@relaxed/core/sync/editCounts'
import { distinctZones, zonesForEnds } from '@relaxed/core/hiding/hiddenZones'
import { MOST_ZONES } from '@relaxed/core/schemas/sync'
import { checkRoomForZones } from '../db/accounts/quota'
import { bytesOfRun, bytesOfTracks, resizeAccount } from '../db/accounts/sizes'
import { updateFeedsAndTotals } from '../db/groups/sharing'
import { recordChange } from '../db/runs/changes'
import { editCountsIn, writeRun, writeTrack } from '../db/runs/runs'
import { addZoneUses, zonesIn, zonesOfUser } from '../db/runs/zones'
import type { Db, RunRow } from '../db/tables'
import { Refusal } from '../refusal'
import { secureRandom } from '../security/secrets'
import { invalidRun } from './checkUpload'
import type { Upload } from './readUpload'

export function isStale({ updatedAt, baseUpdatedAt }: Upload, stored: RunRow): boolean {
  const editedAnother =
    baseUpdatedAt !== undefined && Date.parse(baseUpdatedAt ?? '') !== stored.updatedAt
  return editedAnother || Date.parse(updatedAt) <= stored.updatedAt
}

/** A run keeps the zones that it had, since a trim does not move the runner's door. */
async function zonesAfter(db: Db, userId: string, { track, zones = [] }: Upload, before?: RunRow) {
  const had = zonesIn(before)
  const listed = distinctZones([...had, ...zones])
  if (!track && listed.length === had.length) return listed
  if (listed.length > Math.max(MOST_ZONES, had.length))
    throw invalidRun(`zones: A run has at most ${MOST_ZONES} zones`)
  const accountZones = await zonesOfUser(db, userId)
  const after = zonesForEnds(track?.ends ?? [], accountZones, secureRandom, listed)
  checkRoomForZones(accountZones, after.slice(had.length))
  return after
}

/** The row that an upload asks for. What it leaves out stays as it was. */
export async function runFrom(
  db: Db,
  { id, userId }: Pick<RunRow, 'id' | 'userId'>,
  sent: Upload,
  before?: RunRow,
): Promise<RunRow> {
  const figures = sent.track?.figures ?? before
  if (!figures) throw new Refusal('points_required', 'points: Required for a new run')
  // Earlier releases stored any pauses, and those runs can still be edited.
  if (sent.hasStrayPause && sent.pauses !== before?.pauses)
    throw invalidRun('pauses: Must lie between startedAt and endedAt')
  const run = {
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
    distanceM: figures.distanceM,
    thumbnail: figures.thumbnail,
    overview: figures.overview,
    pauses: sent.pauses ?? before?.pauses ?? '[]',
    zones: JSON.stringify(await zonesAfter(db, userId, sent, before)),
  }
  const counts =
    sent.editCounts ?? (before && countEdit(editCountsIn(before), 'server', before, run))
  return { ...run, editCounts: counts ? JSON.stringify(counts) : null }
}

/** The run's owner must be locked. */
export async function storeUpload(
  db: Db,
  run: RunRow,
  { track }: Upload,
  before: RunRow | undefined,
  now: number,
) {
  const { id, userId } = run
  const replaced = track && before ? await bytesOfTracks(db, 'runId', id) : 0
  const added = track ? track.points.length + track.outline.length : 0
  const bytes = bytesOfRun(run) + added - bytesOfRun(before) - replaced
  await resizeAccount(db, userId, before ? { bytes } : { bytes, runs: 1, runIds: 1 })
  await writeRun(db, run)
  if (track) await writeTrack(db, run, track)
  await recordChange(db, userId, id)
  await addZoneUses(db, userId, zonesIn(run).slice(zonesIn(before).length))
  await updateFeedsAndTotals(db, before, run, now)
}
