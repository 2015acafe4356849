import {
  button,
  openApp,
  openAsGuest,
  owner,
  press,
  recorder,
  screen,
  setAppState,
  shows,
  tab,
  tap,
  type,
} from '../../../../testing/app'
import { currentPhone as phone } from '../../../../testing/phone'

const isIos = () => phone().os === 'ios'
const card = (kind) =>
  require('@testing-library/react-native/pure').within(screen().getByTestId(`permission-${kind}`))
const says = (kind, state) => Boolean(card(kind).queryByText(state))
const setUp = (kind) => press(card(kind).getByRole('button'))

async function reachPermissions() {
  for (const kind of Object.keys(phone().permissions)) phone().permissions[kind] = 'undetermined'
  await openApp()
  for (const name of ['Run without an account', 'Continue', 'Continue', 'Continue']) await tap(name)
}

test('each prompt waits for its own tap, and background location for location', async () => {
  await reachPermissions()
  expect([phone().prompts, card('backgroundLocation').queryByRole('button')]).toEqual([[], null])
  const background = isIos() ? [] : ['backgroundLocation']
  for (const kind of ['location', ...background, 'motion', 'notifications']) {
    await setUp(kind)
    expect(says(kind, 'On')).toBe(true)
  }
  expect(phone().prompts).toEqual([
    'location',
    ...(isIos() ? [] : ['background']),
    'motion',
    'notifications',
  ])
  expect(phone().locationStarts).toBe(0)
})

test('everything can be skipped, and Start then asks for location alone', async () => {
  await reachPermissions()
  await tap('Continue')
  await tap('Start')
  expect([phone().prompts, recorder().status().phase]).toEqual([['location'], 'recording'])
})

test('a refusal is asked again where the system allows, and otherwise leads to Settings', async () => {
  await reachPermissions()
  phone().answer = 'denied'
  await setUp('location')
  expect(says('location', isIos() ? 'Off in Settings' : 'Not on yet')).toBe(true)
  await tap('Continue')
  await tap('Start')
  expect(phone().prompts).toHaveLength(isIos() ? 1 : 2)
  expect([shows(/Location is not allowed/), recorder().status()]).toEqual([true, null])
})

test('"allow once" is asked for again at the next Start', async () => {
  await openAsGuest()
  phone().permissions.location = 'undetermined'
  await tap('Start')
  expect([phone().prompts, recorder().status().phase]).toEqual([['location'], 'recording'])
})

test.each([
  ['denied for good', /not allowed/, () => (phone().permissions.location = 'blocked')],
  ['approximate', /precise location/, () => (phone().precise = false)],
  ['switched off', /switched off/, () => (phone().locationServices = false)],
])(
  'location %s is explained, and coming back from Settings just works',
  async (state, explanation, spoil) => {
    spoil()
    await openAsGuest()
    await tap('Start')
    expect([shows(explanation), recorder().status()]).toEqual([true, null])
    await tap('Settings')
    const systemSwitch = state === 'switched off' && !isIos()
    expect(phone().opened).toEqual(
      systemSwitch ? ['android.settings.LOCATION_SOURCE_SETTINGS'] : [],
    )
    expect(require('react-native').Linking.openSettings).toHaveBeenCalledTimes(systemSwitch ? 0 : 1)

    Object.assign(phone(), { precise: true, locationServices: true }).permissions.location =
      'granted'
    await setAppState('active')
    expect([shows('Location is ready'), phone().locationTask]).toEqual([true, null])
    await tap('Start')
    expect(button('Pause')).not.toBeNull()
  },
)

test('Profile shows a missing pedometer, the battery advice on Android, and a weight in pounds', async () => {
  Object.assign(phone(), { hasPedometer: false, region: 'US' })
  await openAsGuest()
  await tab('Profile')
  expect([
    says('motion', 'Not available on this phone'),
    Boolean(button('Battery settings')),
  ]).toEqual([true, !isIos()])
  await type('Weight (optional)', '135')
  await tap('Save')
  await openApp()
  await tab('Profile')
  expect(screen().getByLabelText('Weight (optional)').props.value).toBe('135')
  expect(owner().profile.read()).toMatchObject({
    units: 'mi',
    weightKg: expect.closeTo(61.235),
  })
})
