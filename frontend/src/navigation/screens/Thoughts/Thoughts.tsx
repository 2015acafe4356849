import { THOUGHTS } from '@relaxed/core/thoughts'
import { useTranslation } from 'react-i18next'
import { AppText } from '../../../components/AppText'
import { Page } from '../../../components/Page'
import { useOnboarding } from '../../../stores/profile'
import { ThoughtCard } from './ThoughtCard'

export function Thoughts() {
  const { t } = useTranslation()
  const { startingPoint } = useOnboarding()
  return (
    <Page>
      <AppText tone="muted">{t('thoughts.intro')}</AppText>
      <ThoughtCard name={`easingIn.${startingPoint ?? 'new'}`} />
      {THOUGHTS.map((name) => (
        <ThoughtCard key={name} name={name} />
      ))}
      {startingPoint !== 'returning' && <ThoughtCard name="easingIn.returning" />}
    </Page>
  )
}
