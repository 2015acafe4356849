import { profileSchema, type EditTimes, type Profile } from './schemas/profile'
import { LATEST_INSTANT } from './schemas/run'

// The latest edit of each field wins. So edits can arrive twice or out of order, and a server that
// was restored from a backup is put right by any phone that knows better.

export type ProfileEdits = Partial<Profile> & { editedAt: EditTimes }

export const fieldsIn = (changes: Partial<Profile>) =>
  profileSchema.keyof().options.filter((field) => changes[field] !== undefined)

/** Dates each change after the value that it replaces, whatever the clock says. */
export function dateEdits(changes: Partial<Profile>, known: EditTimes, now: number): ProfileEdits {
  const times = fieldsIn(changes).map((field) => [
    field,
    Math.min(LATEST_INSTANT, Math.max(now, (known[field] ?? 0) + 1)),
  ])
  return { ...changes, editedAt: Object.fromEntries(times) }
}

/** Those of the edits that are later than what is known. */
export function laterEdits(edits: ProfileEdits, known: EditTimes): ProfileEdits {
  const later = fieldsIn(edits).filter(
    (field) => (edits.editedAt[field] ?? 0) > (known[field] ?? 0),
  )
  return {
    ...Object.fromEntries(later.map((field) => [field, edits[field]])),
    editedAt: Object.fromEntries(later.map((field) => [field, edits.editedAt[field]])),
  }
}

export function withEdits<T extends ProfileEdits>(profile: T, edits: ProfileEdits): T {
  return { ...profile, ...edits, editedAt: { ...profile.editedAt, ...edits.editedAt } }
}
