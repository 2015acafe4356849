import {
  button,
  figure,
  holdToFinish,
  jog,
  kill,
  openApp,
  openAsGuest,
  openSwipedApp,
  recorder,
  setAppState,
  settle,
  shows,
  startProcess,
  swipeAway,
  tap,
} from '../../testing/app'
import { currentPhone as phone } from '../../testing/phone'
import { callTask, runQueuedJobs } from '../../testing/sensors'

const MINUTE = 60_000

async function startAndLock() {
  await openAsGuest()
  await tap('Start')
  await jog(100)
  await setAppState('background')
}

test('a locked run of ten minutes is whole, and on Android takes one job for five fixes', async () => {
  await startAndLock()
  const jobs = phone().jobsScheduled
  await jog(1500)
  expect(phone().jobsScheduled - jobs).toBe(phone().os === 'android' ? 120 : 0)
  await setAppState('active')
  await holdToFinish()
  expect([figure('distance'), Number(figure('steps').replace(',', ''))]).toEqual(['1.60', 1920])
})

test('an error in the first render takes the splash screen down', async () => {
  const quiet = jest.spyOn(console, 'error').mockImplementation(() => {})
  await openAsGuest(() =>
    jest.spyOn(require('../navigation/Router'), 'Router').mockImplementation(() => {
      throw new Error('Broken')
    }),
  )
  quiet.mockRestore()
  expect([phone().process.splashShowing, Boolean(button('Try again'))]).toEqual([false, true])
})

if (phone().os === 'android') {
  test('fixes that Android still had queued at Finish count, and location then stops', async () => {
    await startAndLock()
    phone().jobsHeld = true
    await jog(400)
    await setAppState('active')
    await holdToFinish()
    expect(figure('distance')).toBe('0.10')
    await settle(runQueuedJobs, 3100)
    expect([figure('distance'), phone().locationTask]).toEqual(['0.50', null])
  })

  test.each(['before', 'after'])(
    'queued fixes count though a fresh job overtakes them %s Finish',
    async (when) => {
      const overtake = () => callTask(phone().queuedJobs.pop())
      await startAndLock()
      phone().jobsHeld = true
      await jog(400)
      await setAppState('active')
      phone().jobsHeld = when === 'after'
      await jog(10)
      await holdToFinish()
      if (when === 'after') await settle(overtake)
      expect(phone().locationTask).not.toBeNull()
      await settle(runQueuedJobs)
      const { points } = recorder().finishedRun()
      expect(Math.max(...points.slice(1).map(({ t }, i) => t - points[i].t))).toBeLessThan(10_000)
    },
  )

  test('jobs that never run keep location on for only a few seconds after Finish', async () => {
    await startAndLock()
    phone().jobsHeld = true
    await jog(100)
    await setAppState('active')
    await holdToFinish()
    await settle(undefined, 3100)
    expect(phone().locationTask).toBeNull()
  })

  test('after a swipe-away the route goes on, and steps are counted again', async () => {
    await startAndLock()
    await swipeAway()
    await jog(25)
    await openSwipedApp()
    await jog(300)
    await holdToFinish()
    expect(figure('distance')).toMatch(/0\.4[23]/)
    expect(Number(figure('steps'))).toBeCloseTo(480, -1)
  })
} else {
  test('a fix queued while the app opens does not resume a run that is long dead', async () => {
    await startAndLock()
    await kill()
    jest.setSystemTime(Date.now() + 10 * MINUTE)
    await openApp(() => jog(10))
    expect([recorder().status().phase, phone().locationTask]).toEqual(['paused', null])
    expect(shows(/paused where it stopped/)).toBe(true)
  })

  test('with no fix at all, a timer stops location after six hours', async () => {
    await startAndLock()
    jest.setSystemTime(Date.now() + 357 * MINUTE)
    await settle(undefined, 30_000)
    expect(phone().locationTask).not.toBeNull()
    await settle(undefined, 3 * MINUTE)
    expect([phone().locationTask, phone().presented.size]).toEqual([null, 0])
  })
}

test('with no run, nothing is left ticking', async () => {
  await startProcess()
  const check = jest.spyOn(recorder(), 'check')
  await settle(undefined, 2 * MINUTE)
  expect(check).not.toHaveBeenCalled()
})
