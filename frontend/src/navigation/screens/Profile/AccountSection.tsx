import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { AccountNotice } from '../../../components/Account/AccountNotice'
import { ActionButton } from '../../../components/Basics/ActionButton'
import { AppText } from '../../../components/Basics/AppText'
import { ConfirmButton } from '../../../components/Messages/ConfirmButton'
import { Notice } from '../../../components/Messages/Notice'
import { Section } from '../../../components/Layout/Section'
import { dismissAccountNews, signOut, useAccount, useAccountNews } from '../../../stores/account'
import { setAskingAboutGuestRuns, useLeftGuestRuns } from '../../../stores/guestRuns'
import { DownloadMyData } from '../Files/DownloadMyData'
import { DeleteMyData } from './DeleteMyData'

function Notices() {
  const { t } = useTranslation()
  const [account, news] = [useAccount(), useAccountNews()]
  const count = useLeftGuestRuns(({ days }) => days.length)
  return (
    <>
      <AccountNotice />
      {account?.deletionAsked && <Notice attention text={t('profile.deletion.unconfirmed')} />}
      {(news === 'deletedRunKept' || news === 'notDeleted') && (
        <Notice text={t(`profile.news.${news}`)}>
          <ActionButton kind="quiet" label={t('common.done')} onPress={dismissAccountNews} />
        </Notice>
      )}
      {count > 0 && (
        <Notice text={t('signIn.guestRuns.left', { count })}>
          <ActionButton
            kind="quiet"
            label={t('signIn.guestRuns.decide')}
            onPress={() => setAskingAboutGuestRuns(true)}
          />
        </Notice>
      )}
    </>
  )
}

export function AccountSection() {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const account = useAccount()
  return (
    <Section title={t('profile.account.title')}>
      <AppText tone="muted">
        {account
          ? t('profile.account.signedInAs', { email: account.email })
          : t('profile.account.guest')}
      </AppText>
      <Notices />
      {!account && (
        <ActionButton
          kind="second"
          label={t('signIn.title')}
          onPress={() => navigation.navigate('SignIn')}
        />
      )}
      {/* Once signed out, a run saved since asking for deletion would go with the account. */}
      {account && !account.ending && !account.deletionAsked && (
        <ConfirmButton
          kind="second"
          label={t('profile.signOut.action')}
          title={t('profile.signOut.title')}
          body={t('profile.signOut.body')}
          onConfirm={signOut}
        />
      )}
      <DownloadMyData />
      <DeleteMyData />
    </Section>
  )
}
