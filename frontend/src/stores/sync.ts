import { useState } from 'react'
import { syncNotices } from '../services/sync/notices'
import { sync, syncProblem } from '../services/sync/queue'
import { storedAccount } from '../storage/device'
import { storedRestored } from '../storage/cursor'
import { useStoredValue } from './useStoredValue'

/** True until an account's runs have all been fetched once. Till then, "no runs" may be untrue. */
export function useIsRestoring() {
  const [account, restored] = [useStoredValue(storedAccount), useStoredValue(storedRestored)]
  return account !== null && !restored
}

export const useSyncProblem = () => useStoredValue(syncProblem)

/** A sync that the runner asked for, and so is told if it fails. */
export function usePullToRefresh() {
  const [refreshing, setRefreshing] = useState(false)
  async function refresh() {
    setRefreshing(true)
    await sync()
    setRefreshing(false)
    const problem = syncProblem.read()
    if (problem) syncNotices.emit(problem)
  }
  return { refreshing, onRefresh: () => void refresh() }
}
