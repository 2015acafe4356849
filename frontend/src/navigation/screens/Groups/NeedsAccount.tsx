import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { ActionButton } from '../../../components/ActionButton'
import { Message } from '../../../components/Message'
import { Page } from '../../../components/Page'

export function NeedsAccount({ isInvited }: { isInvited?: boolean }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  return (
    <Page>
      <Message
        picture="invitation"
        title={t(isInvited ? 'groups.invited' : 'groups.empty')}
        body={t('groups.needsAccount')}
      >
        <ActionButton label={t('signIn.title')} onPress={() => navigation.navigate('SignIn')} />
      </Message>
    </Page>
  )
}
