import { cueProgressSchema, NOTHING_GIVEN } from '@relaxed/core/cues/progress'
import { z } from 'zod'
import { createEmitter } from '@relaxed/core/emitter'
import { liveRunStorage } from '../disk/openStorage'
import { ifThereIsRoom } from '../disk/ifThereIsRoom'

const KEY = 'cues'

const runCuesSchema = z.object({
  runId: z.string(),
  muted: z.boolean(),
  /** How many active spans the run had at its last cue. */
  spans: z.int().default(1),
  progress: cueProgressSchema,
})
type RunCues = z.infer<typeof runCuesSchema>

const changed = createEmitter()
export const onRunCuesChange = changed.subscribe

let current: RunCues | undefined

/** What a run has been told, and whether it is muted. It is cleared with the run. */
export function readRunCues(runId: string): RunCues {
  current ??= liveRunStorage().read(KEY, runCuesSchema)
  if (current?.runId !== runId) current = { runId, muted: false, spans: 1, progress: NOTHING_GIVEN }
  return current
}

export function writeRunCues(cues: RunCues) {
  current = cues
  // A full phone must still mute, and not repeat a cue. At worst a restart repeats one.
  ifThereIsRoom(() => liveRunStorage().write(KEY, cues))
  changed.emit()
}
