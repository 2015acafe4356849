import { badgeProgress, deservedBadges } from './badges'
import { dayIn } from './calendar'
import { messageFor } from './dailyMessage'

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
