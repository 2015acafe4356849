import { LIMITS } from '@relaxed/core/limits'
import { DEFAULT_NAME, profileSchema } from '@relaxed/core/schemas/profile'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Field } from '../../../components/Form/Field'
import { textProblem } from '../../../components/Form/fieldRules'
import { editProfile } from '../../../services/account'
import { useProfile } from '../../../stores/profile'

/** Asks for a name from someone who has none, before a group gets to see it. */
export function useNameQuestion() {
  const { t } = useTranslation()
  const hasName = (useProfile().displayName ?? DEFAULT_NAME) !== DEFAULT_NAME
  const [typed, setTyped] = useState<string>()
  const [wasChecked, setWasChecked] = useState(false)
  // Saving gives them a name at once, but the field stays in case the rest fails.
  const isAsked = !hasName || typed !== undefined
  const name = typed ?? ''
  const problem = textProblem(profileSchema.shape.displayName, LIMITS.displayName, name)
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
      if (isAsked && !problem) editProfile({ displayName: name.trim() })
      return !isAsked || !problem
    },
  }
}
