import {
  lengthsOf,
  OUTPUTS,
  TURN_HOME_LENGTHS,
  TURN_LENGTHS,
  WARM_UP_LENGTHS,
} from '@relaxed/core/cues/settings'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { AppText } from '../../../components/AppText'
import { Card } from '../../../components/Card'
import { Choice } from '../../../components/Form/Choice'
import { Page } from '../../../components/Page'
import { TRACKS_WHILE_LOCKED } from '../../../device/locationUpdates'
import { updateCueSettings, useCueSettings } from '../../../stores/cues'
import { HearCueButton } from './HearCueButton'
import { LengthStepper } from './LengthStepper'
import { RhythmList } from './RhythmList'
import { formatLength } from './words'

function RhythmDetails() {
  const { t } = useTranslation()
  const settings = useCueSettings()
  const lengths = lengthsOf(settings)
  if (!lengths) return null
  return (
    <View style={styles.details}>
      {settings.rhythm === 'own' ? (
        (['warmUp', 'jog', 'walk'] as const).map((turn) => (
          <LengthStepper
            key={turn}
            name={t(`cues.own.${turn}`)}
            lengths={turn === 'warmUp' ? WARM_UP_LENGTHS : TURN_LENGTHS}
            value={lengths[turn]}
            onChange={(length) => updateCueSettings({ own: { ...lengths, [turn]: length } })}
          />
        ))
      ) : (
        <AppText variant="small" tone="muted">
          {t('cues.rhythm.warmUp', { length: formatLength(lengths.warmUp) })}
        </AppText>
      )}
    </View>
  )
}

/** Each choice is kept as it is made, so there is nothing to save. */
export function Cues() {
  const { t } = useTranslation()
  const { turnHomeAfter, output } = useCueSettings()
  const hints = [
    output !== 'vibration' && TRACKS_WHILE_LOCKED && t('cues.output.voiceHint'),
    output !== 'voice' && t('cues.output.vibrationHint'),
    !TRACKS_WHILE_LOCKED && t('cues.output.browser'),
  ]
  return (
    <Page footer={<HearCueButton kind="second" />}>
      <AppText variant="small" tone="muted">
        {t('cues.intro')}
      </AppText>
      <Card flush>
        <RhythmList />
        <RhythmDetails />
      </Card>
      <Card>
        <View style={styles.hinted}>
          <LengthStepper
            name={t('cues.turnHome.title')}
            lengths={[null, ...TURN_HOME_LENGTHS]}
            value={turnHomeAfter}
            onChange={(length) => updateCueSettings({ turnHomeAfter: length })}
          />
          <AppText variant="small" tone="muted">
            {t('cues.turnHome.hint')}
          </AppText>
        </View>
        <View style={styles.hinted}>
          <Choice
            label={t('cues.output.title')}
            options={OUTPUTS}
            labelOf={(option) => t(`cues.output.${option}`)}
            value={output}
            onChange={(chosen) => updateCueSettings({ output: chosen })}
          />
          <AppText variant="small" tone="muted">
            {hints.filter(Boolean).join(' ')}
          </AppText>
        </View>
      </Card>
    </Page>
  )
}

const styles = StyleSheet.create({
  hinted: { gap: 6 },
  details: { gap: 4, paddingHorizontal: 14, paddingVertical: 8 },
})
