import { presetVisibility } from '../../services/runs/newRunSharing'
import { storedSharesNewRuns } from '../../storage/owner/groupChoices'
import { useLiveRun } from '../run/liveRun'
import { toastIfNotStored } from '../toastIfNotStored'
import { useStoredValue } from '../useStoredValue'

export const useSharesNewRuns = () => useStoredValue(storedSharesNewRuns)

/** A run under way follows. One on Run summary keeps the choice that it shows. */
export const setSharesNewRuns = toastIfNotStored((isOn: boolean) => {
  storedSharesNewRuns.write(isOn)
  const { status, finished } = useLiveRun.getState()
  if (status && !finished) presetVisibility()
})
