import type { ImportedRun } from '@relaxed/core/files/activity'
import { blobSource } from '@relaxed/core/files/bytes/byteSource'
import { FILE_PROBLEMS } from '@relaxed/core/files/fileError'
import { importFiles } from '@relaxed/core/files/importFiles'
import type { ImportReport } from '@relaxed/core/files/importReport'
import { traceSchema } from '@relaxed/core/recording/trace'
import type { Recording } from '@relaxed/core/schemas/run'
import { splitSegments } from '@relaxed/core/track'
import { openAsBlob, readFileSync, statSync } from 'node:fs'
import { basename, resolve } from 'node:path'
import { z } from 'zod'
import { playTrace } from '../frontend/src/recording/playback'

type Measured = Pick<Recording, 'distanceM' | 'activeSeconds' | 'points'>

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

function leftOut({ alreadyHere, notOnFoot, skippedPoints, problems }: ImportReport, file: string) {
  return [
    alreadyHere && `Outings that it holds twice, counted once: ${alreadyHere}.`,
    notOnFoot && `Not on foot, such as a bike ride or a swim, so left out: ${notOnFoot}.`,
    skippedPoints && `Points left out for having no time or position: ${skippedPoints}.`,
    ...problems.map(({ problem, count, names }) => {
      const inArchive = names.some((name) => name !== file)
      return FILE_PROBLEMS[problem] + (inArchive ? ` (${count}: ${names.join(', ')})` : '')
    }),
  ].filter(Boolean)
}

async function imported(path: string): Promise<Measured[]> {
  if (!statSync(path).isFile()) throw new Error('This is not a file.')
  const file = blobSource(basename(path), await openAsBlob(path))
  const runs: ImportedRun[] = []
  const report = await importFiles([file], {
    now: Date.now(),
    checkpoint: async () => {},
    runsAround: () => runs,
    add: (run) => void runs.push(run),
  })
  const message = leftOut(report, file.name).join(' ')
  if (!runs.length) throw new Error(message)
  if (message) console.error(`${path}: ${message}`)
  return runs
}

async function recorded(path: string): Promise<Measured[]> {
  const text = new TextDecoder().decode(readFileSync(path))
  const run = await playTrace(traceSchema.parse(JSON.parse(text)))
  return run ? [run] : []
}

async function replay(files: string[]) {
  if (!files.length) {
    console.error('Usage: npm run -s replay -- FILE...  (traces as .json, or GPX, TCX, FIT or zip)')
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
