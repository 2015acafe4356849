import { jog, moved, simulateFixes, stand } from '../testing/fixes'
import { always, at, beginRun, between, relativeError, every, record } from '../testing/fixesRun'

function readoutsOf(fixes) {
  const { feed, readout, result } = beginRun()
  return { readouts: fixes.map((_, i) => (feed(fixes, i, i + 1), readout(i))), result }
}

const pacesOf = (fixes) => readoutsOf(fixes).readouts.map((readout) => readout.currentPaceSecPerKm)

test('the live distance keeps close to the truth, and to the summary', () => {
  const { readouts, result } = readoutsOf(simulateFixes([jog(200, { curve: 1 })]))
  const errorsM = readouts.map(({ distanceM }, second) => Math.abs(distanceM - 2.5 * second))
  expect(Math.max(...errorsM)).toBeLessThan(15)
  expect(relativeError(readouts.at(-1).distanceM, result().distanceM)).toBeLessThan(0.02)
})

test('current pace is steady, hidden under 100 m, and falls away when standing', () => {
  const paces = pacesOf(simulateFixes([jog(120), stand(30)]))
  expect(paces[35]).toBeNull()
  for (const pace of paces.slice(45, 120)) expect(relativeError(pace, 400)).toBeLessThan(0.06)
  expect(paces.slice(-20)).toEqual(Array(20).fill(null))
})

test('current pace holds between sparse fixes, but not through a lost signal', () => {
  const { feed, readout } = beginRun()
  feed(simulateFixes([jog(96)]).map(every(8)))
  expect(relativeError(readout(104).currentPaceSecPerKm, 400)).toBeLessThan(0.06)
  expect(readout(107).currentPaceSecPerKm).toBeNull()
})

test.each([
  ['snaps back', (second) => (second < 5 ? 25 : 0)],
  ['slides back', (second) => Math.max(0, 25 - 2 * second)],
  ['stays there', () => 25],
])('a signal that returns 25 m off and %s gives a dash or the true pace', (_, offsetM) => {
  const spoil = between(120, 999, (fix, i) =>
    i < 180 ? null : { ...moved(fix, offsetM(i - 180)), speedMps: null },
  )
  const paces = pacesOf(simulateFixes([{ seconds: 240, speedMps: 1 }]).map(spoil)).slice(180)
  for (const pace of paces) expect(relativeError(pace ?? 1000, 1000)).toBeLessThan(0.25)
  expect(paces.at(-1)).not.toBeNull()
})

test('the signal is good to 30 m, weak to 50 m, and searching beyond that or after 10 s', () => {
  const { batch, readout } = beginRun()
  const [fix] = simulateFixes([])
  expect(readout(0).signal).toBe('searching')
  const signals = [30, 50, 50.1, 5].map(
    (accuracyM, i) => (batch(i, [{ ...fix, t: at(i), accuracyM }]), readout(i).signal),
  )
  expect(signals).toEqual(['good', 'weak', 'searching', 'good'])
  expect([readout(13).signal, readout(14).signal]).toEqual(['good', 'searching'])
  expect([readout(63).silent, readout(64).silent]).toEqual([false, true])
})

test('a walk at 40 m accuracy is said not to be counted, live and at the end', () => {
  const fixes = simulateFixes([{ seconds: 900, speedMps: 1 }]).map(always({ accuracyM: 40 }))
  const { feed, readout, result } = beginRun()
  feed(fixes, 0, 20)
  expect(readout(20).notCounting).toBeNull()
  feed(fixes, 20)
  expect(readout(900)).toMatchObject({ notCounting: 'poorSignal', seemsIndoors: false })
  expect(result()).toMatchObject({ missedDistance: true, seemsIndoors: false, wentSilent: false })
})

test('the summary mentions minutes of silence, but not a tunnel or a few trees', () => {
  const withSpoiled = (to, spoil) => record([jog(800)], between(100, to, spoil))
  expect(withSpoiled(700, () => null).wentSilent).toBe(true)
  expect(withSpoiled(220, () => null).wentSilent).toBe(false)
  expect(withSpoiled(150, always({ accuracyM: 40 })).missedDistance).toBe(false)
})

test.each([
  ['three minutes of steps on the spot', 180, 480, true],
  ['three minutes at a crossing', 180, 20, false],
  ['ten minutes on a bench', 600, 20, false],
  ['three minutes on the spot with no pedometer', 180, null, false],
  ['six minutes on the spot with no pedometer', 360, null, true],
])('whether %s seem to be a treadmill', (_, seconds, steps, expected) => {
  const { feed, setSteps, readout } = beginRun()
  feed(simulateFixes([stand(seconds)]))
  if (steps !== null) setSteps(steps, seconds)
  expect(readout(seconds).seemsIndoors).toBe(expected)
})
