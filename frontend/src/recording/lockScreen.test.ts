import { kill, move, owner, recorder, setAppState, settle, startProcess } from '../../testing/app'
import { buttonsOf, presentDueNotifications, pressButton } from '../../testing/notifications'
import { currentPhone as phone } from '../../testing/phone'
import { callTask, moveFor } from '../../testing/sensors'
import { vibrationsFelt } from '../../testing/vibrator'

const RUNNING = 'run-in-progress'
const NOT_COUNTING = 'run-not-counting'

const notification = () => phone().presented.get(RUNNING)
function words() {
  const { title, body } = notification()
  return [title, body, ...buttonsOf(notification()).map(({ buttonTitle }) => buttonTitle)]
}
const press = (title, content) => settle(() => pressButton(RUNNING, title, content))
const line = () => phone().presented.get(NOT_COUNTING)?.title
const phase = () => recorder().status()?.phase

/** No screen is ever mounted. */
async function startLocked(cues = {}) {
  await startProcess()
  require('../services/profile').editPreferences(owner(), cues)
  await setAppState('active')
  await settle(() => recorder().start())
  await setAppState('background')
}

/** In steps, so that the system shows what falls due. Only fixes can wake the app's code. */
async function goOn(seconds, how) {
  for (let gone = 0; gone < seconds; gone += 5)
    await settle(async () => {
      await moveFor(5, how)
      await presentDueNotifications()
    })
}

describe('the run’s notification', () => {
  test('follows the minutes and the turn in silence, and goes at Finish', async () => {
    await startLocked({ rhythm: 'mostlyWalking', outingLength: 600, output: 'voice' })
    expect(words()).toEqual(['Your run is going', 'Just set off · Easy walk', 'Pause'])
    await move(310)
    expect(words()[1]).toBe('5 minutes out · Gentle jog · Head for home when you like')
    await move(300)
    expect(words()[1]).toBe('10 minutes out · That is plenty')
    expect([phone().notificationVibrations, vibrationsFelt()]).toEqual([0, 0])
    expect(notification()).toMatchObject({ sound: false, interruptionLevel: 'passive' })
    await settle(() => void recorder().finish())
    expect([phone().presented.size, phone().scheduled.size]).toEqual([0, 0])
  })

  test('is not left behind by a Start that fails', async () => {
    Object.assign(phone(), { presentsAfterMs: 50 }).permissions.location = 'blocked'
    await startProcess()
    await setAppState('active')
    await settle(() => recorder().start(), 100)
    expect([phase(), phone().presented.size, phone().scheduled.size]).toEqual([undefined, 0, 0])
  })

  test('pauses and resumes, also when pressed twice', async () => {
    phone().language = 'es'
    await startLocked()
    await move(70)
    const going = notification()
    await press('Pausar')
    await press('Pausar', going)
    await move(100)
    expect(words()).toEqual(['Tu salida está en pausa', '1 minuto fuera', 'Reanudar'])
    await press('Reanudar')
    await move(60)
    expect(words()).toEqual(['Tu salida está en curso', '2 minutos fuera', 'Pausar'])
    expect(recorder().readout().distanceM).toBeCloseTo(325, -2)
  })

  test('has buttons that do nothing once stale', async () => {
    await startLocked()
    const first = notification()
    await press('Pause')
    const firstPause = notification()
    await press('Resume')
    await press('Pause', first)
    expect([phase(), words()[2]]).toEqual(['recording', 'Pause'])
    await press('Pause')
    await press('Resume', firstPause)
    expect(phase()).toBe('paused')

    const last = notification()
    await settle(() => void recorder().finish(), 6000)
    await press('Resume', last)
    expect([phase(), phone().locationTask, notification()]).toEqual(['finished', null, undefined])
    await settle(() => recorder().clear())
    await setAppState('active')
    await settle(() => recorder().start())
    await press('Pause', first)
    expect(phase()).toBe('recording')
  })

  test('takes a press that found no process, unless the run has long been dead', async () => {
    await startLocked()
    await move(70)
    await kill()
    await press('Pause')
    await startProcess()
    expect([phase(), words()[2]]).toEqual(['paused', 'Resume'])

    await kill()
    await press('Resume')
    jest.setSystemTime(Date.now() + 1800_000)
    await startProcess()
    expect([phase(), notification()]).toEqual(['paused', undefined])
  })
})

describe('the line about not counting', () => {
  test('never comes to a run that counts, stands still or is paused', async () => {
    await startLocked()
    await goOn(200)
    await goOn(200, { speedMps: 0, steps: 0 })
    await press('Pause')
    await goOn(300, { silent: true })
    expect([line(), phone().notificationVibrations, vibrationsFelt()]).toEqual([undefined, 0, 0])
  })

  test('comes once after about two minutes of rough fixes, and goes when they are good', async () => {
    await startLocked()
    await goOn(100)
    await goOn(85, { accuracy: 90 })
    expect(line()).toBeUndefined()
    await goOn(65, { accuracy: 90 })
    expect([line(), vibrationsFelt()]).toEqual(['No GPS signal for a while', 1])
    const felt = phone().notificationVibrations
    await startProcess()
    await goOn(200, { accuracy: 90 })
    expect([phone().notificationVibrations, vibrationsFelt()]).toEqual([felt, 0])
    await goOn(60)
    expect(line()).toBeUndefined()
  })

  test.each([
    ['no fix and no timer', () => {}],
    ['the process dead', kill],
  ])(
    'comes from the system with %s, even after the daily messages are redone',
    async (_, mishap) => {
      await startLocked()
      await goOn(100)
      await require('../device/notifications/notifier').notifier.cancelAll()
      await mishap()
      await goOn(100, { silent: true })
      expect(line()).toBeUndefined()
      await goOn(40, { silent: true })
      expect([line(), phone().notificationVibrations]).toEqual(['No GPS signal for a while', 1])
      await settle(undefined, 60_000)
      expect([phone().notificationVibrations, vibrationsFelt()]).toEqual([1, 0])
    },
  )

  test('says once that location is off, as soon as the app’s code runs', async () => {
    await startLocked()
    await goOn(115)
    phone().locationServices = false
    // iOS sends an error. Android sends nothing, and has timers only in front.
    if (phone().os === 'ios') await settle(() => callTask(null))
    else await setAppState('active').then(() => settle(undefined, 65_000))
    expect([line(), vibrationsFelt()]).toEqual(['Location is off', 1])
    await settle(undefined, 200_000)
    await presentDueNotifications()
    expect([line(), vibrationsFelt()]).toEqual(['Location is off', 1])

    phone().locationServices = true
    await setAppState('active')
    await goOn(70)
    expect(line()).toBeUndefined()
  })
})
