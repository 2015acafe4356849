import type { FinishedRun } from '@relaxed/core/recording/finishedRun'
import { useTranslation } from 'react-i18next'
import { AccountNotice } from '../../../../components/Account/AccountNotice'
import { BatteryAdvice } from '../../../../components/Permissions/BatteryAdvice'
import { Notice } from '../../../../components/Messages/Notice'
import { useIsSample } from '../../../../stores/run/liveRun'

/** What bears on the choices that follow. */
export function SummaryNotices() {
  const { t } = useTranslation()
  const isSample = useIsSample()
  return (
    <>
      {isSample && <Notice attention text={t('live.sampleNote')} />}
      <AccountNotice />
    </>
  )
}

/** What was not counted, and why. It asks nothing, so it comes after all that does. */
export function UncountedNotice({ run }: { run: FinishedRun }) {
  const { t } = useTranslation()
  const reasons = [
    run.abandoned && t('recording.abandoned'),
    run.seemsIndoors && t('recording.hint.indoors'),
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
