import { useNavigation, type StaticScreenProps } from '@react-navigation/native'
import { useCallback } from 'react'
import { useTranslation } from 'react-i18next'
import { ActionButton } from '../../../components/ActionButton'
import { AppText } from '../../../components/AppText'
import { ConfirmButton } from '../../../components/ConfirmButton'
import { Page } from '../../../components/Page'
import { Section } from '../../../components/Section'
import { deleteGroup, removeMember } from '../../../services/groupService'
import { forgetGroup, refreshGroup, useGroup } from '../../../stores/groups'
import { useAccount } from '../../../stores/session'
import { NotFound } from '../NotFound'
import { ChallengeCard } from './ChallengeCard'
import { Feed } from './Feed'
import { Freshness } from './Freshness'
import { Invite } from './Invite'
import { Members } from './Members'
import { useRefresh } from './useRefresh'

export function GroupDetail({ route }: StaticScreenProps<{ id: string }>) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { id } = route.params
  const userId = useAccount()?.id ?? ''
  const cached = useGroup(id)
  const fetching = useRefresh(useCallback(() => refreshGroup(id), [id]))
  const freshness = <Freshness fetchedAt={cached?.fetchedAt} {...fetching} />
  if (cached === null) return <NotFound body={t('groups.detail.gone')} />
  if (!cached) return <Page>{freshness}</Page>

  const group = cached.value
  const isCreator = group.creatorId === userId
  const exit = isCreator ? 'delete' : 'leave'
  async function leaveOrDelete() {
    await (isCreator ? deleteGroup(id) : removeMember(id, userId))
    navigation.goBack()
    forgetGroup(id)
  }

  return (
    <Page>
      <AppText variant="title" heading={2}>
        {group.name}
      </AppText>
      {freshness}
      <Section title={t('groups.challenge.heading')}>
        {!group.challenges.length && <AppText tone="muted">{t('groups.challenge.empty')}</AppText>}
        {group.challenges.map((challenge) => (
          <ChallengeCard key={challenge.id} challenge={challenge} canEnd={isCreator} />
        ))}
        {isCreator && (
          <ActionButton
            kind="second"
            label={t('groups.challenge.create')}
            onPress={() => navigation.navigate('CreateChallenge', { id })}
          />
        )}
      </Section>
      <Members group={group} canRemove={isCreator} />
      {group.inviteCode && <Invite group={group} code={group.inviteCode} />}
      <Feed group={cached} />
      <ConfirmButton
        label={t(`groups.${exit}.action`)}
        body={t(`groups.${exit}.body`)}
        onConfirm={leaveOrDelete}
      />
    </Page>
  )
}
