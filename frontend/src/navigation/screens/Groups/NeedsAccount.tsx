import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { ActionButton } from '../../../components/Basics/ActionButton'
import { Message } from '../../../components/Messages/Message'
import { Page } from '../../../components/Layout/Page'
import { keepInvitation } from '../../../stores/groups/invitations'
import { useInvitationWords } from './Joining/useInvitationWords'

export function NeedsAccount({ code, canForget }: { code?: string | null; canForget?: boolean }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const invitation = useInvitationWords(code)
  return (
    <Page>
      <Message
        picture={invitation?.advice ? 'notFound' : 'invitation'}
        title={invitation?.title ?? t('groups.empty')}
        body={invitation?.advice ?? t('groups.needsAccount')}
      >
        {!invitation?.advice && (
          <ActionButton label={t('signIn.title')} onPress={() => navigation.navigate('SignIn')} />
        )}
        {invitation && canForget && (
          <ActionButton
            kind="quiet"
            label={t('groups.forgetInvitation')}
            onPress={() => keepInvitation(null)}
          />
        )}
      </Message>
    </Page>
  )
}
