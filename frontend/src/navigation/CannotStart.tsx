import { hideAsync } from 'expo-splash-screen'
import { useEffect } from 'react'
import { useTranslation } from 'react-i18next'
import { ActionButton } from '../components/ActionButton'
import { Message } from '../components/Message'
import { Page } from '../components/Page'
import { takePageBack } from '../device/page'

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
