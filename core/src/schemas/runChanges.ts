import { z } from 'zod'
import { serverRunSchema } from './sync'

export const runChangesQuerySchema = z.object({ cursor: z.coerce.number().int().min(0).default(0) })

export const runChangesSchema = z.object({
  runs: z.array(serverRunSchema),
  deleted: z.array(z.string()),
  cursor: z.int(),
  more: z.boolean(),
})
export type RunChanges = z.infer<typeof runChangesSchema>
