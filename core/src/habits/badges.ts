import { weekNumber, type Day } from '../calendar'
import { METRES_PER_UNIT, type Units } from '../units/units'

/** Codes are stored, so none may change or go. No weekly count is above three, which is plenty. */
export const BADGES = [
  { code: 'firstRun', rule: 'firstRun', threshold: 1 },
  { code: 'threeInAWeek', rule: 'weeklyRuns', threshold: 3 },
  { code: 'fourWeeks', rule: 'weekStreak', threshold: 4 },
  { code: 'fiftyKm', rule: 'totalKm', threshold: 50 },
  { code: 'eightWeeks', rule: 'weekStreak', threshold: 8 },
  { code: 'twentyFiveRuns', rule: 'firstRun', threshold: 25 },
  { code: 'hundredKm', rule: 'totalKm', threshold: 100 },
  { code: 'thirteenWeeks', rule: 'weekStreak', threshold: 13 },
  { code: 'twoHundredFiftyKm', rule: 'totalKm', threshold: 250 },
  { code: 'twentySixWeeks', rule: 'weekStreak', threshold: 26 },
  { code: 'hundredRuns', rule: 'firstRun', threshold: 100 },
  { code: 'fiveHundredKm', rule: 'totalKm', threshold: 500 },
] as const

export type Badge = (typeof BADGES)[number]
export type BadgeCode = Badge['code']

export interface DatedRun {
  day: Day
  distanceM: number
}

/** Weeks in a row with a run, ending this week or, while it is still open, the one before. */
function weekStreak(runsByWeek: Map<number, number>, thisWeek: number): number {
  const latest = runsByWeek.has(thisWeek) ? thisWeek : thisWeek - 1
  let weeks = 0
  while (runsByWeek.has(latest - weeks)) weeks++
  return weeks
}

function countByWeek(runs: readonly DatedRun[]): Map<number, number> {
  const counts = new Map<number, number>()
  for (const { day } of runs) {
    const week = weekNumber(day)
    counts.set(week, (counts.get(week) ?? 0) + 1)
  }
  return counts
}

/** Where the runner stands today on each rule. */
export function badgeProgress(
  runs: readonly DatedRun[],
  today: Day,
): Record<Badge['rule'], number> {
  const runsByWeek = countByWeek(runs)
  return {
    firstRun: runs.length,
    weeklyRuns: runsByWeek.get(weekNumber(today)) ?? 0,
    weekStreak: weekStreak(runsByWeek, weekNumber(today)),
    totalKm: runs.reduce((sum, { distanceM }) => sum + distanceM, 0) / 1000,
  }
}

const inUnits = ({ rule }: Badge, amount: number, units: Units) =>
  Math.floor(rule === 'totalKm' ? (amount * METRES_PER_UNIT.km) / METRES_PER_UNIT[units] : amount)

/** The whole number that progress counts to: 50 km is 31 miles. */
export const shownThreshold = (badge: Badge, units: Units) => inUnits(badge, badge.threshold, units)

/** Progress in the same units. It shows the threshold only once that is reached. */
export function shownProgress(badge: Badge, reached: number, units: Units): number {
  const threshold = shownThreshold(badge, units)
  if (reached >= badge.threshold) return threshold
  return Math.min(inUnits(badge, reached, units), threshold - 1)
}

/** The next badge of each kind. */
export function nextBadges(earned: readonly BadgeCode[]): Badge[] {
  const locked = BADGES.filter(({ code }) => !earned.includes(code))
  return locked.filter((badge) => badge === locked.find(({ rule }) => rule === badge.rule))
}

/** The badges that these runs deserve. Any week counts, as a run may be saved after its week. */
export function deservedBadges(runs: readonly DatedRun[], today: Day): BadgeCode[] {
  const weeklyRuns = Math.max(0, ...countByWeek(runs).values())
  const reached = { ...badgeProgress(runs, today), weeklyRuns }
  return BADGES.filter(({ rule, threshold }) => reached[rule] >= threshold).map(({ code }) => code)
}

/** The badges in `offered` that `held` lacks. A badge is never taken away, so lists only grow. */
export function missingBadges<T extends { badgeCode: BadgeCode }>(
  held: readonly { badgeCode: BadgeCode }[],
  offered: readonly T[],
): T[] {
  return offered.filter(({ badgeCode }) => !held.some((badge) => badge.badgeCode === badgeCode))
}

export const withBadges = <T extends { badgeCode: BadgeCode }>(held: T[], offered: T[]) =>
  held.concat(missingBadges(held, offered))
