import {
  holdToFinish,
  figure,
  jog,
  openAsGuest,
  press,
  recorder,
  screen,
  shows,
  tab,
  tap,
} from '../../../testing/app'
import { currentPhone as phone } from '../../../testing/phone'

const isIos = () => phone().os === 'ios'
const card = (kind) =>
  require('@testing-library/react-native/pure').within(screen().getByTestId(`permission-${kind}`))
const says = (kind, text) => Boolean(card(kind).queryByText(text))

async function openWithoutOptionalPermissions() {
  for (const kind of ['motion', 'notifications']) phone().permissions[kind] = 'undetermined'
  await openAsGuest()
  await tab('Profile')
  return [...(isIos() ? [] : ['backgroundLocation']), 'motion', 'notifications']
}

async function recordRun() {
  await tab('Home')
  await tap('Start')
  await jog(200)
  await holdToFinish()
  return [figure('distance'), figure('steps'), phone().scheduled.size]
}

test('granted later on Profile, motion brings steps and notifications the daily message', async () => {
  for (const kind of await openWithoutOptionalPermissions()) {
    await press(card(kind).getByRole('button'))
    expect(says(kind, 'On')).toBe(true)
  }
  expect(await recordRun()).toEqual(['0.20', '240', 59])
})

test('denied for good, each leads to Settings, and a run is still measured', async () => {
  phone().answer = 'denied'
  for (const kind of await openWithoutOptionalPermissions()) {
    for (let prompts = isIos() ? 1 : 2; prompts; prompts--)
      await press(card(kind).getByRole('button', { name: /Set up/ }))
    expect([says(kind, 'Off in Settings'), says(kind, 'Settings')]).toEqual([true, true])
  }
  const prompts = phone().prompts.length
  expect(await recordRun()).toEqual(['0.20', '—', 0])
  expect(phone().prompts).toHaveLength(prompts)
})

test('skipped, none is asked for by a run, and only Android ever offers background location', async () => {
  await openWithoutOptionalPermissions()
  const offered = Boolean(card('backgroundLocation').queryByRole('button'))
  expect([offered, says('backgroundLocation', /do not ask for “Always”/)]).toEqual([
    !isIos(),
    isIos(),
  ])
  expect([...(await recordRun()), phone().prompts]).toEqual(['0.20', '—', 0, []])
})

test('Try again answers even while location stays denied', async () => {
  phone().permissions.location = 'blocked'
  await openAsGuest()
  await tap('Start')
  await tap('Try again')
  expect(shows(/Location is still not available/)).toBe(true)
})

if (!isIos())
  test('a first prompt that was dismissed is shown again at the next Start', async () => {
    phone().permissions.location = 'undetermined'
    phone().answer = 'dismissed'
    await openAsGuest()
    await tap('Start')
    expect(recorder().status()).toBeNull()
    phone().answer = 'granted'
    await tap('Try again')
    expect([phone().prompts, recorder().status().phase]).toEqual([
      ['location', 'location'],
      'recording',
    ])
  })
