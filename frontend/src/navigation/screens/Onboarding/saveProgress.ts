import { updatePreferences } from '../../../stores/preferences'
import { updateOnboarding, type StartingPoint } from '../../../stores/profile'
import { toastIfNotStored } from '../../../stores/toastIfNotStored'
import { firstCuesFor } from './suggestedCues'

export const saveProgress = toastIfNotStored(updateOnboarding)

/** A different starting point brings its own cues. The same one keeps what was chosen for it. */
export function chooseStartingPoint(startingPoint: StartingPoint, before: StartingPoint | null) {
  if (startingPoint !== before) updatePreferences(firstCuesFor(startingPoint))
  saveProgress({ startingPoint, step: 'firstOuting' })
}
