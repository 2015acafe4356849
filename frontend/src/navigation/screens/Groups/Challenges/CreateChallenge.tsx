import type { StaticScreenProps } from '@react-navigation/native'
import { addDays } from '@relaxed/core/calendar'
import { METRICS } from '@relaxed/core/schemas/group'
import { revalidateLogic, useForm } from '@tanstack/react-form'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { toast } from 'sonner-native'
import { ActionButton } from '../../../../components/Basics/ActionButton'
import { Card } from '../../../../components/Layout/Card'
import { Choice } from '../../../../components/Form/Choice'
import { Field } from '../../../../components/Form/Field'
import { bind, errorOf } from '../../../../components/Form/fieldRules'
import { WhenField } from '../../../../components/Form/WhenField'
import { Notice } from '../../../../components/Messages/Notice'
import { Page } from '../../../../components/Layout/Page'
import { useAction } from '../../../../components/Basics/useAction'
import { newId } from '../../../../device/random'
import { createChallenge } from '../../../../stores/groups/groupsActions'
import { useProfile } from '../../../../stores/profile'
import { useToday } from '../../../../stores/today'
import { challengeProblems, draftOf, isSameChallenge, type TypedChallenge } from './typedChallenge'
import { useGroupNavigation } from '../useGroupNavigation'

const FOUR_WEEKS = 27

export function CreateChallenge({ route: { params } }: StaticScreenProps<{ id: string }>) {
  const { t } = useTranslation()
  const { backToGroup } = useGroupNavigation()
  const today = useToday()
  const { units } = useProfile()
  // One id for every try, so that a lost reply cannot make two challenges.
  const [id] = useState(newId)
  const submit = useAction(async (typed: TypedChallenge) => {
    const draft = draftOf(typed, units)
    const challenge = await createChallenge(params.id, { id, ...draft })
    if (challenge && !isSameChallenge(challenge, draft)) toast(t('groups.firstTryArrived'))
    backToGroup(params.id)
  })

  const defaultValues: TypedChallenge = {
    title: '',
    metric: 'distance',
    target: '',
    startsOn: today,
    endsOn: addDays(today, FOUR_WEEKS),
  }
  const form = useForm({
    defaultValues,
    validationLogic: revalidateLogic(),
    validators: { onDynamic: ({ value }) => challengeProblems(value, units, today) },
    onSubmit: ({ value }) => submit.run(value),
  })

  return (
    <Page>
      <Card>
        <form.Field name="title">
          {(field) => <Field {...bind(field)} label={t('groups.challenge.name')} />}
        </form.Field>
        <form.Field name="metric">
          {({ state, handleChange }) => (
            <>
              <Choice
                label={t('groups.challenge.metricLabel')}
                options={METRICS}
                labelOf={(metric) => t(`groups.challenge.metric.${metric}`)}
                value={state.value}
                onChange={handleChange}
              />
              <form.Field name="target">
                {(field) => (
                  <Field
                    {...bind(field)}
                    label={t(`groups.challenge.target.${state.value}`, { unit: units })}
                    inputMode={state.value === 'distance' ? 'decimal' : 'numeric'}
                  />
                )}
              </form.Field>
            </>
          )}
        </form.Field>
        {(['startsOn', 'endsOn'] as const).map((name) => (
          <form.Field key={name} name={name}>
            {(field) => (
              <WhenField
                mode="date"
                label={t(`groups.challenge.${name}`)}
                value={field.state.value}
                error={errorOf(field)}
                onChange={field.handleChange}
              />
            )}
          </form.Field>
        ))}
      </Card>
      {submit.error && <Notice attention text={submit.error} />}
      <ActionButton
        label={t('groups.challenge.create')}
        busy={submit.busy}
        onPress={form.handleSubmit}
      />
    </Page>
  )
}
