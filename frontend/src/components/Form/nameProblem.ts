import { LIMITS } from '@relaxed/core/limits'
import { displayNameSchema } from '@relaxed/core/schemas/profile'
import { textProblem } from './fieldRules'

/** Why the text cannot be a display name, if it cannot. */
export function nameProblem(text: string): string | undefined {
  return textProblem(displayNameSchema, LIMITS.displayName, text)
}
