import { z } from 'zod'
import { createOwnerValue } from './owner'

/**
 * The cards put away on Home: a thought by its name, easing in by the day before the break, and the
 * one after a tough run by `toughKey`.
 */
export const storedDismissedThoughts = createOwnerValue(
  'dismissedThoughts',
  z.array(z.string()),
  () => [],
)
