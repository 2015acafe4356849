import { move, owner, recorder, setAppState, settle, startProcess } from '../../../testing/app'
import { endCall, currentPhone as phone } from '../../../testing/phone'
import { vibrationsFelt } from '../../../testing/vibrator'

async function startLocked(cues) {
  await startProcess()
  require('../../services/profile').editPreferences(owner(), cues)
  await setAppState('active')
  await settle(() => recorder().start())
  await setAppState('background')
}

const SHORT_TURNS = { rhythm: 'own', own: { warmUp: 60, jog: 60, walk: 60 } }

test('with touch feedback off, the single pulse for walking is felt', async () => {
  phone().touchFeedbackOff = true
  await startLocked(SHORT_TURNS)
  await move(10)
  expect(vibrationsFelt()).toBe(1)
})

test('a reminder is felt with touch feedback off, and on Android in battery saving too', async () => {
  phone().touchFeedbackOff = true
  // As 1.1.0 left it. Android keeps a channel's first settings.
  phone().channels.set('resume-reminder', { enableVibrate: false })
  await startLocked({})
  const { showReminder } = require('./runFeedback')
  await showReminder('stillOut')
  expect(vibrationsFelt()).toBe(1)
  if (phone().os === 'ios') return

  Object.assign(phone(), { batterySaver: true, notificationVibrations: 0 })
  await showReminder('resume')
  expect([phone().notificationVibrations, phone().channels.has('resume-reminder')]).toEqual([
    1,
    false,
  ])
})

test.each([
  ['while the run goes on', () => move(12)],
  ['during a pause', () => settle(recorder().pause).then(() => move(12, { speedMps: 0 }))],
])('music comes back after a call that a cue fell in, %s', async (_, goOn) => {
  await startLocked(SHORT_TURNS)
  await move(50)
  phone().inCall = true
  await move(30)
  endCall()
  expect(phone().musicLowered).toBe(true)
  await goOn()
  expect(phone().musicLowered).toBe(false)
})

test('after a call that outlasts the run, music comes back when the app is opened', async () => {
  phone().inCall = true
  await startLocked(SHORT_TURNS)
  await move(30)
  await settle(() => recorder().clear(), 60_000)
  endCall()
  await setAppState('active')
  expect(phone().musicLowered).toBe(false)
})
