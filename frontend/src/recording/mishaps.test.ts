import { planeAround } from '@relaxed/core/route/plane'
import {
  button,
  figure,
  holdToFinish,
  jog,
  kill,
  move,
  openApp,
  openAsGuest,
  owner,
  recorder,
  setAppState,
  setClock,
  settle,
  shows,
  standStill,
  tap,
} from '../../testing/app'
import { currentPhone as phone } from '../../testing/phone'

const MINUTE = 60_000
const WALKING = { speedMps: 1, steps: 2 }
const DRIVING = { speedMps: 13, steps: 0 }
const reminder = () => phone().presented.get('run-reminder')?.title
const seconds = (clock) => clock.split(':').reduce((sum, part) => sum * 60 + Number(part), 0)

async function start() {
  await openAsGuest()
  await tap('Start')
}

/** The app stays open with no fix. Timers fire once a minute, which is enough and is quick. */
async function waitInSilence(minutes, step = 1) {
  for (let gone = 0; gone < minutes; gone += step)
    await settle(() => jest.setSystemTime(Date.now() + step * MINUTE - 1000), 1000)
}

test('a kilometre at 40 m accuracy is said not to count, live and on the summary', async () => {
  await start()
  await jog(150)
  await move(700, { speedMps: 1.4, steps: 2, accuracy: 40 })
  expect([shows(/Distance waits for a clearer/), shows(/treadmill/)]).toEqual([true, false])
  await holdToFinish()
  expect([figure('distance'), shows(/signal was too weak/)]).toEqual(['0.15', true])
})

test.each([
  ['waiting at the first crossing', () => standStill(200), false],
  ['setting off with a weak signal', () => jog(500, { accuracy: 40 }), true],
])('%s is not blamed on a treadmill', async (_, begin, isWeak) => {
  await start()
  await begin()
  expect([shows(/treadmill/), shows(/Distance waits/)]).toEqual([false, isWeak])
  await holdToFinish()
  expect([shows(/treadmill/), shows(/signal was too weak/)]).toEqual([false, isWeak])
  expect(shows('Your time still mattered')).toBe(true)
})

test('steps on the spot are explained as a treadmill, live and at the end', async () => {
  await start()
  for (let minute = 0; minute < 4; minute++) await move(60, { speedMps: 0 })
  expect(shows(/treadmill/)).toBe(true)
  await holdToFinish()
  expect([shows(/treadmill/), button('Save')]).toEqual([true, null])
})

test('six minutes with no fix and the app open are not taken for the app being closed', async () => {
  await start()
  await jog(497.5)
  await waitInSilence(6)
  await openApp()
  expect([recorder().status().phase, shows(/closed for a while/)]).toEqual(['recording', false])
  expect(figure('time')).toBe('9:20')
})

test('a run paused on purpose is not explained as closed, and resumes', async () => {
  await start()
  await jog(200)
  await tap('Pause')
  await kill()
  jest.setSystemTime(Date.now() + 20 * MINUTE)
  await openApp()
  expect(shows(/closed for a while/)).toBe(false)
  await tap('Resume')
  await jog(100)
  expect(figure('distance')).toMatch(/^0\.(29|30)$/)
})

test('a signal that comes back 25 m off shows no false pace', async () => {
  await start()
  await move(150, WALKING)
  await move(60, { ...WALKING, silent: true })
  phone().place = planeAround(phone().place).toPlace({ x: 25, y: 0 })
  for (let look = 0; look < 8; look++) {
    await move(5, WALKING)
    expect(figure('currentPace')).toMatch(/^(—|1[4-9]:\d\d|20:\d\d)$/)
  }
})

test.each([
  ['forward', [60]],
  ['back by seven hours and then right again', [-420, 420]],
])('the clock set %s leaves the true duration', async (_, changes) => {
  await start()
  await jog(250)
  for (const minutes of changes) {
    setClock(minutes * MINUTE)
    await jog(250)
  }
  expect(recorder().status().phase).toBe('recording')
  await holdToFinish()
  expect(seconds(figure('time'))).toBeCloseTo(101 * (changes.length + 1), -0.8)
  expect(Number(figure('distance'))).toBeCloseTo(0.25 * (changes.length + 1), 1)
})

test.each([
  ['back', [-30]],
  ['back by a little', [-0.5]],
  ['forward and then right again', [60, -60]],
])('the clock set %s leaves steps right or a dash', async (_, changes) => {
  await start()
  await jog(200)
  for (const minutes of changes) {
    setClock(minutes * MINUTE)
    await jog(200)
  }
  await holdToFinish()
  // iOS is asked about times that its clock no longer means. Android reports steps as they come.
  expect(figure('steps')).toBe(phone().os === 'ios' ? '—' : String(240 * (changes.length + 1)))
})

test('a run goes on past six hours while it is on screen', async () => {
  await start()
  await jog(100)
  await waitInSilence(370, 10)
  await jog(100)
  expect([recorder().status().phase, figure('time')]).toEqual([
    'recording',
    expect.stringMatching(/^6:11/),
  ])
})

test('after a forgotten Finish comes one "Still out?", and a summary that ends at the sofa', async () => {
  await start()
  await jog(750)
  await setAppState('background')
  await standStill(9 * 60)
  expect(reminder()).toBeUndefined()
  await standStill(21 * 60)
  expect(reminder()).toBe('Still out?')
  expect(require('react-native').Vibration.vibrate).toHaveBeenCalledTimes(1)
  await setAppState('active')
  await settle(undefined, 1000)
  expect(shows(/Still out\?/)).toBe(true)
  await holdToFinish()
  expect([reminder(), shows(/Ended where you stopped/), figure('distance')]).toEqual([
    undefined,
    true,
    '0.75',
  ])
  expect(seconds(figure('time'))).toBeCloseTo(300, -1.4)
  expect(Number(figure('steps'))).toBeCloseTo(900, -1.5)

  await tap('Keep it whole')
  await openApp()
  expect(figure('time')).toMatch(/^35:0/)
  await tap('End where I stopped')
  await tap('Save')
  expect(owner().runs.readAll()[0].activeSeconds).toBeCloseTo(300, -1.4)
})

test('a ride adds nothing and says so, and its reminder goes once they are on foot', async () => {
  await start()
  await jog(500)
  await move(90, DRIVING)
  expect([shows(/Distance waits/), reminder()]).toEqual([true, undefined])
  await move(150, DRIVING)
  // A ride's edge is known to a sample of ten seconds.
  expect(figure('distance')).toMatch(/^0\.(49|5[0-2])$/)
  expect(reminder()).toBe('Still out?')
  await jog(500)
  expect([reminder(), shows(/Still out|Distance waits/)]).toEqual([undefined, false])
  await holdToFinish()
  expect([shows(/looked like a ride/), button('Keep it whole')]).toEqual([true, null])
  expect(Number(figure('distance'))).toBeCloseTo(1, 1)
})

test.each([
  ['IE', /one minute and 50 metres .* this was 4[57] metres/, '0.04'],
  ['US', /one minute and 55 yards .* this was (49|51) yards/, '0.02'],
])('in %s, a run just under the minimum never reads as long enough', async (region, told, live) => {
  phone().region = region
  await start()
  await move(100, { speedMps: 0.475, steps: 1 })
  expect(figure('distance')).toBe(live)
  await holdToFinish()
  expect(shows(told)).toBe(true)
})
