import type { Readout } from '@relaxed/core/recording/readout'
import { useEffect, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { locationProblem } from '../../../components/locationProblem'
import { Notice } from '../../../components/Notice'
import { SettingsButton } from '../../../components/SettingsButton'
import { isBatteryLow } from '../../../device/battery'
import { TRACKS_WHILE_LOCKED } from '../../../device/locationUpdates'
import { useLiveRun } from '../../../stores/liveRun'
import { usePermissions } from '../../../stores/permissions'
import { useRunIndex } from '../../../stores/runs'

/** The one thing, if any, that the runner needs to know right now. */
export function LiveProblem({ readout }: { readout: Readout }) {
  const { t } = useTranslation()
  const { status, isSample } = useLiveRun()
  const location = usePermissions((states) => states.location) ?? 'granted'
  if (isSample) return <Notice attention text={t('recording.hint.sample')} />
  if (location !== 'granted' && readout.signal !== 'good')
    return (
      <Notice attention text={`${locationProblem(location)} ${t('recording.hint.runIsSafe')}`}>
        <SettingsButton kind="second" state={location} />
      </Notice>
    )
  const problem = [
    status?.storageFull && t('recording.hint.storageFull'),
    status?.interrupted && t('recording.hint.interrupted'),
    status?.phase === 'paused' && status.reminded && t('recording.reminder.body'),
    readout.silent && t('recording.hint.silent'),
    readout.seemsIndoors && t('recording.hint.indoors'),
  ].find(Boolean)
  return problem ? <Notice attention text={problem} /> : null
}

export function LiveHints({ minute }: { minute: number }) {
  const { t } = useTranslation()
  const isFirstRun = useRunIndex().length === 0
  const isSample = useLiveRun((state) => state.isSample)
  const [batteryLow, setBatteryLow] = useState(false)
  useEffect(() => void isBatteryLow().then(setBatteryLow, () => {}), [minute])
  if (isSample) return null
  return (
    <>
      {!TRACKS_WHILE_LOCKED && <Notice icon="globe-outline" text={t('recording.hint.browser')} />}
      {TRACKS_WHILE_LOCKED && isFirstRun && (
        <Notice icon="lock-closed-outline" text={t('recording.hint.pocket')} />
      )}
      {(batteryLow || isFirstRun) && (
        <Notice
          icon="battery-half-outline"
          text={t(batteryLow ? 'recording.hint.lowBattery' : 'recording.hint.battery')}
        />
      )}
    </>
  )
}
