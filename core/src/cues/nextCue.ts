import type { CueKind, CueProgress } from './progress'
import type { CueSettings } from './settings'
import { isWayHome, turnAt, type Turn } from './turns'

/** The first cue waits until Start has had time to succeed. */
const FIRST_CUE_AT = 2
/** Longer than a line takes to say, so that no cue talks over another. */
export const SECONDS_BETWEEN_CUES = 8
/** Later than this, a cue names the turn under way instead of announcing a change. */
const LATE_AFTER_SECONDS = 15

const UNDER_WAY = {
  warmUp: 'walkNow',
  justWalk: 'walkNow',
  walk: 'walkNow',
  lastWalk: 'walkNow',
  jog: 'jogNow',
  rest: 'restNow',
} as const

export interface Cue {
  kind: CueKind
  /** How many of its kind came before. */
  count: number
  /** Seconds, for the first turn of each kind, which says how long it lasts. */
  lasts?: number
}

type Due = Omit<Cue, 'count'> & { given: Partial<CueProgress> }

function turnCue({ kind, from, to }: Turn, progress: CueProgress, seconds: number): Due | null {
  if (kind === 'byFeel' || kind === 'afterwards') return null
  if (kind === 'closing')
    return progress.closingAfter === from ? null : { kind, given: { closingAfter: from } }

  const given = { turn: `${kind} ${from}` }
  if (given.turn === progress.turn || to - seconds < SECONDS_BETWEEN_CUES) return null
  const isRepeat = progress.lastCueAt === null && Object.keys(progress.counts).length > 0
  if (isRepeat || seconds - from > LATE_AFTER_SECONDS) return { kind: UNDER_WAY[kind], given }
  // The last walk's length would be the time left.
  const saysLength = !progress.counts[kind] && kind !== 'lastWalk' && to < Infinity
  return { kind, given, ...(saysLength && { lasts: to - from }) }
}

function turnHomeCue(settings: CueSettings, progress: CueProgress, seconds: number): Due | null {
  const turnHomeAfter = (settings.outingLength ?? 0) / 2
  const isDue = isWayHome(settings, seconds) && progress.turnHomeAfter !== turnHomeAfter
  return isDue ? { kind: 'turnHome', given: { turnHomeAfter } } : null
}

/**
 * The one cue to give at this many active seconds, if any, and the progress once it is given.
 * Only the present counts, so a late call gives no backlog.
 */
export function nextCue(settings: CueSettings, progress: CueProgress, seconds: number) {
  // Active time steps back when a run is recovered without its dead time.
  const sinceLastCue = Math.abs(seconds - (progress.lastCueAt ?? Infinity))
  const turn = turnAt(settings, seconds)
  if (!turn || seconds < FIRST_CUE_AT || sinceLastCue < SECONDS_BETWEEN_CUES) return null

  // A turn goes first, as a short jog has no seconds to spare and half way is rough.
  const due = turnCue(turn, progress, seconds) ?? turnHomeCue(settings, progress, seconds)
  if (!due) return null
  const { given, ...cue } = due
  const count = progress.counts[cue.kind] ?? 0
  const counts = { ...progress.counts, [cue.kind]: count + 1 }
  return { ...cue, count, progress: { ...progress, ...given, lastCueAt: seconds, counts } }
}

/** Every line is used before any comes again, and each run begins somewhere else in the list. */
export function lineFor(lines: readonly string[], runId: string, count: number): string {
  const first = [...runId].reduce((sum, letter) => sum + letter.charCodeAt(0), 0)
  return lines[(first + count) % lines.length] ?? ''
}
