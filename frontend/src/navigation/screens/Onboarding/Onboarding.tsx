import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { ActionButton } from '../../../components/ActionButton'
import { ProfileForm } from '../../../components/Form/ProfileForm'
import { Notice } from '../../../components/Notice'
import { PermissionList } from '../../../components/PermissionList'
import { Section } from '../../../components/Section'
import {
  profileTextOf,
  saveProfileText,
  updateOnboarding,
  useOnboarding,
  useProfile,
} from '../../../stores/profile'
import { backToWelcome } from '../../../stores/session'
import { FirstOutingStep } from './FirstOutingStep'
import { StartingPoints } from './StartingPoints'
import { StepFrame } from './StepFrame'

function StartingPointStep() {
  const { t } = useTranslation()
  const { startingPoint } = useOnboarding()
  return (
    <StepFrame
      step={1}
      title={t('onboarding.startingPoint.title')}
      body={t('onboarding.startingPoint.body')}
      onBack={backToWelcome}
      footer={
        <ActionButton
          kind="second"
          label={t('common.continue')}
          onPress={() => updateOnboarding({ step: startingPoint ? 'firstOuting' : 'about' })}
        />
      }
    >
      <StartingPoints />
    </StepFrame>
  )
}

function AboutStep() {
  const { t } = useTranslation()
  const [onboarding, profile] = [useOnboarding(), useProfile()]
  const [initial] = useState(() => onboarding.typed ?? profileTextOf(profile))
  return (
    <StepFrame
      step={2}
      title={t('onboarding.about.title')}
      body={t('onboarding.about.body')}
      onBack={() =>
        updateOnboarding({ step: onboarding.startingPoint ? 'firstOuting' : 'startingPoint' })
      }
    >
      <ProfileForm
        initial={initial}
        submitLabel={t('common.continue')}
        onType={(typed) => updateOnboarding({ typed })}
        onSubmit={(typed) => {
          saveProfileText(typed)
          updateOnboarding({ step: 'ready', typed: null })
        }}
      />
    </StepFrame>
  )
}

function ReadyStep({ alone }: { alone: boolean }) {
  const { t } = useTranslation()
  return (
    <StepFrame
      {...(!alone && { step: 3, onBack: () => updateOnboarding({ step: 'about' }) })}
      title={t('onboarding.ready.title')}
      body={t('onboarding.ready.promise')}
      footer={
        <ActionButton
          label={t('common.continue')}
          onPress={() => updateOnboarding({ step: 'done' })}
        />
      }
    >
      <Notice icon="battery-half-outline" text={t('onboarding.ready.battery')} />
      <Section title={t('onboarding.ready.optional')}>
        <PermissionList />
      </Section>
    </StepFrame>
  )
}

/** The step is stored with the answers, so a restart comes back to it. */
export function Onboarding() {
  const { step } = useOnboarding()
  if (step === 'startingPoint') return <StartingPointStep />
  if (step === 'firstOuting') return <FirstOutingStep />
  return step === 'about' ? <AboutStep /> : <ReadyStep alone={step === 'permissionsOnly'} />
}
