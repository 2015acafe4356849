import { averagePaceSecPerKm, estimateCalories, isLongEnough } from './figures'
import { formatDuration, formatPace, unitsForRegion } from '../units/units'

test('pace is hidden below 100 m', () => {
  expect(averagePaceSecPerKm({ activeSeconds: 60, distanceM: 99.9 })).toBeNull()
  expect(averagePaceSecPerKm({ activeSeconds: 60, distanceM: 100 })).toBe(600)
})

test('calories come from unrounded metres, at 70 kg unless a weight is known', () => {
  expect(estimateCalories(5007.2, null)).toBe(351)
  expect(estimateCalories(5000, 61.2)).toBe(306)
})

test.each([
  [59, 500, false],
  [600, 49.9, false],
  [60, 50, true],
])('%d s and %d m can be saved: %s', (activeSeconds, distanceM, expected) => {
  expect(isLongEnough({ activeSeconds, distanceM })).toBe(expected)
})

test('6:00 /km is 9:39 /mi, and 359.6 s/km is never 5:60', () => {
  expect(formatPace(360, 'mi')).toBe('9:39')
  expect(formatPace(359.6, 'km')).toBe('6:00')
})

test('durations show hours only when there are some', () => {
  expect([0, 425.9, 4025].map(formatDuration)).toEqual(['0:00', '7:05', '1:07:05'])
})

test('units follow the region', () => {
  expect(['US', 'GB', 'ES', null].map(unitsForRegion)).toEqual(['mi', 'mi', 'km', 'km'])
})
