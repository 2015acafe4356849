import type { StaticScreenProps } from '@react-navigation/native'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { ActionButton } from '../../../components/Basics/ActionButton'
import { Card } from '../../../components/Layout/Card'
import { ConfirmButton } from '../../../components/Messages/ConfirmButton'
import { groupNameProblem } from '../../../components/Form/fieldRules'
import { TextForm } from '../../../components/Form/TextForm'
import { Page } from '../../../components/Layout/Page'
import { Hint } from '../../../components/Basics/Hint'
import { Row } from '../../../components/Basics/Row'
import { ShareNewRuns } from '../../../components/Run/ShareNewRuns'
import { Sheet } from '../../../components/Messages/Sheet'
import { deleteGroup, leaveGroup, renameGroup } from '../../../stores/groups/groupsActions'
import { HandOverChoice } from './Members/HandOverChoice'
import { useGroupNavigation } from './useGroupNavigation'
import { WithGroup, type LoadedGroup } from './WithGroup'

function CreatorSettings({ group }: Pick<LoadedGroup, 'group'>) {
  const { t } = useTranslation()
  const { backToGroup } = useGroupNavigation()
  const [isHandingOver, setIsHandingOver] = useState(false)
  const close = () => setIsHandingOver(false)
  return (
    <>
      <TextForm
        initial={group.name}
        field={{ label: t('groups.create.name') }}
        problemOf={groupNameProblem}
        submitLabel={t('groups.settings.rename')}
        onSubmit={(name) => renameGroup(group.id, name).then(() => backToGroup(group.id))}
      />
      {group.members.length > 1 && (
        <Card flush>
          <Row
            title={t('groups.handOver.action')}
            details={[t('groups.handOver.hint')]}
            onPress={() => setIsHandingOver(true)}
          />
        </Card>
      )}
      {isHandingOver && (
        <Sheet title={t('groups.handOver.action')} onClose={close}>
          <HandOverChoice group={group} />
          <ActionButton kind="quiet" label={t('groups.handOver.close')} onPress={close} />
        </Sheet>
      )}
    </>
  )
}

function Settings({ group, isCreator }: LoadedGroup) {
  const { t } = useTranslation()
  const { backToList } = useGroupNavigation()
  const exit = isCreator ? 'delete' : 'leave'
  return (
    <Page>
      {isCreator && <CreatorSettings group={group} />}
      <Card>
        <ShareNewRuns />
        <Hint>{t('groups.shareNew.hint')}</Hint>
      </Card>
      {/* A question about deleting must not turn into one about leaving. */}
      <ConfirmButton
        key={exit}
        label={t(`groups.${exit}.action`)}
        body={t(`groups.${exit}.body`)}
        onConfirm={() => (isCreator ? deleteGroup : leaveGroup)(group.id).then(backToList)}
      />
    </Page>
  )
}

export function GroupSettings({ route }: StaticScreenProps<{ id: string }>) {
  return <WithGroup id={route.params.id}>{(loaded) => <Settings {...loaded} />}</WithGroup>
}
