import { zonesForRun } from '@relaxed/core/hiding/hiddenZones'
import { sharedShape } from '@relaxed/core/hiding/shape'
import type { FinishedRun, OfferedPart } from '@relaxed/core/recording/finishedRun'
import { isChoiceOf, middleOf } from '@relaxed/core/recording/leftOut/parts'
import { outlineOf } from '@relaxed/core/route/outline'
import type { Recording } from '@relaxed/core/schemas/run'
import { useMemo } from 'react'
import { secureRandom } from '../../device/random'
import { services } from '../../services/phoneServices'
import { addDraftedRun, changeDraft, trimmedRun } from '../../services/runs/finishedRun'
import * as library from '../../services/runs/runLibrary'
import type { RunDraft } from '../../storage/liveRun/runDraft'
import { forOwner } from '../owner'
import { useSteady } from '../useSteady'
import { useStoredValue } from '../useStoredValue'
import { activeRecorder, clearRun, useLiveRun } from './liveRun'

export const replaceWithTrimmed = forOwner(library.replaceWithTrimmed)

export const useRunDraft = () => useStoredValue(services.draft)

export const updateDraft = (changes: Partial<RunDraft>) =>
  changeDraft(services, activeRecorder(), changes)

/** Counts some of the rides and rests that the review left out, or leaves them out again. */
export function setCounted(parts: readonly OfferedPart[], counted: boolean) {
  const { countedAt } = services.draft.read()
  const kept = countedAt.filter((t) => !parts.some((part) => isChoiceOf(part, t)))
  updateDraft({ countedAt: counted ? [...kept, ...parts.map(middleOf)] : kept })
}

/** The finished run as it would be saved or, with `untrimmed`, as Trim starts from. */
export function useFinishedRun({ untrimmed = false } = {}): FinishedRun | null {
  const finished = useLiveRun((state) => state.finished)
  const draft = useRunDraft()
  // Each change of the draft brings a new list, and counting a long run again takes a moment.
  const countedAt = useSteady(draft.countedAt)
  const counted = useMemo(
    () => (finished && countedAt.length ? activeRecorder().finishedRun(countedAt) : finished),
    [finished, countedAt],
  )
  const [trimFrom, trimAt] = untrimmed ? [null, null] : [draft.trimFrom, draft.trimAt]
  return useMemo(
    () => counted && trimmedRun(counted, { trimFrom, trimAt }),
    [counted, trimFrom, trimAt],
  )
}

/** What other people would see of a route, saved or waiting on Run summary. */
export function shapeForOthers(run: Pick<Recording, 'id' | 'points' | 'realEnds'>) {
  const isWaiting = run.id === useLiveRun.getState().finished?.id
  const known = [
    ...services.owner().zones.all(),
    ...(isWaiting ? services.draft.read().previewedZones : []),
  ]
  // The known zones cover every end. Should one be missing, the end is hidden all the same.
  return sharedShape(outlineOf(run.points), zonesForRun(run, [], secureRandom, known))
}

/** False for a second tap. Throws if the phone is full, and the run is then still waiting. */
export function saveRun(run: Recording) {
  if (useLiveRun.getState().finished?.id !== run.id) return false
  addDraftedRun(services, run)
  clearRun()
  return true
}
