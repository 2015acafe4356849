import { useTranslation } from 'react-i18next'
import { Linking } from 'react-native'
import { ActionButton } from '../../../components/Basics/ActionButton'
import { FieldError } from '../../../components/Form/FieldError'
import { useAction } from '../../../components/Basics/useAction'
import { privacyUrl } from '../../../stores/server'

export function PrivacyLink() {
  const { t } = useTranslation()
  const url = privacyUrl()
  // In a browser, expo-linking would leave the page, and with it a run in progress.
  const open = useAction(
    (to: string) => Linking.openURL(to),
    () => t('profile.about.cannotOpen', { address: url }),
  )
  if (!url) return null
  return (
    <>
      <ActionButton kind="quiet" label={t('profile.about.privacy')} onPress={() => open.run(url)} />
      <FieldError error={open.error} />
    </>
  )
}
