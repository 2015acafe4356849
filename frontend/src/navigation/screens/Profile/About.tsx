import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Linking } from 'react-native'
import { version } from '../../../../package.json'
import { ActionButton } from '../../../components/Basics/ActionButton'
import { AppText } from '../../../components/Basics/AppText'
import { Card } from '../../../components/Layout/Card'
import { FieldError } from '../../../components/Form/FieldError'
import { Loading } from '../../../components/Basics/Loading'
import { Notice } from '../../../components/Messages/Notice'
import { Row } from '../../../components/Basics/Row'
import { Sheet } from '../../../components/Messages/Sheet'
import { explain, useAction } from '../../../components/Basics/useAction'
import { useOperator } from '../../../stores/server'
import { PrivacyLink } from '../Welcome/PrivacyLink'

function Contact() {
  const { t } = useTranslation()
  const { data: about, error } = useOperator()
  const write = useAction(
    (address: string) => Linking.openURL(`mailto:${address}`),
    () => t('profile.about.cannotOpen', { address: about?.contactEmail }),
  )

  if (error) return <Notice attention text={`${t('profile.about.noContact')} ${explain(error)}`} />
  if (!about) return <Loading />
  const { operator, contactEmail } = about
  return (
    <>
      {operator && <AppText centred>{t('profile.about.operator', { operator })}</AppText>}
      {contactEmail && (
        <ActionButton
          kind="quiet"
          icon="mail-outline"
          label={contactEmail}
          spokenLabel={t('profile.about.write', { address: contactEmail })}
          onPress={() => write.run(contactEmail)}
        />
      )}
      <FieldError error={write.error} />
    </>
  )
}

/** The server is asked only once this is opened, so a guest's phone stays silent otherwise. */
export function About() {
  const { t } = useTranslation()
  const [isOpen, setIsOpen] = useState(false)
  const close = () => setIsOpen(false)
  const versionLine = t('profile.about.version', { version })
  return (
    <Card flush>
      <Row
        title={t('profile.about.title')}
        details={[versionLine, t('profile.about.holds')]}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={t('common.appName')} onClose={close}>
          <AppText tone="muted" centred>
            {versionLine}
          </AppText>
          <Contact />
          <PrivacyLink />
          <ActionButton kind="second" label={t('common.done')} onPress={close} />
        </Sheet>
      )}
    </Card>
  )
}
