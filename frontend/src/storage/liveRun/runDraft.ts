import { hiddenZoneSchema, visibilitySchema } from '@relaxed/core/schemas/run'
import { z } from 'zod'
import type { JsonStore } from '../disk/jsonStore'
import { valuesOn } from '../disk/storedValue'

const draftSchema = () =>
  z.object({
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

export type RunDraft = z.infer<ReturnType<typeof draftSchema>>

/** What has been chosen for this run. It must never carry over, least of all its "Shared". */
export const openRunDraft = (storage: () => JsonStore) =>
  valuesOn(storage)('draft', draftSchema, () => draftSchema().parse({}))
