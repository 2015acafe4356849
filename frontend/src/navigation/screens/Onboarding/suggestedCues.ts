import type { CueSettings } from '@relaxed/core/cues/settings'
import type { StartingPoint } from '../../../stores/profile'

type Suggestion = Pick<CueSettings, 'rhythm' | 'outingLength'>

/** What "With cues" means for each. Someone coming back may be hurt, so nothing asks for a jog. */
export const SUGGESTED_CUES: Record<StartingPoint, Suggestion> = {
  new: { rhythm: 'mostlyWalking', outingLength: 20 * 60 },
  returning: { rhythm: 'walking', outingLength: 20 * 60 },
  calmer: { rhythm: 'mostlyJogging', outingLength: null },
}

/** Someone who came for less noise begins with none. */
export const firstCuesFor = (startingPoint: StartingPoint): Suggestion => ({
  ...SUGGESTED_CUES[startingPoint],
  ...(startingPoint === 'calmer' && { rhythm: 'none' }),
})
