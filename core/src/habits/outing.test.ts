import { addDays } from '../calendar'
import { occasionOf, timeOfDayOf } from './outing'

const at = (startedAt, timeZone = 'UTC') => ({ startedAt, timeZone })
const after = (...days) =>
  occasionOf(
    at('2025-06-20T08:00:00Z'),
    days.map((day) => ({ day })),
  ).occasion

test('the time of day is that of the place where the run started', () => {
  const zones = ['America/New_York', 'America/Sao_Paulo', 'UTC', 'Asia/Kolkata', 'Australia/Sydney']
  expect(zones.map((zone) => timeOfDayOf(at('2025-06-20T07:30:00Z', zone)))).toEqual([
    'night',
    'dawn',
    'morning',
    'afternoon',
    'afternoon',
  ])
  expect(timeOfDayOf(at('2025-06-20T18:00:00Z'))).toBe('evening')
})

test('a first outing, a return and the second of a day are noticed', () => {
  expect([after(), after('2025-06-06'), after('2025-06-20')]).toEqual(['first', 'return', 'again'])
  expect([after('2025-06-07'), after('2025-06-20', '2025-06-20')]).toEqual(['minutes', 'route'])
})

test('the same habit gives a different subject or turn every time', () => {
  const saved = [{ day: '2025-01-01' }]
  const seen = new Set()
  for (let outing = 1; outing <= 30; outing++) {
    const day = addDays('2025-01-01', 2 * outing)
    seen.add(JSON.stringify(occasionOf(at(`${day}T08:00:00Z`), saved)))
    saved.unshift({ day })
  }
  expect(seen.size).toBe(30)
})
