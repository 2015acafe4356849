import { groupDetailSchema, groupListSchema } from '@relaxed/core/schemas/group'
import { z } from 'zod'
import { ownerStorage } from './owner'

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

export const readGroupList = () => ownerStorage().read(LIST_KEY, cachedListSchema)

export const readGroup = (id: string) => ownerStorage().read(GROUP_PREFIX + id, cachedGroupSchema)

export const writeGroup = (group: CachedGroup) =>
  ownerStorage().write(GROUP_PREFIX + group.value.id, group)

function keepOnlyGroups(ids: string[]) {
  const storage = ownerStorage()
  storage
    .keys(GROUP_PREFIX)
    .filter((key) => !ids.includes(key.slice(GROUP_PREFIX.length)))
    .forEach(storage.remove)
}

/** Also forgets every group that is not in the list. */
export function writeGroupList(list: CachedList) {
  keepOnlyGroups(list.value.map(({ id }) => id))
  ownerStorage().write(LIST_KEY, list)
}

export function clearGroupCache() {
  keepOnlyGroups([])
  ownerStorage().remove(LIST_KEY)
}
