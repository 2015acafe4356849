import type { CueKind } from '@relaxed/core/cues/progress'
import { patternOf, type CueSettings } from '@relaxed/core/cues/settings'
import { useSyncExternalStore } from 'react'
import { playCue } from '../../recording/cuePlayer'
import { services } from '../../services/phoneServices'
import { useLiveRun } from './liveRun'

export { stopSpeaking } from '../../device/feedback/speech'
export { setCuesMuted } from '../../recording/cuePlayer'

export function useCuesMuted() {
  const runId = useLiveRun(({ status }) => status?.id)
  return useSyncExternalStore(
    services.cues.subscribe,
    () => runId !== undefined && services.cues.read(runId).muted,
  )
}

function previewKind(settings: CueSettings, isFirst: boolean): CueKind {
  const round = patternOf(settings)?.round
  if (round) return round[isFirst ? 0 : 1].kind
  return isFirst && settings.rhythm === 'walking' ? 'justWalk' : 'turnHome'
}

/** A cue that these settings would give, after `heard` others. False if the voice failed. */
export const previewCue = (settings: CueSettings, heard: number) =>
  playCue({ kind: previewKind(settings, heard % 2 === 0), count: Math.floor(heard / 2) }, '')
