import { datedPreferencesSchema, NOTHING_CHOSEN } from '@relaxed/core/schemas/preferences'
import { DEFAULT_MESSAGE_TIME, editTimesSchema, profileSchema } from '@relaxed/core/schemas/profile'
import { unitsForRegion } from '@relaxed/core/units/units'
import { weightUnitForRegion } from '@relaxed/core/units/weight'
import { z } from 'zod'
import { deviceRegion } from '../../device/locale'
import { createOwnerValue } from './owner'

const storedProfileSchema = profileSchema.extend({
  weightUnit: profileSchema.shape.weightUnit.default(() => weightUnitForRegion(deviceRegion())),
  editedAt: editTimesSchema,
  preferences: datedPreferencesSchema.default(NOTHING_CHOSEN),
  /** It, or the preferences, has edits that the server has yet to confirm. */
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
  preferences: NOTHING_CHOSEN,
  isUnsent: false,
  lastMessageTime: DEFAULT_MESSAGE_TIME,
}))

export function writeProfile(profile: StoredProfile) {
  storedProfile.write({
    ...profile,
    lastMessageTime: profile.messageTime ?? profile.lastMessageTime,
  })
}
