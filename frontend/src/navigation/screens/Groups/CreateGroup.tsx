import { StackActions, useNavigation } from '@react-navigation/native'
import { LIMITS } from '@relaxed/core/limits'
import { groupDraftSchema } from '@relaxed/core/schemas/group'
import { useTranslation } from 'react-i18next'
import { textProblem } from '../../../components/Form/fieldRules'
import { TextForm } from '../../../components/Form/TextForm'
import { Page } from '../../../components/Page'
import { createGroup } from '../../../services/groupService'

export function CreateGroup() {
  const { t } = useTranslation()
  const navigation = useNavigation()
  return (
    <Page>
      <TextForm
        field={{ label: t('groups.create.name') }}
        problemOf={(name) => textProblem(groupDraftSchema.shape.name, LIMITS.groupName, name)}
        submitLabel={t('groups.create.title')}
        onSubmit={async (name) =>
          navigation.dispatch(
            StackActions.replace('GroupDetail', { id: (await createGroup(name)).id }),
          )
        }
      />
    </Page>
  )
}
