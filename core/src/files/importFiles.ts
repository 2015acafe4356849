import { LIMITS } from '../limits'
import type { EarnedBadges } from '../schemas/account'
import type { HiddenZone } from '../schemas/run'
import { describedBy, type ImportedRun, type Listing } from './activity'
import { walkArchive, type FoundTrack } from './archives/walkArchive'
import { isZip } from './archives/zipEntries'
import { createAllowances, type Unpacking } from './bytes/allowance'
import type { ByteSource, NamedSource } from './bytes/byteSource'
import { shareOut, Stopped, type Checkpoint } from './checkpoint'
import { FileError, problemOf } from './fileError'
import { headOf, readTrackFile } from './formats/readTrackFile'
import {
  listLeftOut,
  listProblem,
  countOutcomes,
  emptyReport,
  type ImportReport,
  type LeftOut,
} from './importReport'
import { runsOf, type OnFoot } from './rules/runsOf'
import { isSameOuting, outingOf, type Outing } from './sameOuting'

export interface ImportPorts<Saved extends Outing = Outing> {
  now: number
  checkpoint: Checkpoint
  /** At least the runs that overlap this one, those just added included. */
  runsAround(run: Outing): Saved[]
  add(run: ImportedRun): Promise<void> | void
  /** From this app's own zip: the zones of a run that is already here, and the badges. */
  addZones?(saved: Saved, zones: HiddenZone[]): void
  addBadges?(earned: EarnedBadges): void
}

/** Adds the runs in some files and archives. One bad file never stops the rest. */
export async function importFiles<Saved extends Outing>(
  files: NamedSource[],
  ports: ImportPorts<Saved>,
): Promise<ImportReport> {
  const report = emptyReport()

  async function attempt(name: string, work: () => Promise<unknown>, isPicked = false) {
    try {
      await work()
    } catch (error) {
      if (error instanceof Stopped) throw error
      const problem = problemOf(error)
      if (isPicked || problem !== 'notActivity') listProblem(report, problem, name)
    }
  }

  /** Says whether it was added. The run may be here whole, as well as without its rides. */
  async function addOnce({ run, whole }: OnFoot) {
    const saved = ports
      .runsAround(whole)
      .find((it) => isSameOuting(it, run) || isSameOuting(it, whole))
    if (saved && run.zones) ports.addZones?.(saved, run.zones)
    if (!saved) await ports.add(run)
    report[saved ? 'alreadyHere' : 'added']++
    return !saved
  }

  async function importTrack(
    file: NamedSource,
    found: FoundTrack,
    open: () => Promise<ByteSource>,
    unpacking: Unpacking,
  ) {
    const { name, listing = {} } = found
    const leaveOut = (activity: Omit<LeftOut, 'title'> & { title?: string }) =>
      listLeftOut(report, { ...activity, title: activity.title || name })
    const { title, date, timeZone } = listing
    if (listing.sport === 'other' && date)
      return leaveOut({ reason: 'otherSport', title, date, timeZone, origin: { file, found } })

    const activities = describedBy(listing, await readTrackFile(await open(), unpacking))
    const addedBefore = report.added
    for (const outcome of await runsOf(activities, ports.now, unpacking.checkpoint)) {
      if (typeof outcome === 'string') {
        listProblem(report, outcome, name)
        continue
      }
      const { title, timeZone, interval } = outcome
      const about = {
        title,
        timeZone,
        date: interval?.from ?? date,
        origin: { file, found, interval },
      }
      if (!('run' in outcome)) leaveOut({ ...about, reason: outcome.reason })
      else if ((await addOnce(outcome)) && outcome.parts.length)
        leaveOut({ ...about, reason: 'inPart', added: outingOf(outcome.run), parts: outcome.parts })
    }
    if (report.added > addedBefore)
      for (const { skippedPoints = 0 } of activities) report.skippedPoints += skippedPoints
  }

  function listedWithoutTrack({ sport, title = '', date, timeZone }: Listing) {
    listLeftOut(report, {
      reason: sport === 'other' ? 'otherSport' : 'noRoute',
      title,
      date,
      timeZone,
    })
  }

  async function importPicked(file: NamedSource, checkpoint: Checkpoint) {
    // Before the first read, which on Android copies the file.
    if (file.size > LIMITS.archiveBytes) throw new FileError('archiveTooBig')
    if (!isZip(await headOf(file))) {
      const unpacking = { checkpoint, spend: createAllowances()(file.size) }
      return importTrack(file, { name: file.name, route: [] }, async () => file, unpacking)
    }
    const before = countOutcomes(report)
    await walkArchive(
      file,
      file.name,
      {
        attempt,
        listedWithoutTrack,
        track: (...track) => importTrack(file, ...track),
        badges: (earned) => ports.addBadges?.(earned),
      },
      checkpoint,
    )
    if (countOutcomes(report) === before) throw new FileError('emptyArchive')
  }

  try {
    for (const [file, checkpoint] of shareOut(files, ({ size }) => size, ports.checkpoint))
      await attempt(file.name, () => importPicked(file, checkpoint), true)
  } catch (error) {
    if (!(error instanceof Stopped)) throw error
    report.stopped = true
  }
  return report
}
