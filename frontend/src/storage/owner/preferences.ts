import { cueSettingsSchema } from '@relaxed/core/cues/settings'
import { dateEdits, laterEdits, withEdits } from '@relaxed/core/sync/profileEdits'
import type { Preferences } from '@relaxed/core/schemas/preferences'
import { z } from 'zod'
import { storedAccount, storedAsGuest } from '../device'
import { deviceStorage } from '../disk/openStorage'
import { storedProfile } from './profile'

/** Cue settings and quiet figures. They are kept in the profile, so they go wherever it goes. */
export const storedPreferences = {
  read: () => storedProfile.read().preferences,
  subscribe: storedProfile.subscribe,
}

/** Release 1.1.0 kept them for the whole phone, under these. */
const OLD_KEYS = ['cues', 'quietFigures']
/** The earliest time: it fills the account's blanks, and yields to any choice made since. */
const LONG_AGO = 1

const oldCuesSchema = cueSettingsSchema
  .omit({ outingLength: true })
  .extend({ turnHomeAfter: z.number().nullable() })

/** What was switched off is left out, so that it cannot outvote another phone's choice. */
function readPhonePreferences(): Partial<Preferences> {
  const quiet = deviceStorage().read('quietFigures', z.boolean()) && { quietFigures: true }
  const cues = deviceStorage().read('cues', oldCuesSchema)
  if (!cues) return { ...quiet }
  const { turnHomeAfter, rhythm, ...rest } = cues
  return {
    ...quiet,
    ...rest,
    ...(turnHomeAfter && { rhythm: 'byFeel', outingLength: 2 * turnHomeAfter }),
    ...(rhythm !== 'none' && { rhythm }),
  }
}

/** For an erasure too, as a full phone may not have moved the old ones yet. */
export const forgetPreferences = () => OLD_KEYS.forEach(deviceStorage().remove)

/** The old ones go to whoever is using the phone, if anyone is. */
export function movePhonePreferences() {
  if (!OLD_KEYS.some(deviceStorage().has)) return
  if (storedAccount.read() || storedAsGuest.read())
    storedProfile.update(({ preferences, ...profile }) => {
      const edits = laterEdits(
        dateEdits(readPhonePreferences(), {}, LONG_AGO),
        preferences.editedAt,
      )
      return { ...profile, preferences: withEdits(preferences, edits), isUnsent: true }
    })
  forgetPreferences()
}
