import { useTranslation } from 'react-i18next'
import { ActionButton } from '../../../components/ActionButton'
import { Message } from '../../../components/Message'
import { Notice } from '../../../components/Notice'
import { useAction } from '../../../components/useAction'
import type { SignIn } from '../../../services/authService'
import { useRunIndex } from '../../../stores/runs'
import { completeSignIn } from '../../../stores/account'

export function KeepRunsQuestion({ verified }: { verified: SignIn }) {
  const { t } = useTranslation()
  const answer = useAction((keep: boolean) => completeSignIn(verified, keep))
  return (
    <Message
      title={t('signIn.keep.title')}
      body={t('signIn.keep.body', { count: useRunIndex().length })}
    >
      {answer.error && <Notice attention text={answer.error} />}
      <ActionButton label={t('signIn.keep.add')} onPress={() => answer.run(true)} />
      <ActionButton
        kind="second"
        label={t('signIn.keep.leave')}
        onPress={() => answer.run(false)}
      />
    </Message>
  )
}
