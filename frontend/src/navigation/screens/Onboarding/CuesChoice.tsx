import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { Hint } from '../../../components/Basics/Hint'
import { Card } from '../../../components/Layout/Card'
import { Choice } from '../../../components/Form/Choice'
import { updatePreferences, usePreferences } from '../../../stores/preferences'
import type { StartingPoint } from '../../../stores/profile'
import { HearCueButton } from '../Cues/HearCueButton'
import { LengthChoice } from '../Cues/LengthChoice'
import { describeRhythm } from '../Cues/words'
import { SUGGESTED_CUES } from './suggestedCues'

export function CuesChoice({ startingPoint }: { startingPoint: StartingPoint }) {
  const { t } = useTranslation()
  const settings = usePreferences()
  const isOn = settings.rhythm !== 'none'
  const hint =
    settings.rhythm === 'walking'
      ? t('onboarding.firstOuting.walkingHint')
      : t('onboarding.firstOuting.cuesHint', { turns: describeRhythm(settings).toLowerCase() })
  return (
    <Card style={styles.card}>
      <Choice
        label={t('cues.title')}
        options={[isOn ? settings.rhythm : SUGGESTED_CUES[startingPoint].rhythm, 'none'] as const}
        labelOf={(rhythm) =>
          t(rhythm === 'none' ? 'cues.rhythm.none' : 'onboarding.firstOuting.withCues')
        }
        value={settings.rhythm}
        onChange={(rhythm) => updatePreferences({ rhythm })}
      />
      <Hint>{isOn ? hint : t('onboarding.firstOuting.silentHint')}</Hint>
      {isOn && <LengthChoice />}
      {isOn && <HearCueButton kind="quiet" />}
    </Card>
  )
}

const styles = StyleSheet.create({
  card: { gap: 6, paddingVertical: 12 },
})
