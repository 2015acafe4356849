import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { ActionButton } from '../../../components/Basics/ActionButton'
import { Card } from '../../../components/Layout/Card'
import { Message } from '../../../components/Messages/Message'
import { Page } from '../../../components/Layout/Page'
import { useGroupList } from '../../../stores/groups/groups'
import { useAccount } from '../../../stores/account'
import { useInvitation } from '../../../stores/groups/invitations'
import { Freshness } from './Freshness'
import { GroupRow } from './GroupRow'
import { NeedsAccount } from './NeedsAccount'

function OwnGroups() {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const query = useGroupList()
  const groups = query.data && [...query.data.value].sort((a, b) => a.name.localeCompare(b.name))
  return (
    <Page>
      <Freshness fetchedAt={query.data?.fetchedAt} undated={!groups?.length} query={query} />
      {groups?.length === 0 && (
        <Message picture="noGroups" title={t('groups.empty')} body={t('groups.emptyHint')} />
      )}
      {Boolean(groups?.length) && (
        <Card flush>
          {groups?.map((group) => (
            <GroupRow key={group.id} group={group} />
          ))}
        </Card>
      )}
      <ActionButton
        label={t('groups.create.title')}
        onPress={() => navigation.navigate('CreateGroup')}
      />
      <ActionButton
        kind="second"
        label={t('groups.join.title')}
        onPress={() => navigation.navigate('JoinGroup')}
      />
    </Page>
  )
}

export function GroupList() {
  const code = useInvitation()
  return useAccount() ? <OwnGroups /> : <NeedsAccount code={code} canForget />
}
