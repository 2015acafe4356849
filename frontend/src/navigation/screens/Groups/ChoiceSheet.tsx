import { Fragment, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { ActionButton } from '../../../components/Basics/ActionButton'
import { AppText } from '../../../components/Basics/AppText'
import { Notice } from '../../../components/Messages/Notice'
import { Sheet } from '../../../components/Messages/Sheet'
import { useAction } from '../../../components/Basics/useAction'
import { failedWith } from '../../../stores/errors'

export interface SheetChoice {
  label: string
  /** What it will do. The sheet is the confirmation, since iOS shows one dialog at a time. */
  explanation: string
  destructive?: boolean
  /** For what goes on outside the app, while the explanation may still be needed. */
  staysOpen?: boolean
  onChoose(): Promise<unknown>
}

interface Props {
  title: string
  choices: (SheetChoice | false)[]
  onClose(): void
  explainFailure?(error: unknown): string | false
}

/** A few things that can be done. It closes once one is done, and stays open if that fails. */
export function ChoiceSheet({ title, choices, onClose, explainFailure }: Props) {
  const { t } = useTranslation()
  const [chosen, setChosen] = useState<string>()
  const action = useAction(
    async ({ label, staysOpen, onChoose }: SheetChoice) => {
      setChosen(label)
      await onChoose()
      if (!staysOpen) onClose()
    },
    (error) =>
      explainFailure?.(error) || (failedWith(error, 'not_found') && t('groups.noLongerThere')),
  )
  const close = () => action.busy || onClose()
  return (
    <Sheet title={title} onClose={close}>
      {choices.map(
        (choice) =>
          choice && (
            <Fragment key={choice.label}>
              <AppText variant="small" centred selectable>
                {choice.explanation}
              </AppText>
              <ActionButton
                label={choice.label}
                kind={choice.destructive ? 'destructive' : 'second'}
                busy={action.busy && chosen === choice.label}
                onPress={() => action.run(choice)}
              />
            </Fragment>
          ),
      )}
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
