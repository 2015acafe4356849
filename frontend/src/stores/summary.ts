import type { FinishedRun } from '@relaxed/core/recording/readout'
import { zonesForRun } from '@relaxed/core/route/hiddenZones'
import { outlineOf } from '@relaxed/core/route/outline'
import { sharedShape } from '@relaxed/core/route/shape'
import { trimEnd } from '@relaxed/core/route/trim'
import type { HiddenZone, Recording } from '@relaxed/core/schemas/run'
import { useMemo } from 'react'
import { secureRandom } from '../device/random'
import { leaveOwner } from '../services/account'
import { addRun, replaceWithTrimmed } from '../services/runLibrary'
import { storedAccount } from '../storage/device'
import { onOwnerChange } from '../storage/owner'
import { storedRunDraft, type RunDraft } from '../storage/runDraft'
import { accountZones } from '../storage/runs'
import { celebrateNewBadges } from './badges'
import { clearRun, useLiveRun } from './liveRun'
import { useStoredValue } from './useStoredValue'

export const useRunDraft = () => useStoredValue(storedRunDraft)

export const updateDraft = (changes: Partial<RunDraft>) =>
  storedRunDraft.update((draft) => ({ ...draft, ...changes }))

/** The finished run as it would be saved, with any trim applied. */
export function useFinishedRun(): FinishedRun | null {
  const finished = useLiveRun((state) => state.finished)
  const { trimAt } = useRunDraft()
  return useMemo(
    () => (finished && trimAt !== null ? trimEnd(finished, trimAt) : finished),
    [finished, trimAt],
  )
}

// Zones made for a preview, kept so that the saved run is hidden just as it was shown.
let previewedZones: HiddenZone[] = []
onOwnerChange(() => (previewedZones = []))

/** What other people would see of a route. */
export function shapeForOthers(run: Pick<Recording, 'points' | 'realEnds'>) {
  const known = accountZones()
  previewedZones = zonesForRun(run, [...known, ...previewedZones], secureRandom)
  return sharedShape(outlineOf(run.points), [...known, ...previewedZones])
}

/** False for a second tap. Throws if the phone is full, and the run is then still waiting. */
export function saveRun(
  run: Recording,
  { note, visibility }: Pick<RunDraft, 'note' | 'visibility'>,
) {
  if (useLiveRun.getState().finished?.id !== run.id) return false
  // The account was deleted from another phone mid-run. This run outlives it, without an account.
  if (storedAccount.read()?.ending === 'deleted') leaveOwner(true)
  addRun(run, { note: note.trim() || null, visibility }, previewedZones)
  celebrateNewBadges()
  clearRun()
  return true
}

/** A saved run is cut for good. One on Run summary is only marked, until Save. */
export function keepTrim(trimmed: Recording) {
  if (useLiveRun.getState().finished?.id === trimmed.id)
    updateDraft({ trimAt: Date.parse(trimmed.endedAt) })
  else replaceWithTrimmed(trimmed)
}
