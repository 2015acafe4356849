import { hasCues, outingLengthOf, patternOf, type CueSettings, type Step } from './settings'

/** No turn is cut shorter than this by the last walk, which begins sooner instead. */
const SHORTEST_TURN = 30
/** How long the closing words stay, for someone who did not hear them. */
const CLOSING_LASTS = 300

/** One part of an outing, in active seconds. `justWalk` is an outing that is all one walk. */
export interface Turn {
  kind: Step['kind'] | 'warmUp' | 'justWalk' | 'byFeel' | 'lastWalk' | 'closing' | 'afterwards'
  from: number
  to: number
}

function rhythmTurnAt(settings: CueSettings, seconds: number): Turn {
  const pattern = patternOf(settings)
  if (!pattern) return { kind: 'byFeel', from: 0, to: Infinity }
  const { warmUp, round } = pattern
  if (seconds < warmUp) return { kind: 'warmUp', from: 0, to: warmUp }
  const [first, second] = round
  const from = seconds - ((seconds - warmUp) % (first.length + second.length))
  const change = from + first.length
  return seconds < change
    ? { kind: first.kind, from, to: change }
    : { kind: second.kind, from: change, to: change + second.length }
}

/** About a seventh of the outing, in whole minutes, and five at most. */
function lastWalkFrom(settings: CueSettings, length: number) {
  const from = length - 60 * Math.min(5, Math.round((0.15 * length) / 60))
  const before = rhythmTurnAt(settings, from)
  return from - before.from < SHORTEST_TURN ? before.from : from
}

/** The rhythm's turns, and with a length a last walk and a close. Null without cues. */
export function turnAt(settings: CueSettings, seconds: number): Turn | null {
  if (!hasCues(settings)) return null
  const length = settings.outingLength ?? Infinity
  const closedAt = length + CLOSING_LASTS
  if (seconds >= closedAt) return { kind: 'afterwards', from: closedAt, to: Infinity }
  if (seconds >= length) return { kind: 'closing', from: length, to: closedAt }
  if (settings.rhythm === 'walking') return { kind: 'justWalk', from: 0, to: length }

  const turn = rhythmTurnAt(settings, seconds)
  if (length === Infinity) return turn
  const from = lastWalkFrom(settings, length)
  return seconds < from
    ? { ...turn, to: Math.min(turn.to, from) }
    : { kind: 'lastWalk', from, to: length }
}

/** From half way until the outing's length is reached. */
export function isWayHome(settings: CueSettings, seconds: number) {
  const length = outingLengthOf(settings)
  return length !== null && seconds >= length / 2 && seconds < length
}
