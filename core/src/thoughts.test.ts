import { isAfterBreak, thoughtAfter, THOUGHTS } from './thoughts'

const outing = (day, hour = 10) => {
  const startedAt = Date.UTC(2026, 2, day, hour)
  return { startedAt, day: new Date(startedAt).toISOString().slice(0, 10) }
}
const thoughtsAlong = (outings, timeZone = 'UTC') =>
  outings.map((_, i) => thoughtAfter(outings.slice(0, i + 1).reverse(), timeZone))

test('each of the first outings brings a new thought, and then they stop', () => {
  const outings = Array.from({ length: THOUGHTS.length + 1 }, (_, i) => outing(1 + 3 * i))
  expect(thoughtsAlong(outings)).toEqual([...THOUGHTS, undefined])
})

test('going out two days running brings rest days forward, and the evening being seen, once each', () => {
  expect(thoughtsAlong([outing(1), outing(2), outing(5, 20), outing(6, 20)])).toEqual([
    'soreLegs',
    'restDays',
    'beingSeen',
    'easyPace',
  ])
})

test('the evening is the runner’s own', () => {
  expect(thoughtsAlong([outing(1), outing(5, 11)], 'Asia/Tokyo')[1]).toBe('beingSeen')
})

test('a break is two weeks without an outing', () => {
  expect(['2026-03-14', '2026-03-15'].map((today) => isAfterBreak(outing(1), today))).toEqual([
    false,
    true,
  ])
})
