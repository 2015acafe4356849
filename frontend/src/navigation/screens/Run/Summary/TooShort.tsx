import { MIN_RUN_M } from '@relaxed/core/track/figures'
import type { FinishedRun } from '@relaxed/core/recording/finishedRun'
import { formatDuration, type Units } from '@relaxed/core/units/units'
import { useTranslation } from 'react-i18next'
import { ActionButton } from '../../../../components/Basics/ActionButton'
import { Message } from '../../../../components/Messages/Message'
import { Page } from '../../../../components/Layout/Page'
import { useProfile } from '../../../../stores/profile'
import { SomethingLooksWrong } from './SomethingLooksWrong'
import { SummaryNotices, UncountedNotice } from './SummaryNotices'

/** Someone out for this long has not just tapped the wrong button. */
const REAL_EFFORT_SECONDS = 180
/** Short lengths are in metres, or in yards for those who use miles. */
const SHORT_UNIT_M: Record<Units, number> = { km: 1, mi: 0.9144 }

export function TooShort({ run, onDiscard }: { run: FinishedRun; onDiscard(): void }) {
  const { t } = useTranslation()
  const { units } = useProfile()
  const length = (metres: number, round: (value: number) => number) =>
    t(`recording.length.${units}`, { count: round(metres / SHORT_UNIT_M[units]) })
  const figures = {
    least: length(MIN_RUN_M, Math.ceil),
    distance: length(run.distanceM, Math.floor),
    time: formatDuration(run.activeSeconds),
  }
  const reason = run.activeSeconds < REAL_EFFORT_SECONDS ? 'tooShort' : 'noDistance'
  return (
    <Page footer={<ActionButton label={t('run.summary.discard')} onPress={onDiscard} />}>
      <Message
        picture="tooShort"
        title={t(`recording.${reason}.title`)}
        body={t(`recording.${reason}.body`, figures)}
      />
      <UncountedNotice run={run} />
      <SummaryNotices />
      <SomethingLooksWrong />
    </Page>
  )
}
