import { useState, type ComponentProps } from 'react'
import { ActionButton } from '../Basics/ActionButton'
import { ConfirmDialog, type Question } from './ConfirmDialog'

type Props = Pick<ComponentProps<typeof ActionButton>, 'label' | 'kind' | 'spokenLabel'> &
  Omit<Question, 'title' | 'confirm'> &
  Partial<Pick<Question, 'title' | 'confirm'>>

/** A button that asks first. The question's title and answer default to its label. */
export function ConfirmButton({ label, kind = 'destructive', spokenLabel, ...question }: Props) {
  const [asking, setAsking] = useState(false)
  return (
    <>
      <ActionButton
        label={label}
        spokenLabel={spokenLabel}
        kind={kind}
        onPress={() => setAsking(true)}
      />
      {asking && (
        <ConfirmDialog
          title={spokenLabel ?? label}
          confirm={label}
          destructive={kind === 'destructive'}
          {...question}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  )
}
