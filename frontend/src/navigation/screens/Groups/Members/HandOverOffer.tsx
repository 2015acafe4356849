import type { Group } from '@relaxed/core/schemas/group'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { ActionButton } from '../../../../components/Basics/ActionButton'
import { Notice } from '../../../../components/Messages/Notice'
import { useGroup, useGroupList } from '../../../../stores/groups/groups'
import { Freshness } from '../Freshness'
import { HandOverChoice } from './HandOverChoice'

function Candidates({ id }: { id: string }) {
  const query = useGroup(id)
  return (
    <>
      <Freshness undated fetchedAt={query.cached?.fetchedAt} query={query} />
      {query.cached && <HandOverChoice group={query.cached.value} />}
    </>
  )
}

function Offer({ group: { id, name, memberCount } }: { group: Group }) {
  const { t } = useTranslation()
  const [isOpen, setIsOpen] = useState(false)
  return (
    <>
      <Notice
        attention
        icon="people-outline"
        text={t('groups.handOver.offer', { name, count: memberCount - 1 })}
      />
      {isOpen ? (
        <Candidates id={id} />
      ) : (
        <ActionButton
          label={t('groups.handOver.named', { name })}
          onPress={() => setIsOpen(true)}
        />
      )}
    </>
  )
}

/** Before an account is deleted: each group that would go with it, and that others are in. */
export function HandOverOffer({ userId }: { userId: string }) {
  return useGroupList()
    .data?.value.filter(({ creatorId, memberCount }) => creatorId === userId && memberCount > 1)
    .sort((a, b) => a.name.localeCompare(b.name))
    .map((group) => <Offer key={group.id} group={group} />)
}
