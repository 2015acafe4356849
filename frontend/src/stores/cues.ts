import type { CueSettings } from '@relaxed/core/cues/settings'
import { useSyncExternalStore } from 'react'
import { playCue } from '../recording/cuePlayer'
import { onRunCuesChange, readRunCues } from '../storage/cues'
import { storedCueSettings } from '../storage/preferences'
import { useLiveRun } from './liveRun'
import { toastIfNotStored } from './toastIfNotStored'
import { useStoredValue } from './useStoredValue'

export const useCueSettings = () => useStoredValue(storedCueSettings)

export const updateCueSettings = toastIfNotStored((changes: Partial<CueSettings>) =>
  storedCueSettings.update((settings) => ({ ...settings, ...changes })),
)

export function useCuesMuted() {
  const runId = useLiveRun(({ status }) => status?.id)
  return useSyncExternalStore(
    onRunCuesChange,
    () => runId !== undefined && readRunCues(runId).muted,
  )
}

let previews = 0

/** A cue as it will come on a run, with a new line each time. False if the voice could not be used. */
export function previewCue() {
  const count = previews++
  return playCue(count % 2 ? 'walk' : 'jog', '', Math.floor(count / 2))
}
