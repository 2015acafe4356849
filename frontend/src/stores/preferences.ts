import { editPreferences } from '../services/profile'
import { storedPreferences } from '../storage/owner/preferences'
import { storedRunDraft } from '../storage/liveRun/runDraft'
import { toastIfNotStored } from './toastIfNotStored'
import { useStoredValue } from './useStoredValue'

export const usePreferences = () => useStoredValue(storedPreferences)
export const updatePreferences = toastIfNotStored(editPreferences)

/** While true, no screen shows pace or calories until the runner asks there. */
export const useQuietFigures = () => usePreferences().quietFigures

/** Live run's eye holds for that screen and that run, and leaves the preference alone. */
export function useQuietOnLiveRun() {
  const preferred = useQuietFigures()
  return useStoredValue(storedRunDraft).quietOnLiveRun ?? preferred
}

export const setQuietOnLiveRun = toastIfNotStored((quietOnLiveRun: boolean) =>
  storedRunDraft.update((draft) => ({ ...draft, quietOnLiveRun })),
)
