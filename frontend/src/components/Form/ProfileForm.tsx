import { UNITS } from '@relaxed/core/units/units'
import { readWeightKg, WEIGHT_UNITS, type WeightUnit } from '@relaxed/core/units/weight'
import { revalidateLogic, useForm } from '@tanstack/react-form'
import { useEffect, useRef, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { formatWeight } from '../../locales/format'
import type { ProfileText } from '../../stores/profile'
import { ActionButton } from '../Basics/ActionButton'
import { Card } from '../Layout/Card'
import { Notice } from '../Messages/Notice'
import { Hint } from '../Basics/Hint'
import { useAction } from '../Basics/useAction'
import { Choice } from './Choice'
import { Field } from './Field'
import { bind } from './fieldRules'
import { profileProblems } from './profileRules'

interface Props {
  /** If it changes, as after an edit on another phone, whatever was not retyped follows it. */
  initial: ProfileText
  submitLabel: string
  onSubmit(typed: ProfileText): void
  onType?(typed: ProfileText): void
  /** Saves a choice at once. The form then shows it only when it comes back in `initial`. */
  onChoose?(choice: Partial<Pick<ProfileText, 'units' | 'weightUnit'>>): void
  /** More for the same card. */
  children?: ReactNode
}

const FIELDS = ['name', 'units', 'weight', 'weightUnit'] as const

export function ProfileForm({ initial, submitLabel, onSubmit, onType, onChoose, children }: Props) {
  const { t } = useTranslation()
  const save = useAction((write: () => void) => write())
  const form = useForm({
    defaultValues: initial,
    validationLogic: revalidateLogic(),
    validators: { onDynamic: profileProblems },
    listeners: { onChange: ({ formApi }) => onType?.(formApi.state.values) },
    onSubmit: ({ value }) => save.run(() => onSubmit(value)),
  })

  const before = useRef(initial)
  useEffect(() => {
    for (const name of FIELDS) {
      const was = before.current[name]
      if (was !== initial[name] && was === form.getFieldValue(name))
        form.setFieldValue(name, initial[name], { dontUpdateMeta: true })
    }
    before.current = initial
  }, [form, initial])

  function changeWeightUnit(unit: WeightUnit) {
    // A saved weight is the same weight in another unit. One just typed is as meant.
    const isRetyped = form.getFieldMeta('weight')?.isDirty
    const kg = isRetyped ? null : readWeightKg(initial.weight, initial.weightUnit)
    if (kg) form.setFieldValue('weight', formatWeight(unit, kg), { dontUpdateMeta: true })
    form.setFieldValue('weightUnit', unit)
  }

  return (
    <>
      <Card>
        <form.Field name="name">
          {(field) => (
            <Field
              {...bind(field)}
              label={t('profile.name.label')}
              hint={t('profile.name.hint')}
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
              onChange={(units) =>
                onChoose ? save.run(() => onChoose({ units })) : handleChange(units)
              }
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
          {({ state }) => (
            <Choice
              label={t('profile.weight.unit')}
              options={WEIGHT_UNITS}
              labelOf={String}
              value={state.value}
              onChange={(weightUnit) =>
                onChoose ? save.run(() => onChoose({ weightUnit })) : changeWeightUnit(weightUnit)
              }
            />
          )}
        </form.Field>
        {children}
      </Card>
      {save.error && <Notice attention text={save.error} />}
      <form.Subscribe
        selector={({ values }) => values.name !== initial.name || values.weight !== initial.weight}
      >
        {(isRetyped) => onChoose && isRetyped && <Hint centred>{t('profile.unsaved')}</Hint>}
      </form.Subscribe>
      <ActionButton label={submitLabel} onPress={form.handleSubmit} />
    </>
  )
}
