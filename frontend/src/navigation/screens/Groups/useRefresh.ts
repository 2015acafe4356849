import { useFocusEffect } from '@react-navigation/native'
import { useCallback, useState } from 'react'
import { onSynced } from '../../../services/sync/queue'

/** Fetches whenever the screen comes into view, and after each sync while it is. */
export function useRefresh(fetchLatest: () => Promise<unknown>) {
  const [failed, setFailed] = useState(false)
  const refresh = useCallback(
    () =>
      fetchLatest().then(
        () => setFailed(false),
        () => setFailed(true),
      ),
    [fetchLatest],
  )
  useFocusEffect(
    useCallback(() => {
      void refresh()
      return onSynced(refresh)
    }, [refresh]),
  )
  return { failed, refresh }
}
