import { describedBy, type ImportedRun } from './activity'
import { openFoundTrack } from './archives/walkArchive'
import { createAllowances } from './bytes/allowance'
import type { Checkpoint } from './checkpoint'
import { FileError } from './fileError'
import { readTrackFile } from './formats/readTrackFile'
import type { LeftOut } from './importReport'
import { wholeRunsOf } from './rules/runsOf'

/** Reads again what an import left out, for a runner who wants all of it. Throws why it cannot be. */
export async function readWhole({ origin }: LeftOut, now: number, checkpoint: Checkpoint) {
  if (!origin) throw new FileError('noTrack')
  const { file, found, interval } = origin
  const unpacking = { checkpoint, spend: createAllowances()(file.size) }
  const source = await openFoundTrack(file, found, unpacking)
  const activities = describedBy(found.listing ?? {}, await readTrackFile(source, unpacking))
  const outcomes = await wholeRunsOf(activities, interval, now, checkpoint)
  const runs = outcomes.filter((outcome): outcome is ImportedRun => typeof outcome !== 'string')
  if (!runs.length) throw new FileError(outcomes.find((it) => typeof it === 'string') ?? 'tooShort')
  return runs
}
