import { isOpen } from '@relaxed/core/challenges'
import { groupSchema, type Group, type GroupDetail } from '@relaxed/core/schemas/group'
import { infiniteQueryOptions, QueryClient, queryOptions } from '@tanstack/react-query'
import { failedWith } from '../services/client'
import { getGroup, getGroups } from '../services/groupService'
import {
  readGroup,
  readGroupList,
  writeGroup,
  writeGroupList,
  type CachedGroup,
  type CachedList,
} from '../storage/groups'
import { currentOwner, onOwnerChange } from '../storage/owner'

// A failure shows at once, beside the last copy, and loaded pages last as long as the app.
export const queryClient = new QueryClient({
  defaultOptions: { queries: { networkMode: 'always', retry: false, gcTime: Infinity } },
})
onOwnerChange(() => queryClient.clear())

// Keys hold the owner, so that a screen which outlasts a sign-in moves to the new owner's copy.
export const listQuery = () =>
  queryOptions({
    queryKey: ['groups', currentOwner()],
    queryFn: async (): Promise<CachedList> => ({ value: await getGroups(), fetchedAt: Date.now() }),
    initialData: readGroupList,
    initialDataUpdatedAt: 0,
  })

/** Null for a group that is gone, or that the user is no longer in. */
async function fetchPage(id: string, cursor?: string): Promise<CachedGroup | null> {
  try {
    return { value: await getGroup(id, cursor), fetchedAt: Date.now() }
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
    queryKey: ['group', currentOwner(), id],
    queryFn: ({ pageParam }) => fetchPage(id, pageParam),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page?.value.nextCursor,
    initialData() {
      const stored = readGroup(id)
      return stored && firstPage(stored)
    },
    initialDataUpdatedAt: 0,
  })

export function setGroup(id: string, group: GroupDetail | null) {
  const page = group && { value: group, fetchedAt: Date.now() }
  queryClient.setQueryData(groupQuery(id).queryKey, firstPage(page))
}

/** Applies what a reply said to every loaded page. "Last updated" stays as it was. */
export function editGroup(id: string, edit: (group: GroupDetail) => Partial<GroupDetail>) {
  const edited = (page: CachedGroup | null) =>
    page && { ...page, value: { ...page.value, ...edit(page.value) } }
  queryClient.setQueryData(
    groupQuery(id).queryKey,
    (data) => data && { ...data, pages: data.pages.map(edited) },
  )
}

const listEntryOf = (group: GroupDetail): Group =>
  groupSchema.parse({ ...group, challenges: group.challenges.filter(isOpen) })

function updateListWith(id: string, group: GroupDetail | undefined) {
  queryClient.setQueryData(listQuery().queryKey, (list = readGroupList()) => {
    if (!list && !group) return undefined
    const others = list?.value.filter((other) => other.id !== id) ?? []
    const value = group ? [...others, listEntryOf(group)] : others
    return { ...(list ?? { fetchedAt: Date.now(), isPartial: true }), value }
  })
}

function storeIfThereIsRoom(write: () => void) {
  try {
    write()
  } catch {
    // On a full phone the screens still have the reply, and the older copy keeps its own date.
  }
}

// Whatever changes a query, by a fetch or by an edit, reaches the list and the storage from here.
queryClient.getQueryCache().subscribe((event) => {
  if (event.type !== 'updated' || event.action.type !== 'success') return
  const [kind, owner, id] = event.query.queryKey
  if (owner !== currentOwner()) return
  const list = kind === 'groups' && queryClient.getQueryData(listQuery().queryKey)
  if (list) storeIfThereIsRoom(() => writeGroupList(list))
  if (kind !== 'group') return
  const page = queryClient.getQueryData(groupQuery(id).queryKey)?.pages[0]
  updateListWith(id, page?.value)
  if (page) storeIfThereIsRoom(() => writeGroup(page))
})

/** Fetches the list, which Run summary may need offline, and any group that is open. */
export async function refreshGroups() {
  await Promise.all([
    queryClient.invalidateQueries({ queryKey: ['group'] }),
    queryClient.invalidateQueries({ queryKey: ['groups'] }),
    queryClient.prefetchQuery(listQuery()),
  ])
}
