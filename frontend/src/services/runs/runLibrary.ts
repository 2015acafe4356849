import { zonesForRun } from '@relaxed/core/hiding/hiddenZones'
import { scaleCalories } from '@relaxed/core/route/trim'
import type { Recording, Run } from '@relaxed/core/schemas/run'
import { isWithin, sameField } from '@relaxed/core/sync/editCounts'
import { secureRandom } from '../../device/random'
import { ifThereIsRoom } from '../../storage/disk/ifThereIsRoom'
import type { Owner } from '../createServices'
import { mayBeShared } from '../sync/reconcile'
import { removeDeletedRuns } from './forgetRuns'
import { prepareRun, storeNewRun, type PreparedRun } from './newRuns'
import { recordedFields, withEdit } from './versions'

export { prepareRun, type PreparedRun }

// Every change lands on the phone first, and throws if the phone has no room for it.

type RunChoices = Pick<Run, 'note' | 'visibility'>
export type LibraryChange = 'save' | 'import' | 'edit' | 'delete'

function change(owner: Owner, kind: LibraryChange, work: () => void) {
  try {
    owner.runs.change(work)
  } finally {
    owner.events.libraryChanged.emit(kind)
    void owner.sync()
  }
}

/** `previewedZones` are those the runner was shown, so that others see the same. */
export function addRun(
  owner: Owner,
  recording: Recording,
  choices: RunChoices,
  previewedZones?: Run['zones'],
) {
  if (owner.runs.read(recording.id)) return
  change(owner, 'save', () =>
    storeNewRun(owner, prepareRun(owner, recording, { ...choices, zones: previewedZones })),
  )
}

/** If the phone fills up midway, each run is either whole or absent. */
export const addRuns = (owner: Owner, runs: PreparedRun[]) =>
  change(owner, 'import', () => runs.forEach((run) => storeNewRun(owner, run)))

/** Puts a fuller recording of an outing in the place of a run, with its choices and zones. */
export function replaceRun(owner: Owner, id: string, fuller: PreparedRun) {
  const { note, visibility, zones } = owner.runs.read(id) ?? fuller.run
  change(owner, 'import', () => {
    storeNewRun(owner, { ...fuller, run: { ...fuller.run, note, visibility, zones } })
    removeRun(owner, id)
  })
}

export function editRun(
  owner: Owner,
  id: string,
  changes: Partial<RunChoices & Pick<Run, 'zones'>>,
) {
  const run = owner.runs.read(id)
  if (run) change(owner, 'edit', () => owner.runs.write(withEdit(owner, run, changes)))
}

/** `startedFrom` is the note as it was when typing began. One that has come since is kept too. */
export function saveNote(owner: Owner, id: string, note: Run['note'], startedFrom: Run['note']) {
  const run = owner.runs.read(id)
  if (!run) return
  const arrived = run.note !== startedFrom && run.note !== note ? [run.note ?? ''] : []
  const otherNotes = [...new Set([...(run.otherNotes ?? []), ...arrived])]
  change(owner, 'edit', () => owner.runs.write(withEdit(owner, run, { note, otherNotes })))
}

/** Settles a note that two phones changed: `other` becomes the note, or is let go. */
export function settleOtherNote(owner: Owner, id: string, other: string, use: boolean) {
  const run = owner.runs.read(id)
  if (!run?.otherNotes?.includes(other)) return
  const settled = { ...run, otherNotes: run.otherNotes.filter((text) => text !== other) }
  change(owner, 'edit', () =>
    owner.runs.write(use ? withEdit(owner, settled, { note: other || null }) : settled),
  )
}

export function replaceWithTrimmed(owner: Owner, trimmed: Recording) {
  const run = owner.runs.read(trimmed.id)
  if (!run || sameField('route', trimmed, run) || !isWithin(trimmed, run)) return
  const changes = {
    ...recordedFields(trimmed),
    calories: scaleCalories(run, trimmed.distanceM),
    zones: zonesForRun(trimmed, owner.zones.all(), secureRandom, run.zones),
  }
  change(owner, 'edit', () =>
    owner.points.writeTrimmed(withEdit(owner, run, changes), trimmed.points),
  )
}

export function removeRun(owner: Owner, id: string) {
  const [run, entry] = [owner.runs.read(id), owner.runs.index().entries.get(id)]
  if (!entry) return
  change(owner, 'delete', () => {
    const pending = !run || mayBeShared(run) ? 'deleteShared' : 'delete'
    const note = () => owner.deletions.write(id, { pending, checksum: entry.checksum })
    // A guest has no server to tell, and so can delete on a full phone too.
    if (owner.isGuest) ifThereIsRoom(note)
    else note()
    removeDeletedRuns(owner, [id])
  })
  owner.removeSharedFiles()
}

/** Queues again whatever the server has refused, as one cause often holds for many runs. */
export function offerRefusedRuns(owner: Owner) {
  const refused = owner.runs
    .readAll()
    .filter((run) => run.refused && (run.confirmed || owner.points.has(run.id)))
  owner.runs.change(() => refused.forEach((run) => owner.runs.write({ ...run, refused: false })))
}
