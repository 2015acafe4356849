import { z } from 'zod'

/** Who runs a server. A local one may have no such settings. */
export const aboutSchema = z.object({
  operator: z.string().nullable(),
  contactEmail: z.string().nullable(),
})
