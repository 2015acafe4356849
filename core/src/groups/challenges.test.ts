import fc from 'fast-check'
import { progressIn } from './challengeProgress'
import { challengesInView, roundTotal, sharingEffect } from './challenges'

test.each([
  ['distance', 4.95, 5, 4.9],
  ['distance', 4.84, 5, 4.8],
  ['distance', 4.86, 5, 4.9],
  ['distance', 5, 5, 5],
  ['distance', 42.19, 42.195, 42.1],
  ['minutes', 59.9, 60, 59],
  ['minutes', 20.5, 60, 21],
])('a %s total of %d toward %d is sent as %d', (metric, total, target, sent) => {
  expect(roundTotal(metric, total, target)).toBe(sent)
})

test.each([
  ['km', { total: 42.1, target: 42.195 }, [42.1, 42.195]],
  ['mi', { total: 42.1, target: 42.195 }, [26.1, 26.2]],
  ['mi', { total: 8, target: 5 * 1.609344 }, [4.9, 5]],
  ['mi', { total: 0, target: 0.05 }, [0, 0.031]],
  ['km', { total: 1.7, target: 5, state: 'completed' }, [5, 5]],
  ['km', { total: 6.2, target: 5, state: 'completed' }, [6.2, 5]],
])('in %s, %j reads as %j', (units, figures, shown) => {
  const { total, target } = progressIn(units, { metric: 'distance', state: 'active', ...figures })
  expect([total, target]).toEqual(shown)
})

test('in any units, the figures meet exactly when the target has been reached', () => {
  const amount = fc.integer({ min: 1, max: 9000 }).map((metres) => metres / 1000)
  const nearby = fc.integer({ min: -200, max: 200 }).map((metres) => metres / 1000)
  fc.assert(
    fc.property(amount, nearby, fc.constantFrom('km', 'mi'), (target, offset, units) => {
      const exact = Math.max(0, target + offset)
      const total = roundTotal('distance', exact, target)
      const state = exact >= target ? 'completed' : 'active'
      const shown = progressIn(units, { metric: 'distance', total, target, state })
      expect(Math.abs(total - exact)).toBeLessThanOrEqual(0.1 + 1e-9)
      expect([shown.total >= shown.target, shown.total >= 0]).toEqual([exact >= target, true])
    }),
    { seed: 1, numRuns: 1000 },
  )
})

test('sharing reaches the groups joined before the run, and their open challenges on that day', () => {
  const challenge = (title, changes) => ({
    title,
    state: 'active',
    startsOn: '2025-06-01',
    endsOn: '2025-06-30',
    timeZone: 'Asia/Tokyo',
    ...changes,
  })
  const groups = [
    {
      name: 'Early',
      joinedAt: '2025-06-01T00:00:00Z',
      challenges: [
        challenge('June'),
        challenge('Begun since', { state: 'upcoming', startsOn: '2025-06-11' }),
        challenge('Over in Tokyo', { endsOn: '2025-06-10' }),
        challenge('Ended early', { state: 'ended' }),
      ],
    },
    { name: 'Late', joinedAt: '2025-06-20T00:00:00Z', challenges: [challenge('Too late')] },
  ].map((group) => ({ ...group, earlierMemberships: [] }))
  expect(sharingEffect(groups, Date.parse('2025-06-10T16:00:00Z'))).toEqual({
    inAnyGroup: true,
    wasMember: true,
    groups: ['Early'],
    challenges: ['June', 'Begun since'],
  })
  expect(sharingEffect(groups, Date.parse('2025-05-31T23:59:59Z'))).toEqual({
    inAnyGroup: true,
    wasMember: false,
    groups: [],
    challenges: [],
  })
})

test('a completed challenge stays in view, however many have ended since', () => {
  const challenges = [
    { title: 'Just ended', state: 'ended' },
    { title: 'Ended', state: 'ended' },
    { title: 'Season', state: 'completed', completedOn: '2025-06-10' },
    { title: 'Week', state: 'completed', completedOn: '2025-06-06' },
    { title: 'Open', state: 'active' },
  ]
  const titlesOn = (today) => challengesInView(challenges, today).map(({ title }) => title)
  expect(titlesOn('2025-06-20')).toEqual(['Open', 'Just ended', 'Season', 'Week'])
  expect(titlesOn('2025-09-01')).toEqual(['Open', 'Just ended', 'Season'])
})
