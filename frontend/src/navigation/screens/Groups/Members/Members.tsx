import type { StaticScreenProps } from '@react-navigation/native'
import { useState } from 'react'
import { Card } from '../../../../components/Layout/Card'
import { Page } from '../../../../components/Layout/Page'
import { Row } from '../../../../components/Basics/Row'
import { useAccount } from '../../../../stores/account'
import { MemberSheet } from './MemberSheet'
import { useMemberMarks } from './useMemberMarks'
import { WithGroup, type LoadedGroup } from '../WithGroup'

function MemberList({ group, isCreator, freshness }: LoadedGroup) {
  const ownId = useAccount()?.id
  const marksOf = useMemberMarks(group)
  const [chosenId, setChosenId] = useState<string>()
  const chosen = group.members.find(({ userId }) => userId === chosenId)
  return (
    <Page>
      {freshness}
      <Card flush>
        {group.members.map(({ userId, displayName }) => (
          <Row
            key={userId}
            title={displayName}
            details={[marksOf(userId)]}
            onPress={userId === ownId ? undefined : () => setChosenId(userId)}
          />
        ))}
      </Card>
      {chosen && (
        <MemberSheet
          group={group}
          member={chosen}
          canRemove={isCreator}
          onClose={() => setChosenId(undefined)}
        />
      )}
    </Page>
  )
}

export function Members({ route }: StaticScreenProps<{ id: string }>) {
  return <WithGroup id={route.params.id}>{(loaded) => <MemberList {...loaded} />}</WithGroup>
}
