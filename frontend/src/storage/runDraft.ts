import { visibilitySchema } from '@relaxed/core/schemas/run'
import { z } from 'zod'
import { liveRunStorage } from './files'
import { createStoredValue } from './storedValue'

const draftSchema = z.object({
  note: z.string(),
  visibility: visibilitySchema,
  trimAt: z.number().nullable(),
})

export type RunDraft = z.infer<typeof draftSchema>

/** What has been chosen on Run summary so far. It is cleared with the run. */
export const storedRunDraft = createStoredValue(liveRunStorage, 'draft', draftSchema, () => ({
  note: '',
  visibility: 'private' as const,
  trimAt: null,
}))
