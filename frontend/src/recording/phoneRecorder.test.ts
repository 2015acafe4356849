import {
  button,
  callTask,
  figure,
  holdToFinish,
  jog,
  openApp,
  openAsGuest,
  owner,
  recorder,
  screen,
  setAppState,
  settle,
  shows,
  tap,
} from '../../testing/app'
import { currentPhone as phone } from '../../testing/phone'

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
    foregroundService: {
      notificationTitle: 'Location is on for your run',
      killServiceOnDestroy: false,
    },
  })
  expect(phone().prompts).toEqual([])
  expect([...phone().presented.keys()]).toEqual(['run-in-progress'])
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

test('two taps on Start make one run, and location waits for a prompt to close', async () => {
  await openAsGuest()
  await setAppState('background')
  const { startRun } = require('../stores/run/liveRun')
  const outcomes = Promise.all([startRun(), startRun()])
  await settle()
  expect(recorder().status()).toBeNull()
  await setAppState('active')
  expect(await outcomes).toEqual(['started', 'started'])
  expect(await startRun()).toBe('alreadyRunning')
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
  expect([figure('distance'), owner().runs.readAll()]).toEqual(['0.40', []])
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
