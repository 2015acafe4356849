import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { ActionButton } from '../../../components/ActionButton'
import { Card } from '../../../components/Card'
import { Message } from '../../../components/Message'
import { Page } from '../../../components/Page'
import { Row } from '../../../components/Row'
import { refreshGroups, useGroupList } from '../../../stores/groups'
import { useAccount } from '../../../stores/session'
import { Freshness } from './Freshness'
import { NeedsAccount } from './NeedsAccount'
import { useRefresh } from './useRefresh'

function OwnGroups() {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const list = useGroupList()
  const fetching = useRefresh(refreshGroups)
  return (
    <Page>
      <Freshness fetchedAt={list?.fetchedAt} {...fetching} />
      {list?.value.length === 0 && (
        <Message title={t('groups.empty')} body={t('groups.emptyHint')} />
      )}
      {Boolean(list?.value.length) && (
        <Card flush>
          {list?.value.map(({ id, name, memberCount }) => (
            <Row
              key={id}
              title={name}
              details={[t('groups.memberCount', { count: memberCount })]}
              onPress={() => navigation.navigate('GroupDetail', { id })}
            />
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
  return useAccount() ? <OwnGroups /> : <NeedsAccount />
}
