import type { GroupDetail } from '@relaxed/core/schemas/group'
import { useTranslation } from 'react-i18next'
import { deviceTimeZone } from '../../../../device/locale'
import { formatInstant } from '../../../../locales/format'
import { useAccount } from '../../../../stores/account'

/** What is said beside a member's name, which for most is nothing. */
export function useMemberMarks({ creatorId, hiddenUserIds, namesakes }: GroupDetail) {
  const { t } = useTranslation()
  const ownId = useAccount()?.id
  return (userId: string) => {
    const joinedAt = namesakes.find((namesake) => namesake.userId === userId)?.joinedAt
    const time = joinedAt && formatInstant(Date.parse(joinedAt), deviceTimeZone(), 'datedMoment')
    return [
      userId === ownId && t('groups.members.you'),
      userId === creatorId && t('groups.members.creator'),
      hiddenUserIds.includes(userId) && t('groups.members.hidden'),
      time && t('groups.members.joined', { time }),
    ]
      .filter(Boolean)
      .join(', ')
  }
}

/** A member's name as a dialog's title or answer gives it. */
export const nameWith = (displayName: string, marks: string) =>
  marks ? `${displayName} (${marks})` : displayName
