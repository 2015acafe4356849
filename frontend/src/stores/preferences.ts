import { storedQuietFigures } from '../storage/preferences'
import { toastIfNotStored } from './toastIfNotStored'
import { useStoredValue } from './useStoredValue'

/** While true, no screen shows pace or calories until the runner asks there. */
export const useQuietFigures = () => useStoredValue(storedQuietFigures)
export const setQuietFigures = toastIfNotStored(storedQuietFigures.write)
