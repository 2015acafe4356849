import { dayIn } from '@relaxed/core/calendar'
import { isOpen, isRecentlyCompleted } from '@relaxed/core/groups/challenges'
import { groupSchema, type Group, type GroupDetail } from '@relaxed/core/schemas/group'
import {
  infiniteQueryOptions,
  QueryClient,
  queryOptions,
  type QueryCacheNotifyEvent,
  type QueryKey,
} from '@tanstack/react-query'
import { failedWith } from '../../services/api/client'
import { getGroup, getGroups } from '../../services/api/groupService'
import { services } from '../../services/phoneServices'
import { ifThereIsRoom } from '../../storage/disk/ifThereIsRoom'
import {
  readGroup,
  readGroupList,
  writeGroup,
  writeGroupList,
  type CachedGroup,
  type CachedList,
} from '../../storage/owner/groups'

const { owner } = services

// A failure shows at once, beside the last copy, and loaded pages last as long as the app.
export const queryClient = new QueryClient({
  defaultOptions: { queries: { networkMode: 'always', retry: false, gcTime: Infinity } },
})

// Keys hold the owner, so that a screen which outlasts a sign-in moves to the new owner's copy.
export const listQuery = () =>
  queryOptions({
    queryKey: ['groups', owner().id],
    queryFn: async (): Promise<CachedList> => ({
      value: await getGroups(owner()),
      fetchedAt: Date.now(),
    }),
    initialData: () => readGroupList(owner()),
    initialDataUpdatedAt: 0,
  })

const isWithdrawn = (runId: string) =>
  owner().deletions.has(runId) || owner().runs.read(runId)?.visibility === 'private'

/** The feed less the user's own runs that are deleted or private, whatever the server knows yet. */
export const runsStillShared = ({ runs }: GroupDetail) => runs.filter(({ id }) => !isWithdrawn(id))

const pageOf = (group: GroupDetail): CachedGroup => ({
  value: { ...group, runs: runsStillShared(group) },
  fetchedAt: Date.now(),
})

/** Null for a group that is gone, or that the user is no longer in. */
async function fetchPage(id: string, cursor?: string): Promise<CachedGroup | null> {
  try {
    return pageOf(await getGroup(owner(), id, cursor))
  } catch (error) {
    const isGone = failedWith(error, 'not_found') || failedWith(error, 'invalid_request')
    if (isGone && !cursor) return null
    throw error
  }
}

const firstPage = (page: CachedGroup | null) => ({ pages: [page], pageParams: [undefined] })

/** Each page is the group with more of its feed. Only the first is stored. */
export const groupQuery = (id: string) =>
  infiniteQueryOptions({
    queryKey: ['group', owner().id, id],
    queryFn: ({ pageParam }) => fetchPage(id, pageParam),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page?.value.nextCursor,
    initialData() {
      const stored = readGroup(owner(), id)
      return stored && firstPage(stored)
    },
    initialDataUpdatedAt: 0,
  })

/** Reads the stored copy into the cache if it is not there yet, and fetches nothing. */
function pagesOf(id: string) {
  const { queryKey, initialData, initialDataUpdatedAt } = groupQuery(id)
  queryClient.getQueryCache().build(queryClient, { queryKey, initialData, initialDataUpdatedAt })
  return queryClient.getQueryData(queryKey)
}

export function setGroup(id: string, group: GroupDetail | null) {
  queryClient.setQueryData(groupQuery(id).queryKey, firstPage(group && pageOf(group)))
  updateListWith(id, group ?? undefined)
}

type Edit = (group: GroupDetail) => Partial<GroupDetail>

function editPages(id: string, edit: Edit) {
  const data = pagesOf(id)
  if (!data) return undefined
  const pages = data.pages.map(
    (page) => page && { ...page, value: { ...page.value, ...edit(page.value) } },
  )
  queryClient.setQueryData(groupQuery(id).queryKey, { ...data, pages })
  return pages[0]?.value
}

/** Applies what a reply said to every loaded page. "Last updated" stays as it was. */
export function editGroup(id: string, edit: Edit) {
  const group = editPages(id, edit)
  if (group) updateListWith(id, group)
}

/** Edits the copy of each group that `concerns`, opened since launch or not. The list stays. */
export function editGroupsWhere(concerns: (group: GroupDetail) => boolean, edit: Edit) {
  const list = queryClient.getQueryData(listQuery().queryKey) ?? readGroupList(owner())
  for (const { id } of list?.value ?? [])
    if (pagesOf(id)?.pages.some((page) => page && concerns(page.value))) editPages(id, edit)
}

function listEntryOf(group: GroupDetail): Group {
  const challenges = group.challenges.filter(
    (each) => isOpen(each) || isRecentlyCompleted(each, dayIn(Date.now(), each.timeZone)),
  )
  return groupSchema.parse({ ...group, challenges })
}

function updateListWith(id: string, group: GroupDetail | undefined) {
  queryClient.setQueryData(listQuery().queryKey, (list = readGroupList(owner())) => {
    if (!list && !group) return undefined
    const others = list?.value.filter((other) => other.id !== id) ?? []
    const value = group ? [...others, listEntryOf(group)] : others
    return { ...(list ?? { fetchedAt: Date.now(), isPartial: true }), value }
  })
}

/** Whatever changes a query, by a fetch or by an edit, reaches the storage from here. */
function storeChange(event: QueryCacheNotifyEvent) {
  if (event.type !== 'updated' || event.action.type !== 'success') return
  const [kind, ownerId, id] = event.query.queryKey
  if (ownerId !== owner().id) return
  const list = kind === 'groups' && queryClient.getQueryData(listQuery().queryKey)
  if (list) ifThereIsRoom(() => writeGroupList(owner(), list))
  if (kind !== 'group') return
  const page = queryClient.getQueryData(groupQuery(id).queryKey)?.pages[0]
  if (!event.action.manual) updateListWith(id, page?.value)
  if (page) ifThereIsRoom(() => writeGroup(owner(), page))
}

function forgetOtherOwners() {
  const isOthers = ([kind, ownerId]: QueryKey) =>
    (kind === 'groups' || kind === 'group') && ownerId !== owner().id
  queryClient.removeQueries({ predicate: ({ queryKey }) => isOthers(queryKey) })
}

/** Ties the cache to the owner's storage. Gives the ways to undo it. */
export function connectGroupsCache() {
  // The owner can also change while there are no screens.
  forgetOtherOwners()
  return [
    services.onOwnerChange(forgetOtherOwners),
    queryClient.getQueryCache().subscribe(storeChange),
  ]
}

/** Fetches the list, which Run summary may need offline, and any group that is open. */
export async function refreshGroups() {
  await Promise.all([
    queryClient.invalidateQueries({ queryKey: ['group'] }),
    queryClient.invalidateQueries({ queryKey: ['groups'] }),
    queryClient.prefetchQuery(listQuery()),
  ])
}
