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

export function SummaryNotices({ run }: { run: FinishedRun }) {
  const { t } = useTranslation()
  const isSample = useLiveRun((state) => state.isSample)
  return (
    <>
      {isSample && <Notice attention text={t('live.sampleNote')} />}
      <AccountNotice />
      {run.abandoned && <Notice text={t('recording.abandoned')} />}
      {run.endedEarly && <EndedEarly reason={run.endedEarly.reason} />}
      {run.leftOutRide && <Notice icon="bus-outline" text={t('recording.leftOutRide')} />}
      {run.wentSilent && <Notice text={t('recording.wentSilent')} />}
      {run.wentSilent && <BatteryAdvice />}
      {run.missedDistance && !run.wentSilent && <Notice text={t('recording.missedDistance')} />}
    </>
  )
}

const styles = StyleSheet.create({
  // The button is taller than it looks, which is margin enough.
  action: { marginTop: -8, marginBottom: -12 },
})
