import { useTranslation } from 'react-i18next'
import { BatteryAdvice } from '../../../components/Permissions/BatteryAdvice'
import { Page } from '../../../components/Layout/Page'
import { PermissionList } from '../../../components/Permissions/PermissionList'
import { Section } from '../../../components/Layout/Section'
import { useAccount } from '../../../stores/account'
import { RunPreferences } from '../Cues/RunPreferences'
import { About } from './About'
import { AccountSection } from './AccountSection'
import { DailyMessageSetting } from './DailyMessageSetting'
import { DetailsForm } from './DetailsForm'

export function Profile() {
  const { t } = useTranslation()
  return (
    <Page>
      {/* What was typed for one owner must not be saved for the next. */}
      <DetailsForm key={useAccount()?.id} />
      <DailyMessageSetting />
      <RunPreferences />
      <Section title={t('profile.permissions')}>
        <PermissionList />
        <BatteryAdvice />
      </Section>
      <AccountSection />
      <About />
    </Page>
  )
}
