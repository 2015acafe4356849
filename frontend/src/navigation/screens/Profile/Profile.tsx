import { useTranslation } from 'react-i18next'
import { toast } from 'sonner-native'
import { BatteryAdvice } from '../../../components/BatteryAdvice'
import { ProfileForm } from '../../../components/Form/ProfileForm'
import { Page } from '../../../components/Page'
import { PermissionList } from '../../../components/PermissionList'
import { Section } from '../../../components/Section'
import { profileTextOf, saveProfileText, useProfile } from '../../../stores/profile'
import { AccountSection } from './AccountSection'
import { DailyMessageSetting } from './DailyMessageSetting'

export function Profile() {
  const { t } = useTranslation()
  const saved = profileTextOf(useProfile())
  return (
    <Page>
      <ProfileForm
        // Starts afresh when the profile changes underneath, as after signing in.
        key={JSON.stringify(saved)}
        initial={saved}
        submitLabel={t('common.save')}
        onSubmit={(typed) => {
          saveProfileText(typed)
          toast(t('common.saved'))
        }}
      />
      <DailyMessageSetting />
      <Section title={t('profile.permissions')}>
        <PermissionList />
        <BatteryAdvice />
      </Section>
      <AccountSection />
    </Page>
  )
}
