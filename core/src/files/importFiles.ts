import { LIMITS } from '../limits'
import {
  baseName,
  describedBy,
  type ArchiveIndex,
  type Description,
  type ImportedRun,
} from './activity'
import { appleHealthIndexTest, readAppleHealthIndex } from './archives/appleHealthIndex'
import { isCsvIndex, readCsvIndex } from './archives/csvIndex'
import { isZip, openEntry, zipEntries } from './archives/zipEntries'
import type { ByteSource, NamedSource } from './bytes/byteSource'
import { shareOut, Stopped, type Checkpoint } from './checkpoint'
import { FileError } from './fileError'
import { headOf, readTrackFile, TRACK_FILE } from './formats/readTrackFile'
import { addProblem, countOutcomes, emptyReport, type ImportReport } from './importReport'
import { runsOf } from './rules/runsOf'
import { isSameOuting, type Outing } from './sameOuting'

/** Garmin's export has zips inside it, and may itself have been zipped to be sent. */
const DEEPEST_ZIP = 3
/** macOS adds a file of attributes beside each real one. */
const MAC_ATTRIBUTES = /(^|\/)(__MACOSX\/|\._)/

export interface ImportPorts {
  now: number
  checkpoint: Checkpoint
  /** At least the runs that overlap this one, those just added included. */
  runsAround(run: Outing): Outing[]
  add(run: ImportedRun): Promise<void> | void
}

/** Adds the runs in some files and archives. One bad file never stops the rest. */
export async function importFiles(files: NamedSource[], ports: ImportPorts): Promise<ImportReport> {
  const report = emptyReport()

  async function attempt(name: string, isPicked: boolean, work: () => Promise<unknown>) {
    try {
      await work()
    } catch (error) {
      if (error instanceof Stopped) throw error
      // The libraries throw errors of their own at bytes that make no sense.
      const problem = error instanceof FileError ? error.problem : 'damaged'
      if (isPicked || problem !== 'notActivity') addProblem(report, problem, name)
    }
  }

  async function importTrack(file: NamedSource, checkpoint: Checkpoint, listed: Description = {}) {
    const activities = describedBy(listed, await readTrackFile(file, checkpoint))
    const addedBefore = report.added
    for (const outcome of await runsOf(activities, ports.now, checkpoint)) {
      if (outcome === 'notOnFoot') report.notOnFoot++
      else if (typeof outcome === 'string') addProblem(report, outcome, file.name)
      else if (ports.runsAround(outcome).some((run) => isSameOuting(run, outcome)))
        report.alreadyHere++
      else {
        await ports.add(outcome)
        report.added++
      }
    }
    if (report.added > addedBefore)
      for (const { skippedPoints = 0 } of activities) report.skippedPoints += skippedPoints
  }

  async function importArchive(zip: ByteSource, depth: number, whole: Checkpoint) {
    if (depth > DEEPEST_ZIP) throw new FileError('nestedTooDeep')
    const entries = (await zipEntries(zip, whole)).filter(({ path }) => !MAC_ATTRIBUTES.test(path))
    const isAppleIndex = appleHealthIndexTest(entries.map(({ path }) => path))
    const inOrder = [
      ...entries.filter(({ path }) => isCsvIndex(path) || isAppleIndex(path)),
      ...entries.filter(({ path }) => TRACK_FILE.test(path) || /\.zip$/i.test(path)),
    ]
    let index: ArchiveIndex = new Map()
    for (const [entry, checkpoint] of shareOut(inOrder, (entry) => entry.packedSize, whole)) {
      const name = baseName(entry.path)
      const listed = index.get(name)
      await checkpoint()
      if (listed?.sport === 'other') report.notOnFoot++
      else
        await attempt(name, false, async () => {
          const source = await openEntry(zip, entry, checkpoint)
          if (TRACK_FILE.test(name)) return importTrack({ ...source, name }, checkpoint, listed)
          if (/\.zip$/i.test(name)) return importArchive(source, depth + 1, checkpoint)
          const readIndex = isCsvIndex(name) ? readCsvIndex : readAppleHealthIndex
          index = new Map([...index, ...(await readIndex(source, checkpoint))])
        })
    }
  }

  try {
    for (const [file, checkpoint] of shareOut(files, ({ size }) => size, ports.checkpoint))
      await attempt(file.name, true, async () => {
        // Before the first read, which on Android copies the file.
        if (file.size > LIMITS.archiveBytes) throw new FileError('archiveTooBig')
        if (!isZip(await headOf(file))) return importTrack(file, checkpoint)
        const before = countOutcomes(report)
        await importArchive(file, 1, checkpoint)
        if (countOutcomes(report) === before) throw new FileError('emptyArchive')
      })
  } catch (error) {
    if (!(error instanceof Stopped)) throw error
    report.stopped = true
  }
  return report
}
