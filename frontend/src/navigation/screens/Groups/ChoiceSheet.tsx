import { Fragment, useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { ActionButton } from '../../../components/ActionButton'
import { AppText } from '../../../components/AppText'
import { Notice } from '../../../components/Notice'
import { Sheet } from '../../../components/Sheet'
import { useAction } from '../../../components/useAction'
import { failedWith } from '../../../services/client'

export interface SheetChoice {
  label: string
  /** What it will do. The sheet is the confirmation, since iOS shows one dialog at a time. */
  explanation: string
  destructive?: boolean
  onChoose(): Promise<unknown>
}

interface Props {
  title: string
  choices: (SheetChoice | false)[]
  onClose(): void
  children?: ReactNode
}

/** A few things that can be done. It closes once one is done, and stays open if that fails. */
export function ChoiceSheet({ title, choices, onClose, children }: Props) {
  const { t } = useTranslation()
  const [chosen, setChosen] = useState<string>()
  const action = useAction(
    async ({ label, onChoose }: SheetChoice) => {
      setChosen(label)
      await onChoose()
      onClose()
    },
    (error) => failedWith(error, 'not_found') && t('groups.noLongerThere'),
  )
  const close = () => action.busy || onClose()
  return (
    <Sheet title={title} onClose={close}>
      {choices.map(
        (choice) =>
          choice && (
            <Fragment key={choice.label}>
              <AppText centred>{choice.explanation}</AppText>
              <ActionButton
                label={choice.label}
                kind={choice.destructive ? 'destructive' : 'second'}
                busy={action.busy && chosen === choice.label}
                onPress={() => action.run(choice)}
              />
            </Fragment>
          ),
      )}
      {children}
      {action.error && <Notice attention text={action.error} />}
      <ActionButton
        label={t('common.cancel')}
        kind="quiet"
        disabled={action.busy}
        onPress={close}
      />
    </Sheet>
  )
}
