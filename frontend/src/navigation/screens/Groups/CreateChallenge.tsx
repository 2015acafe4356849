import { useNavigation, type StaticScreenProps } from '@react-navigation/native'
import { addDays } from '@relaxed/core/calendar'
import { LIMITS } from '@relaxed/core/limits'
import {
  challengeDraftSchema,
  LARGEST_TARGET,
  METRICS,
  type ChallengeDraft,
} from '@relaxed/core/schemas/group'
import { readTypedNumber } from '@relaxed/core/typedNumber'
import { revalidateLogic, useForm } from '@tanstack/react-form'
import { useTranslation } from 'react-i18next'
import { ActionButton } from '../../../components/ActionButton'
import { Card } from '../../../components/Card'
import { Choice } from '../../../components/Form/Choice'
import { Field } from '../../../components/Form/Field'
import { bind, errorOf, textProblem } from '../../../components/Form/fieldRules'
import { WhenField } from '../../../components/Form/WhenField'
import { Notice } from '../../../components/Notice'
import { Page } from '../../../components/Page'
import { useAction } from '../../../components/useAction'
import { deviceTimeZone } from '../../../device/locale'
import { createChallenge } from '../../../services/groupService'
import { useToday } from '../../../stores/today'
import { useMetricUnit } from './useMetricUnit'

type Typed = Omit<ChallengeDraft, 'target' | 'timeZone'> & { target: string }

const FOUR_WEEKS = 27

export function CreateChallenge({ route }: StaticScreenProps<{ id: string }>) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const today = useToday()
  const unitOf = useMetricUnit()
  const draftOf = (typed: Typed) => ({
    ...typed,
    target: readTypedNumber(typed.target) * unitOf(typed.metric).perUnit,
    timeZone: deviceTimeZone(),
  })
  const submit = useAction((typed: Typed) =>
    createChallenge(route.params.id, draftOf(typed)).then(navigation.goBack),
  )

  function problemsOf({ value }: { value: Typed }) {
    const draft = draftOf(value)
    const rules = challengeDraftSchema.shape
    const breaks = (name: keyof Typed) => !rules[name].safeParse(draft[name]).success
    const max = Math.floor(LARGEST_TARGET / unitOf(draft.metric).perUnit)
    const fields = {
      title: textProblem(rules.title, LIMITS.challengeTitle, draft.title),
      target:
        (breaks('target') && t('groups.challenge.targetInvalid', { max })) ||
        (draft.metric === 'runs' && draft.target % 1 > 0 && t('groups.challenge.targetWhole')),
      startsOn: breaks('startsOn') && t('groups.challenge.dateInvalid'),
      endsOn:
        (breaks('endsOn') && t('groups.challenge.dateInvalid')) ||
        (draft.endsOn < draft.startsOn && t('groups.challenge.endsTooSoon')) ||
        (draft.endsOn < today && t('groups.challenge.endsInPast')),
    }
    const found = Object.entries(fields).filter(([, problem]) => problem)
    return found.length ? { fields: Object.fromEntries(found) } : undefined
  }

  const defaultValues: Typed = {
    title: '',
    metric: 'distance',
    target: '',
    startsOn: today,
    endsOn: addDays(today, FOUR_WEEKS),
  }
  const form = useForm({
    defaultValues,
    validationLogic: revalidateLogic(),
    validators: { onDynamic: problemsOf },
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
                    label={t('groups.challenge.target', unitOf(state.value))}
                    inputMode="decimal"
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
