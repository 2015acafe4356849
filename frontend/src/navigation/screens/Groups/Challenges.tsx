import { useNavigation } from '@react-navigation/native'
import { isOpen } from '@relaxed/core/challenges'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { ActionButton } from '../../../components/ActionButton'
import { AppText } from '../../../components/AppText'
import { Section } from '../../../components/Section'
import { ChallengeCard } from './ChallengeCard'
import type { LoadedGroup } from './WithGroup'

const PAST_SHOWN_AT_FIRST = 2

export function Challenges({ group, isCreator }: Pick<LoadedGroup, 'group' | 'isCreator'>) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const [showsAll, setShowsAll] = useState(false)
  const { id, challenges } = group
  const past = challenges.filter((challenge) => !isOpen(challenge))
  const shown = [
    ...challenges.filter(isOpen),
    ...(showsAll ? past : past.slice(0, PAST_SHOWN_AT_FIRST)),
  ]
  return (
    <Section title={t('groups.challenge.heading')}>
      {!challenges.length && <AppText tone="muted">{t('groups.challenge.empty')}</AppText>}
      {shown.map((challenge) => (
        <ChallengeCard key={challenge.id} challenge={challenge} canEnd={isCreator} />
      ))}
      {shown.length < challenges.length && (
        <ActionButton
          kind="quiet"
          label={t('groups.challenge.earlier')}
          onPress={() => setShowsAll(true)}
        />
      )}
      {isCreator && (
        <ActionButton
          kind="second"
          label={t('groups.challenge.create')}
          onPress={() => navigation.navigate('CreateChallenge', { id })}
        />
      )}
    </Section>
  )
}
