import fc from 'fast-check'
import {
  badgeProgress,
  BADGES,
  deservedBadges,
  nextBadges,
  shownProgress,
  shownThreshold,
} from './badges'
import { addDays, dayIn } from '../calendar'
import { messageFor } from './dailyMessage'
import { earnedBadgesSchema } from '../schemas/account'

const runsOn = (...days) => days.map((day) => ({ day, distanceM: 1000 }))

test('four Mondays in Berlin, across the clock change, are a streak of 4 for one more week', () => {
  const starts = [
    '03-17T00:30+01:00',
    '03-24T00:30+01:00',
    '03-31T00:30+02:00',
    '04-07T00:30+02:00',
  ]
  const runs = runsOn(...starts.map((start) => dayIn(Date.parse(`2025-${start}`), 'Europe/Berlin')))
  expect(
    ['2025-04-07', '2025-04-20', '2025-04-21'].map(
      (today) => badgeProgress(runs, today).weekStreak,
    ),
  ).toEqual([4, 4, 0])
  expect(deservedBadges(runs, '2025-04-07')).toEqual(['firstRun', 'fourWeeks'])
})

test('three runs must fall between one Monday and its Sunday', () => {
  expect(deservedBadges(runsOn('2024-12-30', '2025-01-05', '2025-01-05'), '2025-01-06')).toContain(
    'threeInAWeek',
  )
  expect(deservedBadges(runsOn('2025-01-04', '2025-01-05', '2025-01-06'), '2025-01-06')).toEqual([
    'firstRun',
  ])
})

test('50 km is counted from unrounded metres', () => {
  const total = (distanceM) => deservedBadges([{ day: '2025-01-01', distanceM }], '2025-06-01')
  expect([total(49_999.9), total(50_000)]).toEqual([['firstRun'], ['firstRun', 'fiftyKm']])
})

test("the day's message is the day of the year modulo the number of messages", () => {
  expect(
    ['2025-01-01', '2025-01-03', '2024-12-31'].map((day) => messageFor(day, ['a', 'b', 'c'])),
  ).toEqual(['b', 'a', 'a'])
})

test.each(['km', 'mi'])('progress in %s shows the threshold only once it is reached', (units) => {
  fc.assert(
    fc.property(
      fc.constantFrom(...BADGES),
      fc.double({ min: 0, max: 1.1, noNaN: true }),
      (badge, share) => {
        const nearly = badge.threshold * (1 - 1e-9)
        for (const reached of [badge.threshold * share, nearly])
          expect(shownProgress(badge, reached, units) === shownThreshold(badge, units)).toBe(
            reached >= badge.threshold,
          )
      },
    ),
    { seed: 1 },
  )
})

test('only the next badge of each kind is offered, and none of a kind that is complete', () => {
  const next = (...earned) => nextBadges(earned).map(({ code }) => code)
  expect(next()).toEqual(['firstRun', 'threeInAWeek', 'fourWeeks', 'fiftyKm'])
  expect(next('firstRun', 'threeInAWeek', 'fourWeeks')).toEqual([
    'fiftyKm',
    'eightWeeks',
    'twentyFiveRuns',
  ])
  expect(next(...BADGES.map(({ code }) => code))).toEqual([])
})

test('an amount in miles never claims more than was covered', () => {
  const distances = BADGES.filter(({ rule }) => rule === 'totalKm')
  expect(distances.map((badge) => shownThreshold(badge, 'mi'))).toEqual([31, 62, 155, 310])
})

test('the badges that release 1.0.0 stored still fit', () => {
  const stored = ['firstRun', 'threeInAWeek', 'fourWeeks', 'fiftyKm'].map((badgeCode) => ({
    badgeCode,
    earnedAt: '2025-06-02T07:00:00.000Z',
  }))
  expect(earnedBadgesSchema.parse(stored)).toEqual(stored)
})

test('a year of two outings a week still has badges arriving in its last months', () => {
  const days = Array.from({ length: 104 }, (_, i) => addDays('2025-01-06', Math.floor(3.5 * i)))
  const countAfter = (runs) =>
    deservedBadges(
      days.slice(0, runs).map((day) => ({ day, distanceM: 5000 })),
      days[runs - 1],
    ).length
  expect([12, 26, 52, 104].map(countAfter)).toEqual([3, 7, 9, 11])
})
