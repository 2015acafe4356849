import { useNavigation, type StaticScreenProps } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { AppText } from '../../../components/AppText'
import { Card } from '../../../components/Card'
import { Icon } from '../../../components/Icon'
import { Page } from '../../../components/Page'
import { Row } from '../../../components/Row'
import { Challenges } from './Challenges'
import { Feed } from './Feed'
import { MemberNames } from './MemberNames'
import { WithGroup, type LoadedGroup } from './WithGroup'

function Overview({ group, isCreator, feed, freshness }: LoadedGroup) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { id } = group
  return (
    <Page>
      <AppText variant="title" heading={2}>
        {group.name}
      </AppText>
      {freshness}
      <Card flush>
        {isCreator && (
          <Row
            leading={<Icon name="person-add-outline" tone="green" />}
            title={t('groups.invite.title')}
            onPress={() => navigation.navigate('Invite', { id })}
          />
        )}
        <Row
          leading={<Icon name="people-outline" tone="green" />}
          title={t('groups.members.manage')}
          details={[t(isCreator ? 'groups.members.creatorCan' : 'groups.members.memberCan')]}
          onPress={() => navigation.navigate('Members', { id })}
        />
      </Card>
      <Challenges group={group} isCreator={isCreator} />
      <MemberNames group={group} />
      <Feed group={group} {...feed} />
    </Page>
  )
}

export function GroupDetail({ route }: StaticScreenProps<{ id: string }>) {
  return <WithGroup id={route.params.id}>{(loaded) => <Overview {...loaded} />}</WithGroup>
}
