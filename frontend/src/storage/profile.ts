import { earnedBadgesSchema } from '@relaxed/core/schemas/account'
import { DEFAULT_MESSAGE_TIME, editTimesSchema, profileSchema } from '@relaxed/core/schemas/profile'
import { UNITS, unitsForRegion } from '@relaxed/core/units'
import { WEIGHT_UNITS, weightUnitForRegion } from '@relaxed/core/weight'
import { z } from 'zod'
import { deviceRegion } from '../device/locale'
import { createOwnerValue } from './owner'

const storedProfileSchema = profileSchema.extend({
  weightUnit: profileSchema.shape.weightUnit.default(() => weightUnitForRegion(deviceRegion())),
  editedAt: editTimesSchema,
  /** It has edits that the server has yet to confirm. */
  isUnsent: z.boolean(),
  /** The time that switching the daily message back on returns to. */
  lastMessageTime: profileSchema.shape.messageTime.unwrap(),
})
export type StoredProfile = z.infer<typeof storedProfileSchema>

export const storedProfile = createOwnerValue('profile', storedProfileSchema, () => ({
  displayName: null,
  units: unitsForRegion(deviceRegion()),
  weightKg: null,
  weightUnit: weightUnitForRegion(deviceRegion()),
  messageTime: DEFAULT_MESSAGE_TIME,
  editedAt: {},
  isUnsent: false,
  lastMessageTime: DEFAULT_MESSAGE_TIME,
}))

export function writeProfile(profile: StoredProfile) {
  storedProfile.write({
    ...profile,
    lastMessageTime: profile.messageTime ?? profile.lastMessageTime,
  })
}

export const storedBadges = createOwnerValue('badges', earnedBadgesSchema, () => [])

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

const onboardingSchema = z.object({
  step: z.enum(['startingPoint', 'firstOuting', 'about', 'ready', 'permissionsOnly', 'done']),
  /** It never leaves the phone. */
  startingPoint: z.enum(STARTING_POINTS).nullable(),
  typed: profileTextSchema.nullable(),
  firstRunCardDismissed: z.boolean(),
})
export type Onboarding = z.infer<typeof onboardingSchema>

export const storedOnboarding = createOwnerValue('onboarding', onboardingSchema, () => ({
  step: 'startingPoint' as const,
  startingPoint: null,
  typed: null,
  firstRunCardDismissed: false,
}))
