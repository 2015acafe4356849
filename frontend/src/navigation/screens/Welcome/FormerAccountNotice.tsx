import { useTranslation } from 'react-i18next'
import { ConfirmButton } from '../../../components/Messages/ConfirmButton'
import { Notice } from '../../../components/Messages/Notice'
import { dismissAccountNews, useAccountNews, useFormerAccounts } from '../../../stores/account'
import { eraseFormerAccount } from '../../../stores/signIn'

/** Why the last account was left, and the way to erase what any has left behind. */
export function FormerAccountNotice() {
  const { t } = useTranslation()
  const [news, accounts] = [useAccountNews(), useFormerAccounts()]
  const kept = accounts.every(({ hasOnlyNotes }) => hasOnlyNotes)
    ? 'sync.note.keptAtSignOut'
    : 'welcome.kept.body'
  return (
    <>
      {news === 'deleted' && <Notice text={t('welcome.deleted')} />}
      {news === 'guestDeleted' && <Notice text={t('profile.news.guestDeleted')} />}
      {accounts.length > 0 && (
        <Notice text={t(news === 'expired' ? 'welcome.expired' : kept)}>
          <ConfirmButton
            label={t('welcome.kept.erase')}
            title={t('welcome.kept.eraseTitle')}
            body={t('welcome.kept.eraseBody')}
            confirm={t('signIn.guestRuns.eraseConfirm')}
            onConfirm={() => {
              for (const { id } of accounts) eraseFormerAccount(id)
              dismissAccountNews()
            }}
          />
        </Notice>
      )}
    </>
  )
}
