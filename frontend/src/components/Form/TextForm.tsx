import { revalidateLogic, useForm } from '@tanstack/react-form'
import type { ComponentProps, ReactNode } from 'react'
import { ActionButton } from '../Basics/ActionButton'
import { Card } from '../Layout/Card'
import { useAction } from '../Basics/useAction'
import { Field } from './Field'
import { bind } from './fieldRules'

interface Props {
  field: ComponentProps<typeof Field>
  initial?: string
  problemOf(text: string): string | undefined
  submitLabel: string
  onSubmit(text: string): Promise<unknown>
  onChange?(text: string): void
  /** More for the card, under the field. */
  children?: ReactNode
  explainFailure?(error: unknown): string | false
}

/** A form of one field that goes to the server. What was typed stays if that fails. */
export function TextForm({
  field: look,
  initial = '',
  problemOf,
  submitLabel,
  onSubmit,
  onChange,
  children,
  explainFailure,
}: Props) {
  const submit = useAction(onSubmit, explainFailure)
  const form = useForm({
    defaultValues: { text: initial },
    validationLogic: revalidateLogic(),
    onSubmit: ({ value }) => submit.run(value.text),
  })
  return (
    <>
      <Card>
        <form.Field
          name="text"
          listeners={{
            onChange: ({ value }) => {
              submit.clearError()
              onChange?.(value)
            },
          }}
          validators={{ onDynamic: ({ value }) => problemOf(value) }}
        >
          {(field) => (
            <Field
              {...look}
              {...bind(field)}
              error={bind(field).error ?? submit.error ?? look.error}
              returnKeyType="go"
              onSubmitEditing={() => form.handleSubmit()}
            />
          )}
        </form.Field>
        {children}
      </Card>
      <ActionButton label={submitLabel} busy={submit.busy} onPress={form.handleSubmit} />
    </>
  )
}
