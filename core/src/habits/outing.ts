import { dayOfRun, hourIn, type Day } from '../calendar'
import type { Run } from '../schemas/run'
import { isAfterBreak } from './thoughts'

type RunStart = Pick<Run, 'startedAt' | 'timeZone'>

export type TimeOfDay = 'dawn' | 'morning' | 'afternoon' | 'evening' | 'night'

/** By the clock where the run started. */
export function timeOfDayOf({ startedAt, timeZone }: RunStart): TimeOfDay {
  const hour = hourIn(Date.parse(startedAt), timeZone)
  if (hour < 4 || hour >= 21) return 'night'
  if (hour < 7) return 'dawn'
  if (hour < 12) return 'morning'
  return hour < 18 ? 'afternoon' : 'evening'
}

export type Occasion = 'first' | 'return' | 'again' | 'minutes' | 'route' | TimeOfDay

/**
 * What the summary speaks of, given the saved runs, newest first. Ordinary outings take
 * three subjects in turn, and `turn` counts up within each, so that a line is long in coming round.
 */
export function occasionOf(run: RunStart, saved: readonly { day: Day; startedAt: number }[]) {
  const ordinary = [timeOfDayOf(run), 'minutes', 'route'] as const
  const [latest, beforeThat] = saved
  const day = dayOfRun(run)
  const special = (occasion: Occasion) => ({ occasion, turn: saved.length })
  if (!latest) return special('first')
  if (isAfterBreak(latest, day)) return special('return')
  if (latest.day === day && beforeThat?.day !== day) return special('again')
  const occasion: Occasion = ordinary[saved.length % ordinary.length] ?? 'route'
  return { occasion, turn: Math.floor(saved.length / ordinary.length) }
}
