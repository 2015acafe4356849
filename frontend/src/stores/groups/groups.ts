import { stopAll } from '@relaxed/core/emitter'
import { useInfiniteQuery, useQuery } from '@tanstack/react-query'
import { i18n } from '../../locales/i18n'
import { failedWith } from '../../services/api/client'
import { services } from '../../services/phoneServices'
import type { CachedGroup } from '../../storage/owner/groups'
import {
  connectGroupsCache,
  editGroupsWhere,
  groupQuery,
  listQuery,
  queryClient,
  refreshGroups,
  runsStillShared,
} from './groupsCache'

export const useGroupList = () => useQuery(listQuery(), queryClient)

/** The list as it was last fetched, which is after every sync. It asks the server for nothing. */
export const useKnownGroups = () => useQuery({ ...listQuery(), enabled: false }, queryClient).data

/** The server's stand-in for a missing name is English. */
function withStandInsTranslated(page: CachedGroup | null): CachedGroup | null {
  if (!page?.value.namelessIds.length) return page
  const { namelessIds, members, runs } = page.value
  const named = <T>(id: string, each: T) =>
    namelessIds.includes(id) ? { ...each, displayName: i18n.t('groups.members.nameless') } : each
  const value = {
    ...page.value,
    members: members
      .map((member) => named(member.userId, member))
      .sort((a, b) => a.displayName.localeCompare(b.displayName, 'en', { sensitivity: 'accent' })),
    runs: runs.map((run) => named(run.id, run)),
  }
  return { ...page, value }
}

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

  const pages = data?.pages.map(withStandInsTranslated) ?? []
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

const dropWithdrawnRuns = () =>
  editGroupsWhere(
    (group) => runsStillShared(group).length < group.runs.length,
    (group) => ({ runs: runsStillShared(group) }),
  )

/** Keeps the groups in step with each sync and with the user's own runs. Gives the way to stop. */
export function connectGroups() {
  const connected = connectGroupsCache()
  // A run can also be withdrawn while there are no screens.
  dropWithdrawnRuns()
  return stopAll([
    services.events.synced.subscribe(refreshGroups),
    services.followOwner(({ runs }) => runs.subscribe(dropWithdrawnRuns)),
    ...connected,
  ])
}
