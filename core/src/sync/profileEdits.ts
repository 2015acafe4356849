import type { Profile } from '../schemas/profile'
import { LATEST_INSTANT } from '../calendar'

// The latest edit of each field wins. So edits can arrive twice or out of order, and a server that
// was restored from a backup is put right by any phone that knows better.

type Times = Partial<Record<string, number>>

/** Fields of the profile or of the preferences, and when each was edited. */
export type Edits<T> = Partial<T> & { editedAt: Partial<Record<keyof T, number>> }
export type ProfileEdits = Edits<Profile>

export const fieldsIn = (changes: object) =>
  Object.entries(changes).flatMap(([field, value]) =>
    field === 'editedAt' || value === undefined ? [] : field,
  )

/** Dates each change after the value that it replaces, whatever the clock says. */
export function dateEdits<T extends object>(changes: T, known: Times, now: number): Edits<T> {
  const times = fieldsIn(changes).map((field) => [
    field,
    Math.min(LATEST_INSTANT, Math.max(now, (known[field] ?? 0) + 1)),
  ])
  return { ...changes, editedAt: Object.fromEntries(times) }
}

/** Those of the edits that are later than what is known. */
export function laterEdits<T extends { editedAt: Times }>(edits: T, known: Times) {
  const later = fieldsIn(edits).filter(
    (field) => (edits.editedAt[field] ?? 0) > (known[field] ?? 0),
  )
  const onlyLater = (all: object) =>
    Object.fromEntries(Object.entries(all).filter(([field]) => later.includes(field)))
  return { ...onlyLater(edits), editedAt: onlyLater(edits.editedAt) } as Partial<T> &
    Pick<T, 'editedAt'>
}

/** Dated as early as can be, so that they fill blanks and yield to any real choice. */
export const editsFillingBlanks = <T extends object>(defaults: T, known: Times) =>
  laterEdits(dateEdits(defaults, {}, 1), known)

export function withEdits<T extends { editedAt: Times }>(
  known: T,
  edits: NoInfer<Partial<T> & Pick<T, 'editedAt'>>,
): T {
  return { ...known, ...edits, editedAt: { ...known.editedAt, ...edits.editedAt } }
}
