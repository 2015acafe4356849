import { services } from '../../services/phoneServices'
import { presetVisibility } from '../../services/runs/newRunSharing'
import { useOwner } from '../owner'
import { useLiveRun } from '../run/liveRun'
import { toastIfNotStored } from '../toastIfNotStored'
import { useStoredValue } from '../useStoredValue'

export const useSharesNewRuns = () => useStoredValue(useOwner().sharesNewRuns)

/** A run under way follows. One on Run summary keeps the choice that it shows. */
export const setSharesNewRuns = toastIfNotStored((isOn: boolean) => {
  services.owner().sharesNewRuns.write(isOn)
  const { status, finished } = useLiveRun.getState()
  if (status && !finished) presetVisibility(services)
})
