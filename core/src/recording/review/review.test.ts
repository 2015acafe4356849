import { checkTrack } from '../../checkTrack'
import { bus, jog, moved, simulateFixes, stand, walk } from '../../testing/fixes'
import { seededRandom } from '../../testing/routes'
import { runFixOf } from '../fix'
import { createReview } from './review'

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
  'reviewing as fixes come, in any order, ends as one review of them all (seed %d)',
  (seed) => {
    const random = seededRandom(seed)
    const fixes = randomOuting(random, seed)
    const [whole, piecemeal] = [createReview(), createReview()]
    for (const fix of fixes) whole.add(fix)

    const arrivals = fixes.map((fix) => ({
      fix,
      t: fix.t + (random() < 0.03 ? 4e5 * random() : 0),
    }))
    for (const { fix } of arrivals.sort((a, b) => a.t - b.t)) {
      piecemeal.add(fix)
      if (random() < 0.05) piecemeal.result()
    }

    const [expected, actual] = [whole, piecemeal].map((review) => {
      const { points, distanceM, rides, rests } = review.result()
      return { points, distanceM, rides, rests }
    })
    expect(actual).toEqual(expected)
    expect(checkTrack(actual.points)).toEqual({ distanceM: actual.distanceM })
    expect(actual.distanceM).toBeGreaterThan(0)
  },
)
