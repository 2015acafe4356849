import type { FinishedRun } from '@relaxed/core/recording/finishedRun'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { AccountNotice } from '../../../components/AccountNotice'
import { ActionButton } from '../../../components/ActionButton'
import { BatteryAdvice } from '../../../components/BatteryAdvice'
import { Notice } from '../../../components/Notice'
import { useAction } from '../../../components/useAction'
import { useLiveRun } from '../../../stores/liveRun'
import { updateDraft, useRunDraft } from '../../../stores/summary'

/** Says where the run was ended for the runner, with one tap to have it the other way. */
function EndedEarly({ reason }: { reason: 'ride' | 'rest' }) {
  const { t } = useTranslation()
  const { keepWhole, trimAt } = useRunDraft()
  const toggle = useAction(() => updateDraft({ keepWhole: !keepWhole }))
  // An end that they chose in Trim needs no explaining.
  if (trimAt !== null) return null
  const text = t(`recording.endedEarly.${keepWhole ? 'kept' : reason}`)
  return (
    <Notice icon="flag-outline" text={toggle.error ?? text}>
      <View style={styles.action}>
        <ActionButton
          kind="quiet"
          label={t(`recording.endedEarly.${keepWhole ? 'endEarly' : 'keepWhole'}`)}
          onPress={toggle.run}
        />
      </View>
    </Notice>
  )
}

/** What bears on the choices that follow. */
export function SummaryNotices({ run }: { run: FinishedRun }) {
  const { t } = useTranslation()
  const isSample = useLiveRun((state) => state.isSample)
  return (
    <>
      {isSample && <Notice attention text={t('live.sampleNote')} />}
      <AccountNotice />
      {run.endedEarly && <EndedEarly reason={run.endedEarly.reason} />}
    </>
  )
}

/** What was not counted, and why. It asks nothing, so it comes after all that does. */
export function UncountedNotice({ run }: { run: FinishedRun }) {
  const { t } = useTranslation()
  const reasons = [
    run.abandoned && t('recording.abandoned'),
    run.leftOutRide && t('recording.leftOutRide'),
    run.wentSilent
      ? t('recording.wentSilent')
      : run.missedDistance && t('recording.missedDistance'),
  ].filter(Boolean)
  return (
    <>
      {reasons.length > 0 && <Notice text={reasons.join(' ')} />}
      {run.wentSilent && <BatteryAdvice />}
    </>
  )
}

const styles = StyleSheet.create({
  // The button is taller than it looks, which is margin enough.
  action: { marginTop: -8, marginBottom: -12 },
})
