import { distinctZones } from '@relaxed/core/hiding/hiddenZones'
import { scaleCalories, trimRun } from '@relaxed/core/route/trim'
import { runSchema, type Run } from '@relaxed/core/schemas/run'
import type { ServerRun } from '@relaxed/core/schemas/sync'
import {
  EDITABLE_FIELDS,
  hasUnseenEdit,
  isWithin,
  mergeEditCounts,
  sameField,
  type EditableField,
} from '@relaxed/core/sync/editCounts'
import type { TrackPoint } from '@relaxed/core/track/track'
import type { StoredRun } from '../../storage/runs/storedRun'
import { editedAfter, recordedFields, sameVersion, versionOf } from '../runs/versions'

type ReadPoints = () => TrackPoint[] | undefined

/** Whether the server has, or may have, a version that groups can see. */
export function mayBeShared({ confirmed, sent }: StoredRun): boolean {
  return [confirmed, ...sent].some((version) => version?.visibility === 'groups')
}

/** The server makes some changes without counting them, and release 1.0.0 counted none. */
function changedUncounted(field: EditableField, { confirmed }: StoredRun, remote: ServerRun) {
  const name = field === 'route' ? 'endedAt' : field
  return (
    confirmed !== null &&
    remote[name] !== confirmed[name] &&
    remote.updatedAt >= confirmed.updatedAt &&
    !hasUnseenEdit(field, confirmed.editCounts, remote.editCounts) &&
    !hasUnseenEdit(field, remote.editCounts, confirmed.editCounts)
  )
}

/** Whose value of a field is the newer. With `both`, neither side had seen the other's. */
function changedBy(field: EditableField, local: StoredRun, remote: ServerRun) {
  if (sameField(field, local, remote)) return 'remote'
  const here = hasUnseenEdit(field, local.editCounts, remote.editCounts)
  const there =
    hasUnseenEdit(field, remote.editCounts, local.editCounts) ||
    changedUncounted(field, local, remote)
  if (here === there) return 'both'
  return here ? 'local' : 'remote'
}

function mergeVisibility(local: StoredRun, remote: ServerRun) {
  const by = changedBy('visibility', local, remote)
  return by === 'both' ? 'private' : { local, remote }[by].visibility
}

/** Of two notes the later stays, and the other is kept for the runner to see. */
function mergeNote(local: StoredRun, remote: ServerRun) {
  const by = changedBy('note', local, remote)
  const localStays = by === 'both' ? local.updatedAt > remote.updatedAt : by === 'local'
  const [note, other] = localStays ? [local.note, remote.note] : [remote.note, local.note]
  const others = new Set(local.otherNotes)
  if (by === 'both') others.add(other ?? '')
  return { note, otherNotes: others.size ? [...others] : undefined }
}

/** Two trims leave what both of them kept. If that is too little, the server's stays. */
function mergeRoute(local: StoredRun, remote: ServerRun, readPoints: ReadPoints): Run {
  const by = changedBy('route', local, remote)
  if (by !== 'both') return { local, remote }[by]
  if (isWithin(local, remote)) return local
  const points = isWithin(remote, local) ? undefined : readPoints()
  if (!points) return remote
  const range = { from: Date.parse(remote.startedAt), to: Date.parse(remote.endedAt) }
  const kept = trimRun({ ...local, points }, range)
  if (!isWithin(kept, remote)) return remote
  return { ...local, ...recordedFields(kept), calories: scaleCalories(local, kept.distanceM) }
}

/** What the phone should hold, now that it knows what the server holds, which may be older. */
export function reconcile(
  local: StoredRun | undefined,
  remote: ServerRun,
  readPoints: ReadPoints,
): StoredRun {
  const synced: StoredRun = {
    ...runSchema.parse(remote),
    syncState: 'synced',
    refused: false,
    confirmed: versionOf(remote),
    sent: [],
    editCounts: remote.editCounts,
  }
  if (!local) return synced

  const merged: StoredRun = {
    ...synced,
    ...runSchema.parse(mergeRoute(local, remote, readPoints)),
    ...mergeNote(local, remote),
    visibility: mergeVisibility(local, remote),
    zones: distinctZones([...remote.zones, ...local.zones]),
    editCounts: mergeEditCounts(remote.editCounts, local.editCounts),
    editor: local.editor,
  }
  const serverLacks = (field: EditableField) =>
    !sameField(field, merged, remote) || hasUnseenEdit(field, merged.editCounts, remote.editCounts)
  if (!EDITABLE_FIELDS.some(serverLacks) && merged.zones.length <= remote.zones.length)
    return merged

  const isNews = !local.confirmed || !sameVersion(local.confirmed, remote)
  return {
    ...merged,
    ...(!isNews && { refused: local.refused, refusal: local.refusal, sent: local.sent }),
    updatedAt: editedAfter(remote, Date.parse(local.updatedAt)),
    syncState: 'local',
  }
}
