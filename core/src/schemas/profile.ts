import { z } from 'zod'
import { LIMITS } from '../limits'
import { UNITS } from '../units/units'
import { WEIGHT_UNITS } from '../units/weight'
import { LATEST_INSTANT } from '../calendar'
import { visibleText } from './text'

export const DEFAULT_MESSAGE_TIME = '08:00'

export const displayNameSchema = visibleText(LIMITS.displayName)

export const profileSchema = z.object({
  /** Null until one is chosen. The address is never used for one, since groups see names. */
  displayName: displayNameSchema.nullable(),
  units: z.enum(UNITS),
  weightKg: z.number().min(LIMITS.minWeightKg).max(LIMITS.maxWeightKg).nullable(),
  weightUnit: z.enum(WEIGHT_UNITS),
  messageTime: z
    .string()
    .regex(/^([01]\d|2[0-3]):[0-5]\d$/, 'Must be a time as HH:mm')
    .nullable(),
})
export type Profile = z.infer<typeof profileSchema>

/** When each field was last edited, in epoch milliseconds. */
export const editTimesSchema = z.partialRecord(
  profileSchema.keyof(),
  z.int().min(0).max(LATEST_INSTANT),
)
export type EditTimes = z.infer<typeof editTimesSchema>
