import { useNavigation } from '@react-navigation/native'
import { challengesInView, isOpen } from '@relaxed/core/groups/challenges'
import type { Challenge, Group } from '@relaxed/core/schemas/group'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { ActionButton } from '../../../../components/Basics/ActionButton'
import { AppText } from '../../../../components/Basics/AppText'
import { Section } from '../../../../components/Layout/Section'
import { deleteChallenge, endChallenge } from '../../../../stores/groups/groupsActions'
import { useToday } from '../../../../stores/today'
import { ChallengeCard } from './ChallengeCard'
import { ChoiceSheet } from '../ChoiceSheet'

export function Challenges({ group, canChange }: { group: Group; canChange?: boolean }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const [showsAll, setShowsAll] = useState(false)
  const [chosen, setChosen] = useState<Challenge>()
  const { id, name, challenges } = group
  const inView = challengesInView(challenges, useToday())
  const earlier = challenges.filter((challenge) => !inView.includes(challenge))
  return (
    <Section title={t('groups.challenge.heading')}>
      {!challenges.length && <AppText tone="muted">{t('groups.challenge.empty')}</AppText>}
      {[...inView, ...(showsAll ? earlier : [])].map((challenge) => (
        <ChallengeCard
          key={challenge.id}
          challenge={challenge}
          groupName={name}
          onMore={canChange ? () => setChosen(challenge) : undefined}
        />
      ))}
      {!showsAll && earlier.length > 0 && (
        <ActionButton
          kind="quiet"
          label={t('groups.challenge.earlier')}
          onPress={() => setShowsAll(true)}
        />
      )}
      {canChange && (
        <ActionButton
          kind="second"
          label={t('groups.challenge.create')}
          onPress={() => navigation.navigate('CreateChallenge', { id })}
        />
      )}
      {chosen && (
        <ChoiceSheet
          title={chosen.title}
          onClose={() => setChosen(undefined)}
          choices={[
            isOpen(chosen) && {
              label: t('groups.challenge.end'),
              explanation: t('groups.challenge.endBody'),
              onChoose: () => endChallenge(id, chosen.id),
            },
            {
              label: t('groups.challenge.delete'),
              explanation: t('groups.challenge.deleteBody'),
              destructive: true,
              onChoose: () => deleteChallenge(id, chosen.id),
            },
          ]}
        />
      )}
    </Section>
  )
}
