import { z } from 'zod'
import { outingLengthOf, type CueSettings } from './settings'

const cueKindSchema = z.enum([
  'warmUp',
  'justWalk',
  'jog',
  'walk',
  'rest',
  'lastWalk',
  'jogNow',
  'walkNow',
  'restNow',
  'turnHome',
  'closing',
])
export type CueKind = z.infer<typeof cueKindSchema>

export const cueProgressSchema = z.object({
  /** The turn that was last given, as its kind and start. */
  turn: z.string().nullable(),
  /** The times for which the turn for home and the closing line were given. */
  turnHomeAfter: z.number().nullable(),
  closingAfter: z.number().nullable().default(null),
  lastCueAt: z.number().nullable(),
  counts: z.partialRecord(cueKindSchema, z.int()),
})

/** What one run has been told so far. */
export type CueProgress = z.infer<typeof cueProgressSchema>

export const NOTHING_GIVEN: CueProgress = {
  turn: null,
  turnHomeAfter: null,
  closingAfter: null,
  lastCueAt: null,
  counts: {},
}

/** After a pause or a mute, the runner is told the present turn again. */
export const withTurnForgotten = (progress: CueProgress): CueProgress => ({
  ...progress,
  turn: null,
  lastCueAt: null,
})

/** A time that has passed when it is chosen is not announced: the runner may be stepping past it. */
export function withLengthChanged(progress: CueProgress, settings: CueSettings, seconds: number) {
  const length = outingLengthOf(settings) ?? Infinity
  const ifPassed = (time: number) => (seconds >= time ? time : null)
  return { ...progress, turnHomeAfter: ifPassed(length / 2), closingAfter: ifPassed(length) }
}
