import { useTranslation } from 'react-i18next'
import { Notice } from '../../../../components/Messages/Notice'
import { useInvitationWords } from './useInvitationWords'

/** For Welcome, so that nobody signs up to find that their link leads nowhere. */
export function InvitationNotice({ code }: { code: string }) {
  const { t } = useTranslation()
  const { title, advice } = useInvitationWords(code) ?? {}
  return (
    <Notice
      icon="people-outline"
      attention={Boolean(advice)}
      text={`${title}. ${advice ?? t('welcome.invited')}`}
    />
  )
}
