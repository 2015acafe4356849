import {
  button,
  figure,
  holdToFinish,
  jog,
  kill,
  openApp,
  openAsGuest,
  owner,
  recorder,
  setAppState,
  settle,
  shows,
  startProcess,
  tap,
  type,
} from '../../testing/app'
import { keysIn } from '../../testing/disk'
import { currentPhone as phone } from '../../testing/phone'

const MINUTE = 60_000
const wait = (ms) => jest.setSystemTime(Date.now() + ms)
const isIos = () => phone().os === 'ios'

async function startAndJog(metres) {
  await openAsGuest()
  await tap('Start')
  await jog(metres)
}

test('killed at 1 km and again while paused, it is one run of 2 km', async () => {
  await startAndJog(1000)
  await openApp()
  await jog(500)
  await tap('Pause')
  await openApp()
  await tap('Resume')
  await jog(500)
  await holdToFinish()
  expect(Number(figure('distance'))).toBeCloseTo(2, 1)
})

test('a finished run and its note survive a restart, and two taps on Save make one run', async () => {
  await startAndJog(200)
  await holdToFinish()
  await type('Note (optional)', 'Breezy')
  await openApp()
  const { onClick } = button('Save').props
  await settle(() => [onClick({}), onClick({})], 100)
  expect(owner().runs.readAll()).toMatchObject([{ note: 'Breezy', visibility: 'private' }])
  expect(shows('A new badge')).toBe(true)
  await openApp()
  expect([shows('A new badge'), shows('1 run this week')]).toEqual([false, true])
})

// iOS starts no JavaScript in the background.
const testOnAndroid = isIos() ? () => {} : test

testOnAndroid(
  'revived by the system after ten minutes, it goes on without the dead time',
  async () => {
    await startAndJog(250)
    await kill()
    await jog(1500)
    await startProcess()
    await jog(250)
    await openApp()
    await holdToFinish()
    const { activeSeconds, distanceM, points } = recorder().finishedRun()
    expect([activeSeconds, distanceM, points.at(-1).segment]).toEqual([
      expect.closeTo(200, -1),
      expect.closeTo(495, -1),
      1,
    ])
  },
)

test('opened to a run that is still dead, it is paused at its last fix with location off', async () => {
  await startAndJog(250)
  await kill()
  wait(10 * MINUTE)
  await openApp()
  expect([figure('time'), phone().locationTask, shows(/paused where it stopped/)]).toEqual([
    '1:40',
    null,
    true,
  ])
  await tap('Resume')
  expect(phone().locationTask).not.toBeNull()
})

test('left for six hours, location stops and the run ends at its last movement', async () => {
  await startAndJog(250)
  await setAppState('background')
  wait(6 * 60 * MINUTE)
  await jog(5)
  expect([phone().locationTask, phone().presented.size]).toEqual([null, 0])
  await openApp()
  expect([figure('time'), shows(/six hours/)]).toEqual(['1:40', true])
})

test('a task that the system restarts with no run is stopped, and stores nothing', async () => {
  const stray = () => (phone().locationTask = { name: 'run-location', delivering: true })
  stray()
  await startProcess()
  expect(phone().locationTask).toBeNull()
  stray()
  await jog(5)
  expect([phone().locationTask, keysIn(phone(), 'live-run')]).toEqual([null, []])
})

test('a damaged run record still gives back its route', async () => {
  await startAndJog(400)
  await kill()
  phone().disk.get('live-run').set('head', '{"run": nonsense')
  await openApp()
  expect(Number(figure('distance'))).toBeGreaterThan(0.3)
  expect([Boolean(button('Save')), phone().locationTask]).toEqual([true, null])
})

test('steps that Android lost with the process show a dash, while iOS looks them up', async () => {
  await startAndJog(100)
  await startProcess()
  await jog(100)
  await openApp()
  await jog(100)
  await holdToFinish()
  expect(figure('steps')).toBe(isIos() ? '360' : '—')
})

test('a death partway through Save leaves one saved run, and no summary to discard', async () => {
  await startAndJog(200)
  await holdToFinish()
  await settle(() =>
    require('../services/runs/runLibrary').addRun(owner(), recorder().finishedRun(), {
      note: null,
      visibility: 'private',
    }),
  )
  await openApp()
  expect([shows('1 run this week'), recorder().status()]).toEqual([true, null])
})
