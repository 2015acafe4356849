import type { GroupDetail } from '@relaxed/core/schemas/group'
import { useTranslation } from 'react-i18next'
import { Card } from '../../../components/Card'
import { ConfirmButton } from '../../../components/ConfirmButton'
import { Row } from '../../../components/Row'
import { Section } from '../../../components/Section'
import { removeMember } from '../../../services/groupService'
import { refreshGroup } from '../../../stores/groups'

export function Members({ group, canRemove }: { group: GroupDetail; canRemove: boolean }) {
  const { t } = useTranslation()
  const removeButton = (userId: string, name: string) => (
    <ConfirmButton
      label={t('groups.members.remove')}
      spokenLabel={t('groups.members.removeNamed', { name })}
      body={t('groups.members.removeBody')}
      onConfirm={() => removeMember(group.id, userId).then(() => refreshGroup(group.id))}
    />
  )
  return (
    <Section title={t('groups.members.title')}>
      <Card flush testID="members">
        {group.members.map(({ userId, displayName }) => (
          <Row
            key={userId}
            title={displayName}
            trailing={
              canRemove && userId !== group.creatorId
                ? removeButton(userId, displayName)
                : undefined
            }
          />
        ))}
      </Card>
    </Section>
  )
}
