import { z } from 'zod'
import { cueSettingsSchema, NO_CUES } from '../cues/settings'
import { LATEST_INSTANT } from '../calendar'

/** How someone likes their runs: the cues, and whether pace and calories wait to be asked for. */
const preferencesSchema = cueSettingsSchema.extend({ quietFigures: z.boolean() })
export type Preferences = z.infer<typeof preferencesSchema>

/**
 * They merge like the profile, but carry their own times, since a 1.1.0 app refuses a profile whose
 * `editedAt` names a field that it does not know.
 */
export const datedPreferencesSchema = preferencesSchema.extend({
  editedAt: z.partialRecord(preferencesSchema.keyof(), z.int().min(0).max(LATEST_INSTANT)),
})
export type DatedPreferences = z.infer<typeof datedPreferencesSchema>

export const NOTHING_CHOSEN: DatedPreferences = { ...NO_CUES, quietFigures: false, editedAt: {} }
