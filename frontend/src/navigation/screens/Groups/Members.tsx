import type { StaticScreenProps } from '@react-navigation/native'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Card } from '../../../components/Card'
import { ConfirmButton } from '../../../components/ConfirmButton'
import { Page } from '../../../components/Page'
import { Row } from '../../../components/Row'
import { useAccount } from '../../../stores/account'
import { deleteGroup, leaveGroup } from '../../../stores/groupsActions'
import { MemberSheet } from './MemberSheet'
import { useGroupNavigation } from './useGroupNavigation'
import { useMemberMarks } from './useMemberMarks'
import { WithGroup, type LoadedGroup } from './WithGroup'

function MemberList({ group, isCreator, freshness }: LoadedGroup) {
  const { t } = useTranslation()
  const { backToList } = useGroupNavigation()
  const ownId = useAccount()?.id
  const marksOf = useMemberMarks(group)
  const [chosenId, setChosenId] = useState<string>()
  const chosen = group.members.find(({ userId }) => userId === chosenId)
  const exit = isCreator ? 'delete' : 'leave'
  const exitButton = (
    <ConfirmButton
      label={t(`groups.${exit}.action`)}
      body={t(`groups.${exit}.body`)}
      onConfirm={() => (isCreator ? deleteGroup : leaveGroup)(group.id).then(backToList)}
    />
  )
  return (
    <Page footer={exitButton}>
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
