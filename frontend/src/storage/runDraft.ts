import { visibilitySchema } from '@relaxed/core/schemas/run'
import { z } from 'zod'
import { liveShelf } from './files'
import { slotOn } from './slot'

const draftSchema = z.object({
  note: z.string(),
  visibility: visibilitySchema,
  trimAt: z.number().nullable(),
})

export type RunDraft = z.infer<typeof draftSchema>

/** What has been chosen on Run summary so far. It is cleared with the run. */
export const runDraftSlot = slotOn(liveShelf, 'draft', draftSchema, () => ({
  note: '',
  visibility: 'private' as const,
  trimAt: null,
}))
