import { groupDetailSchema, groupListSchema, type GroupDetail } from '@relaxed/core/schemas/group'
import { z } from 'zod'
import { ownerStorage, createOwnerValue } from './owner'

const GROUP_PREFIX = 'group:'

export interface Cached<T> {
  value: T
  fetchedAt: number
}

const cached = <T extends z.ZodType>(value: T) => z.object({ value, fetchedAt: z.number() })

export const storedGroupList = createOwnerValue(
  'groups',
  cached(groupListSchema).nullable(),
  () => null,
)

export const readGroup = (id: string) =>
  ownerStorage().read(GROUP_PREFIX + id, cached(groupDetailSchema))

export const writeGroup = (group: Cached<GroupDetail>) =>
  ownerStorage().write(GROUP_PREFIX + group.value.id, group)

/** Forgets every group that the user is no longer in. */
export function keepOnlyGroups(ids: string[]) {
  const storage = ownerStorage()
  storage
    .keys(GROUP_PREFIX)
    .filter((key) => !ids.includes(key.slice(GROUP_PREFIX.length)))
    .forEach(storage.remove)
}
