import fc from 'fast-check'
import { addDays, dayIn, daysOfWeek, instantAt, isTimeZone, weekNumber } from './calendar'

test('a run on Monday at 00:30 in Paris belongs to the new week', () => {
  const day = dayIn(Date.parse('2025-01-06T00:30:00+01:00'), 'Europe/Paris')
  expect(day).toBe('2025-01-06')
  expect(weekNumber(day)).toBe(weekNumber('2025-01-05') + 1)
})

test('a week carries on across New Year', () => {
  expect(weekNumber('2024-12-30')).toBe(weekNumber('2025-01-05'))
  expect(daysOfWeek('2025-01-05')[0]).toBe('2024-12-30')
})

test.each([
  ['2025-03-30', '08:00', 'Europe/Berlin', '2025-03-30T06:00:00Z'],
  ['2025-03-30', '02:30', 'Europe/Berlin', '2025-03-30T01:30:00Z'],
  ['2025-10-26', '02:30', 'Europe/Berlin', '2025-10-26T00:30:00Z'],
  ['2025-09-07', '00:00', 'America/Santiago', '2025-09-07T04:00:00Z'],
  ['2025-06-01', '00:00', 'Pacific/Kiritimati', '2025-05-31T10:00:00Z'],
])('%s %s in %s is %s', (day, time, zone, expected) => {
  expect(instantAt(day, time, zone)).toBe(Date.parse(expected))
})

test('every day begins at its midnight, in every zone', () => {
  const zones = fc.constantFrom(...Intl.supportedValuesOf('timeZone'))
  fc.assert(
    fc.property(zones, fc.nat(3000), (zone, offset) => {
      const day = addDays('2020-01-01', offset)
      const midnight = instantAt(day, '00:00', zone)
      expect([dayIn(midnight - 1, zone), dayIn(midnight, zone)]).toEqual([addDays(day, -1), day])
    }),
    { seed: 1, numRuns: 500 },
  )
})

test('only real zones are accepted', () => {
  expect(['Asia/Kathmandu', 'UTC', 'Mars/Olympus'].map(isTimeZone)).toEqual([true, true, false])
})
