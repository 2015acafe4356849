import fc from 'fast-check'
import { lineFor, nextCue, SECONDS_BETWEEN_CUES } from './nextCue'
import { NOTHING_GIVEN, withLengthChanged, withTurnForgotten } from './progress'
import { NO_CUES, OUTING_LENGTHS, RHYTHMS, TURN_LENGTHS, WARM_UP_LENGTHS } from './settings'
import { turnAt } from './turns'

const chosen = (rhythm, minutes) => ({
  ...NO_CUES,
  rhythm,
  outingLength: minutes ? minutes * 60 : null,
})
const MOSTLY_WALKING = chosen('mostlyWalking')
const every = (step, until) =>
  Array.from({ length: Math.floor(until / step) + 1 }, (_, i) => i * step)

function play(settings, times, progress = NOTHING_GIVEN) {
  const given = []
  for (const at of times) {
    const cue = nextCue(settings, progress, at)
    if (!cue) continue
    given.push(cue.lasts ? [at, cue.kind, cue.lasts] : [at, cue.kind])
    progress = cue.progress
  }
  return { given, progress }
}

test('“No cues” is silence, whatever length is remembered', () => {
  expect(play(chosen('none', 20), every(1, 3600)).given).toEqual([])
})

test('twenty minutes have a warm-up, a turn for home, a last walk and one closing line', () => {
  expect(play(chosen('mostlyWalking', 20), every(1, 3600)).given).toEqual([
    [2, 'warmUp', 300],
    [300, 'jog', 30],
    [330, 'walk', 120],
    [450, 'jog'],
    [480, 'walk'],
    [600, 'jog'],
    [608, 'turnHome'],
    [630, 'walk'],
    [750, 'jog'],
    [780, 'walk'],
    [900, 'jog'],
    [930, 'walk'],
    [1020, 'lastWalk'],
    [1200, 'closing'],
  ])
})

test.each([
  ['walking', 'justWalk 2, turnHome 300, closing 600'],
  [
    'walkingWithRests',
    'walk 2, rest 180, walk 240, turnHome 300, rest 420, lastWalk 480, closing 600',
  ],
  ['byFeel', 'turnHome 300, lastWalk 480, closing 600'],
])('ten minutes of %s never say jog', (rhythm, cues) => {
  const { given } = play(chosen(rhythm, 10), every(1, 1800))
  expect(given.map(([at, kind]) => `${kind} ${at}`).join(', ')).toBe(cues)
})

test('an open outing goes on by turns, and an open walk says no length', () => {
  expect(play(MOSTLY_WALKING, every(1, 9000)).given.at(-1)).toEqual([9000, 'jog'])
  expect(play(chosen('walking'), every(1, 9000)).given).toEqual([[2, 'justWalk']])
})

test('after a long silence only the present turn is given, unless it is about to end', () => {
  expect(play(MOSTLY_WALKING, [2, 1000, 1001, 1010]).given.slice(1)).toEqual([[1000, 'walkNow']])
  expect(play(MOSTLY_WALKING, [2, 475, 480]).given.slice(1)).toEqual([[480, 'walk', 120]])
  const outing = chosen('mostlyWalking', 10)
  expect(play(outing, [2, 700, 720]).given.slice(1)).toEqual([[700, 'closing']])
  expect(play(outing, [2, 1000, 1020]).given.slice(1)).toEqual([])
})

test('after a pause the turn under way is named again in other words, but not the close', () => {
  const outing = chosen('mostlyWalking', 20)
  const resumed = (before, after) =>
    play(outing, after, withTurnForgotten(play(outing, before).progress)).given
  expect(resumed([2, 300], [303, 315])).toEqual([[303, 'jogNow']])
  expect(resumed([2, 1200], [1210, 1220])).toEqual([])
})

test('a new length brings only what still lies ahead', () => {
  const { progress } = play(chosen('byFeel', 10), every(1, 700))
  const kindsWith = (minutes) => {
    const outing = chosen('byFeel', minutes)
    const times = every(1, 3000).slice(700)
    return play(outing, times, withLengthChanged(progress, outing, 700)).given.map(
      ([, kind]) => kind,
    )
  }
  expect([5, 10, 20, 30].map(kindsWith)).toEqual([
    [],
    [],
    ['lastWalk', 'closing'],
    ['turnHome', 'lastWalk', 'closing'],
  ])
})

const anySettings = (lengths) =>
  fc.record({
    rhythm: fc.constantFrom(...RHYTHMS.filter((rhythm) => rhythm !== 'none')),
    own: fc.record({
      warmUp: fc.constantFrom(...WARM_UP_LENGTHS),
      jog: fc.constantFrom(...TURN_LENGTHS),
      walk: fc.constantFrom(...TURN_LENGTHS),
    }),
    outingLength: fc.constantFrom(...lengths),
  })

test('however late the calls, a cue is true of the present and never talks over another', () => {
  const gaps = fc.array(fc.oneof(fc.nat(6), fc.nat(400)), { minLength: 50, maxLength: 200 })
  fc.assert(
    fc.property(anySettings([null, ...OUTING_LENGTHS]), gaps, (settings, steps) => {
      let now = 0
      const { given } = play(
        settings,
        steps.map((step) => (now += step)),
      )
      given.forEach(([at, kind], i) => {
        expect(at - (given[i - 1]?.[0] ?? -Infinity)).toBeGreaterThanOrEqual(SECONDS_BETWEEN_CUES)
        expect(kind === 'closing').toBe(at >= (settings.outingLength ?? Infinity))
        if (kind === 'turnHome') expect(at).toBeGreaterThanOrEqual(settings.outingLength / 2)
        else expect(kind.startsWith('jog')).toBe(turnAt(settings, at).kind === 'jog')
      })
    }),
    { seed: 15 },
  )
})

test('with a call every five seconds, any outing gives each turn once, and ends in a walk', () => {
  fc.assert(
    fc.property(anySettings(OUTING_LENGTHS), fc.nat(4), (settings, offset) => {
      const { outingLength } = settings
      const times = every(5, outingLength + 400).map((at) => at + offset)
      const { given } = play(settings, times)
      const turns = given.filter(([, kind]) => kind !== 'turnHome')
      const spoken = times
        .map((at) => turnAt(settings, at))
        .filter(({ kind }) => kind !== 'byFeel' && kind !== 'afterwards')
      expect(turns.map(([at]) => turnAt(settings, at).from)).toEqual([
        ...new Set(spoken.map(({ from }) => from)),
      ])
      expect(given.length - turns.length).toBe(1)
      expect(turns.slice(-2).map(([, kind]) => kind)).toEqual([
        settings.rhythm === 'walking' ? 'justWalk' : 'lastWalk',
        'closing',
      ])
      expect(Math.min(...spoken.map(({ from, to }) => to - from))).toBeGreaterThanOrEqual(30)
    }),
    { seed: 15 },
  )
})

test('every line is used before one comes again, and runs begin at different lines', () => {
  const lines = ['a', 'b', 'c', 'd', 'e']
  expect(lines.map((_, count) => lineFor(lines, 'run-1', count)).sort()).toEqual(lines)
  expect(lineFor(lines, 'run-1', 0)).not.toBe(lineFor(lines, 'run-2', 0))
})
