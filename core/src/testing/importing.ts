import { strToU8, zipSync } from 'fflate'
import type { ImportedRun } from '../files/activity'
import { importFiles, type ImportPorts } from '../files/importFiles'
import { MONDAY_MORNING } from './routes'

type Files = Record<string, string | Uint8Array>

export const bytesOf = (content: string | Uint8Array) =>
  typeof content === 'string' ? strToU8(content) : content

export const zipOf = (files: Files, level: 0 | 6 = 6) =>
  zipSync(
    Object.fromEntries(Object.entries(files).map(([path, content]) => [path, bytesOf(content)])),
    { level },
  )

export function sourceOf(name: string, content: string | Uint8Array) {
  const bytes = bytesOf(content)
  const read = async (offset: number, length: number) => bytes.slice(offset, offset + length)
  return { name, size: bytes.length, read }
}

/** Imports into an empty library, a month after the test routes were run. */
export async function importSources(
  sources: Parameters<typeof importFiles>[0],
  ports: Partial<ImportPorts<ImportedRun>> = {},
) {
  const runs: ImportedRun[] = []
  const report = await importFiles(sources, {
    now: MONDAY_MORNING + 30 * 86_400_000,
    checkpoint: async () => {},
    runsAround: () => runs,
    add: (run) => void runs.push(run),
    ...ports,
  })
  const reasons = report.problems.map(({ problem }) => problem)
  const leftOutAs = report.leftOut.map(({ reason }) => reason)
  const notOnFoot = leftOutAs.filter((reason) => ['otherSport', 'ride'].includes(reason)).length
  return { ...report, runs, reasons, leftOutAs, notOnFoot }
}

export const importAll = (files: Files, ports?: Partial<ImportPorts<ImportedRun>>) =>
  importSources(
    Object.entries(files).map(([name, content]) => sourceOf(name, content)),
    ports,
  )

export const importOne = (content: string | Uint8Array) => importAll({ file: content })

/** The same route, later. */
export const later = <T extends { t: number }>(points: T[], seconds: number) =>
  points.map((point) => ({ ...point, t: point.t + seconds * 1000 }))
