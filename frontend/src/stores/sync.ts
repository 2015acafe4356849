import { useState } from 'react'
import { offerRefusedRuns } from '../services/runs/runLibrary'
import { syncNotices } from '../services/sync/notices'
import { sync, syncProblem } from '../services/sync/queue'
import { storedAccount } from '../storage/device'
import { storedRestored } from '../storage/owner/cursor'
import { hasPoints } from '../storage/runs/points'
import type { StoredRun } from '../storage/runs/runs'
import { useStoredValue } from './useStoredValue'

export { sync }

/** True until an account's runs have all been fetched once. Till then, "no runs" may be untrue. */
export function useIsRestoring() {
  const [account, restored] = [useStoredValue(storedAccount), useStoredValue(storedRestored)]
  return account !== null && !restored
}

export const useSyncProblem = () => useStoredValue(syncProblem)

/** A sync that the runner asked for, and so is told if it fails. */
async function syncAloud() {
  await sync()
  const problem = syncProblem.read()
  if (problem) syncNotices.emit(problem)
}

export function usePullToRefresh() {
  const [refreshing, setRefreshing] = useState(false)
  async function refresh() {
    setRefreshing(true)
    await syncAloud()
    setRefreshing(false)
  }
  return { refreshing, onRefresh: () => void refresh() }
}

export function whyNotBackedUp({ id, refused, refusal, confirmed }: StoredRun) {
  if (!refused) return 'waiting'
  if (!confirmed && !hasPoints(id)) return 'noRoute'
  return refusal === 'account_full' ? 'accountFull' : 'refused'
}

export function backUpAgain() {
  offerRefusedRuns()
  return syncAloud()
}
