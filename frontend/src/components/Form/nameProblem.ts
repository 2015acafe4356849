import { LIMITS } from '@relaxed/core/limits'
import { displayNameSchema } from '@relaxed/core/schemas/profile'
import { isVisible } from '@relaxed/core/schemas/text'
import { i18n } from '../../locales/i18n'
import { textProblem } from './fieldRules'

/** Why the text cannot be a display name, if it cannot. */
export function nameProblem(text: string): string | undefined {
  if (text.trim() && !isVisible(text)) return i18n.t('profile.name.invisible')
  return textProblem(displayNameSchema, LIMITS.displayName, text)
}
