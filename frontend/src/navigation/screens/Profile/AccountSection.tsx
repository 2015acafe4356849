import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { ActionButton } from '../../../components/ActionButton'
import { AppText } from '../../../components/AppText'
import { ConfirmButton } from '../../../components/ConfirmButton'
import { Notice } from '../../../components/Notice'
import { Section } from '../../../components/Section'
import { ApiError } from '../../../services/client'
import { useOutbox } from '../../../stores/runs'
import { deleteMyData, signOut, useAccount } from '../../../stores/account'

export function AccountSection() {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const account = useAccount()
  const waiting = Object.keys(useOutbox()).length > 0
  return (
    <Section title={t('profile.account.title')}>
      <AppText tone="muted">
        {account
          ? t('profile.account.signedInAs', { email: account.email })
          : t('profile.account.guest')}
      </AppText>
      {!account && (
        <ActionButton
          kind="second"
          label={t('signIn.title')}
          onPress={() => navigation.navigate('SignIn')}
        />
      )}
      {account?.ending && <Notice attention text={t('profile.account.leaving')} />}
      {account && !account.ending && (
        <ConfirmButton
          kind="second"
          label={t('profile.signOut.action')}
          title={t('profile.signOut.title')}
          body={t(waiting ? 'profile.signOut.waiting' : 'profile.signOut.body')}
          onConfirm={signOut}
        />
      )}
      <ConfirmButton
        label={t('profile.deletion.action')}
        title={t('profile.deletion.title')}
        body={t(account ? 'profile.deletion.body' : 'profile.deletion.guestBody')}
        confirm={t('profile.deletion.confirm')}
        onConfirm={deleteMyData}
        explainFailure={(error) => error instanceof ApiError && t('profile.deletion.offline')}
      />
    </Section>
  )
}
