import { useTranslation } from 'react-i18next'
import { ActionButton } from '../../../components/Basics/ActionButton'
import { Message } from '../../../components/Messages/Message'
import { Page } from '../../../components/Layout/Page'
import { useGroupNavigation } from './useGroupNavigation'

export function GroupGone() {
  const { t } = useTranslation()
  const { backToList } = useGroupNavigation()
  return (
    <Page>
      <Message picture="notFound" title={t('groups.gone.title')} body={t('groups.gone.body')}>
        <ActionButton label={t('groups.gone.action')} onPress={backToList} />
      </Message>
    </Page>
  )
}
