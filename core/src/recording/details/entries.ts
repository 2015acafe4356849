import { z } from 'zod'
import { happeningSchema, type Trace, type TraceEvent } from '../trace'

const unknownable = z.number().nullable()

/** Time, latitude, longitude, accuracy, speed and heading. A list, as there is one a second. */
const fixRowSchema = z.tuple([
  z.number(),
  ...([unknownable, unknownable, unknownable, unknownable, unknownable] as const),
])
export type FixRow = z.infer<typeof fixRowSchema>

const inputSchema = z.union([
  z.object({ type: z.literal('fixes'), rows: z.array(fixRowSchema) }),
  z.object({ type: z.literal('start'), startedAt: z.number() }),
  happeningSchema,
])

/** Anything that the recorder is told. */
export type Input = z.infer<typeof inputSchema>

/** An input, with the phone's clock and the process's own when it came. */
export const entrySchema = z.tuple([z.number(), unknownable, inputSchema])
export type Entry = z.infer<typeof entrySchema>

/** The entries as a trace, or null unless they begin at Start. `now` ends one that has no Finish. */
export function traceOf(entries: readonly Entry[], now: number): Trace | null {
  const start = entries[0]?.[2]
  if (start?.type !== 'start') return null
  const events: TraceEvent[] = []
  const fixes: Trace['fixes'] = []
  for (const [at, monotonicMs, input] of entries) {
    const uptimeMs = monotonicMs ?? undefined
    if (input.type === 'fixes')
      for (const [t, lat, lon, accuracyM, speedMps, headingDeg] of input.rows)
        fixes.push({ t, receivedAt: at, uptimeMs, lat, lon, accuracyM, speedMps, headingDeg })
    else {
      // A run can only be started in front.
      const happening = input.type === 'start' ? { type: 'inFront' as const } : input
      events.push({ t: at, uptimeMs, afterFixes: fixes.length, ...happening })
    }
  }
  const finishedAt = events.find(({ type }) => type === 'finish')?.t ?? now
  return { startedAt: start.startedAt, finishedAt, events, fixes }
}
