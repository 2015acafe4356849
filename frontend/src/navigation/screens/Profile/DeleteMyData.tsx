import { useTranslation } from 'react-i18next'
import { ConfirmButton } from '../../../components/Messages/ConfirmButton'
import { deleteMyData, useAccount } from '../../../stores/account'
import { ApiError, DeletionUnconfirmed } from '../../../stores/errors'
import { useDownload } from '../../../stores/files'
import { DownloadMyData } from '../Files/DownloadMyData'
import { HandOverOffer } from '../Groups/Members/HandOverOffer'

class StillDownloading extends Error {}

export function DeleteMyData() {
  const { t } = useTranslation()
  const account = useAccount()

  function deleteUnlessDownloading() {
    if (useDownload.getState().progress) throw new StillDownloading()
    return deleteMyData()
  }

  function explainFailure(error: unknown) {
    if (error instanceof StillDownloading) return t('profile.deletion.downloading')
    if (error instanceof DeletionUnconfirmed) return t('profile.deletion.unconfirmed')
    if (!(error instanceof ApiError)) return false
    return t(error.status ? 'profile.news.notDeleted' : 'profile.deletion.offline')
  }

  return (
    <ConfirmButton
      label={t('profile.deletion.action')}
      title={t('profile.deletion.title')}
      body={t(account ? 'profile.deletion.body' : 'profile.deletion.guestBody')}
      confirm={t('profile.deletion.confirm')}
      onConfirm={deleteUnlessDownloading}
      explainFailure={explainFailure}
    >
      {account && <HandOverOffer userId={account.id} />}
      <DownloadMyData />
    </ConfirmButton>
  )
}
