import { cueSettingsSchema } from '@relaxed/core/cues/settings'
import type { Preferences } from '@relaxed/core/schemas/preferences'
import { editsFillingBlanks, withEdits } from '@relaxed/core/sync/profileEdits'
import { z } from 'zod'
import type { JsonStore } from '../disk/jsonStore'
import type { PhoneData } from '../openPhoneData'

/** Release 1.1.0 kept the preferences for the whole phone, under these. */
const OLD_KEYS = ['cues', 'quietFigures']

const oldCuesSchema = () =>
  cueSettingsSchema.omit({ outingLength: true }).extend({ turnHomeAfter: z.number().nullable() })

/** What was switched off is left out, so that it cannot outvote another phone's choice. */
function readPhonePreferences(storage: JsonStore): Partial<Preferences> {
  const quiet = storage.read('quietFigures', z.boolean()) && { quietFigures: true }
  const cues = storage.read('cues', oldCuesSchema())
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
export const forgetPhonePreferences = ({ disk }: PhoneData) =>
  OLD_KEYS.forEach(disk.device().remove)

/** The old ones go to whoever is using the phone, if anyone is. */
export function movePhonePreferences(data: PhoneData) {
  const { disk, device, owner } = data
  if (!OLD_KEYS.some(disk.device().has)) return
  if (device.account.read() || device.asGuest.read()) {
    const { preferences, ...profile } = owner().profile.read()
    const edits = editsFillingBlanks(readPhonePreferences(disk.device()), preferences.editedAt)
    owner().profile.write({
      ...profile,
      preferences: withEdits(preferences, edits),
      isUnsent: true,
    })
  }
  forgetPhonePreferences(data)
}
