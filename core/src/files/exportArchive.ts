import { strToU8, Zip, ZipDeflate } from 'fflate'
import Papa from 'papaparse'
import { dayOfRun, timeIn } from '../calendar'
import { distinctZones } from '../hiding/hiddenZones'
import { settleZones } from '../hiding/zoneRelease'
import type { Run } from '../schemas/run'
import type { TrackPoint } from '../track/track'
import { BACKUP_FILES, type ZonesFile } from './archives/backup'
import type { Checkpoint } from './checkpoint'
import { gpxParts } from './gpxParts'

const HEADINGS = [
  ...['Date', 'Start', 'Time zone', 'Distance (m)', 'Active time (s)', 'Calories', 'Steps'],
  ...['Visibility', 'Note', 'File'],
]
/** Without it, Excel does not read the file as UTF-8. */
const BYTE_ORDER_MARK = '\uFEFF'
/** What a spreadsheet would run as a formula, or turn into a number, a date or a truth value. */
const NOT_TAKEN_AS_TEXT = /^\s*[=+\-@]|^(true|false)$|^(?=.*\d)[\d\s.,/:%()$€£e+-]+([ap]m)?$/i

export interface ExportPorts {
  /** Null leaves the run's GPX out. It is still listed in the CSV. */
  pointsOf(run: Run): Promise<TrackPoint[] | null>
  write(bytes: Uint8Array): void
  checkpoint: Checkpoint
}

export const fileNameOf = (run: Pick<Run, 'startedAt' | 'timeZone'>, extension: string) =>
  `run-${dayOfRun(run)}.${extension}`

const csvLine = (cells: unknown[]) => `${Papa.unparse([cells])}\r\n`

function rowOf(run: Run, file: string) {
  const { timeZone, distanceM, activeSeconds, calories, steps, visibility, note } = run
  const start = timeIn(Date.parse(run.startedAt), timeZone)
  const text = note && NOT_TAKEN_AS_TEXT.test(note) ? `'${note}` : note
  // Whole numbers read the same in every language's spreadsheet.
  const figures = [Math.round(distanceM), activeSeconds, calories, steps]
  return [dayOfRun(run), start, timeZone, ...figures, visibility, text, file]
}

/** A run whose route is left out hands its zones to those that pass through them, as if deleted. */
function zonesFileOf(written: (Run & { path: string })[], unwritten: Run[]): ZonesFile {
  const { heirs } = settleZones(distinctZones(unwritten.flatMap(({ zones }) => zones)), written)
  const all = [
    ...written,
    ...heirs.map(({ run, inherited }) => ({ ...run, zones: [...run.zones, ...inherited] })),
  ]
  return { version: 1, runs: Object.fromEntries(all.map(({ path, zones }) => [path, zones])) }
}

/** Writes a zip of a GPX for each run, their list and zones, and each of `documents` as JSON. */
export async function exportArchive(
  runs: readonly Run[],
  documents: Record<string, unknown>,
  { pointsOf, write, checkpoint }: ExportPorts,
) {
  const zip = new Zip((error, bytes) => {
    if (error) throw error
    write(bytes)
  })
  async function addFile(path: string, parts: Iterable<string>) {
    const file = new ZipDeflate(path, { level: 1 })
    zip.add(file)
    for (const part of parts) {
      file.push(strToU8(part))
      await checkpoint()
    }
    file.push(new Uint8Array(), true)
  }

  const lines = [BYTE_ORDER_MARK + csvLine(HEADINGS)]
  const [written, unwritten]: Parameters<typeof zonesFileOf> = [[], []]
  const runsOnDay = new Map<string, number>()
  for (const [i, run] of runs.entries()) {
    await checkpoint(i / runs.length)
    const points = await pointsOf(run)
    const nth = (runsOnDay.get(dayOfRun(run)) ?? 0) + 1
    runsOnDay.set(dayOfRun(run), nth)
    const path = `runs/${fileNameOf(run, nth > 1 ? `${nth}.gpx` : 'gpx')}`
    if (points) await addFile(path, gpxParts(run, points))
    if (points) written.push({ ...run, path })
    else unwritten.push(run)
    lines.push(csvLine(rowOf(run, points ? path : '')))
  }
  await addFile(BACKUP_FILES.runs, lines)
  await addFile(BACKUP_FILES.zones, [JSON.stringify(zonesFileOf(written, unwritten))])
  for (const [name, content] of Object.entries(documents))
    await addFile(`${name}.json`, [JSON.stringify(content, null, 2)])
  zip.end()
}
