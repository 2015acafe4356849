import { addDays, daysBetween, hourIn, type Day } from '../calendar'

/** In the order that they are offered, unless an outing calls for one sooner. */
export const THOUGHTS = [
  'soreLegs',
  'easyPace',
  'restDays',
  'walking',
  'beingSeen',
  'heavyDays',
  'shoes',
  'yourOwnWay',
] as const
export type Thought = (typeof THOUGHTS)[number]

const BREAK_AFTER_DAYS = 14
const QUIET_DAYS = 28

interface PastRun {
  startedAt: number
  day: Day
}

export const isAfterBreak = (latest: PastRun, today: Day) =>
  daysBetween(latest.day, today) >= BREAK_AFTER_DAYS

function thoughtsCalledFor(outing: PastRun, previous: PastRun, timeZone: string): Thought[] {
  const hour = hourIn(outing.startedAt, timeZone)
  const called: Thought[] = []
  if (daysBetween(previous.day, outing.day) <= 1) called.push('restDays')
  if (hour < 7 || hour >= 18) called.push('beingSeen')
  return called
}

/** Someone who already runs is doing nothing new to their legs. */
export const thoughtsFor = (alreadyRuns: boolean) =>
  THOUGHTS.filter((thought) => !(alreadyRuns && thought === 'soreLegs'))

/** The one of `thoughts` that fits the latest of the first few outings, which come newest first. */
export function thoughtAfter(
  outings: readonly PastRun[],
  timeZone: string,
  thoughts: readonly Thought[] = THOUGHTS,
): Thought | undefined {
  if (outings.length > thoughts.length) return undefined
  const offered: Thought[] = []
  const oldestFirst = [...outings].reverse()
  oldestFirst.forEach((outing, i) => {
    const previous = oldestFirst[i - 1]
    const called = previous ? thoughtsCalledFor(outing, previous, timeZone) : []
    const thought = [...called, ...thoughts].find((each) => !offered.includes(each))
    if (thought) offered.push(thought)
  })
  return offered.at(-1)
}

/** How the thought after a tough outing is listed, once it is put away. */
export const toughKey = (day: Day) => `tough ${day}`

/** A tough outing brings the thought about heavy days, unless that was put away in the weeks before. */
export const mayOfferHeavyDays = ({ day }: PastRun, dismissed: readonly string[]) =>
  !dismissed.some((key) => key >= toughKey(addDays(day, -QUIET_DAYS)) && key < toughKey(day))
