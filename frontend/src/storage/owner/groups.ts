import { groupDetailSchema, groupListSchema } from '@relaxed/core/schemas/group'
import { z } from 'zod'
import type { OwnerStorage } from './ownerData'

const LIST_KEY = 'groups'
const GROUP_PREFIX = 'group:'

const cachedListSchema = z.object({
  value: groupListSchema,
  fetchedAt: z.number(),
  /** It holds only what was created, joined or opened here, since no list has arrived yet. */
  isPartial: z.boolean().optional(),
})
export type CachedList = z.infer<typeof cachedListSchema>

const cachedGroupSchema = z.object({ value: groupDetailSchema, fetchedAt: z.number() })
export type CachedGroup = z.infer<typeof cachedGroupSchema>

export const readGroupList = ({ storage }: OwnerStorage) =>
  storage().read(LIST_KEY, cachedListSchema)

export const readGroup = ({ storage }: OwnerStorage, id: string) =>
  storage().read(GROUP_PREFIX + id, cachedGroupSchema)

export const writeGroup = ({ storage }: OwnerStorage, group: CachedGroup) =>
  storage().write(GROUP_PREFIX + group.value.id, group)

function keepOnlyGroups({ storage }: OwnerStorage, ids: string[]) {
  storage()
    .keys(GROUP_PREFIX)
    .filter((key) => !ids.includes(key.slice(GROUP_PREFIX.length)))
    .forEach(storage().remove)
}

/** Also forgets every group that is not in the list. */
export function writeGroupList(owner: OwnerStorage, list: CachedList) {
  keepOnlyGroups(
    owner,
    list.value.map(({ id }) => id),
  )
  owner.storage().write(LIST_KEY, list)
}

export function clearGroupCache(owner: OwnerStorage) {
  keepOnlyGroups(owner, [])
  owner.storage().remove(LIST_KEY)
}
