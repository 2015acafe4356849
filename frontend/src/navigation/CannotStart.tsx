import { hideAsync } from 'expo-splash-screen'
import { useEffect } from 'react'
import { useTranslation } from 'react-i18next'
import { ActionButton } from '../components/Basics/ActionButton'
import { Message } from '../components/Messages/Message'
import { Page } from '../components/Layout/Page'
import { takePageBack } from '../device/screen/page'

export function OpenElsewhere() {
  const { t } = useTranslation()
  return (
    <Page bare>
      <Message
        picture="otherTab"
        heading={1}
        title={t('common.elsewhere.title')}
        body={t('common.elsewhere.body')}
      >
        <ActionButton label={t('common.elsewhere.action')} onPress={takePageBack} />
      </Message>
    </Page>
  )
}

export function NeedsNewerApp() {
  const { t } = useTranslation()
  useEffect(() => void hideAsync(), [])
  return (
    <Page bare>
      <Message
        picture="keepRuns"
        heading={1}
        title={t('welcome.newerApp.title')}
        body={t('welcome.newerApp.body')}
      />
    </Page>
  )
}
