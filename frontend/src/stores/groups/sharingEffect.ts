import { sharingEffect } from '@relaxed/core/groups/challenges'
import { useQuery } from '@tanstack/react-query'
import { useAccount } from '../account'
import { listQuery, queryClient } from './groupsCache'

export type SharingEffect = ReturnType<typeof sharingEffect> | 'unknown'

/** What sharing a run would do, by the latest list of groups. It fetches the list when it can. */
export function useSharingEffect(startedAt: string): SharingEffect {
  const signedIn = Boolean(useAccount())
  const { data: list } = useQuery({ ...listQuery(), enabled: signedIn }, queryClient)
  if (signedIn && (!list || list.isPartial)) return 'unknown'
  return sharingEffect(list?.value ?? [], Date.parse(startedAt))
}
