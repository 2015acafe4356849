import { CODE_LENGTH } from '@relaxed/core/schemas/account'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { ActionButton } from '../../../components/ActionButton'
import { AppText } from '../../../components/AppText'
import { Card } from '../../../components/Card'
import { FieldError } from '../../../components/Form/FieldError'
import { Notice } from '../../../components/Notice'
import { Page } from '../../../components/Page'
import { useAction } from '../../../components/useAction'
import { sendCode, submitCode, useSignIn } from '../../../stores/account'
import { CodeInput } from './CodeInput'
import { KeepRunsQuestion } from './KeepRunsQuestion'
import { SignIn } from './SignIn'

function CodeForm({ email }: { email: string }) {
  const { t } = useTranslation()
  const [code, setCode] = useState('')
  const [resent, setResent] = useState(false)
  const submit = useAction(submitCode)
  const resend = useAction(async () => {
    setResent(false)
    await sendCode(email)
    setCode('')
    setResent(true)
  })

  function change(digits: string) {
    setCode(digits)
    setResent(false)
    if (digits.length === CODE_LENGTH && digits !== code) void submit.run(digits)
  }

  return (
    <>
      <AppText>{t('signIn.code.body', { email })}</AppText>
      <Card>
        <AppText variant="strong">{t('signIn.code.label')}</AppText>
        <CodeInput value={code} onChange={change} />
        <FieldError error={resent ? undefined : (resend.error ?? submit.error)} />
      </Card>
      {resent && <Notice icon="mail-outline" text={t('signIn.code.resent')} />}
      <ActionButton
        label={t('common.continue')}
        busy={submit.busy}
        onPress={() => submit.run(code)}
      />
      <ActionButton
        kind="quiet"
        label={t('signIn.code.resend')}
        busy={resend.busy}
        onPress={resend.run}
      />
    </>
  )
}

export function SignInCode() {
  const { email, verified } = useSignIn()
  // A reloaded page has forgotten the address.
  if (!email) return <SignIn />
  return (
    <Page>{verified ? <KeepRunsQuestion verified={verified} /> : <CodeForm email={email} />}</Page>
  )
}
