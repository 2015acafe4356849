import { LIMITS } from '@relaxed/core/limits'
import { groupNameSchema } from '@relaxed/core/schemas/group'
import { displayNameSchema } from '@relaxed/core/schemas/profile'
import { countCharacters } from '@relaxed/core/schemas/text'
import type { ZodType } from 'zod'
import { i18n } from '../../locales/i18n'

interface TextFieldApi {
  state: { value: string; meta: { errors: unknown[] } }
  handleChange(value: string): void
}

export const errorOf = ({ state }: Pick<TextFieldApi, 'state'>) =>
  state.meta.errors.find((error) => typeof error === 'string')

/** The props that tie a `Field` to a form's field. */
export const bind = (field: TextFieldApi) => ({
  value: field.state.value,
  onChangeText: field.handleChange,
  error: errorOf(field),
})

/** Says in words why text fails one of the rules for text in `core`. */
export function textProblem(schema: ZodType, limit: number, text: string): string | undefined {
  if (schema.safeParse(text).success) return undefined
  if (!text.trim()) return i18n.t('common.required')
  return countCharacters(text.trim()) > limit
    ? i18n.t('common.tooLong', { limit })
    : i18n.t('profile.name.invisible')
}

export const nameProblem = (text: string) =>
  textProblem(displayNameSchema, LIMITS.displayName, text)
export const groupNameProblem = (text: string) =>
  textProblem(groupNameSchema, LIMITS.groupName, text)
