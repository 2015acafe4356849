import type { TrackPoint } from '@relaxed/core/track/track'
import { useTranslation } from 'react-i18next'
import { Card } from '../../../components/Layout/Card'
import { Notice } from '../../../components/Messages/Notice'
import { Row } from '../../../components/Basics/Row'
import { useAction } from '../../../components/Basics/useAction'
import { exportRun, type StoredRun } from '../../../stores/savedRun'

export function ExportRow({ run, points }: { run: StoredRun; points: TrackPoint[] }) {
  const { t } = useTranslation()
  const exporting = useAction(exportRun)
  return (
    <>
      <Card flush>
        <Row
          title={t('run.detail.export')}
          details={[t('run.detail.exportHint')]}
          onPress={() => exporting.run(run, points)}
        />
      </Card>
      {exporting.error && <Notice attention text={exporting.error} />}
    </>
  )
}
