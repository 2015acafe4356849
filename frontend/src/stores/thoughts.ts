import { isAfterBreak, thoughtAfter } from '@relaxed/core/thoughts'
import { deviceTimeZone } from '../device/locale'
import { storedDismissedThoughts } from '../storage/thoughts'
import { updateOnboarding, useOnboarding } from './profile'
import { useRunIndex } from './runs'
import { useToday } from './today'
import { toastIfNotStored } from './toastIfNotStored'
import { useStoredValue } from './useStoredValue'

/** The one thought that Home offers now, if any, and how to put it away. */
export function useThought() {
  const runs = useRunIndex()
  const today = useToday()
  const { startingPoint, firstRunCardDismissed } = useOnboarding()
  const dismissed = useStoredValue(storedDismissedThoughts)
  const [latest] = runs

  if (!latest)
    return firstRunCardDismissed
      ? null
      : {
          name: `easingIn.${startingPoint ?? 'new'}` as const,
          dismiss: toastIfNotStored(() => updateOnboarding({ firstRunCardDismissed: true })),
        }

  const afterBreak = isAfterBreak(latest, today)
  const name = afterBreak ? ('easingIn.returning' as const) : thoughtAfter(runs, deviceTimeZone())
  const key = afterBreak ? latest.day : name
  if (!name || !key || dismissed.includes(key)) return null
  return {
    name,
    dismiss: toastIfNotStored(() => storedDismissedThoughts.write([...dismissed, key])),
  }
}
