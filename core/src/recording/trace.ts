import { z } from 'zod'

const unknownable = z.number().nullable().default(null)

/** A recorded outing, as the phone delivered it. docs/recording.md describes the format. */
export const traceSchema = z.object({
  startedAt: z.number(),
  finishedAt: z.number(),
  events: z.array(z.object({ t: z.number(), type: z.enum(['pause', 'resume']) })).optional(),
  /** The pedometer's total since Start. */
  steps: z.array(z.object({ t: z.number(), count: z.number() })).optional(),
  /** In order of arrival. Neighbours with the same `receivedAt` came in one batch. */
  fixes: z.array(
    z.object({
      t: z.number(),
      receivedAt: z.number().optional(),
      lat: z.number(),
      lon: z.number(),
      accuracyM: unknownable,
      speedMps: unknownable,
      headingDeg: z.number().nullish(),
    }),
  ),
})

export type Trace = z.infer<typeof traceSchema>
