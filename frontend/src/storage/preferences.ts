import { cueSettingsSchema, NO_CUES } from '@relaxed/core/cues/settings'
import { z } from 'zod'
import { deviceStorage } from './files'
import { createStoredValue } from './storedValue'

/** Chose not to see pace or calories until asking for them. */
export const storedQuietFigures = createStoredValue(
  deviceStorage,
  'quietFigures',
  z.boolean(),
  () => false,
)

export const storedCueSettings = createStoredValue(
  deviceStorage,
  'cues',
  cueSettingsSchema,
  () => NO_CUES,
)

export function forgetPreferences() {
  for (const key of ['quietFigures', 'cues']) deviceStorage().remove(key)
  storedQuietFigures.reload()
  storedCueSettings.reload()
}
