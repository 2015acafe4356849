import { LIMITS } from '@relaxed/core/limits'
import { DEFAULT_NAME, profileSchema } from '@relaxed/core/schemas/profile'
import { UNITS } from '@relaxed/core/units'
import { readWeightKg, WEIGHT_UNITS, weightIn } from '@relaxed/core/weight'
import { revalidateLogic, useForm } from '@tanstack/react-form'
import { useTranslation } from 'react-i18next'
import { i18n } from '../../locales/i18n'
import type { ProfileText } from '../../storage/profile'
import { ActionButton } from '../ActionButton'
import { Card } from '../Card'
import { Notice } from '../Notice'
import { useAction } from '../useAction'
import { Choice } from './Choice'
import { Field } from './Field'
import { bind, textProblem } from './fieldRules'

interface Props {
  initial: ProfileText
  submitLabel: string
  onSubmit(typed: ProfileText): void
  onType?(typed: ProfileText): void
}

function weightProblem({ weight, weightUnit: unit }: ProfileText) {
  if (profileSchema.shape.weightKg.safeParse(readWeightKg(weight, unit)).success) return undefined
  const [min, max] = [
    Math.ceil(weightIn(unit, LIMITS.minWeightKg)),
    Math.floor(weightIn(unit, LIMITS.maxWeightKg)),
  ]
  return i18n.t('profile.weight.invalid', { min, max, unit })
}

function problemsOf({ value }: { value: ProfileText }) {
  const name = textProblem(
    profileSchema.shape.displayName,
    LIMITS.displayName,
    value.name.trim() || DEFAULT_NAME,
  )
  const weight = weightProblem(value)
  return name || weight ? { fields: { name, weight } } : undefined
}

export function ProfileForm({ initial, submitLabel, onSubmit, onType }: Props) {
  const { t } = useTranslation()
  const submit = useAction(onSubmit)
  const form = useForm({
    defaultValues: initial,
    validationLogic: revalidateLogic(),
    validators: { onDynamic: problemsOf },
    listeners: { onChange: ({ formApi }) => onType?.(formApi.state.values) },
    onSubmit: ({ value }) => submit.run(value),
  })
  return (
    <>
      <Card>
        <form.Field name="name">
          {(field) => (
            <Field
              {...bind(field)}
              label={t('profile.name.label')}
              hint={t('profile.name.hint')}
              placeholder={DEFAULT_NAME}
              autoComplete="given-name"
            />
          )}
        </form.Field>
        <form.Field name="units">
          {({ state, handleChange }) => (
            <Choice
              label={t('profile.units')}
              options={UNITS}
              labelOf={(units) => t(`common.units.${units}`)}
              value={state.value}
              onChange={handleChange}
            />
          )}
        </form.Field>
        <form.Field name="weight">
          {(field) => (
            <Field
              {...bind(field)}
              label={t('profile.weight.label')}
              hint={t('profile.weight.hint')}
              inputMode="decimal"
            />
          )}
        </form.Field>
        <form.Field name="weightUnit">
          {({ state, handleChange }) => (
            <Choice
              label={t('profile.weight.unit')}
              options={WEIGHT_UNITS}
              labelOf={String}
              value={state.value}
              onChange={(unit) => {
                // A saved weight is the same weight in another unit. One just typed is as meant.
                const kg = form.getFieldMeta('weight')?.isDirty
                  ? null
                  : readWeightKg(initial.weight, initial.weightUnit)
                if (kg)
                  form.setFieldValue('weight', String(weightIn(unit, kg)), { dontUpdateMeta: true })
                handleChange(unit)
              }}
            />
          )}
        </form.Field>
      </Card>
      {submit.error && <Notice attention text={submit.error} />}
      <ActionButton label={submitLabel} onPress={form.handleSubmit} />
    </>
  )
}
