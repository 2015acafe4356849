import { useTranslation } from 'react-i18next'
import { Notice } from '../../../components/Messages/Notice'
import { Sheet } from '../../../components/Messages/Sheet'
import {
  setAskingAboutGuestRuns,
  settleLeftGuestRuns,
  useLeftGuestRuns,
} from '../../../stores/guestRuns'
import { GuestRunChoices } from './GuestRunChoices'

/** Asked at each launch while guest runs remain behind an account, as when the phone filled up. */
export function LeftGuestRuns() {
  const { t } = useTranslation()
  const { days, isAsking, addFailed } = useLeftGuestRuns()
  const close = () => setAskingAboutGuestRuns(false)
  if (!isAsking) return null
  return (
    <Sheet title={t('signIn.guestRuns.title')} onClose={close}>
      {addFailed && <Notice attention text={t('signIn.guestRuns.noRoom')} />}
      <GuestRunChoices
        days={days}
        onAnswer={settleLeftGuestRuns}
        cancelLabel={t('signIn.guestRuns.later')}
        onCancel={close}
      />
    </Sheet>
  )
}
