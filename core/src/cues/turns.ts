import { lengthsOf, type CueSettings } from './settings'

/** One stretch of a rhythm, in active seconds. */
export interface Turn {
  kind: 'warmUp' | 'jog' | 'walk'
  from: number
  to: number
}

/** A warm-up walk, then jog and walk by turns for as long as the run lasts. */
export function turnAt(settings: CueSettings, seconds: number): Turn | null {
  const lengths = lengthsOf(settings)
  if (!lengths) return null
  const { warmUp, jog, walk } = lengths
  if (seconds < warmUp) return { kind: 'warmUp', from: 0, to: warmUp }
  const jogFrom = warmUp + Math.floor((seconds - warmUp) / (jog + walk)) * (jog + walk)
  const walkFrom = jogFrom + jog
  return seconds < walkFrom
    ? { kind: 'jog', from: jogFrom, to: walkFrom }
    : { kind: 'walk', from: walkFrom, to: walkFrom + walk }
}

export const isTimeToTurnHome = ({ turnHomeAfter }: CueSettings, seconds: number) =>
  turnHomeAfter !== null && seconds >= turnHomeAfter
