import { useState } from 'react'
import { services } from '../services/phoneServices'
import { offerRefusedRuns } from '../services/runs/runLibrary'
import type { StoredRun } from '../storage/runs/runs'
import { useOwner } from './owner'
import { useStoredValue } from './useStoredValue'

export const sync = () => services.owner().sync()

/** True until an account's runs have all been fetched once. Till then, "no runs" may be untrue. */
export function useIsRestoring() {
  const { isGuest, restored } = useOwner()
  return !useStoredValue(restored) && !isGuest
}

export const useSyncProblem = () => useStoredValue(useOwner().syncProblem())

/** A sync that the runner asked for, and so is told if it fails. */
async function syncAloud() {
  await sync()
  const problem = services.owner().syncProblem().read()
  if (problem) services.events.notices.emit(problem)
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
  if (!confirmed && !services.owner().points.has(id)) return 'noRoute'
  return refusal === 'account_full' ? 'accountFull' : 'refused'
}

export function backUpAgain() {
  offerRefusedRuns(services.owner())
  return syncAloud()
}
