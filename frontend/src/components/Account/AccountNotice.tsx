import { useTranslation } from 'react-i18next'
import { useAccount } from '../../stores/account'
import { usePhase } from '../../stores/run/liveRun'
import { Notice } from '../Messages/Notice'

/** Says what will become of the account, and of the run, if the account is about to be left. */
export function AccountNotice() {
  const { t } = useTranslation()
  const ending = useAccount()?.ending
  const hasRun = Boolean(usePhase())
  return ending && <Notice attention text={t(`profile.ending.${hasRun ? ending : 'now'}`)} />
}
