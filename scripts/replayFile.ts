import type { ImportedRun } from '@relaxed/core/files/activity'
import { blobSource } from '@relaxed/core/files/bytes/byteSource'
import { FILE_PROBLEMS } from '@relaxed/core/files/fileError'
import { importFiles } from '@relaxed/core/files/importFiles'
import type { ImportReport, LeftOut } from '@relaxed/core/files/importReport'
import { openAsBlob, statSync } from 'node:fs'
import { basename } from 'node:path'

const REASONS: Record<LeftOut['reason'], string> = {
  otherSport: 'Left out as another sport, such as a bike ride or a swim',
  ride: 'Left out as a ride, by its speed',
  rest: 'Left out as time spent on one spot',
  noRoute: 'No recorded track with positions, as on a treadmill',
  inPart: 'Added without a ride or a rest',
}
const MOST_LINES = 50

function lineOf({ reason, title, date }: LeftOut) {
  const day = typeof date === 'number' ? new Date(date).toISOString().slice(0, 10) : date
  return `${REASONS[reason]}: ${[title, day].filter(Boolean).join(', ')}.`
}

function describe(report: ImportReport, file: string) {
  const { alreadyHere, leftOut, moreLeftOut, skippedPoints, problems } = report
  const unnamed = Math.max(0, leftOut.length - MOST_LINES) + moreLeftOut
  return [
    alreadyHere && `Outings that it holds twice, counted once: ${alreadyHere}.`,
    ...leftOut.slice(0, MOST_LINES).map(lineOf),
    unnamed && `More that were left out: ${unnamed}.`,
    skippedPoints && `Points left out for having no time or position: ${skippedPoints}.`,
    ...problems.map(({ problem, count, names }) => {
      const inArchive = names.some((name) => name !== file)
      return FILE_PROBLEMS[problem] + (inArchive ? ` (${count}: ${names.join(', ')})` : '')
    }),
  ].filter(Boolean)
}

/** The runs that the app would add from a file, each with what it leaves out. Throws if none. */
export async function imported(path: string) {
  if (!statSync(path).isFile()) throw new Error('This is not a file.')
  const file = blobSource(basename(path), await openAsBlob(path))
  const runs: ImportedRun[] = []
  const report = await importFiles([file], {
    now: Date.now(),
    checkpoint: async () => {},
    runsAround: () => runs,
    add: (run) => void runs.push(run),
  })
  const message = describe(report, file.name).join('\n')
  if (!runs.length) throw new Error(message)
  if (message) console.error(`${path}: ${message}`)
  return runs.map((run) => ({
    ...run,
    leftOut: report.leftOut.find(({ added }) => added?.startedAt === run.startedAt)?.parts ?? [],
  }))
}
