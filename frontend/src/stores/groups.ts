import type { GroupDetail } from '@relaxed/core/schemas/group'
import { create } from 'zustand'
import { failedWith } from '../services/client'
import { getGroup, getGroups } from '../services/groupService'
import { storedPendingInvite } from '../storage/device'
import {
  storedGroupList,
  keepOnlyGroups,
  readGroup,
  writeGroup,
  type Cached,
} from '../storage/groups'
import { onOwnerChange } from '../storage/owner'
import { useStoredValue } from './useStoredValue'

export const useGroupList = () => useStoredValue(storedGroupList)
export const usePendingInvite = () => useStoredValue(storedPendingInvite)
export const setPendingInvite = storedPendingInvite.write

/** Null for a group that is gone, or that the user is no longer in. */
const useGroupDetails = create<Record<string, Cached<GroupDetail> | null | undefined>>(() => ({}))
onOwnerChange(() => useGroupDetails.setState({}, true))

export const useGroup = (id: string) => useGroupDetails((groups) => groups[id])

export async function refreshGroups() {
  const groups = await getGroups()
  keepOnlyGroups(groups.map(({ id }) => id))
  storedGroupList.write({ value: groups, fetchedAt: Date.now() })
}

export function forgetGroup(id: string) {
  useGroupDetails.setState({ [id]: null })
  storedGroupList.update(
    (list) => list && { ...list, value: list.value.filter((group) => group.id !== id) },
  )
  keepOnlyGroups(storedGroupList.read()?.value.map((group) => group.id) ?? [])
}

/** Shows the cached copy at once, and then the server's. */
export async function refreshGroup(id: string) {
  useGroupDetails.setState((groups) => ({ [id]: groups[id] ?? readGroup(id) }))
  try {
    const group = { value: await getGroup(id), fetchedAt: Date.now() }
    useGroupDetails.setState({ [id]: group })
    writeGroup(group)
  } catch (error) {
    if (!failedWith(error, 'not_found') && !failedWith(error, 'invalid_request')) throw error
    forgetGroup(id)
  }
}

export async function loadOlderRuns({ value, fetchedAt }: Cached<GroupDetail>) {
  try {
    const { runs, nextCursor } = await getGroup(value.id, value.nextCursor ?? undefined)
    useGroupDetails.setState({
      [value.id]: { value: { ...value, runs: [...value.runs, ...runs], nextCursor }, fetchedAt },
    })
  } catch (error) {
    // The run that the page ended on has been withdrawn, so start from the top.
    if (!failedWith(error, 'not_found')) throw error
    await refreshGroup(value.id)
  }
}
