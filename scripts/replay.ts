import type { LeftOutPart } from '@relaxed/core/recording/leftOut/parts'
import { traceSchema } from '@relaxed/core/recording/trace'
import type { Recording } from '@relaxed/core/schemas/run'
import { splitSegments } from '@relaxed/core/track/track'
import { readFileSync } from 'node:fs'
import { resolve } from 'node:path'
import { z } from 'zod'
import { playTrace } from '../frontend/src/recording/playback'
import { imported } from './replayFile'

type Measured = Pick<Recording, 'distanceM' | 'activeSeconds' | 'points'> & {
  leftOut?: readonly Pick<LeftOutPart, 'kind' | 'from' | 'to' | 'distanceM'>[]
}

// A file with several runs still gets one line: their totals, with each in segments of its own.
function together(runs: Measured[]) {
  const segments = runs.flatMap(({ points }) => splitSegments(points))
  return {
    runs: runs.length,
    distanceM: runs.reduce((sum, run) => sum + run.distanceM, 0),
    activeSeconds: runs.reduce((sum, run) => sum + run.activeSeconds, 0),
    points: segments.flatMap((line, segment) => line.map((point) => ({ ...point, segment }))),
    leftOut: runs.flatMap(({ leftOut = [] }) =>
      leftOut.map(({ kind, from, to, distanceM }) => ({ kind, from, to, distanceM })),
    ),
  }
}

async function recorded(path: string): Promise<Measured[]> {
  const text = new TextDecoder().decode(readFileSync(path))
  const run = await playTrace(traceSchema.parse(JSON.parse(text)))
  return run ? [run] : []
}

async function replay(files: string[]) {
  if (!files.length) {
    console.error(
      'Usage: npm run -s replay -- FILE...  (traces as .json, or GPX, TCX, FIT, KML or zip)',
    )
    process.exitCode = 2
  }
  for (const file of files) {
    try {
      const runsIn = /\.json$/i.test(file) ? recorded : imported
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
