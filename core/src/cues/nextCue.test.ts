import fc from 'fast-check'
import { lineFor, nextCue, NOTHING_GIVEN, SECONDS_BETWEEN_CUES, withTurnForgotten } from './nextCue'
import { NO_CUES, RHYTHMS, TURN_HOME_LENGTHS, TURN_LENGTHS, WARM_UP_LENGTHS } from './settings'
import { turnAt } from './turns'

const MOSTLY_WALKING = { ...NO_CUES, rhythm: 'mostlyWalking' }
const every = (step, until) =>
  Array.from({ length: Math.floor(until / step) + 1 }, (_, i) => i * step)

function play(settings, times, progress = NOTHING_GIVEN) {
  const given = []
  for (const at of times) {
    const cue = nextCue(settings, progress, at)
    if (!cue) continue
    given.push([at, cue.kind])
    progress = cue.progress
  }
  return { given, progress }
}

test('there are no cues until the runner chooses some', () => {
  expect(play(NO_CUES, every(1, 3600)).given).toEqual([])
})

test('a rhythm is a warm-up walk, then jog and walk by turns', () => {
  expect(play(MOSTLY_WALKING, every(1, 500)).given).toEqual([
    [2, 'warmUp'],
    [300, 'jog'],
    [330, 'walk'],
    [450, 'jog'],
    [480, 'walk'],
  ])
})

test('the turn for home comes once, also without a rhythm, and again only if it is moved', () => {
  const { given, progress } = play({ ...NO_CUES, turnHomeAfter: 600 }, every(1, 700))
  expect(given).toEqual([[600, 'turnHome']])
  expect(play({ ...NO_CUES, turnHomeAfter: 900 }, [800, 900, 1000], progress).given).toEqual([
    [900, 'turnHome'],
  ])
})

test('a turn that falls on the turn for home follows it', () => {
  const { given } = play({ ...MOSTLY_WALKING, turnHomeAfter: 600 }, every(1, 640))
  expect(given.slice(-3)).toEqual([
    [600, 'turnHome'],
    [608, 'jog'],
    [630, 'walk'],
  ])
})

test('after a long silence only the present turn is given, unless it is about to end', () => {
  expect(play(MOSTLY_WALKING, [2, 1000, 1001, 1010]).given.slice(1)).toEqual([[1000, 'walkNow']])
  expect(play(MOSTLY_WALKING, [2, 475, 480]).given.slice(1)).toEqual([[480, 'walk']])
})

test('after a pause the turn under way is named again, in other words', () => {
  const { progress } = play(MOSTLY_WALKING, [2, 300])
  expect(play(MOSTLY_WALKING, [303, 315], withTurnForgotten(progress)).given).toEqual([
    [303, 'jogNow'],
  ])
})

const anySettings = fc.record({
  rhythm: fc.constantFrom(...RHYTHMS.filter((rhythm) => rhythm !== 'none')),
  own: fc.record({
    warmUp: fc.constantFrom(...WARM_UP_LENGTHS),
    jog: fc.constantFrom(...TURN_LENGTHS),
    walk: fc.constantFrom(...TURN_LENGTHS),
  }),
  turnHomeAfter: fc.constantFrom(null, ...TURN_HOME_LENGTHS),
})

test('however late the calls, a cue is true of the present and never talks over another', () => {
  const gaps = fc.array(fc.oneof(fc.nat(6), fc.nat(400)), { minLength: 50, maxLength: 200 })
  fc.assert(
    fc.property(anySettings, gaps, (settings, steps) => {
      let now = 0
      const { given } = play(
        settings,
        steps.map((step) => (now += step)),
      )
      given.forEach(([at, kind], i) => {
        expect(at - (given[i - 1]?.[0] ?? -Infinity)).toBeGreaterThanOrEqual(SECONDS_BETWEEN_CUES)
        if (kind === 'turnHome') expect(at).toBeGreaterThanOrEqual(settings.turnHomeAfter)
        else expect(kind.startsWith('jog')).toBe(turnAt(settings, at).kind === 'jog')
      })
      expect(given.filter(([, kind]) => kind === 'turnHome').length).toBeLessThanOrEqual(1)
    }),
    { seed: 15 },
  )
})

test('with a call every five seconds, every turn is given exactly once', () => {
  fc.assert(
    fc.property(anySettings, fc.nat(4), (settings, offset) => {
      const times = every(5, 3700).map((at) => at + offset)
      const inFirstHour = (starts) => starts.filter((from) => from < 3600)
      const turns = play(settings, times).given.filter(([, kind]) => kind !== 'turnHome')
      expect(inFirstHour(turns.map(([at]) => turnAt(settings, at).from))).toEqual(
        inFirstHour([...new Set(times.map((at) => turnAt(settings, at).from))]),
      )
    }),
    { seed: 15 },
  )
})

test('every line is used before one comes again, and runs begin at different lines', () => {
  const lines = ['a', 'b', 'c', 'd', 'e']
  expect(lines.map((_, count) => lineFor(lines, 'run-1', count)).sort()).toEqual(lines)
  expect(lineFor(lines, 'run-1', 0)).not.toBe(lineFor(lines, 'run-2', 0))
})
