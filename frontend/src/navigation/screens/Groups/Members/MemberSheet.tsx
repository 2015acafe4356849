import type { GroupDetail } from '@relaxed/core/schemas/group'
import { useTranslation } from 'react-i18next'
import { hideMember, removeMember, unhideMember } from '../../../../stores/groups/groupsActions'
import { ChoiceSheet } from '../ChoiceSheet'
import { nameWith, useMemberMarks } from './useMemberMarks'

interface Props {
  group: GroupDetail
  member: GroupDetail['members'][number]
  canRemove: boolean
  onClose(): void
}

export function MemberSheet({ group, member: { userId, displayName }, canRemove, onClose }: Props) {
  const { t } = useTranslation()
  const marksOf = useMemberMarks(group)
  const isHidden = group.hiddenUserIds.includes(userId)
  const change = isHidden ? 'unhide' : 'hide'
  return (
    <ChoiceSheet
      title={nameWith(displayName, marksOf(userId))}
      onClose={onClose}
      choices={[
        {
          label: t(`groups.${change}.action`),
          explanation: t(`groups.${change}.body`),
          onChoose: () =>
            isHidden ? unhideMember(group.id, userId) : hideMember(group.id, { userId }),
        },
        canRemove && {
          label: t('groups.remove.action'),
          explanation: t('groups.remove.body'),
          destructive: true,
          onChoose: () => removeMember(group.id, userId),
        },
      ]}
    />
  )
}
