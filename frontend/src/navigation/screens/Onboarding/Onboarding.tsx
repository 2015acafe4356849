import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { ActionButton } from '../../../components/Basics/ActionButton'
import { ProfileForm } from '../../../components/Form/ProfileForm'
import { Notice } from '../../../components/Messages/Notice'
import { PermissionList } from '../../../components/Permissions/PermissionList'
import { Section } from '../../../components/Layout/Section'
import {
  changesTo,
  profileTextOf,
  saveProfileText,
  useOnboarding,
  useProfile,
} from '../../../stores/profile'
import { backToWelcome } from '../../../stores/account'
import { toastIfNotStored } from '../../../stores/toastIfNotStored'
import { useLargeText } from '../../../theme'
import { FiguresChoice } from '../Cues/FiguresChoice'
import { FirstOutingStep } from './FirstOutingStep'
import { chooseStartingPoint, saveProgress } from './saveProgress'
import { StartingPoints } from './StartingPoints'
import { StepFrame } from './StepFrame'

/** Someone who only taps Continue is taken for a beginner. */
function StartingPointStep() {
  const { t } = useTranslation()
  const { startingPoint } = useOnboarding()
  // With large text a fixed button would be in view long before the choices that it skips.
  const largeText = useLargeText()
  const skip = (
    <ActionButton
      kind="second"
      label={t('common.continue')}
      onPress={() => chooseStartingPoint(startingPoint ?? 'new', startingPoint)}
    />
  )
  return (
    <StepFrame
      step={1}
      title={t('onboarding.startingPoint.title')}
      body={t('onboarding.startingPoint.body')}
      onBack={backToWelcome}
      footer={!largeText && skip}
    >
      <StartingPoints />
      {largeText && skip}
    </StepFrame>
  )
}

function AboutStep() {
  const { t } = useTranslation()
  const [onboarding, profile] = [useOnboarding(), useProfile()]
  const [shown] = useState(() => profileTextOf(profile))
  const [initial] = useState({ ...shown, ...onboarding.typed })
  return (
    <StepFrame
      step={3}
      title={t('onboarding.about.title')}
      body={t('onboarding.about.body')}
      onBack={() =>
        saveProgress({ step: onboarding.startingPoint ? 'firstOuting' : 'startingPoint' })
      }
    >
      <ProfileForm
        initial={initial}
        submitLabel={t('common.continue')}
        onType={(typed) => saveProgress({ typed: changesTo(shown, typed) })}
        onSubmit={toastIfNotStored((typed) => {
          saveProfileText(typed, shown)
          saveProgress({ step: 'ready', typed: null })
        })}
      >
        <FiguresChoice />
      </ProfileForm>
    </StepFrame>
  )
}

function ReadyStep({ alone }: { alone: boolean }) {
  const { t } = useTranslation()
  return (
    <StepFrame
      {...(!alone && { step: 4, onBack: () => saveProgress({ step: 'about' }) })}
      title={t('onboarding.ready.title')}
      body={t('onboarding.ready.promise')}
      footer={
        <ActionButton label={t('common.continue')} onPress={() => saveProgress({ step: 'done' })} />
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
