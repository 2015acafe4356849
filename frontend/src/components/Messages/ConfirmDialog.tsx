import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { ActionButton } from '../Basics/ActionButton'
import { AppText } from '../Basics/AppText'
import { Notice } from './Notice'
import { Sheet } from './Sheet'
import { useAction } from '../Basics/useAction'

export interface Question {
  title: string
  body: string
  confirm: string
  cancel?: string
  destructive?: boolean
  onConfirm(): unknown
  /** Shown between the question and its answers. */
  children?: ReactNode
  explainFailure?(error: unknown): string | false
}

/** Stays open, with the reason, if the confirmed work fails. */
export function ConfirmDialog({
  title,
  body,
  confirm,
  cancel,
  destructive,
  onConfirm,
  explainFailure,
  children,
  onClose,
}: Question & { onClose(): void }) {
  const { t } = useTranslation()
  const action = useAction(async () => {
    await onConfirm()
    onClose()
  }, explainFailure)
  // Work that has been sent cannot be called back, so the dialog does not pretend that it can.
  const close = () => action.busy || onClose()
  const confirmButton = (
    <ActionButton
      label={confirm}
      kind={destructive ? 'destructive' : 'main'}
      busy={action.busy}
      onPress={action.run}
    />
  )
  return (
    <Sheet title={title} onClose={close}>
      <AppText centred>{body}</AppText>
      {children}
      {action.error && <Notice attention text={action.error} />}
      {!destructive && confirmButton}
      <ActionButton
        label={cancel ?? t('common.cancel')}
        kind="second"
        disabled={action.busy}
        onPress={close}
      />
      {destructive && confirmButton}
    </Sheet>
  )
}
