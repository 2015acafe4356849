import { z } from 'zod'
import { createOwnerValue } from './owner'

/** The cards put away on Home: a thought by its name, and easing in by the day before the break. */
export const storedDismissedThoughts = createOwnerValue(
  'dismissedThoughts',
  z.array(z.string()),
  () => [],
)
