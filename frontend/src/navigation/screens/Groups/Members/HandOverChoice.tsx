import type { GroupDetail } from '@relaxed/core/schemas/group'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { toast } from 'sonner-native'
import { ActionButton } from '../../../../components/Basics/ActionButton'
import { AppText } from '../../../../components/Basics/AppText'
import { guardTaps } from '../../../../components/Layout/DoubleTapGuard'
import { Notice } from '../../../../components/Messages/Notice'
import { Row } from '../../../../components/Basics/Row'
import { useAction } from '../../../../components/Basics/useAction'
import { useAccount } from '../../../../stores/account'
import { failedWith } from '../../../../stores/errors'
import { handOverGroup } from '../../../../stores/groups/groupsActions'
import { nameWith, useMemberMarks } from './useMemberMarks'

type Member = GroupDetail['members'][number]

/** Picks a member and then asks, in place, since it may be inside a dialog already. */
export function HandOverChoice({ group }: { group: GroupDetail }) {
  const { t } = useTranslation()
  const ownId = useAccount()?.id
  const marksOf = useMemberMarks(group)
  const [chosen, setChosen] = useState<Member>()
  const handOver = useAction(
    async ({ userId, displayName: name }: Member) => {
      await handOverGroup(group.id, userId)
      toast(t('groups.handOver.done', { name, group: group.name }))
    },
    (error) => failedWith(error, 'not_found') && t('groups.noLongerThere'),
  )
  function choose(member?: Member) {
    guardTaps()
    handOver.clearError()
    setChosen(member)
  }

  if (!chosen)
    return (
      <View>
        <AppText variant="strong">{t('groups.handOver.choose')}</AppText>
        {group.members
          .filter(({ userId }) => userId !== ownId)
          .map((member) => (
            <Row
              key={member.userId}
              title={member.displayName}
              details={[marksOf(member.userId)]}
              onPress={() => choose(member)}
            />
          ))}
      </View>
    )
  const name = nameWith(chosen.displayName, marksOf(chosen.userId))
  return (
    <>
      <AppText centred>{t('groups.handOver.body', { name, group: group.name })}</AppText>
      {handOver.error && <Notice attention text={handOver.error} />}
      <ActionButton
        label={t('groups.handOver.confirm')}
        busy={handOver.busy}
        onPress={() => handOver.run(chosen)}
      />
      <ActionButton
        kind="quiet"
        label={t('groups.handOver.another')}
        disabled={handOver.busy}
        onPress={() => choose()}
      />
    </>
  )
}
