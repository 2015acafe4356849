import { cueProgressSchema, NOTHING_GIVEN } from '@relaxed/core/cues/progress'
import { createEmitter } from '@relaxed/core/emitter'
import { z } from 'zod'
import { ifThereIsRoom } from '../disk/ifThereIsRoom'
import type { JsonStore } from '../disk/jsonStore'

const KEY = 'cues'

const runCuesSchema = () =>
  z.object({
    runId: z.string(),
    muted: z.boolean(),
    /** How many active spans the run had at its last cue. */
    spans: z.int().default(1),
    progress: cueProgressSchema,
  })
type RunCues = z.infer<ReturnType<typeof runCuesSchema>>

/** What a run has been told, and whether it is muted. It is cleared with the run. */
export function openRunCues(storage: () => JsonStore) {
  const { emit, subscribe } = createEmitter()
  let current: RunCues | undefined

  function read(runId: string): RunCues {
    current ??= storage().read(KEY, runCuesSchema())
    if (current?.runId !== runId)
      current = { runId, muted: false, spans: 1, progress: NOTHING_GIVEN }
    return current
  }

  function write(cues: RunCues) {
    current = cues
    // A full phone must still mute, and not repeat a cue. At worst a restart repeats one.
    ifThereIsRoom(() => storage().write(KEY, cues))
    emit()
  }

  return { read, write, subscribe }
}
