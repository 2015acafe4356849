import { isInviteLink, looksLikeInviteCode, readInviteCode } from '@relaxed/core/inviteCode'
import { useInfiniteQuery, useQuery } from '@tanstack/react-query'
import * as Linking from 'expo-linking'
import { create } from 'zustand'
import { getAbout } from '../services/aboutService'
import { failedWith } from '../services/client'
import { previewInvite } from '../services/groupService'
import { onSynced } from '../services/sync/queue'
import { storedPendingInvite } from '../storage/device'
import { groupQuery, listQuery, queryClient, refreshGroups } from './groupsCache'
import { useStoredValue } from './useStoredValue'

/** Stands in for the stored invite while the phone is too full to write it. */
const useUnstoredInvite = create<string | null | undefined>(() => undefined)

export function usePendingInvite() {
  const [stored, unstored] = [useStoredValue(storedPendingInvite), useUnstoredInvite()]
  return unstored === undefined ? stored : unstored
}

export function setPendingInvite(code: string | null) {
  try {
    storedPendingInvite.write(code)
    useUnstoredInvite.setState(undefined)
  } catch {
    useUnstoredInvite.setState(code)
  }
}

export const useGroupList = () => useQuery(listQuery(), queryClient)

export function useGroup(id: string) {
  const { data, error, isFetchNextPageError, isFetching, refetch, fetchNextPage } =
    useInfiniteQuery(groupQuery(id), queryClient)

  async function loadOlderRuns() {
    await fetchNextPage({ throwOnError: true }).catch(async (failure: unknown) => {
      if (!failedWith(failure, 'not_found')) throw failure
      // The run that the last page ended on has been withdrawn, so the pages are cut afresh.
      await refetch({ throwOnError: true })
      await fetchNextPage({ throwOnError: true })
    })
  }

  const pages = data?.pages ?? []
  return {
    /** Undefined until there is a first copy, and null once the group is gone. */
    cached: pages[0],
    runs: pages.flatMap((page) => page?.value.runs ?? []),
    hasOlderRuns: Boolean(pages.at(-1)?.value.nextCursor),
    loadOlderRuns,
    error: isFetchNextPageError ? null : error,
    isFetching,
    refetch,
  }
}

/** The name of the group that a code leads to. A wrong code counts toward the server's limit. */
export const useInvitePreview = (code: string) =>
  useQuery(
    {
      queryKey: ['invite', code],
      queryFn: () => previewInvite(code),
      enabled: looksLikeInviteCode(code),
      gcTime: 0,
    },
    queryClient,
  )

export const useOperator = () => useQuery({ queryKey: ['about'], queryFn: getAbout }, queryClient)

function noteInvite(url: string | null) {
  if (url && isInviteLink(url)) setPendingInvite(readInviteCode(url))
  // Android would give it again to the screens that open after a swipe-away.
  Linking.clearInitialURL()
}

/** Listens for invite links, and keeps the groups in step with each sync. */
export function connectGroups() {
  const links = Linking.addEventListener('url', ({ url }) => noteInvite(url))
  noteInvite(Linking.getLinkingURL())
  const stopRefreshing = onSynced(refreshGroups)
  return () => {
    links.remove()
    stopRefreshing()
  }
}
