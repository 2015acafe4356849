import { zonesForRun } from '@relaxed/core/hiding/hiddenZones'
import type { FinishedRun } from '@relaxed/core/recording/finishedRun'
import { trimRun } from '@relaxed/core/route/trim'
import type { Recording } from '@relaxed/core/schemas/run'
import { secureRandom } from '../../device/random'
import { phoneDetails } from '../../recording/phoneRecorder'
import type { Recorder } from '../../recording/recorder'
import { StorageFullError } from '../../storage/disk/jsonStore'
import type { RunDraft } from '../../storage/liveRun/runDraft'
import { leaveDeletedAccount } from '../account/leaveAccount'
import type { Services } from '../createServices'
import { addRun } from './runLibrary'

// A run between Finish and Save or Discard.

/** The run as it would be saved. What was left out of a part that is trimmed off goes with it. */
export function trimmedRun(run: FinishedRun, cuts: Pick<RunDraft, 'trimFrom' | 'trimAt'>) {
  const range = { from: cuts.trimFrom ?? -Infinity, to: cuts.trimAt ?? Infinity }
  const trimmed = trimRun(run, range)
  if (trimmed === run) return run
  return {
    ...trimmed,
    leftOut: run.leftOut.filter(({ from, to }) => to > range.from && from < range.to),
  }
}

/** Stores the changes together with the zones that the preview of sharing will then need. */
export function changeDraft(services: Services, recorder: Recorder, changes: Partial<RunDraft>) {
  const draft = { ...services.draft.read(), ...changes }
  const isTyping = Object.keys(changes).join() === 'note'
  const run = draft.visibility === 'groups' && !isTyping && recorder.finishedRun(draft.countedAt)
  if (run) {
    const known = [...services.owner().zones.all(), ...draft.previewedZones]
    draft.previewedZones = zonesForRun(trimmedRun(run, draft), known, secureRandom)
  }
  services.draft.write(draft)
}

/** Late fixes can move the end of a run that is being previewed. */
export function previewAgain(services: Services, recorder: Recorder) {
  try {
    if (services.draft.read().visibility === 'groups') changeDraft(services, recorder, {})
  } catch {
    // On a full phone the earlier zones stay, and Save adds any that the run lacks.
  }
}

/** Forgets the run and its draft, once it is saved or discarded, and any file of its details. */
export function forgetRun(services: Services, recorder: Recorder) {
  void recorder.clear()
  services.draft.remove()
  services.removeSharedFiles()
}

/** Throws if the phone is full, and the run is then still waiting. */
export function addDraftedRun(services: Services, run: Recording) {
  leaveDeletedAccount(services)
  const { note, visibility, previewedZones } = services.draft.read()
  const add = () =>
    addRun(services.owner(), run, { note: note.trim() || null, visibility }, previewedZones)
  try {
    add()
  } catch (error) {
    if (!(error instanceof StorageFullError)) throw error
    // In a browser, the run's details may be what fills the storage.
    phoneDetails().giveUp()
    add()
  }
}

/** Completes a Save that the app died in, and drops a draft that has lost its run. */
export function recoverFinishedRun(services: Services, recorder: Recorder) {
  const id = recorder.status()?.id
  if (!id) services.draft.remove()
  else if (services.owner().runs.read(id)) forgetRun(services, recorder)
}
