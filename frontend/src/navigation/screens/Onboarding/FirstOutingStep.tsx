import { lengthsOf, type Rhythm } from '@relaxed/core/cues/settings'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { ActionButton } from '../../../components/ActionButton'
import { AppText } from '../../../components/AppText'
import { Card } from '../../../components/Card'
import { Choice } from '../../../components/Form/Choice'
import { FirstOuting } from '../../../components/Illustrations/FirstOuting'
import type { StartingPoint } from '../../../storage/onboarding'
import { updateCueSettings, useCueSettings } from '../../../stores/cues'
import { useOnboarding } from '../../../stores/profile'
import { FiguresChoice } from '../Cues/FiguresChoice'
import { HearCueButton } from '../Cues/HearCueButton'
import { describeTurns } from '../Cues/words'
import { saveProgress } from './saveProgress'
import { StepFrame } from './StepFrame'

const SUGGESTED_RHYTHMS = {
  new: 'mostlyWalking',
  returning: 'mostlyWalking',
  calmer: 'mostlyJogging',
} satisfies Record<StartingPoint, Rhythm>

function CuesChoice({ startingPoint }: { startingPoint: StartingPoint }) {
  const { t } = useTranslation()
  const settings = useCueSettings()
  const offered = settings.rhythm === 'none' ? SUGGESTED_RHYTHMS[startingPoint] : settings.rhythm
  const lengths = lengthsOf({ ...settings, rhythm: offered })
  return (
    <View style={styles.cues}>
      <Choice
        label={t('cues.title')}
        options={[offered, 'none'] as const}
        labelOf={(rhythm) =>
          t(rhythm === 'none' ? 'cues.rhythm.none' : 'onboarding.firstOuting.withCues')
        }
        value={settings.rhythm}
        onChange={(rhythm) => updateCueSettings({ rhythm })}
      />
      <AppText variant="small" tone="muted">
        {t('onboarding.firstOuting.cuesHint', {
          turns: lengths && describeTurns(lengths).toLowerCase(),
        })}
      </AppText>
      <HearCueButton kind="quiet" />
    </View>
  )
}

/** What a first outing can be like, shown before anything is asked of the runner. */
export function FirstOutingStep() {
  const { t } = useTranslation()
  const startingPoint = useOnboarding().startingPoint ?? 'new'
  const steps = t(`onboarding.firstOuting.${startingPoint}.steps`, { returnObjects: true })
  return (
    <StepFrame
      step={1}
      title={t(`onboarding.firstOuting.${startingPoint}.title`)}
      onBack={() => saveProgress({ step: 'startingPoint' })}
      footer={
        <ActionButton
          label={t('common.continue')}
          onPress={() => saveProgress({ step: 'about' })}
        />
      }
    >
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
      <Card style={styles.choices}>
        <CuesChoice startingPoint={startingPoint} />
        <FiguresChoice />
      </Card>
    </StepFrame>
  )
}

const styles = StyleSheet.create({
  steps: { paddingHorizontal: 16, paddingVertical: 12, gap: 4 },
  step: { flexDirection: 'row', alignItems: 'baseline', gap: 10 },
  words: { flex: 1 },
  cues: { gap: 6 },
  choices: { gap: 0, paddingVertical: 12 },
})
