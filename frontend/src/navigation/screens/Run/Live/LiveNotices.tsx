import type { Readout } from '@relaxed/core/recording/readout'
import { useEffect, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { AccountNotice } from '../../../../components/Account/AccountNotice'
import { locationProblem } from '../../../../components/Permissions/locationProblem'
import { Notice } from '../../../../components/Messages/Notice'
import { SettingsButton } from '../../../../components/Permissions/SettingsButton'
import { isBatteryLow } from '../../../../device/sensors/battery'
import { useLocationState } from '../../../../stores/permissions'
import { TRACKS_WHILE_LOCKED, useIsSample, useLiveRun } from '../../../../stores/run/liveRun'
import { useRunIndex } from '../../../../stores/runs'

/** The one thing, if any, that the runner needs to know right now. */
export function LiveProblem({ readout }: { readout: Readout }) {
  const { t } = useTranslation()
  const [{ status }, isSample] = [useLiveRun(), useIsSample()]
  const location = useLocationState(!isSample && readout.signal !== 'good')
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
    readout.seemsIndoors && t('recording.hint.indoors'),
    status?.reminder &&
      `${t(`recording.reminder.${status.reminder}.title`)} ${t(`recording.reminder.${status.reminder}.body`)}`,
    readout.silent && t('recording.hint.silent'),
    readout.notCounting && t(`recording.notCounting.${readout.notCounting}`),
  ].find(Boolean)
  return problem ? <Notice attention text={problem} /> : <AccountNotice />
}

/** One piece of advice at most, since Live run is read at a glance. */
export function LiveHints({ minute }: { minute: number }) {
  const { t } = useTranslation()
  const isFirstRun = useRunIndex().length === 0
  const isSample = useIsSample()
  const [batteryLow, setBatteryLow] = useState(false)
  useEffect(() => void isBatteryLow().then(setBatteryLow, () => {}), [minute])
  if (isSample) return null
  if (batteryLow)
    return <Notice icon="battery-half-outline" text={t('recording.hint.lowBattery')} />
  if (!TRACKS_WHILE_LOCKED)
    return <Notice icon="globe-outline" text={t('recording.hint.browser')} />
  return isFirstRun ? <Notice icon="lock-closed-outline" text={t('recording.hint.pocket')} /> : null
}
