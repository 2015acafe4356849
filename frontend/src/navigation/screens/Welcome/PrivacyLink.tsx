import { openURL } from 'expo-linking'
import { useTranslation } from 'react-i18next'
import { ActionButton } from '../../../components/ActionButton'
import { FieldError } from '../../../components/Form/FieldError'
import { useAction } from '../../../components/useAction'
import { privacyUrl } from '../../../services/aboutService'

export function PrivacyLink() {
  const { t } = useTranslation()
  const url = privacyUrl()
  const open = useAction(openURL, () => t('profile.about.cannotOpen', { address: url }))
  if (!url) return null
  return (
    <>
      <ActionButton kind="quiet" label={t('profile.about.privacy')} onPress={() => open.run(url)} />
      <FieldError error={open.error} />
    </>
  )
}
