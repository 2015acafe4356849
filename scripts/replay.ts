import { checkGpxSize, importGpx } from '@relaxed/core/gpx/importGpx'
import type { Recording } from '@relaxed/core/schemas/run'
import { splitSegments } from '@relaxed/core/track'
import { readFileSync, statSync } from 'node:fs'
import { resolve } from 'node:path'
import { z } from 'zod'
import { playTrace } from '../frontend/src/recording/playback'

type Measured = Pick<Recording, 'distanceM' | 'activeSeconds' | 'points'>

const unknownable = z.number().nullable().default(null)
const traceSchema = z.object({
  startedAt: z.number(),
  finishedAt: z.number(),
  events: z.array(z.object({ t: z.number(), type: z.enum(['pause', 'resume']) })).optional(),
  fixes: z.array(
    z.object({
      t: z.number(),
      receivedAt: z.number().optional(),
      lat: z.number(),
      lon: z.number(),
      accuracyM: unknownable,
      speedMps: unknownable,
      headingDeg: unknownable,
    }),
  ),
})

// A file with several runs still gets one line: their totals, with each in segments of its own.
function together(runs: Measured[]) {
  const segments = runs.flatMap(({ points }) => splitSegments(points))
  return {
    runs: runs.length,
    distanceM: runs.reduce((sum, run) => sum + run.distanceM, 0),
    activeSeconds: runs.reduce((sum, run) => sum + run.activeSeconds, 0),
    points: segments.flatMap((line, segment) => line.map((point) => ({ ...point, segment }))),
  }
}

async function runsIn(path: string): Promise<Measured[]> {
  const isTrace = /\.json$/i.test(path)
  if (!isTrace) checkGpxSize(statSync(path).size)
  const text = new TextDecoder().decode(readFileSync(path))
  if (isTrace) {
    const run = await playTrace(traceSchema.parse(JSON.parse(text)))
    return run ? [run] : []
  }
  const { runs, skippedPoints } = importGpx(text, Date.now())
  if (skippedPoints)
    console.error(`${path}: left out ${skippedPoints} points with no time or position`)
  return runs
}

async function replay(files: string[]) {
  if (!files.length) {
    console.error('Usage: npm run -s replay -- FILE...  (traces as .json, or GPX files)')
    process.exitCode = 2
  }
  for (const file of files) {
    try {
      console.log(JSON.stringify(together(await runsIn(resolve(process.env.INIT_CWD ?? '', file)))))
    } catch (error) {
      const message =
        error instanceof z.ZodError ? z.prettifyError(error) : (error as Error).message
      console.error(`${file}: ${message}`)
      process.exitCode = 1
    }
  }
}

void replay(process.argv.slice(2))
