import { z } from 'zod'

const nullIfMissing = z.number().nullable().default(null)
const uptimeMs = z.number().optional()

/** What can happen during a run, apart from fixes. docs/phone.md describes each. */
export const happeningSchema = z.union([
  z.object({ type: z.enum(['pause', 'resume', 'finish', 'inFront', 'behind', 'voiceFailed']) }),
  z.object({ type: z.literal('restarted'), until: z.number() }),
  z.object({
    type: z.enum(['stepsAdded', 'stepsCounted']),
    count: z.number(),
    until: z.number().optional(),
  }),
  z.object({
    type: z.literal('cue'),
    kind: z.string(),
    dueSeconds: z.number(),
    givenSeconds: z.number(),
    muted: z.boolean(),
  }),
])

const eventSchema = z
  .object({ t: z.number(), uptimeMs, afterFixes: z.int().min(0).optional() })
  .and(happeningSchema)

export type TraceEvent = z.infer<typeof eventSchema>

/** A recorded outing, as the phone delivered it. docs/recording.md describes the format. */
export const traceSchema = z.object({
  startedAt: z.number(),
  finishedAt: z.number(),
  events: z.array(eventSchema).optional(),
  /** The pedometer's total since Start. */
  steps: z.array(z.object({ t: z.number(), count: z.number() })).optional(),
  /** In order of arrival. Neighbours with the same `receivedAt` came in one batch. */
  fixes: z.array(
    z.object({
      t: z.number(),
      receivedAt: z.number().optional(),
      uptimeMs,
      /** Null where the place was withheld, as in a pause. */
      lat: z.number().nullable(),
      lon: z.number().nullable(),
      accuracyM: nullIfMissing,
      speedMps: nullIfMissing,
      headingDeg: z.number().nullish(),
    }),
  ),
})

export type Trace = z.infer<typeof traceSchema>
