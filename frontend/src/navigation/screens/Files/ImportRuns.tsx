import { useNavigation } from '@react-navigation/native'
import { useEffect } from 'react'
import { useTranslation } from 'react-i18next'
import { ActionButton } from '../../../components/Basics/ActionButton'
import { Card } from '../../../components/Layout/Card'
import { Message } from '../../../components/Messages/Message'
import { Notice } from '../../../components/Messages/Notice'
import { Page } from '../../../components/Layout/Page'
import { Row } from '../../../components/Basics/Row'
import { RestoreNotice } from '../../../components/Account/RestoreNotice'
import { useAction } from '../../../components/Basics/useAction'
import {
  cancelImport,
  clearImportReport,
  importPickedFiles,
  useImport,
} from '../../../stores/files'
import { useIsRestoring } from '../../../stores/sync'
import { ImportReportRows } from './ImportReportRows'
import { JobProgress } from './JobProgress'

const SOURCES = ['archive', 'single'] as const

export function ImportRuns() {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { progress, result } = useImport()
  const isRestoring = useIsRestoring()
  const choosing = useAction(importPickedFiles)
  useEffect(() => clearImportReport, [])

  if (progress)
    return (
      <Page
        footer={
          <JobProgress label={t('files.importing')} progress={progress} onCancel={cancelImport} />
        }
      >
        <Message
          picture="keepRuns"
          title={t('files.working.title')}
          body={t('files.working.body')}
        />
      </Page>
    )

  // Until the account's runs are all here, an import would add some of them a second time.
  if (isRestoring)
    return (
      <Page>
        <Message picture="keepRuns" title={t('files.intro.title')} body={t('files.intro.wait')} />
        <RestoreNotice />
      </Page>
    )

  const footer = (
    <>
      {choosing.error && <Notice attention text={choosing.error} />}
      {result && <ActionButton label={t('common.done')} onPress={navigation.goBack} />}
      <ActionButton
        kind={result ? 'quiet' : 'main'}
        label={t(result ? 'files.chooseMore' : 'files.choose')}
        busy={choosing.busy}
        onPress={choosing.run}
      />
    </>
  )
  return (
    <Page footer={footer}>
      {result ? (
        <ImportReportRows {...result} />
      ) : (
        <>
          <Message picture="keepRuns" title={t('files.intro.title')} body={t('files.intro.body')} />
          <Card flush>
            {SOURCES.map((source) => (
              <Row
                key={source}
                title={t(`files.sources.${source}.title`)}
                details={[t(`files.sources.${source}.body`)]}
              />
            ))}
          </Card>
        </>
      )}
    </Page>
  )
}
