import { spanAt } from '@relaxed/core/track/timeline'
import type { TrackPoint } from '@relaxed/core/track/track'
import { z } from 'zod'
import { packedPointsSchema, packPoints } from '../runs/packedPoints'
import type { Migration } from './migrate'

const located = z.object({ t: z.number(), lat: z.number(), lon: z.number(), accuracyM: z.number() })

const oldRunSchema = z.object({
  id: z.string(),
  timeZone: z.string(),
  startedAt: z.number(),
  pauses: z.array(z.object({ from: z.int(), to: z.int() })),
  pausedAt: z.number().nullable(),
  finishedAt: z.number().nullable(),
  attendedAt: z.number(),
  abandoned: z.boolean(),
  interrupted: z.boolean(),
  reminded: z.boolean(),
  heard: z.object({ t: z.number(), accuracyM: z.number().nullable() }),
  clock: z.object({ shiftMs: z.number(), readAt: z.number(), skewMs: z.number() }),
  filter: z.object({
    gate: z.object({ trusted: located.nullable(), candidates: z.array(located) }),
  }),
  steps: z.object({ count: z.number().nullable(), countedAt: z.number(), incomplete: z.boolean() }),
})

type OldRun = z.infer<typeof oldRunSchema>

function headOf(run: OldRun) {
  const { id, timeZone, startedAt, pauses, pausedAt, finishedAt, heard, clock, steps } = run
  const died = pausedAt === heard.t ? 'recording' : 'paused'
  return {
    ...{ id, timeZone, startedAt, pauses, pausedAt, finishedAt },
    usedAt: run.attendedAt,
    aliveAt: Math.max(heard.t, run.attendedAt),
    abandoned: run.abandoned,
    diedWhile: run.interrupted ? died : null,
    lastFix: heard.accuracyM === null ? null : heard,
    reminder: run.reminded && pausedAt !== null ? { kind: 'resume', given: true } : null,
    reviewedAt: clock.readAt,
    clock: {
      shiftMs: clock.shiftMs,
      readAt: clock.readAt,
      fixShiftMs: clock.shiftMs + clock.skewMs,
      suspect: null,
      leap: null,
    },
    steps: {
      count: steps.count,
      countedAt: steps.countedAt,
      waits: steps.incomplete ? [{ from: startedAt, to: steps.countedAt, count: 0 }] : [],
      earlier: null,
    },
  }
}

/** Without its run, a point's segment is the only sign of a pause. */
function chunkOf(points: readonly TrackPoint[], run: OldRun | undefined) {
  const end = run?.finishedAt ?? run?.pausedAt ?? Infinity
  const inSpans = points.flatMap((point) => {
    const segment = run ? spanAt(run, point.t) : point.segment
    return segment === null || point.t > end ? [] : { ...point, segment }
  })
  return { points: packPoints(inSpans), speeds: [], headings: [], steps: [] }
}

/** Format 1 kept a run's filtered points. They become its fixes, with no speed or heading. */
export const keepFixesInJournal: Migration = {
  to: 2,
  run(storage) {
    const run = storage.read('head', z.object({ run: oldRunSchema }))?.run
    const converted: string[] = []
    for (const key of storage.keys('chunk:')) {
      const points = storage.read(key, packedPointsSchema)
      const newKey = key.replace('chunk:', 'fixes:')
      if (points && !storage.has(newKey)) storage.write(newKey, chunkOf(points, run))
      if (points) converted.push(key)
    }

    // The newest points were inside the head, and may be readable when its run is not.
    const head = storage.read('head', z.object({ chunks: z.int(), loose: packedPointsSchema }))
    if (head) {
      const { trusted, candidates = [] } = run?.filter.gate ?? {}
      const waiting = [...(trusted ? [trusted] : []), ...candidates]
      const points = [...head.loose, ...waiting.map((fix) => ({ ...fix, segment: 0 }))]
      storage.write(`fixes:${head.chunks}`, chunkOf(points, run))
    }
    if (run) storage.write('head', headOf(run))
    for (const key of converted) storage.remove(key)
  },
}
