import { UNITS } from '@relaxed/core/units/units'
import { WEIGHT_UNITS } from '@relaxed/core/units/weight'
import { z } from 'zod'

export const STARTING_POINTS = ['new', 'returning', 'calmer'] as const
export type StartingPoint = (typeof STARTING_POINTS)[number]

/** The profile form as typed, which need not be valid yet. */
const profileTextSchema = z.object({
  name: z.string(),
  units: z.enum(UNITS),
  weight: z.string(),
  weightUnit: z.enum(WEIGHT_UNITS),
})
export type ProfileText = z.infer<typeof profileTextSchema>

export const onboardingSchema = z.object({
  step: z.enum(['startingPoint', 'firstOuting', 'about', 'ready', 'permissionsOnly', 'done']),
  /** It never leaves the phone. */
  startingPoint: z.enum(STARTING_POINTS).nullable(),
  /** Only the fields that were changed. */
  typed: profileTextSchema.partial().nullable(),
  firstRunCardDismissed: z.boolean(),
})
export type Onboarding = z.infer<typeof onboardingSchema>

export const NOT_BEGUN: Onboarding = {
  step: 'startingPoint',
  startingPoint: null,
  typed: null,
  firstRunCardDismissed: false,
}
