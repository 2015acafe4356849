import { hiddenZoneSchema, visibilitySchema } from '@relaxed/core/schemas/run'
import { z } from 'zod'
import { liveRunStorage } from '../disk/openStorage'
import { createStoredValue } from '../disk/storedValue'

const KEY = 'draft'

const draftSchema = z.object({
  note: z.string().default(''),
  visibility: visibilitySchema.default('private'),
  /** Where Trim has put the start and the end, in epoch milliseconds. */
  trimFrom: z.number().nullable().default(null),
  trimAt: z.number().nullable().default(null),
  /** A time in each ride or rest that the runner has chosen to count. */
  countedAt: z.array(z.number()).default([]),
  /** What the eye on Live run has chosen for that screen, over the runner's preference. */
  quietOnLiveRun: z.boolean().nullable().default(null),
  /** The zones in the preview of sharing. The saved run is hidden by these very ones. */
  previewedZones: z.array(hiddenZoneSchema).default([]),
})

export type RunDraft = z.infer<typeof draftSchema>

/** What has been chosen for this run so far. */
export const storedRunDraft = createStoredValue(liveRunStorage, KEY, draftSchema, () =>
  draftSchema.parse({}),
)

/** A draft must never carry over, least of all its "Shared", to the next run. */
export function clearRunDraft() {
  liveRunStorage().remove(KEY)
  storedRunDraft.reload()
}
