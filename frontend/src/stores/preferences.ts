import { services } from '../services/phoneServices'
import { editPreferences } from '../services/profile'
import { forOwner } from './owner'
import { toastIfNotStored } from './toastIfNotStored'
import { useStoredValue } from './useStoredValue'

export const usePreferences = () => useStoredValue(services.preferences)
export const updatePreferences = toastIfNotStored(forOwner(editPreferences))

/** While true, no screen shows pace or calories until the runner asks there. */
export const useQuietFigures = () => usePreferences().quietFigures

/** Live run's eye holds for that screen and that run, and leaves the preference alone. */
export function useQuietOnLiveRun() {
  const preferred = useQuietFigures()
  return useStoredValue(services.draft).quietOnLiveRun ?? preferred
}

export const setQuietOnLiveRun = toastIfNotStored((quietOnLiveRun: boolean) =>
  services.draft.update((draft) => ({ ...draft, quietOnLiveRun })),
)
