import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Field } from '../../../components/Form/Field'
import { nameProblem } from '../../../components/Form/fieldRules'
import { saveName, useProfile } from '../../../stores/profile'

/** Asks for a name from someone who has none, before a group gets to see it. */
export function useNameQuestion() {
  const { t } = useTranslation()
  const hasName = useProfile().displayName !== null
  const [typed, setTyped] = useState<string>()
  const [wasChecked, setWasChecked] = useState(false)
  // Saving gives them a name at once, but the field stays in case the rest fails.
  const isAsked = !hasName || typed !== undefined
  const name = typed ?? ''
  const problem = nameProblem(name)
  return {
    field: isAsked && (
      <Field
        label={t('groups.yourName.label')}
        hint={t('groups.yourName.hint')}
        autoComplete="given-name"
        value={name}
        error={wasChecked ? problem : undefined}
        onChangeText={setTyped}
      />
    ),
    /** False if the name still has to be put right. */
    async save() {
      setWasChecked(true)
      if (isAsked && !problem) await saveName(name)
      return !isAsked || !problem
    },
  }
}
