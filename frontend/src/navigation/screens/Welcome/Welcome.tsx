import { useNavigation } from '@react-navigation/native'
import { useEffect } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import { ActionButton } from '../../../components/Basics/ActionButton'
import { AppText } from '../../../components/Basics/AppText'
import { FieldError } from '../../../components/Form/FieldError'
import { Illustration } from '../../../components/Illustrations/Illustration'
import { Page } from '../../../components/Layout/Page'
import { Hint } from '../../../components/Basics/Hint'
import { useAction } from '../../../components/Basics/useAction'
import { runAsGuest, useAccountNews, useFormerAccounts } from '../../../stores/account'
import { useInvitation } from '../../../stores/groups/invitations'
import { isAwaitingCode } from '../../../stores/signIn'
import { InvitationNotice } from '../Groups/Joining/InvitationNotice'
import { EmailForm } from './EmailForm'
import { FormerAccountNotice } from './FormerAccountNotice'
import { PrivacyLink } from './PrivacyLink'

export function Welcome() {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const [news, former, invite] = [useAccountNews(), useFormerAccounts().at(-1), useInvitation()]
  const asGuest = useAction(runAsGuest)
  const hasRoom = useWindowDimensions().height > 760 && !news && !former && !invite

  // The system may have closed the app while the runner was fetching the code.
  useEffect(() => {
    if (isAwaitingCode()) navigation.navigate('SignInCode')
  }, [navigation])

  return (
    <Page bare>
      <Illustration picture="welcome" height={hasRoom ? 210 : 120} />
      <View style={styles.words}>
        <AppText variant="title" heading={1} centred>
          {t('welcome.title')}
        </AppText>
        <AppText tone="muted" centred>
          {t('welcome.promise')}
        </AppText>
      </View>
      <FormerAccountNotice />
      {invite && <InvitationNotice code={invite} />}
      <EmailForm knownEmail={news === 'expired' ? former?.email : undefined} />
      <View>
        <ActionButton kind="quiet" label={t('welcome.asGuest')} onPress={asGuest.run} />
        <Hint centred>{t('welcome.asGuestHint')}</Hint>
        <FieldError error={asGuest.error} />
      </View>
      <PrivacyLink />
    </Page>
  )
}

const styles = StyleSheet.create({
  words: { gap: 8 },
})
