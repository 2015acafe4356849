import type { NamedSource } from '@relaxed/core/files/bytes/byteSource'
import { importFiles } from '@relaxed/core/files/importFiles'
import type { ImportReport } from '@relaxed/core/files/importReport'
import type { Outing } from '@relaxed/core/files/sameOuting'
import { countLeading } from '@relaxed/core/search'
import { currentOwner } from '../../storage/owner'
import { readRun, storedRunIndex } from '../../storage/runs'
import { addRuns, type PreparedRun } from '../runLibrary'
import { checkpointFor, type Watcher } from './checkpoints'
import { prepareImported } from './prepareImported'

export type ImportResult = ImportReport & { isFull: boolean }

/** The same outing, as another device saw it, began within this long. */
const SAME_OUTING_WITHIN_MS = 24 * 3600_000
/** Runs are stored in batches, because every change redraws the lists and recounts the badges. */
const BATCH = { runs: 50, ms: 1000 }

function savedAround({ startedAt, endedAt }: Outing): Outing[] {
  const newestFirst = storedRunIndex.read()
  const countAfter = (t: number) => countLeading(newestFirst, (entry) => entry.startedAt > t)
  return newestFirst
    .slice(
      countAfter(Date.parse(endedAt)),
      countAfter(Date.parse(startedAt) - SAME_OUTING_WITHIN_MS),
    )
    .flatMap(({ id }) => readRun(id) ?? [])
}

/** Adds the runs in some files as Private. Those that were stored stay, whatever happens next. */
export async function importRuns(files: NamedSource[], watcher: Watcher): Promise<ImportResult> {
  const owner = currentOwner()
  const waiting: PreparedRun[] = []
  let [added, storedAt, isFull] = [0, performance.now(), false]

  function storeWaiting() {
    const batch = waiting.splice(0)
    if (!batch.length || currentOwner() !== owner) return
    try {
      addRuns(batch)
    } catch {
      isFull = true
    }
    added += batch.filter(({ run }) => readRun(run.id)).length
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
    runsAround: (outing) => [...waiting.map(({ run }) => run), ...savedAround(outing)],
    async add(run) {
      waiting.push(await prepareImported(run, checkpoint))
      if (waiting.length >= BATCH.runs) storeWaiting()
    },
  })
  storeWaiting()
  return { ...report, added, isFull }
}
