import { runSchema, type Run } from '@relaxed/core/schemas/run'
import type { RunVersion, StoredRun } from '../../storage/runs'

export const versionOf = ({ updatedAt, visibility, note, endedAt }: RunVersion): RunVersion => ({
  updatedAt,
  visibility,
  note,
  endedAt,
})

const sameContent = (a: RunVersion, b: RunVersion) =>
  a.visibility === b.visibility && a.note === b.note && a.endedAt === b.endedAt

export const sameVersion = (a: RunVersion, b: RunVersion) =>
  a.updatedAt === b.updatedAt && sameContent(a, b)

/** A time for an edit that is later than the version it edits, whatever the phone's clock says. */
export function editedAfter({ updatedAt }: RunVersion, now: number): string {
  return new Date(Math.max(now, Date.parse(updatedAt) + 1)).toISOString()
}

/** Whether the server has, or may have, a version that groups can see. */
export function mayBeShared({ confirmed, sent }: StoredRun): boolean {
  return [confirmed, ...sent].some((version) => version?.visibility === 'groups')
}

/** Two phones edited the same version: Private wins, and so does the shorter route. */
function merge(local: StoredRun, remote: Run): Run {
  const shorter = local.endedAt < remote.endedAt ? local : remote
  const noteChanged = (run: Run) => run.note !== local.confirmed?.note
  const localNoteWins =
    noteChanged(local) && (!noteChanged(remote) || local.updatedAt > remote.updatedAt)
  return {
    ...shorter,
    note: (localNoteWins ? local : remote).note,
    visibility: local.visibility === 'private' ? 'private' : remote.visibility,
  }
}

/** What the phone should hold, now that it knows what the server holds. */
export function reconcile(local: StoredRun | undefined, remote: Run): StoredRun {
  const confirmed = versionOf(remote)
  const synced: StoredRun = {
    ...runSchema.parse(remote),
    syncState: 'synced',
    refused: false,
    confirmed,
    sent: [],
  }
  if (!local || local.syncState === 'synced') return synced
  if (local.confirmed && sameVersion(local.confirmed, remote)) return local

  const isOwnUpload = local.sent.some((version) => sameVersion(version, remote))
  const wanted = isOwnUpload ? local : merge(local, remote)
  if (sameContent(wanted, remote)) return synced
  const updatedAt = editedAfter(remote, Date.parse(local.updatedAt))
  return {
    ...synced,
    ...wanted,
    updatedAt,
    syncState: 'local',
    refused: false,
    confirmed,
    sent: [],
  }
}
