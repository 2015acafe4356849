import { useTranslation } from 'react-i18next'
import { useAccount } from '../stores/account'
import { usePhase } from '../stores/liveRun'
import { Notice } from './Notice'

/** Says what will become of the account, and of the run, if the account is about to be left. */
export function AccountNotice() {
  const { t } = useTranslation()
  const account = useAccount()
  const hasRun = Boolean(usePhase())
  if (account?.ending)
    return <Notice attention text={t(`profile.ending.${hasRun ? account.ending : 'now'}`)} />
  return null
}
