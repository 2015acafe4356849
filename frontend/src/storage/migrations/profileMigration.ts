import { isVisible } from '@relaxed/core/schemas/text'
import { z } from 'zod'
import type { Migration } from './migrate'

const oldProfileSchema = z.strictObject({
  displayName: z.string(),
  units: z.string(),
  weightKg: z.number().nullable(),
  messageTime: z.string().nullable(),
})

/** What was stored for someone who left the name empty. */
const OLD_DEFAULT_NAME = 'Runner'

/** Format 1 kept unsent edits and the weight unit beside the profile, and dated none of them. */
export const profileMigration: Migration = {
  to: 2,
  run(storage) {
    const old = storage.read('profile', oldProfileSchema)
    if (old) {
      const unsent = Object.keys(storage.read('profileEdits', oldProfileSchema.partial()) ?? {})
      const weightUnit = storage.read('weightUnit', z.string())
      const hasName = old.displayName !== OLD_DEFAULT_NAME && isVisible(old.displayName)
      storage.write('profile', {
        ...old,
        displayName: hasName ? old.displayName : null,
        weightUnit,
        editedAt: {
          ...Object.fromEntries(unsent.map((field) => [field, Date.now()])),
          // The earliest time: it fills the server's blank, and yields to any choice made since.
          ...(weightUnit && { weightUnit: 1 }),
        },
        isUnsent: unsent.length > 0,
        lastMessageTime: old.messageTime ?? '08:00',
      })
    }
    storage.remove('profileEdits')
    storage.remove('weightUnit')
  },
}
