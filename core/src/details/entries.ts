import { z } from 'zod'
import { hasPosition, pointOf, type RawFix } from '../recording/fix'
import { clockEnd, type LiveRun } from '../recording/liveRun'
import { happeningSchema, type Trace, type TraceEvent } from '../recording/trace'
import { spanAt } from '../timeline'

const unknownable = z.number().nullable()

/** Time, latitude, longitude, accuracy, speed and heading. A list, as there is one a second. */
const fixRowSchema = z.tuple([
  z.number(),
  ...([unknownable, unknownable, unknownable, unknownable, unknownable] as const),
])
type FixRow = z.infer<typeof fixRowSchema>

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

function rowOf(run: LiveRun, fix: RawFix): FixRow {
  const { t, accuracyM, speedMps, headingDeg = null } = fix
  if (!hasPosition(fix)) return [t, 0, 0, accuracyM, null, null]
  const runTime = Math.min(Math.round(t + run.clock.fixShiftMs), run.clock.readAt)
  const isInRun = spanAt(run, runTime) !== null && runTime <= clockEnd(run, runTime)
  // Speeds and headings would add up to a path.
  if (!isInRun) return [t, null, null, accuracyM, null, null]
  const { lat, lon } = pointOf(fix, 0)
  return [t, lat, lon, accuracyM, speedMps, headingDeg]
}

/** A delivery that `run` has just taken. A fix from a pause, or from outside it, loses its place. */
export const deliveryInput = (run: LiveRun, delivery: readonly RawFix[]): Input => ({
  type: 'fixes',
  rows: delivery.filter(({ t }) => Number.isFinite(t)).map((fix) => rowOf(run, fix)),
})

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
