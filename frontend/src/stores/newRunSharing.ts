import { presetVisibility } from '../services/newRunSharing'
import { storedSharesNewRuns } from '../storage/groupChoices'
import { useLiveRun } from './liveRun'
import { toastIfNotStored } from './toastIfNotStored'
import { useStoredValue } from './useStoredValue'

export const useSharesNewRuns = () => useStoredValue(storedSharesNewRuns)

/** A run under way follows. One on Run summary keeps the choice that it shows. */
export const setSharesNewRuns = toastIfNotStored((isOn: boolean) => {
  storedSharesNewRuns.write(isOn)
  const { status, finished } = useLiveRun.getState()
  if (status && !finished) presetVisibility()
})
