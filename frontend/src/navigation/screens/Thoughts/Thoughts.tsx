import { useTranslation } from 'react-i18next'
import { AppText } from '../../../components/Basics/AppText'
import { Page } from '../../../components/Layout/Page'
import { useOnboarding } from '../../../stores/profile'
import { useSuitableThoughts } from '../../../stores/thoughts'
import { ThoughtCard } from './ThoughtCard'

export function Thoughts() {
  const { t } = useTranslation()
  const { startingPoint } = useOnboarding()
  const thoughts = useSuitableThoughts()
  return (
    <Page>
      <AppText tone="muted">{t('thoughts.intro')}</AppText>
      <ThoughtCard name={`easingIn.${startingPoint ?? 'new'}`} />
      {thoughts.map((name) => (
        <ThoughtCard key={name} name={name} />
      ))}
      {startingPoint !== 'returning' && <ThoughtCard name="easingIn.returning" />}
    </Page>
  )
}
