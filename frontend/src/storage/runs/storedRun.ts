import { runSchema } from '@relaxed/core/schemas/run'
import { editCountsSchema } from '@relaxed/core/sync/editCounts'
import { z } from 'zod'

export const RUN_PREFIX = 'run:'
export const DELETION_PREFIX = 'deleted:'
export const ZONE_PREFIX = 'zone:'
export const INDEX_PREFIX = 'index:'

const editCounts = editCountsSchema.default({})

/** What is remembered of one version of a run. */
export const runVersionSchema = runSchema
  .pick({ updatedAt: true, visibility: true, note: true, endedAt: true })
  .extend({ editCounts })
export type RunVersion = z.infer<typeof runVersionSchema>

export const storedRunSchema = runSchema.extend({
  syncState: z.enum(['local', 'synced']),
  /** The server would not take it. It stays here, and is offered again after an edit or on request. */
  refused: z.boolean(),
  /** The server's code for why. It means something only while `refused` holds. */
  refusal: z.string().optional(),
  /** The version that the server is known to have. */
  confirmed: runVersionSchema.nullable(),
  /** Shared versions sent since then, which the server may or may not have got. */
  sent: z.array(runVersionSchema),
  editCounts,
  /** This phone's name in `editCounts`. Half of it is new for each run, and is lost with the counts. */
  editor: z.string().optional(),
  /** Texts that lost to another phone's note, until the runner has chosen. Empty for a cleared one. */
  otherNotes: z.array(z.string()).optional(),
})
export type StoredRun = z.infer<typeof storedRunSchema>

/** Parts of a stored run, which are quicker to check than the whole. */
export const placedRunSchema = runSchema.pick({
  id: true,
  overview: true,
  distanceM: true,
  zones: true,
})
export const overviewSchema = runSchema.pick({ overview: true })

/** The state of a run that the server does not have. */
export const NEVER_SENT = {
  syncState: 'local',
  refused: false,
  confirmed: null,
  sent: [],
} satisfies Partial<StoredRun>

export const isWaiting = ({ syncState, refused }: StoredRun) => syncState === 'local' && !refused
