import { overviewOf } from '@relaxed/core/route/overview'
import { thumbnailOf } from '@relaxed/core/route/thumbnail'
import type { Recording } from '@relaxed/core/schemas/run'
import { countEdit } from '@relaxed/core/sync/editCounts'
import { newId } from '../../device/random'
import { runVersionSchema, type RunVersion, type StoredRun } from '../../storage/runs/storedRun'
import type { Owner } from '../createServices'

export const versionOf = (run: RunVersion) => runVersionSchema.parse(run)

export const sameVersion = (a: RunVersion, b: RunVersion) =>
  JSON.stringify(versionOf(a)) === JSON.stringify(versionOf(b))

/** A time for an edit that is later than the version it edits, whatever the phone's clock says. */
export function editedAfter({ updatedAt }: RunVersion, now: number): string {
  return new Date(Math.max(now, Date.parse(updatedAt) + 1)).toISOString()
}

/** A name that came here in another phone's backup is still that phone's, and is not used. */
const editorOf = ({ phoneId }: Owner, { editor }: StoredRun) =>
  editor?.startsWith(phoneId()) ? editor : phoneId() + newId().slice(-8)

/** The version after an edit on this phone. */
export function withEdit(owner: Owner, run: StoredRun, changes: Partial<StoredRun>): StoredRun {
  const editor = editorOf(owner, run)
  const edited = { ...run, ...changes }
  return {
    ...edited,
    editor,
    editCounts: countEdit(run.editCounts, editor, run, edited),
    updatedAt: editedAfter(run, Date.now()),
    syncState: 'local',
    refused: false,
  }
}

/** The fields of a run that come from its recording, and change together in a trim. */
export function recordedFields(recording: Recording) {
  const { startedAt, endedAt, activeSeconds, pauses, distanceM, steps, points } = recording
  return {
    ...{ startedAt, endedAt, activeSeconds, pauses, distanceM, steps },
    thumbnail: thumbnailOf(points),
    overview: overviewOf(points),
  }
}
