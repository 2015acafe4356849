import type { FinishedRun } from '@relaxed/core/recording/readout'
import { useTranslation } from 'react-i18next'
import { BatteryAdvice } from '../../../components/BatteryAdvice'
import { Notice } from '../../../components/Notice'
import { useLiveRun } from '../../../stores/liveRun'

export function SummaryNotices({ run: { abandoned, wentSilent } }: { run: FinishedRun }) {
  const { t } = useTranslation()
  const isSample = useLiveRun((state) => state.isSample)
  return (
    <>
      {isSample && <Notice attention text={t('live.sampleNote')} />}
      {abandoned && <Notice text={t('recording.abandoned')} />}
      {wentSilent && <Notice text={t('recording.wentSilent')} />}
      {wentSilent && <BatteryAdvice />}
    </>
  )
}
