import { z } from 'zod'
import type { Visibility } from '../schemas/run'

const MOST_EDITORS = 200

/** The parts of a saved run that can be changed, each of which merges by itself. */
export const EDITABLE_FIELDS = ['visibility', 'note', 'route'] as const
export type EditableField = (typeof EDITABLE_FIELDS)[number]

const countsSchema = z
  .record(z.string().regex(/^\w{1,16}$/), z.int().positive())
  .refine((counts) => Object.keys(counts).length <= MOST_EDITORS, 'Too many editors')
  .meta({ maxProperties: MOST_EDITORS })

/**
 * A version vector for each field: how many times each phone has changed it. Clocks cannot tell
 * whether one edit had seen another, and these can, even after the server has lost some.
 */
export const editCountsSchema = z.partialRecord(z.enum(EDITABLE_FIELDS), countsSchema)
export type EditCounts = z.infer<typeof editCountsSchema>

interface Editable {
  visibility?: Visibility
  note?: string | null
  startedAt: string | number
  endedAt: string | number
}

export const isWithin = (inner: Editable, outer: Editable) =>
  new Date(inner.startedAt) >= new Date(outer.startedAt) &&
  new Date(inner.endedAt) <= new Date(outer.endedAt)

/** Trimming is the only change to a route, so its two times stand for it. */
export const sameField = (field: EditableField, a: Editable, b: Editable) =>
  field === 'route' ? isWithin(a, b) && isWithin(b, a) : a[field] === b[field]

/** The counts once `editor` has changed a run from `before` to `after`. */
export function countEdit(counts: EditCounts, editor: string, before: Editable, after: Editable) {
  const next = { ...counts }
  for (const field of EDITABLE_FIELDS)
    if (!sameField(field, before, after))
      next[field] = { ...counts[field], [editor]: (counts[field]?.[editor] ?? 0) + 1 }
  return next
}

/** Whether `a` holds a change to this field that `b` has not seen. */
export const hasUnseenEdit = (field: EditableField, a: EditCounts, b: EditCounts) =>
  Object.entries(a[field] ?? {}).some(([editor, count]) => count > (b[field]?.[editor] ?? 0))

/** The counts of a run that has seen the edits of both. */
export function mergeEditCounts(a: EditCounts, b: EditCounts): EditCounts {
  const merged = { ...a }
  for (const field of EDITABLE_FIELDS)
    for (const [editor, count] of Object.entries(b[field] ?? {}))
      merged[field] = { ...merged[field], [editor]: Math.max(count, a[field]?.[editor] ?? 0) }
  return merged
}
