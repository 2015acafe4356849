import { z } from 'zod'
import type { CueSettings } from './settings'
import { isTimeToTurnHome, turnAt, type Turn } from './turns'

/** The first cue waits until Start has had time to succeed. */
const FIRST_CUE_AT = 2
/** Longer than a line takes to say, so that no cue talks over another. */
export const SECONDS_BETWEEN_CUES = 8
/** Later than this, a cue names the turn under way instead of announcing a change. */
const LATE_AFTER_SECONDS = 15

const cueKindSchema = z.enum(['warmUp', 'jog', 'walk', 'jogNow', 'walkNow', 'turnHome'])
export type CueKind = z.infer<typeof cueKindSchema>

export const cueProgressSchema = z.object({
  /** The turn that was last given, as its kind and start. */
  turn: z.string().nullable(),
  /** The setting for which the turn for home was given. */
  turnHomeAfter: z.number().nullable(),
  lastCueAt: z.number().nullable(),
  counts: z.partialRecord(cueKindSchema, z.int()),
})

/** What one run has been told so far. */
export type CueProgress = z.infer<typeof cueProgressSchema>

export const NOTHING_GIVEN: CueProgress = {
  turn: null,
  turnHomeAfter: null,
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
export const withTurnHomeMoved = (
  progress: CueProgress,
  settings: CueSettings,
  seconds: number,
): CueProgress => ({
  ...progress,
  turnHomeAfter: isTimeToTurnHome(settings, seconds) ? settings.turnHomeAfter : null,
})

function kindOf({ kind, from }: Turn, seconds: number, progress: CueProgress): CueKind {
  const isRepeat = progress.turn === null && Object.keys(progress.counts).length > 0
  if (!isRepeat && seconds - from <= LATE_AFTER_SECONDS) return kind
  return kind === 'jog' ? 'jogNow' : 'walkNow'
}

/**
 * The one cue to give at this many active seconds, if any, and how many of its kind came before.
 * Only the present counts, so a late call gives no backlog.
 */
export function nextCue(settings: CueSettings, progress: CueProgress, seconds: number) {
  // Active time steps back when a run is recovered without its dead time.
  const sinceLastCue = Math.abs(seconds - (progress.lastCueAt ?? Infinity))
  if (seconds < FIRST_CUE_AT || sinceLastCue < SECONDS_BETWEEN_CUES) return null

  function give(kind: CueKind, given: Partial<CueProgress>) {
    const count = progress.counts[kind] ?? 0
    const counts = { ...progress.counts, [kind]: count + 1 }
    return { kind, count, progress: { ...progress, ...given, lastCueAt: seconds, counts } }
  }

  const { turnHomeAfter } = settings
  if (isTimeToTurnHome(settings, seconds) && progress.turnHomeAfter !== turnHomeAfter)
    return give('turnHome', { turnHomeAfter })

  const turn = turnAt(settings, seconds)
  if (!turn || turn.to - seconds < SECONDS_BETWEEN_CUES) return null
  const name = `${turn.kind} ${turn.from}`
  return name === progress.turn ? null : give(kindOf(turn, seconds, progress), { turn: name })
}

/** Every line is used before any comes again, and each run begins somewhere else in the list. */
export function lineFor(lines: readonly string[], runId: string, count: number): string {
  const first = [...runId].reduce((sum, letter) => sum + letter.charCodeAt(0), 0)
  return lines[(first + count) % lines.length] ?? ''
}
