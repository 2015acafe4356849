import { hasUnseenEdit, mergeEditCounts } from '@relaxed/core/sync/editCounts'
import { editCountsIn } from '../db/runs/runs'
import type { RunRow } from '../db/tables'
import type { ErasureOf } from './entries'

// Making a run Private and clearing its note take something out of view, so neither waits for the
// phone that did it to sync again after a restore.

export type ErasedEdit = ErasureOf<'sharing' | 'note'>

const EDITS = {
  sharing: { field: 'visibility', erased: 'private' },
  note: { field: 'note', erased: null },
} as const

/** Whether a version had yet to see the edit. Without counts on both sides, only time can tell. */
function predates(run: RunRow, hasCounts: boolean, { kind, until, editCounts }: ErasedEdit) {
  const { field } = EDITS[kind]
  if (!hasCounts || !editCounts || !hasUnseenEdit(field, editCounts, {}))
    return run.updatedAt < until
  // Private wins over a change made meanwhile on another phone, but a note written there stays.
  const isRival = kind === 'note' && hasUnseenEdit(field, editCountsIn(run), editCounts)
  return hasUnseenEdit(field, editCounts, editCountsIn(run)) && !isRival
}

/** The run with each edit that it had not seen made again. The same object if there is none. */
export function withErasedEdits(run: RunRow, hasCounts: boolean, edits: ErasedEdit[]): RunRow {
  return edits
    .filter((edit) => predates(run, hasCounts, edit))
    .reduce((edited, { kind, editCounts = {} }) => {
      const { field, erased } = EDITS[kind]
      if (run[field] === erased) return edited
      const counts = JSON.stringify(mergeEditCounts(editCountsIn(edited), editCounts))
      // A version of its own, but no later than the one that the runner's phone will send again.
      return { ...edited, [field]: erased, editCounts: counts, updatedAt: run.updatedAt + 1 }
    }, run)
}

/** What a new version of a run erases that `known` does not already say. */
export function editsErasedBy(
  run: RunRow,
  before: RunRow | undefined,
  hasCounts: boolean,
  known: ErasedEdit[],
): ErasedEdit[] {
  const counts = editCountsIn(run)
  return (['sharing', 'note'] as const).flatMap((kind) => {
    const { field, erased } = EDITS[kind]
    const recorded = known.find((edit) => edit.kind === kind)
    // The counts also show an edit whose earlier version a restore has taken from the server.
    const isNew =
      (before && before[field] !== erased) ||
      hasUnseenEdit(field, counts, recorded?.editCounts ?? editCountsIn(before))
    if (run[field] !== erased || !isNew || (recorded && predates(run, hasCounts, recorded)))
      return []
    const editCounts = { [field]: counts[field] ?? {} }
    return [{ kind, userId: run.userId, runId: run.id, until: run.updatedAt, editCounts }]
  })
}
