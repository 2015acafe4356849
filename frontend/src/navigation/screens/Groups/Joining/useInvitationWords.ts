import { useTranslation } from 'react-i18next'
import { useInvitePreview } from '../../../../stores/groups/invitations'

/** What an invitation is. `advice` is there only if it leads nowhere. */
export function useInvitationWords(code: string | null | undefined) {
  const { t } = useTranslation()
  const { name, problem } = useInvitePreview(code ?? '')
  if (!code) return undefined
  if (!problem) return { title: name ? t('groups.join.invitedTo', { name }) : t('groups.invited') }
  return {
    title: t(`groups.invitationProblem.${problem}.title`),
    advice: t(`groups.invitationProblem.${problem}.body`),
  }
}
