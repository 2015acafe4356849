import { useNavigation } from '@react-navigation/native'
import { emailSchema } from '@relaxed/core/schemas/account'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { ActionButton } from '../../../components/Basics/ActionButton'
import { TextForm } from '../../../components/Form/TextForm'
import { useCodeRequest } from '../../../stores/account'
import { sendCode } from '../../../stores/signIn'
import { explainUnsentCode } from './explainUnsentCode'

export function EmailForm({ knownEmail }: { knownEmail?: string }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const request = useCodeRequest()
  const [initial] = useState(request?.email ?? knownEmail)
  const [isSending, setIsSending] = useState(false)
  const enterCode = () => navigation.navigate('SignInCode')

  async function send(text: string) {
    setIsSending(true)
    await sendCode(emailSchema.parse(text)).finally(() => setIsSending(false))
    // A slow reply must not pull back someone who has gone elsewhere.
    if (navigation.isFocused()) enterCode()
  }

  return (
    <>
      <TextForm
        field={{
          label: t('signIn.email'),
          hint: t('signIn.intro'),
          inputMode: 'email',
          autoComplete: 'email',
          autoCapitalize: 'none',
          autoCorrect: false,
        }}
        initial={initial}
        problemOf={(text) =>
          emailSchema.safeParse(text).success ? undefined : t('signIn.emailInvalid')
        }
        submitLabel={t('signIn.sendCode')}
        onSubmit={send}
        explainFailure={explainUnsentCode}
      />
      {request && !isSending && (
        <ActionButton kind="second" label={t('signIn.haveCode')} onPress={enterCode} />
      )}
    </>
  )
}
