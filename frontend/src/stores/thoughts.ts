import { hasFeeling } from '@relaxed/core/habits/feelings'
import {
  isAfterBreak,
  mayOfferHeavyDays,
  thoughtAfter,
  thoughtsFor,
  toughKey,
} from '@relaxed/core/habits/thoughts'
import { deviceTimeZone } from '../device/locale'
import { i18n } from '../locales/i18n'
import { services } from '../services/phoneServices'
import { useOwner } from './owner'
import { updateOnboarding, useOnboarding } from './profile'
import { useRun, useRunIndex } from './runs'
import { toastIfNotStored } from './toastIfNotStored'
import { useToday } from './today'
import { useStoredValue } from './useStoredValue'

/** The thoughts that suit the runner's starting point. */
export const useSuitableThoughts = () => thoughtsFor(useOnboarding().startingPoint === 'calmer')

/** The one thought that Home offers now, if any, and how to put it away. */
export function useThought() {
  const runs = useRunIndex()
  const today = useToday()
  const { startingPoint, firstRunCardDismissed } = useOnboarding()
  const dismissed = useStoredValue(useOwner().dismissedThoughts)
  const suitable = useSuitableThoughts()
  const [latest] = runs
  const note = useRun(latest?.id ?? '')?.note ?? ''

  if (!latest)
    return firstRunCardDismissed
      ? null
      : {
          name: `easingIn.${startingPoint ?? 'new'}` as const,
          dismiss: toastIfNotStored(() => updateOnboarding({ firstRunCardDismissed: true })),
        }

  function offer<Name extends string>(name: Name | undefined, key: string | undefined = name) {
    if (!name || !key || dismissed.includes(key)) return null
    return {
      name,
      dismiss: toastIfNotStored(() =>
        services.owner().dismissedThoughts.write([...dismissed, key]),
      ),
    }
  }

  if (isAfterBreak(latest, today)) return offer('easingIn.returning', latest.day)
  if (hasFeeling(note, i18n.t('run.note.feeling.tough')) && mayOfferHeavyDays(latest, dismissed))
    return offer('heavyDays', toughKey(latest.day))
  return offer(thoughtAfter(runs, deviceTimeZone(), suitable))
}
