import { z } from 'zod'
import { serverRunSchema } from './sync'

export const runChangesQuerySchema = z.object({
  cursor: z.coerce.number().int().min(0).default(0),
  checksum: z.stringbool().default(false),
})

export const runChangesSchema = z.object({
  runs: z.array(serverRunSchema),
  deleted: z.array(z.string()),
  cursor: z.int(),
  more: z.boolean(),
  /** Of all the account's runs and deletions. It comes on the last page, if asked for. */
  checksum: z.int().optional(),
})
export type RunChanges = z.infer<typeof runChangesSchema>
