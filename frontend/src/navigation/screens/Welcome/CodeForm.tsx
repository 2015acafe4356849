import { isWholeCode } from '@relaxed/core/schemas/account'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { ActionButton } from '../../../components/Basics/ActionButton'
import { AppText } from '../../../components/Basics/AppText'
import { Card } from '../../../components/Layout/Card'
import { FieldError } from '../../../components/Form/FieldError'
import { Notice } from '../../../components/Messages/Notice'
import { useAction } from '../../../components/Basics/useAction'
import { failedWith } from '../../../stores/errors'
import { sendCode } from '../../../stores/signIn'
import { CodeInput } from './CodeInput'
import { explainUnsentCode } from './explainUnsentCode'

interface Props {
  email: string
  /** False if the server never confirmed that it mailed one. */
  isSent: boolean
  onCode(code: string): Promise<void>
  onOtherAddress(): void
}

export function CodeForm({ email, isSent, onCode, onOtherAddress }: Props) {
  const { t } = useTranslation()
  const [code, setCode] = useState('')
  const [note, setNote] = useState<'incomplete' | 'resent'>()
  const submit = useAction(
    onCode,
    (error) => failedWith(error, 'code_spent') && t('signIn.code.spent'),
  )
  const resend = useAction(async () => {
    clearNotes()
    await sendCode(email)
    setCode('')
    setNote('resent')
  }, explainUnsentCode)

  function clearNotes() {
    setNote(undefined)
    submit.clearError()
    resend.clearError()
  }

  function change(digits: string) {
    if (digits === code) return
    setCode(digits)
    clearNotes()
    if (isWholeCode(digits)) void submit.run(digits)
  }

  function submitTyped() {
    clearNotes()
    if (isWholeCode(code)) void submit.run(code)
    else setNote('incomplete')
  }

  return (
    <>
      <AppText>{t(isSent ? 'signIn.code.body' : 'signIn.code.bodyUnsent', { email })}</AppText>
      <Card>
        <AppText variant="strong">{t('signIn.code.label')}</AppText>
        <CodeInput value={code} onChange={change} />
        <FieldError
          error={
            note === 'incomplete' ? t('signIn.code.incomplete') : (resend.error ?? submit.error)
          }
        />
      </Card>
      {note === 'resent' && <Notice icon="mail-outline" text={t('signIn.code.resent')} />}
      <ActionButton label={t('common.continue')} busy={submit.busy} onPress={submitTyped} />
      <ActionButton
        kind="second"
        label={t('signIn.code.resend')}
        busy={resend.busy}
        onPress={resend.run}
      />
      <ActionButton kind="quiet" label={t('signIn.code.otherAddress')} onPress={onOtherAddress} />
    </>
  )
}
