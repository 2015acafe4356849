import { isWithin, sameField } from '@relaxed/core/sync/editCounts'
import { zonesForRun } from '@relaxed/core/hiding/hiddenZones'
import { scaleCalories } from '@relaxed/core/route/trim'
import type { Recording, Run } from '@relaxed/core/schemas/run'
import { removeSharedFiles } from '../../device/files'
import { secureRandom } from '../../device/random'
import { writeDeletion } from '../../storage/runs/deletions'
import { storedAccount } from '../../storage/device'
import { createEmitter } from '@relaxed/core/emitter'
import { ifThereIsRoom } from '../../storage/disk/ifThereIsRoom'
import { hasPoints, writeTrimmedRun } from '../../storage/runs/points'
import { changeRuns, readAllRuns, readRun, runIndex, writeRuns } from '../../storage/runs/runs'
import { accountZones } from '../../storage/runs/zones'
import { removeDeletedRuns } from '../finishErasures'
import { prepareRun, storeNewRun, type PreparedRun } from './newRuns'
import { sync } from '../sync/queue'
import { mayBeShared } from '../sync/reconcile'
import { routeOf, withEdit } from './versions'

export { prepareRun, type PreparedRun }

// Every change lands on the phone first, and throws if the phone has no room for it.

type RunChoices = Pick<Run, 'note' | 'visibility'>
export type LibraryChange = 'save' | 'import' | 'edit' | 'delete'

const libraryChanged = createEmitter<LibraryChange>()
/** Fires for what the runner does on this phone, and not for what a sync brings. */
export const onLibraryChange = libraryChanged.subscribe

function change(kind: LibraryChange, work: () => void) {
  try {
    changeRuns(work)
  } finally {
    libraryChanged.emit(kind)
    void sync()
  }
}

/** `previewedZones` are those the runner was shown, so that others see the same. */
export function addRun(recording: Recording, choices: RunChoices, previewedZones?: Run['zones']) {
  if (readRun(recording.id)) return
  change('save', () => storeNewRun(prepareRun(recording, { ...choices, zones: previewedZones })))
}

/** If the phone fills up midway, each run is either whole or absent. */
export const addRuns = (runs: PreparedRun[]) => change('import', () => runs.forEach(storeNewRun))

/** Puts a fuller recording of an outing in the place of a run, with its choices and zones. */
export function replaceRun(id: string, fuller: PreparedRun) {
  const { note, visibility, zones } = readRun(id) ?? fuller.run
  change('import', () => {
    storeNewRun({ ...fuller, run: { ...fuller.run, note, visibility, zones } })
    removeRun(id)
  })
}

export function editRun(id: string, changes: Partial<RunChoices & Pick<Run, 'zones'>>) {
  const run = readRun(id)
  if (run) change('edit', () => writeRuns([withEdit(run, changes)]))
}

/** `startedFrom` is the note as it was when typing began. One that has come since is kept too. */
export function saveNote(id: string, note: Run['note'], startedFrom: Run['note']) {
  const run = readRun(id)
  if (!run) return
  const arrived = run.note !== startedFrom && run.note !== note ? [run.note ?? ''] : []
  const otherNotes = [...new Set([...(run.otherNotes ?? []), ...arrived])]
  change('edit', () => writeRuns([withEdit(run, { note, otherNotes })]))
}

/** Settles a note that two phones changed: `other` becomes the note, or is let go. */
export function settleOtherNote(id: string, other: string, use: boolean) {
  const run = readRun(id)
  if (!run?.otherNotes?.includes(other)) return
  const settled = { ...run, otherNotes: run.otherNotes.filter((text) => text !== other) }
  change('edit', () => writeRuns([use ? withEdit(settled, { note: other || null }) : settled]))
}

export function replaceWithTrimmed(trimmed: Recording) {
  const run = readRun(trimmed.id)
  if (!run || sameField('route', trimmed, run) || !isWithin(trimmed, run)) return
  const changes = {
    ...routeOf(trimmed),
    calories: scaleCalories(run, trimmed.distanceM),
    zones: zonesForRun(trimmed, accountZones(), secureRandom, run.zones),
  }
  change('edit', () => writeTrimmedRun(withEdit(run, changes), trimmed.points))
}

export function removeRun(id: string) {
  const [run, entry] = [readRun(id), runIndex().entries.get(id)]
  if (!entry) return
  change('delete', () => {
    const pending = !run || mayBeShared(run) ? 'deleteShared' : 'delete'
    const note = () => writeDeletion(id, { pending, checksum: entry.checksum })
    // A guest has no server to tell, and so can delete on a full phone too.
    if (storedAccount.read()) note()
    else ifThereIsRoom(note)
    removeDeletedRuns([id])
  })
  removeSharedFiles()
}

/** Queues again whatever the server has refused, as one cause often holds for many runs. */
export function offerRefusedRuns() {
  const refused = readAllRuns().filter((run) => run.refused && (run.confirmed || hasPoints(run.id)))
  writeRuns(refused.map((run) => ({ ...run, refused: false })))
}
