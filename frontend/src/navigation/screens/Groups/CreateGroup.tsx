import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { toast } from 'sonner-native'
import { groupNameProblem } from '../../../components/Form/fieldRules'
import { TextForm } from '../../../components/Form/TextForm'
import { Page } from '../../../components/Layout/Page'
import { newId } from '../../../device/random'
import { createGroup } from '../../../stores/groups/groupsActions'
import { useGroupNavigation } from './useGroupNavigation'
import { useNameQuestion } from './useNameQuestion'

export function CreateGroup() {
  const { t } = useTranslation()
  const { openGroup } = useGroupNavigation()
  const nameQuestion = useNameQuestion()
  // One id for every try, so that a lost reply cannot make two groups.
  const [id] = useState(newId)

  async function create(name: string) {
    if (!(await nameQuestion.save())) return
    const group = await createGroup({ id, name })
    if (group.name !== name.trim()) toast(t('groups.firstTryArrived'))
    openGroup(id)
  }

  return (
    <Page>
      <TextForm
        field={{ label: t('groups.create.name') }}
        problemOf={groupNameProblem}
        submitLabel={t('groups.create.title')}
        onSubmit={create}
      >
        {nameQuestion.field}
      </TextForm>
    </Page>
  )
}
