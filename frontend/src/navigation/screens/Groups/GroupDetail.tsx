import { useNavigation, type StaticScreenProps } from '@react-navigation/native'
import type { Group } from '@relaxed/core/schemas/group'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { AppText } from '../../../components/Basics/AppText'
import { Card } from '../../../components/Layout/Card'
import { Icon } from '../../../components/Basics/Icon'
import { IconButton } from '../../../components/Basics/IconButton'
import { Page } from '../../../components/Layout/Page'
import { Row } from '../../../components/Basics/Row'
import { ROW } from '../../../theme'
import { Challenges } from './Challenges/Challenges'
import { Feed } from './Feed/Feed'
import { WithGroup, type LoadedGroup } from './WithGroup'

const NAMES_SHOWN = 8

function MembersAndFeed({ group, isCreator, feed }: LoadedGroup) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { id, members } = group
  const names = members
    .slice(0, NAMES_SHOWN)
    .map(({ displayName }) => displayName)
    .join(', ')
  const more = members.length - NAMES_SHOWN
  return (
    <>
      <Card flush>
        <Row
          leading={<Icon name="people-outline" />}
          title={t('groups.memberCount', { count: members.length })}
          details={[more > 0 ? t('groups.members.andMore', { names, more }) : names]}
          onPress={() => navigation.navigate('Members', { id })}
        />
        {isCreator && (
          <Row
            leading={<Icon name="person-add-outline" />}
            title={t('groups.invite.title')}
            onPress={() => navigation.navigate('Invite', { id })}
          />
        )}
      </Card>
      <Feed group={group} isCreator={isCreator} {...feed} />
    </>
  )
}

interface Props {
  group: Group
  freshness: ReactNode
  /** Missing while only the list of groups knows this one. */
  loaded?: LoadedGroup
}

function GroupPage({ group, freshness, loaded }: Props) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  return (
    <Page>
      <View style={styles.top}>
        <AppText variant="title" heading={2} style={styles.name}>
          {group.name}
        </AppText>
        {loaded && (
          <IconButton
            icon="settings-outline"
            label={t('groups.settings.title')}
            onPress={() => navigation.navigate('GroupSettings', { id: group.id })}
          />
        )}
      </View>
      {freshness}
      {(loaded || group.challenges.length > 0) && (
        <Challenges group={group} canChange={loaded?.isCreator} />
      )}
      {loaded ? (
        <MembersAndFeed {...loaded} />
      ) : (
        <AppText tone="muted">{t('groups.detail.restToCome')}</AppText>
      )}
    </Page>
  )
}

export function GroupDetail({ route }: StaticScreenProps<{ id: string }>) {
  return (
    <WithGroup
      id={route.params.id}
      meanwhile={(group, freshness) => <GroupPage group={group} freshness={freshness} />}
    >
      {(loaded) => <GroupPage group={loaded.group} freshness={loaded.freshness} loaded={loaded} />}
    </WithGroup>
  )
}

const styles = StyleSheet.create({
  top: { ...ROW, minHeight: 48, marginVertical: -8 },
  name: { flex: 1 },
})
