import type { LeftOut } from '@relaxed/core/files/importReport'
import { readWhole } from '@relaxed/core/files/readWhole'
import { isSameOuting, type Outing } from '@relaxed/core/files/sameOuting'
import type { Owner } from '../createServices'
import { addRuns, replaceRun } from '../runs/runLibrary'
import { savedAround } from '../runs/savedAround'
import { checkpointFor } from './checkpoints'
import { prepareImported } from './prepareImported'

const savedAs = (owner: Owner, outing: Outing) =>
  savedAround(owner, outing).find((run) => isSameOuting(run, outing))

/** Adds what an import left out. A run that was added in part gives way to the whole of it. */
export async function addWhole(owner: Owner, activity: LeftOut): Promise<'added' | 'alreadyHere'> {
  const checkpoint = checkpointFor({ isCancelled: () => !owner.isOpen() })
  let added = 0
  for (const whole of await readWhole(activity, Date.now(), checkpoint)) {
    const prepared = await prepareImported(owner, whole, checkpoint)
    const part = activity.added && savedAs(owner, activity.added)
    if (part) replaceRun(owner, part.id, prepared)
    else if (savedAs(owner, whole)) continue
    else addRuns(owner, [prepared])
    added++
  }
  return added ? 'added' : 'alreadyHere'
}
