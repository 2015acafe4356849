import type { FinishedRun } from '@relaxed/core/recording/finishedRun'
import { zonesForRun } from '@relaxed/core/route/hiddenZones'
import { outlineOf } from '@relaxed/core/route/outline'
import { sharedShape } from '@relaxed/core/route/shape'
import type { Recording } from '@relaxed/core/schemas/run'
import { useMemo } from 'react'
import { secureRandom } from '../device/random'
import { addDraftedRun, changeDraft, draftedRun } from '../services/finishedRun'
import { storedRunDraft, type RunDraft } from '../storage/runDraft'
import { accountZones } from '../storage/zones'
import { clearRun, useLiveRun } from './liveRun'
import { useStoredValue } from './useStoredValue'

export { replaceWithTrimmed } from '../services/runLibrary'

export const useRunDraft = () => useStoredValue(storedRunDraft)

export const updateDraft = (changes: Partial<RunDraft>) =>
  changeDraft(useLiveRun.getState().finished, changes)

/** The finished run as it would be saved or, with `untrimmed`, as Trim starts from. */
export function useFinishedRun({ untrimmed = false } = {}): FinishedRun | null {
  const finished = useLiveRun((state) => state.finished)
  const draft = useRunDraft()
  const { keepWhole } = draft
  const [trimFrom, trimAt] = untrimmed ? [null, null] : [draft.trimFrom, draft.trimAt]
  return useMemo(
    () => finished && draftedRun(finished, { keepWhole, trimFrom, trimAt }),
    [finished, keepWhole, trimFrom, trimAt],
  )
}

/** What other people would see of a route, saved or waiting on Run summary. */
export function shapeForOthers(run: Pick<Recording, 'id' | 'points' | 'realEnds'>) {
  const isWaiting = run.id === useLiveRun.getState().finished?.id
  const known = [...accountZones(), ...(isWaiting ? storedRunDraft.read().previewedZones : [])]
  // The known zones cover every end. Should one be missing, the end is hidden all the same.
  return sharedShape(outlineOf(run.points), zonesForRun(run, [], secureRandom, known))
}

/** False for a second tap. Throws if the phone is full, and the run is then still waiting. */
export function saveRun(run: Recording) {
  if (useLiveRun.getState().finished?.id !== run.id) return false
  addDraftedRun(run)
  clearRun()
  return true
}
