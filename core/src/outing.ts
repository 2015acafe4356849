import { dayOfRun, daysBetween, wallClock, type Day } from './calendar'
import type { Run } from './schemas/run'

/** A fortnight away makes the next outing a return. */
export const BREAK_DAYS = 14

type Outing = Pick<Run, 'startedAt' | 'timeZone'>

export type TimeOfDay = 'dawn' | 'morning' | 'afternoon' | 'evening' | 'night'

/** By the clock where the run started. */
export function timeOfDayOf({ startedAt, timeZone }: Outing): TimeOfDay {
  const hour = wallClock(Date.parse(startedAt), timeZone).hour()
  if (hour < 4 || hour >= 21) return 'night'
  if (hour < 7) return 'dawn'
  if (hour < 12) return 'morning'
  return hour < 18 ? 'afternoon' : 'evening'
}

export type Occasion = 'first' | 'return' | 'again' | 'minutes' | 'route' | TimeOfDay

/**
 * What the summary speaks of, given the days of the saved runs, newest first. Ordinary outings take
 * three subjects in turn, and `turn` counts up within each, so that a line is long in coming round.
 */
export function occasionOf(run: Outing, saved: readonly { day: Day }[]) {
  const ordinary = [timeOfDayOf(run), 'minutes', 'route'] as const
  const daysSince = saved[0] && daysBetween(saved[0].day, dayOfRun(run))
  const special = (occasion: Occasion) => ({ occasion, turn: saved.length })
  if (daysSince === undefined) return special('first')
  if (daysSince >= BREAK_DAYS) return special('return')
  if (daysSince === 0 && saved[1]?.day !== saved[0]?.day) return special('again')
  const occasion: Occasion = ordinary[saved.length % ordinary.length] ?? 'route'
  return { occasion, turn: Math.floor(saved.length / ordinary.length) }
}
