import type { NamedSource } from '@relaxed/core/files/bytes/byteSource'
import { importFiles } from '@relaxed/core/files/importFiles'
import type { ImportReport } from '@relaxed/core/files/importReport'
import { withBadges } from '@relaxed/core/habits/badges'
import { distinctZones } from '@relaxed/core/hiding/hiddenZones'
import type { Owner } from '../createServices'
import { addRuns, editRun, type PreparedRun } from '../runs/runLibrary'
import { savedAround } from '../runs/savedAround'
import { checkpointFor, type Watcher } from './checkpoints'
import { prepareImported } from './prepareImported'

export type ImportResult = ImportReport & { isFull: boolean }

/** Runs are stored in batches, because every change redraws the lists and recounts the badges. */
const BATCH = { runs: 50, ms: 1000 }

/** Adds the runs in some files as Private. Those that were stored stay, whatever happens next. */
export async function importRuns(
  owner: Owner,
  files: NamedSource[],
  watcher: Watcher,
): Promise<ImportResult> {
  const waiting: PreparedRun[] = []
  let [added, storedAt, isFull] = [0, performance.now(), false]

  function store(write: () => void) {
    try {
      if (owner.isOpen()) write()
    } catch {
      isFull = true
    }
  }

  function storeWaiting() {
    const batch = waiting.splice(0)
    if (!batch.length) return
    store(() => addRuns(owner, batch))
    added += batch.filter(({ run }) => owner.runs.read(run.id)).length
    storedAt = performance.now()
  }

  const checkpoint = checkpointFor({
    isCancelled: () => isFull || watcher.isCancelled(),
    onProgress(share) {
      if (performance.now() - storedAt >= BATCH.ms) storeWaiting()
      watcher.onProgress(share)
    },
  })
  const report = await importFiles(files, {
    now: Date.now(),
    checkpoint,
    runsAround: (outing) => [...waiting.map(({ run }) => run), ...savedAround(owner, outing)],
    async add(run) {
      waiting.push(await prepareImported(owner, run, checkpoint))
      if (waiting.length >= BATCH.runs) storeWaiting()
    },
    addZones({ id }, restored) {
      storeWaiting()
      const had = owner.runs.read(id)?.zones ?? []
      const zones = distinctZones([...had, ...restored])
      if (zones.length > had.length) store(() => editRun(owner, id, { zones }))
    },
    addBadges: (earned) => store(() => owner.badges.update((held) => withBadges(held, earned))),
  })
  storeWaiting()
  return { ...report, added, isFull }
}
