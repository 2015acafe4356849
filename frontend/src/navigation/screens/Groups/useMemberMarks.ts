import type { GroupDetail } from '@relaxed/core/schemas/group'
import { useTranslation } from 'react-i18next'
import { useAccount } from '../../../stores/account'

/** What is said beside a member's name, which for most is nothing. */
export function useMemberMarks({ creatorId, hiddenUserIds }: GroupDetail) {
  const { t } = useTranslation()
  const ownId = useAccount()?.id
  return (userId: string) =>
    [
      userId === ownId && t('groups.members.you'),
      userId === creatorId && t('groups.members.creator'),
      hiddenUserIds.includes(userId) && t('groups.members.hidden'),
    ]
      .filter(Boolean)
      .join(', ')
}
