import type { NamedSource } from '@relaxed/core/files/bytes/byteSource'
import { Stopped } from '@relaxed/core/files/checkpoint'
import { importFiles } from '@relaxed/core/files/importFiles'
import type { Outing } from '@relaxed/core/files/sameOuting'
import { countLeading } from '@relaxed/core/search'
import { deviceTimeZone } from '../../device/locale'
import { newId } from '../../device/random'
import { readRun, storedRunIndex } from '../../storage/runs'
import { addRun } from '../runLibrary'
import { checkpointFor, type Watcher } from './checkpoints'

/** The same outing, as another device saw it, began within this long. */
const SAME_OUTING_WITHIN_MS = 24 * 3600_000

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

/** Adds the runs in some files as Private, each as soon as it is read. */
export const importRuns = (files: NamedSource[], watcher: Watcher) =>
  importFiles(files, {
    now: Date.now(),
    checkpoint: checkpointFor(watcher),
    runsAround: savedAround,
    add(run) {
      try {
        addRun(
          { ...run, id: newId(), timeZone: run.timeZone ?? deviceTimeZone() },
          { note: run.note, visibility: 'private' },
        )
      } catch {
        throw new Stopped('storageFull')
      }
    },
  })
