import { checkTrack } from '../../track/checkTrack'
import { bus, jog, moved, simulateFixes, stand, walk } from '../../testing/fixes'
import { seededRandom } from '../../testing/routes'
import { runFixOf } from '../fix'
import { leaveOut } from '../leftOut/leaveOut'
import { createRunFixes } from '../runFixes'
import { review } from './review'

function randomOuting(random, seed) {
  const pick = (list) => list[Math.floor(random() * list.length)]
  const legs = Array.from({ length: 7 }, () =>
    pick([jog(150, { curve: 1 }), walk(130, { turn: 180 }), stand(20), stand(200), bus(1)]),
  ).flat()
  const [silentFrom, pausedAt] = [900 * random(), 900 * random()]
  return simulateFixes(legs, { seed })
    .map((fix) => ({ ...fix, speedMps: fix.speedMps * (0.7 + 0.2 * Math.sin(fix.t / 1e5)) }))
    .map((fix) => (random() < 0.02 ? moved(fix, pick([12, 80, 2000])) : fix))
    .map((fix, i) => runFixOf(fix, Number(i > pausedAt), null))
    .filter((_, i) => i < silentFrom || i > silentFrom + 70)
}

test.each([1, 2, 3, 4, 5, 6, 7, 8])(
  'the live review, with fixes in any order, has the labels and nearly the distance of the whole (seed %d)',
  (seed) => {
    const random = seededRandom(seed)
    const fixes = randomOuting(random, seed)
    const piecemeal = createRunFixes()
    const arrivals = fixes.map((fix) => ({
      fix,
      t: fix.t + (random() < 0.03 ? 4e5 * random() : 0),
    }))
    for (const { fix, t } of arrivals.sort((a, b) => a.t - b.t)) {
      piecemeal.add(fix)
      if (random() < 0.3) piecemeal.soFar(t)
    }

    const [whole, live] = [review(fixes), piecemeal.soFar(Infinity)]
    expect(piecemeal.review()).toEqual(whole)
    expect(live.stretches).toEqual(whole.stretches)
    const { distanceM } = checkTrack(leaveOut(whole.points, whole.stretches))
    expect(Math.abs(live.distanceM - distanceM)).toBeLessThan(20 + 0.04 * distanceM)
  },
)

test('the same fixes give the same distance and labels at any time of day', () => {
  const fixes = randomOuting(seededRandom(9), 9)
  const reviewAt = (ms) => {
    const { points, stretches } = review(fixes.map((fix) => ({ ...fix, t: fix.t + ms })))
    return [checkTrack(points), stretches.map(({ from, to }) => [from - ms, to - ms])]
  }
  for (const ms of [1, 7300, 17_000, 3_626_000]) expect(reviewAt(ms)).toEqual(reviewAt(0))
})
