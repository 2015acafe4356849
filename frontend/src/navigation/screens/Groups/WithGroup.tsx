import type { GroupDetail } from '@relaxed/core/schemas/group'
import type { ReactNode } from 'react'
import { Page } from '../../../components/Page'
import { useAccount } from '../../../stores/account'
import { useGroup } from '../../../stores/groups'
import { Freshness } from './Freshness'
import { GroupGone } from './GroupGone'

export interface LoadedGroup {
  group: GroupDetail
  isCreator: boolean
  feed: Pick<ReturnType<typeof useGroup>, 'runs' | 'hasOlderRuns' | 'loadOlderRuns'>
  freshness: ReactNode
}

/** Shows a group's screen once there is a copy of it, or says why there is none. */
export function WithGroup({
  id,
  children,
}: {
  id: string
  children(loaded: LoadedGroup): ReactNode
}) {
  const userId = useAccount()?.id
  const query = useGroup(id)
  const { cached } = query
  const freshness = <Freshness fetchedAt={cached?.fetchedAt} query={query} />
  if (cached === null) return <GroupGone />
  if (!cached) return <Page>{freshness}</Page>
  const group = cached.value
  return children({ group, isCreator: group.creatorId === userId, feed: query, freshness })
}
