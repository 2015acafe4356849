import { bus, jog, simulateFixes, stand } from '../testing/fixes'
import { beginRun, relativeError } from '../testing/fixesRun'
import { AT_THE_END } from './leftOut/parts'
import { setSteps } from './stepCount'

test.each([
  ['catches up', 900, 927],
  ['does not catch up', 3, null],
])('a step counter that %s after a locked spell', (_, afterUnlock, expected) => {
  const fixes = simulateFixes([jog(310)])
  const { feed, addSteps, readout } = beginRun()
  feed(fixes, 0, 10)
  addSteps(27, 10)
  feed(fixes, 10)
  expect(readout(310).steps).toBeNull()
  addSteps(afterUnlock, 310)
  expect(readout(310).steps).toBe(expected)
})

test('steps taken while paused are left out', () => {
  const { addSteps, press, readout } = beginRun()
  addSteps(20, 10)
  press('pause', 10)
  addSteps(100, 60)
  press('resume', 60)
  addSteps(10, 65)
  expect(readout(65).steps).toBe(30)
})

test('a ride with no steps in it does not spoil the count', () => {
  const fixes = simulateFixes([jog(200), ...bus(3), jog(200)])
  const { feed, addSteps, result } = beginRun()
  for (let t = 0; t < 640; t += 5) {
    feed(fixes, t, t + 5)
    if (t < 200 || t >= 440) addSteps(14, t + 4)
  }
  expect(result().steps).toBe(1120)
})

describe('a run that is ended early', () => {
  const fixes = simulateFixes([jog(400), stand(900)])

  test('keeps the steps up to then, if they were reported as it went', () => {
    const { feed, setSteps, result } = beginRun()
    for (let t = 20; t <= 1300; t += 20) {
      feed(fixes, t - 20, t)
      setSteps(2.5 * Math.min(t, 400) + Math.max(0, t - 1000), t - 1)
    }
    expect(relativeError(result().steps, 1000)).toBeLessThan(0.02)
    expect(result([AT_THE_END]).steps).toBe(1300)
  })

  test('has no steps if they came in one lump, until the phone looks them up', () => {
    const { open, feed, addSteps, result } = beginRun()
    feed(fixes)
    addSteps(1300, 1300)
    expect(result().steps).toBeNull()
    setSteps(open.run, 1003, open.run.clock.readAt, Date.parse(result().endedAt))
    expect([result().steps, result([AT_THE_END]).steps]).toEqual([1003, 1300])
  })
})
