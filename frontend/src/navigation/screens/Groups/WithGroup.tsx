import type { Group, GroupDetail } from '@relaxed/core/schemas/group'
import type { ReactNode } from 'react'
import { Page } from '../../../components/Layout/Page'
import { useAccount } from '../../../stores/account'
import { useGroup, useKnownGroups } from '../../../stores/groups/groups'
import { Freshness } from './Freshness'
import { GroupGone } from './GroupGone'

export interface LoadedGroup {
  group: GroupDetail
  isCreator: boolean
  feed: Pick<ReturnType<typeof useGroup>, 'runs' | 'hasOlderRuns' | 'loadOlderRuns'>
  freshness: ReactNode
}

interface Props {
  id: string
  undated?: boolean
  /** What to show from the list of groups, until the group itself has been loaded. */
  meanwhile?(listed: Group, freshness: ReactNode): ReactNode
  children(loaded: LoadedGroup): ReactNode
}

/** Shows a group's screen once there is a copy of it, or says why there is none. */
export function WithGroup({ id, undated, meanwhile, children }: Props) {
  const userId = useAccount()?.id
  const query = useGroup(id)
  const list = useKnownGroups()
  const { cached } = query
  const listed = meanwhile && list?.value.find((group) => group.id === id)
  const fetchedAt = (cached ?? (listed && list))?.fetchedAt
  const freshness = <Freshness fetchedAt={fetchedAt} undated={undated} query={query} />
  if (cached === null) return <GroupGone />
  if (!cached) return listed ? meanwhile(listed, freshness) : <Page>{freshness}</Page>
  const group = cached.value
  return children({ group, isCreator: group.creatorId === userId, feed: query, freshness })
}
