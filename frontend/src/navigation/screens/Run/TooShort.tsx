import type { FinishedRun } from '@relaxed/core/recording/readout'
import { useTranslation } from 'react-i18next'
import { ActionButton } from '../../../components/ActionButton'
import { Message } from '../../../components/Message'
import { Page } from '../../../components/Page'
import { SummaryNotices } from './SummaryNotices'

/** Someone out for this long has not just tapped the wrong button. */
const REAL_EFFORT_SECONDS = 180

export function TooShort({ run, onDiscard }: { run: FinishedRun; onDiscard(): void }) {
  const { t } = useTranslation()
  const reason = run.activeSeconds < REAL_EFFORT_SECONDS ? 'tooShort' : 'noDistance'
  return (
    <Page footer={<ActionButton label={t('run.summary.discard')} onPress={onDiscard} />}>
      <Message title={t(`recording.${reason}.title`)} body={t(`recording.${reason}.body`)} />
      <SummaryNotices run={run} />
    </Page>
  )
}
