import { useTranslation } from 'react-i18next'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import { ActionButton } from '../../../components/Basics/ActionButton'
import { AppText } from '../../../components/Basics/AppText'
import { Card } from '../../../components/Layout/Card'
import { FirstOuting } from '../../../components/Illustrations/FirstOuting'
import { useOnboarding } from '../../../stores/profile'
import { useLargeText } from '../../../theme'
import { CuesChoice } from './CuesChoice'
import { saveProgress } from './saveProgress'
import { StepFrame } from './StepFrame'

/** Below this, the picture and its steps would push the choices out of view. */
const ROOMY_HEIGHT = 800

/** What a first outing can be like, shown before anything is asked of the runner. */
export function FirstOutingStep() {
  const { t } = useTranslation()
  const startingPoint = useOnboarding().startingPoint ?? 'new'
  const steps = t(`onboarding.firstOuting.${startingPoint}.steps`, { returnObjects: true })
  // Cues come already chosen, so Continue must not be reached without seeing them.
  const isRoomy = useWindowDimensions().height >= ROOMY_HEIGHT
  const largeText = useLargeText()
  const choices = <CuesChoice startingPoint={startingPoint} />
  const next = (
    <ActionButton label={t('common.continue')} onPress={() => saveProgress({ step: 'about' })} />
  )
  return (
    <StepFrame
      step={2}
      title={t(`onboarding.firstOuting.${startingPoint}.title`)}
      body={t(`onboarding.firstOuting.${startingPoint}.body`)}
      onBack={() => saveProgress({ step: 'startingPoint' })}
      footer={!largeText && next}
    >
      {!isRoomy && choices}
      <Card flush>
        <FirstOuting startingPoint={startingPoint} />
        <View role="list" style={styles.steps}>
          {steps.map((step, i) => (
            <View key={step} role="listitem" style={styles.step}>
              <AppText variant="strong" tone="green">
                {i + 1}
              </AppText>
              <AppText style={styles.words}>{step}</AppText>
            </View>
          ))}
        </View>
      </Card>
      {isRoomy && choices}
      {largeText && next}
    </StepFrame>
  )
}

const styles = StyleSheet.create({
  steps: { paddingHorizontal: 16, paddingVertical: 12, gap: 4 },
  step: { flexDirection: 'row', alignItems: 'baseline', gap: 10 },
  words: { flex: 1 },
})
