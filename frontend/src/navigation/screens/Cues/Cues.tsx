import { OUTPUTS } from '@relaxed/core/cues/settings'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Hint } from '../../../components/Basics/Hint'
import { Card } from '../../../components/Layout/Card'
import { Choice } from '../../../components/Form/Choice'
import { Page } from '../../../components/Layout/Page'
import { updatePreferences, usePreferences } from '../../../stores/preferences'
import { TRACKS_WHILE_LOCKED } from '../../../stores/run/liveRun'
import { HearCueButton } from './HearCueButton'
import { LengthChoice } from './LengthChoice'
import { RhythmChoice } from './RhythmChoice'
import { besidesWalking } from './words'

function CueDetails() {
  const { t } = useTranslation()
  const settings = usePreferences()
  const { outingLength, output } = settings
  const hints = [
    output !== 'vibration' && TRACKS_WHILE_LOCKED && t('cues.output.voiceHint'),
    output !== 'voice' && t(`cues.output.vibrationHint.${besidesWalking(settings) ?? 'plain'}`),
    !TRACKS_WHILE_LOCKED && t('cues.output.browser'),
  ]
  return (
    <Card>
      <View style={styles.hinted}>
        <LengthChoice />
        <Hint>{t(outingLength ? 'cues.length.hint' : 'cues.length.openHint')}</Hint>
      </View>
      <Choice
        label={t('cues.output.title')}
        options={OUTPUTS}
        labelOf={(option) => t(`cues.output.${option}`)}
        value={output}
        onChange={(chosen) => updatePreferences({ output: chosen })}
        hint={hints.filter(Boolean).join(' ')}
      />
      <HearCueButton kind="second" />
    </Card>
  )
}

/** Each choice is kept as it is made, so there is nothing to save. */
export function Cues() {
  const { rhythm } = usePreferences()
  return (
    <Page>
      <RhythmChoice />
      {rhythm !== 'none' && <CueDetails />}
    </Page>
  )
}

const styles = StyleSheet.create({
  hinted: { gap: 6 },
})
