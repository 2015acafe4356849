import {
  isAfterBreak,
  mayOfferHeavyDays,
  thoughtAfter,
  THOUGHTS,
  thoughtsFor,
  toughKey,
} from './thoughts'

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

test('someone who already runs is never told of stiffness', () => {
  const outings = Array.from({ length: THOUGHTS.length }, (_, i) => outing(30 - 3 * i))
  const thoughts = outings.map((_, i) => thoughtAfter(outings.slice(i), 'UTC', thoughtsFor(true)))
  expect(thoughts.reverse()).toEqual([...THOUGHTS.slice(1), undefined])
})

test('once put away, heavy days are not offered again for four weeks', () => {
  const dismissed = ['soreLegs', 'yourOwnWay', '2026-02-20', toughKey('2026-03-01')]
  expect([2, 29, 30].map((day) => mayOfferHeavyDays(outing(day), dismissed))).toEqual([
    false,
    false,
    true,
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
