import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { ActionButton } from '../../components/Basics/ActionButton'
import { Message } from '../../components/Messages/Message'
import { Page } from '../../components/Layout/Page'
import { useStage } from '../../stores/account'

const FIRST_SCREENS = { welcome: 'Welcome', onboarding: 'Onboarding', app: 'Tabs' } as const

export function NotFound({ body }: { body?: string }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const name = FIRST_SCREENS[useStage()]
  return (
    <Page>
      <Message
        picture="notFound"
        title={t('common.notFound.title')}
        body={body ?? t('common.notFound.body')}
      >
        <ActionButton
          label={t('common.notFound.action')}
          onPress={() => navigation.reset({ routes: [{ name }] })}
        />
      </Message>
    </Page>
  )
}
