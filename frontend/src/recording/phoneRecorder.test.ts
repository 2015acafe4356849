import {
  button,
  callTask,
  figure,
  holdToFinish,
  jog,
  kill,
  openApp,
  openAsGuest,
  recorder,
  screen,
  setAppState,
  settle,
  shows,
  startProcess,
  tap,
  type,
} from '../../testing/app'
import { currentPhone as phone } from '../../testing/phone'

const MINUTE = 60_000
const wait = (ms) => jest.setSystemTime(Date.now() + ms)
const isIos = () => phone().os === 'ios'

async function startAndJog(metres) {
  await openAsGuest()
  await tap('Start')
  await jog(metres)
}

test('updates are asked for with the options that a run needs, and only "while using"', async () => {
  await startAndJog(0)
  expect(phone().locationTask.options).toMatchObject({
    accuracy: 6,
    activityType: 3,
    pausesUpdatesAutomatically: false,
    showsBackgroundLocationIndicator: true,
    distanceInterval: 0,
    timeInterval: 1000,
    deferredUpdatesInterval: isIos() ? 0 : 5000,
    foregroundService: { notificationTitle: 'Your run is going', killServiceOnDestroy: false },
  })
  expect(phone().prompts).toEqual([])
  expect([...phone().presented.keys()]).toEqual(isIos() ? ['run-in-progress'] : [])
  expect(shows('Searching for signal')).toBe(true)
  await tap('Pause')
  await holdToFinish()
  expect(phone().haptics).toEqual(['medium', 'medium', 'success'])
})

test("a fix reaches the recorder with the phone's speed and heading", async () => {
  await startAndJog(0)
  const addFixes = jest.spyOn(recorder(), 'addFixes')
  await jog(2.5)
  expect(addFixes.mock.calls[0][0]).toMatchObject([{ accuracyM: 5, speedMps: 2.5, headingDeg: 90 }])
})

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
  expect(require('../storage/runs').readAllRuns()).toMatchObject([
    { note: 'Breezy', visibility: 'private' },
  ])
  expect(shows('A new badge')).toBe(true)
  await openApp()
  expect([shows('A new badge'), shows('1 run this week')]).toEqual([false, true])
})

test('two taps on Start make one run, and location waits for a prompt to close', async () => {
  await openAsGuest()
  await setAppState('background')
  const { startRun } = require('../stores/liveRun')
  const outcomes = Promise.all([startRun(), startRun()])
  await settle()
  expect(recorder().status()).toBeNull()
  await setAppState('active')
  expect(await outcomes).toEqual(['started', 'started'])
  expect(await startRun()).toBe('alreadyRunning')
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
  expect([phone().locationTask, phone().disk.get('live-run').size]).toEqual([null, 0])
})

test('a minute of silence is explained and restarts updates, and ten bring battery advice', async () => {
  await startAndJog(200)
  await settle(() => callTask(null))
  const starts = phone().locationStarts
  await jog(160, { silent: true })
  expect([shows(/No location has come for a minute/), phone().locationStarts]).toEqual([
    true,
    starts + 1,
  ])
  await jog(1500, { silent: true })
  await holdToFinish()
  expect([figure('distance'), shows(/Power saving/), Boolean(button('Battery settings'))]).toEqual([
    '0.20',
    true,
    !isIos(),
  ])
})

test.each([
  [/not allowed/, () => (phone().permissions.location = 'blocked')],
  [/approximate/, () => (phone().precise = false)],
  [/switched off/, () => (phone().locationServices = false)],
])(
  'losing location mid-run is explained (%s), and putting it right just works',
  async (explanation, spoil) => {
    await startAndJog(200)
    spoil()
    await setAppState('active')
    await jog(50, { silent: true })
    expect([shows(explanation), Boolean(button('Settings')), figure('distance')]).toEqual([
      true,
      true,
      '0.20',
    ])
    Object.assign(phone(), { precise: true, locationServices: true }).permissions.location =
      'granted'
    await settle(undefined, 5000)
    await jog(50)
    expect([shows(explanation), figure('distance')]).toEqual([false, '0.30'])
  },
)

test('a full phone is reported, and nothing is lost once there is room', async () => {
  await startAndJog(200)
  phone().diskFull = true
  await jog(200)
  expect(shows(/This phone is full/)).toBe(true)
  phone().diskFull = false
  await holdToFinish()
  phone().diskFull = true
  await tap('Save')
  expect(shows(/That did not work/)).toBe(true)
  phone().diskFull = false
  await openApp()
  expect([figure('distance'), require('../storage/runs').readAllRuns()]).toEqual(['0.40', []])
})

test('a damaged run record still gives back its route', async () => {
  await startAndJog(400)
  await kill()
  phone().disk.get('live-run').set('head', '{"run": nonsense')
  await openApp()
  expect(Number(figure('distance'))).toBeGreaterThan(0.3)
  expect([Boolean(button('Save')), phone().locationTask]).toEqual([true, null])
})

test('moving on after a forgotten Resume brings one reminder, and the screen rests meanwhile', async () => {
  await startAndJog(200)
  await tap('Pause')
  await setAppState('background')
  const readout = jest.spyOn(recorder(), 'readout')
  await jog(400)
  expect(readout).not.toHaveBeenCalled()
  expect(require('react-native').Vibration.vibrate).toHaveBeenCalledTimes(1)
  expect(phone().presented.get('run-reminder').title).toBe('Moving again?')
})

test('steps catch up after the screen was locked, and leave out a pause', async () => {
  await startAndJog(100)
  await setAppState('background')
  await jog(400)
  await setAppState('active')
  await tap('Pause')
  await jog(50)
  await tap('Resume')
  await jog(100)
  await holdToFinish()
  expect(Number(figure('steps'))).toBeCloseTo(720, -1)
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

test('without motion permission, steps show a dash and nothing prompts', async () => {
  phone().permissions.motion = 'undetermined'
  await startAndJog(100)
  await settle(undefined, 5000)
  expect([figure('steps'), phone().prompts]).toEqual(['—', []])
})

test('the first run has hints, a low battery is mentioned, and hidden figures stay hidden', async () => {
  await startAndJog(0)
  expect([shows(/lock your phone/), shows(/GPS uses extra battery/)]).toEqual([true, true])
  await tap('Hide pace and calories')
  phone().battery = 0.1
  await openApp()
  expect([screen().queryByTestId('figure-calories'), shows(/battery is low/)]).toEqual([null, true])
  await tap('Hold to finish')
  await tap('Finish')
  expect(shows('That was a short one')).toBe(true)
})

test('Start on a full phone says so, and leaves no run and no location', async () => {
  await openAsGuest()
  phone().diskFull = true
  await tap('Start')
  expect([shows(/no room on this phone/), recorder().status(), phone().locationTask]).toEqual([
    true,
    null,
    null,
  ])
})

test('a death partway through Save leaves one saved run, and no summary to discard', async () => {
  await startAndJog(200)
  await holdToFinish()
  await settle(() =>
    require('../services/runLibrary').addRun(recorder().finishedRun(), {
      note: null,
      visibility: 'private',
    }),
  )
  await openApp()
  expect([shows('1 run this week'), recorder().status()]).toEqual([true, null])
})
