import { useEffect } from 'react'
import { useTranslation } from 'react-i18next'
import { ActionButton } from '../../../components/Basics/ActionButton'
import { Notice } from '../../../components/Messages/Notice'
import { cancelDownload, clearDownload, downloadMyData, useDownload } from '../../../stores/files'
import { JobProgress } from './JobProgress'

export function DownloadMyData() {
  const { t } = useTranslation()
  const { progress, result } = useDownload()
  useEffect(() => clearDownload, [])

  if (progress)
    return (
      <JobProgress
        label={t('files.download.working')}
        progress={progress}
        cancelLabel={t('files.download.cancel')}
        onCancel={cancelDownload}
      />
    )
  return (
    <>
      <ActionButton
        kind="quiet"
        icon="archive-outline"
        label={t('files.download.action')}
        onPress={() => downloadMyData(false)}
      />
      {result === 'failed' && <Notice attention text={t('common.failed')} />}
      {result === 'incomplete' && (
        <Notice attention text={t('files.download.incomplete')}>
          <ActionButton
            kind="quiet"
            label={t('files.download.phoneOnly')}
            onPress={() => downloadMyData(true)}
          />
        </Notice>
      )}
    </>
  )
}
