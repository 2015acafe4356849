import type { LeftOut } from '@relaxed/core/files/importReport'
import { readWhole } from '@relaxed/core/files/readWhole'
import { isSameOuting, type Outing } from '@relaxed/core/files/sameOuting'
import { currentOwner } from '../../storage/owner/owner'
import { addRuns, replaceRun } from '../runs/runLibrary'
import { checkpointFor } from './checkpoints'
import { prepareImported } from './prepareImported'
import { savedAround } from './savedAround'

const savedAs = (outing: Outing) => savedAround(outing).find((run) => isSameOuting(run, outing))

/** Adds what an import left out. A run that was added in part gives way to the whole of it. */
export async function addWhole(activity: LeftOut): Promise<'added' | 'alreadyHere'> {
  const owner = currentOwner()
  const checkpoint = checkpointFor({ isCancelled: () => currentOwner() !== owner, onProgress() {} })
  let added = 0
  for (const whole of await readWhole(activity, Date.now(), checkpoint)) {
    const prepared = await prepareImported(whole, checkpoint)
    const part = activity.added && savedAs(activity.added)
    if (part) replaceRun(part.id, prepared)
    else if (savedAs(whole)) continue
    else addRuns([prepared])
    added++
  }
  return added ? 'added' : 'alreadyHere'
}
