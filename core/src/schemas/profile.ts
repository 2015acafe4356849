import { z } from 'zod'
import { LIMITS } from '../limits'
import { UNITS } from '../units'
import { boundedText } from './text'

export const DEFAULT_MESSAGE_TIME = '08:00'
/** Shown until a name is chosen. The address is never used for one, since groups see names. */
export const DEFAULT_NAME = 'Runner'

export const profileSchema = z.object({
  displayName: boundedText(1, LIMITS.displayName),
  units: z.enum(UNITS),
  weightKg: z.number().min(LIMITS.minWeightKg).max(LIMITS.maxWeightKg).nullable(),
  messageTime: z
    .string()
    .regex(/^([01]\d|2[0-3]):[0-5]\d$/, 'Must be a time as HH:mm')
    .nullable(),
})

export type Profile = z.infer<typeof profileSchema>
