import { jog, simulateFixes, stand } from '../testing/fixes'
import { at, beginRun, relativeError } from '../testing/fixesRun'
import { addFixes, timeAt } from './openRun'

const HOUR = 3600

/** A jog of 400 s, during which the phone's clock is out by `errorAt(second)` seconds. */
function jogWithClock(errorAt, { fixesFollow, monotonic, inFront }) {
  const { open, result } = beginRun()
  simulateFixes([jog(400)]).forEach((fix, second) => {
    const phoneNow = at(second + errorAt(second))
    const moment = { phoneNow, monotonicNow: monotonic ? second * 1000 : null, inFront }
    addFixes(open, [fixesFollow ? { ...fix, t: phoneNow } : fix], moment)
  })
  return result()
}

describe.each([
  ['fixes that follow it, in front', { fixesFollow: true, monotonic: true, inFront: true }],
  ['fixes that follow it, behind', { fixesFollow: true, monotonic: true, inFront: false }],
  ['satellite time, behind', { fixesFollow: false, monotonic: true, inFront: false }],
  ['satellite time alone', { fixesFollow: false, monotonic: false, inFront: false }],
])('with %s', (_, phone) => {
  test.each([
    ['an hour forward', (second) => (second < 200 ? 0 : HOUR)],
    ['seven hours forward', (second) => (second < 200 ? 0 : 7 * HOUR)],
    ['an hour back', (second) => (second < 200 ? 0 : -HOUR)],
    ['five minutes back', (second) => (second < 200 ? 0 : -300)],
    ['back and then right', (second) => (second < 100 || second >= 300 ? 0 : -7 * HOUR)],
    ['forward and then right', (second) => (second < 100 || second >= 300 ? 0 : HOUR)],
  ])('a clock set %s changes neither time nor distance', (_, errorAt) => {
    const run = jogWithClock(errorAt, phone)
    expect(Math.abs(run.activeSeconds - 400)).toBeLessThanOrEqual(2)
    expect(relativeError(run.distanceM, 1000)).toBeLessThan(0.02)
    expect(run).toMatchObject({ segments: 1, abandoned: false })
  })
})

test('in front, even a small step forward is seen through', () => {
  const phone = { fixesFollow: true, monotonic: true, inFront: true }
  expect(jogWithClock((second) => (second < 200 ? 0 : 90), phone).activeSeconds).toBe(400)
})

test('fixes that were held back for 20 minutes are not taken for a clock that was set', () => {
  const fixes = simulateFixes([jog(1400)])
  const { feed, batch, result } = beginRun()
  feed(fixes, 0, 200)
  for (let from = 200; from <= 1400; from += 5) batch(1400, fixes.slice(from, from + 5))
  expect(result().activeSeconds).toBe(1400)
  expect(relativeError(result().distanceM, 3500)).toBeLessThan(0.02)
})

test.each([
  ['in a pocket on the move', jog(1400), 1000],
  ['at rest, waking now and then', stand(1400), 30_000],
])('20 minutes of sleep %s are time that passed', (_, leg, awakeMs) => {
  const fixes = simulateFixes([leg])
  const { open } = beginRun()
  const moment = (second, monotonicNow) => ({ phoneNow: at(second), monotonicNow, inFront: false })
  fixes.slice(0, 200).forEach((fix, second) => addFixes(open, [fix], moment(second, second * 1000)))
  const woken = moment(1400, 199_000 + awakeMs)
  addFixes(open, fixes.slice(-1), woken)
  expect(timeAt(open, woken)).toBe(at(1400))
})
