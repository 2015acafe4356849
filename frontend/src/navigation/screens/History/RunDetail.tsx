import { useNavigation } from '@react-navigation/native'
import { dayOfRun } from '@relaxed/core/calendar'
import { useEffect, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Card } from '../../../components/Card'
import { ConfirmButton } from '../../../components/ConfirmButton'
import { Notice } from '../../../components/Notice'
import { Page } from '../../../components/Page'
import { Row } from '../../../components/Row'
import { PaceGraph } from '../../../components/Run/PaceGraph'
import { RouteCard } from '../../../components/Run/RouteCard'
import { RunFigures } from '../../../components/Run/RunFigures'
import { useAction } from '../../../components/useAction'
import { formatDay } from '../../../locales/format'
import { exportRun } from '../../../services/gpxFiles'
import { deleteRun, useRecording } from '../../../stores/runs'
import { NotFound } from '../NotFound'
import { RunEditor } from './RunEditor'
import { AwaitedRoute, type RunScreenProps } from './WithRecording'

export function RunDetail({ route: { params } }: RunScreenProps) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { run, recording, ...awaited } = useRecording(params.id)
  const exporting = useAction(exportRun)
  const [existed] = useState(Boolean(run))

  // Deleted, here or on another phone.
  useEffect(() => {
    if (existed && !run && navigation.isFocused()) navigation.goBack()
  }, [existed, run, navigation])

  if (!run) return <NotFound />
  return (
    <Page>
      {recording ? (
        <RouteCard
          run={recording}
          caption={formatDay(dayOfRun(run), 'weekday')}
          onPress={() => navigation.navigate('FullMap', params)}
        />
      ) : (
        <AwaitedRoute {...awaited} />
      )}
      <RunFigures run={run} calories={run.calories} />
      {recording && <PaceGraph run={recording} />}
      <RunEditor run={run} points={recording?.points} />
      {recording && (
        <Card flush>
          <Row
            title={t('run.share.title')}
            onPress={() => navigation.navigate('ShareRun', params)}
          />
          <Row
            title={t('trim.title')}
            details={[t('trim.hint')]}
            onPress={() => navigation.navigate('TrimRun', params)}
          />
          <Row
            title={t('run.detail.export')}
            details={[t('run.detail.exportHint')]}
            onPress={() => exporting.run(run, recording.points)}
          />
        </Card>
      )}
      {exporting.error && <Notice attention text={exporting.error} />}
      <ConfirmButton
        label={t('run.detail.delete')}
        title={t('run.detail.confirmDelete.title')}
        body={t('run.detail.confirmDelete.body')}
        confirm={t('run.detail.confirmDelete.confirm')}
        onConfirm={() => deleteRun(run.id)}
      />
    </Page>
  )
}
