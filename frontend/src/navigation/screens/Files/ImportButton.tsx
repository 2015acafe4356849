import { GpxError } from '@relaxed/core/gpx/gpxError'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { ActionButton } from '../../../components/ActionButton'
import { Notice } from '../../../components/Notice'
import { useAction } from '../../../components/useAction'
import { importRuns } from '../../../stores/runs'

const OUTCOMES = ['added', 'alreadySaved', 'skippedPoints', 'shortRuns'] as const

export function ImportButton() {
  const { t } = useTranslation()
  const [report, setReport] = useState('')
  const importing = useAction(
    async () => {
      setReport('')
      const counts = await importRuns()
      setReport(
        OUTCOMES.flatMap((outcome) =>
          counts?.[outcome] ? t(`files.${outcome}`, { count: counts[outcome] }) : [],
        ).join(' '),
      )
    },
    (error) => error instanceof GpxError && t(`files.problem.${error.problem}`),
  )
  const message = importing.error ?? report
  return (
    <>
      <ActionButton
        kind="quiet"
        icon="download-outline"
        label={t('files.import')}
        busy={importing.busy}
        onPress={importing.run}
      />
      {message ? <Notice attention text={message} /> : null}
    </>
  )
}
