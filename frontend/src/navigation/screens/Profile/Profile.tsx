import { useTranslation } from 'react-i18next'
import { BatteryAdvice } from '../../../components/BatteryAdvice'
import { Page } from '../../../components/Page'
import { PermissionList } from '../../../components/PermissionList'
import { Section } from '../../../components/Section'
import { AccountSection } from './AccountSection'
import { DailyMessageSetting } from './DailyMessageSetting'
import { DetailsForm } from './DetailsForm'

export function Profile() {
  const { t } = useTranslation()
  return (
    <Page>
      <DetailsForm />
      <DailyMessageSetting />
      <Section title={t('profile.permissions')}>
        <PermissionList />
        <BatteryAdvice />
      </Section>
      <AccountSection />
    </Page>
  )
}
