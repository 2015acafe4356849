import { datedPreferencesSchema, NOTHING_CHOSEN } from '@relaxed/core/schemas/preferences'
import { DEFAULT_MESSAGE_TIME, editTimesSchema, profileSchema } from '@relaxed/core/schemas/profile'
import { unitsForRegion } from '@relaxed/core/units/units'
import { weightUnitForRegion } from '@relaxed/core/units/weight'
import { z } from 'zod'
import type { JsonStore } from '../disk/jsonStore'
import { valuesOn } from '../disk/storedValue'

/** Reads the phone's region, which decides the units until the runner does. */
export type Region = () => string | null

const storedProfileSchema = (region: Region) =>
  profileSchema.extend({
    weightUnit: profileSchema.shape.weightUnit.default(() => weightUnitForRegion(region())),
    editedAt: editTimesSchema,
    preferences: datedPreferencesSchema.default(NOTHING_CHOSEN),
    /** It, or the preferences, has edits that the server has yet to confirm. */
    isUnsent: z.boolean(),
    /** The time that switching the daily message back on returns to. */
    lastMessageTime: profileSchema.shape.messageTime.unwrap(),
  })
export type StoredProfile = z.infer<ReturnType<typeof storedProfileSchema>>

export function openProfile(storage: () => JsonStore, region: Region) {
  const { read, write, subscribe } = valuesOn(storage)(
    'profile',
    () => storedProfileSchema(region),
    () => ({
      displayName: null,
      units: unitsForRegion(region()),
      weightKg: null,
      weightUnit: weightUnitForRegion(region()),
      messageTime: DEFAULT_MESSAGE_TIME,
      editedAt: {},
      preferences: NOTHING_CHOSEN,
      isUnsent: false,
      lastMessageTime: DEFAULT_MESSAGE_TIME,
    }),
  )
  return {
    read,
    subscribe,
    write: (profile: StoredProfile) =>
      write({ ...profile, lastMessageTime: profile.messageTime ?? profile.lastMessageTime }),
  }
}
