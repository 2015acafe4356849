import { useTranslation } from 'react-i18next'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import { ActionButton } from '../../../components/ActionButton'
import { AppText } from '../../../components/AppText'
import { Landscape } from '../../../components/Landscape'
import { Notice } from '../../../components/Notice'
import { Page } from '../../../components/Page'
import { usePendingInvite } from '../../../stores/groups'
import { runAsGuest, useSignIn } from '../../../stores/account'
import { EmailForm } from './EmailForm'

export function Welcome() {
  const { t } = useTranslation()
  const ended = useSignIn((state) => state.ended)
  const invite = usePendingInvite()
  return (
    <Page bare>
      <Landscape height={useWindowDimensions().height > 760 ? 250 : 130} />
      <View style={styles.words}>
        <AppText variant="title" heading={1} centred>
          {t('welcome.title')}
        </AppText>
        <AppText tone="muted" centred>
          {t('welcome.promise')}
        </AppText>
      </View>
      {ended && ended !== 'signOut' && <Notice text={t(`welcome.${ended}`)} />}
      {invite && <Notice icon="people-outline" text={t('welcome.invited')} />}
      <EmailForm />
      <View>
        <ActionButton kind="quiet" label={t('welcome.asGuest')} onPress={runAsGuest} />
        <AppText variant="small" tone="muted" centred>
          {t('welcome.asGuestHint')}
        </AppText>
      </View>
    </Page>
  )
}

const styles = StyleSheet.create({
  words: { gap: 8, paddingVertical: 8 },
})
