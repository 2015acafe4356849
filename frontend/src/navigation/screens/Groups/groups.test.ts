import {
  fire,
  holdToFinish,
  jog,
  kill,
  openApp,
  openAsGuest,
  screen,
  settle,
  shows,
  tab,
  tap,
  type,
} from '../../../../testing/app'
import { currentPhone as phone } from '../../../../testing/phone'

// The screens against canned replies. The browser tests cover them against the real server.

const id = (n) => `00000000-0000-4000-8000-00000000000${n}`
const createdAt = '2025-06-01T00:00:00.000Z'
const user = {
  id: id(1),
  email: 'runner@example.org',
  displayName: 'Runner',
  units: 'mi',
  weightKg: null,
  messageTime: '08:00',
  createdAt,
  onboarded: true,
}
const group = {
  id: id(2),
  name: 'Sunday strollers',
  creatorId: user.id,
  createdAt,
  memberCount: 1,
  inviteCode: 'ABCD2345',
}
const challenge = {
  id: id(3),
  groupId: group.id,
  title: 'June',
  metric: 'distance',
  target: 16.09344,
  total: 8.04672,
  state: 'active',
  startsOn: '2025-06-01',
  endsOn: '2025-06-30',
  timeZone: 'UTC',
}
const sharedRun = {
  id: id(4),
  displayName: 'Runner',
  day: '2025-06-01',
  note: 'Ducks',
  route: [
    [
      { lat: 1, lon: 1 },
      { lat: 1.01, lon: 1 },
    ],
  ],
}

const REPLIES = {
  'post /auth/request-code': {},
  'post /auth/verify': { accessToken: 'access', refreshToken: 'refresh', user },
  'get /me': user,
  'get /runs': { runs: [], deleted: [], cursor: 0, more: false },
  'put /me/badges': { badges: [] },
  'get /groups': [group],
  'post /groups': group,
  'post /groups/join': group,
  [`get /groups/${group.id}`]: {
    ...group,
    members: [{ userId: user.id, displayName: 'Runner' }],
    challenges: [challenge],
    runs: [sharedRun],
    nextCursor: null,
  },
  [`post /groups/${group.id}/challenges`]: challenge,
}

async function signIn(lastTap = 'Continue') {
  const sent = {}
  await openApp(() => {
    require('../../../services/client').http.defaults.adapter = async ({ method, url, data }) => {
      sent[`${method} ${url}`] = data && JSON.parse(data)
      return { status: 200, data: REPLIES[`${method} ${url}`] }
    }
  })
  await type('E-mail address', ' Runner@Example.org')
  await tap('Send me a code')
  await type('Six-digit code', 'Your code is 123456, for 10 minutes')
  await tap(lastTap)
  return sent
}

test('an invite link survives sign-in and asks before joining', async () => {
  phone().launchUrl = 'relaxedrunning://join/abcd2345'
  const sent = await signIn()
  expect(sent['post /auth/verify']).toEqual({ email: user.email, code: '123456' })
  expect([...phone().keychain.values()]).toMatchObject([{ keychainAccessible: 1 }])
  expect([shows(/You have been invited/), sent['post /groups/join']]).toEqual([true, undefined])
  await tap('Join')
  expect([sent['post /groups/join'], shows('5 of 10 mi together'), shows('Ducks')]).toEqual([
    { code: 'ABCD2345' },
    true,
    true,
  ])
})

test('the camera is asked for only on a tap, and a scan fills in the code', async () => {
  await signIn()
  await tab('Groups')
  await tap('Join a group')
  expect(phone().prompts).toEqual([])
  await tap('Scan a QR code')
  await fire(screen().UNSAFE_getByType('CameraView'), 'barcodeScanned', {
    data: 'relaxedrunning://join/ABCD2345',
  })
  expect([
    screen().getByLabelText('Invite code').props.value,
    screen().UNSAFE_queryByType('CameraView'),
  ]).toEqual(['ABCD2345', null])
})

test("a challenge takes its dates from the system's picker and its target in miles", async () => {
  const sent = await signIn()
  await tab('Badges')
  expect(shows('0/31 mi in all')).toBe(true)
  await tab('Groups')
  await tap('Create group')
  await type('Group name', group.name)
  await tap('Create group')
  await tap('Create challenge')
  await type('Title', 'June')
  await type('Shared total to reach (mi)', '10,0')
  async function pickLastDay(day) {
    if (phone().os === 'android') await tap(/^Last day/)
    await settle(() => screen().getByLabelText('Last day').props.onValueChange({}, new Date(day)))
    await tap('Create challenge')
  }
  await pickLastDay('2025-06-01')
  expect(shows('The last day cannot be before the first.')).toBe(true)
  await pickLastDay('2025-06-30')
  expect(sent[`post /groups/${group.id}/challenges`]).toEqual({
    title: 'June',
    metric: 'distance',
    target: expect.closeTo(16.09344),
    startsOn: '2025-06-02',
    endsOn: '2025-06-30',
    timeZone: 'Europe/Berlin',
  })
})

test('a sign-out waits for the run in progress, and a locked keychain causes none', async () => {
  await signIn()
  await tap('Start')
  phone().keychainLocked = true
  await openApp()
  const { storedAccount } = require('../../../storage/device')
  expect(storedAccount.read().ending).toBeNull()
  phone().keychainLocked = false
  await settle(require('../../../stores/session').signOut)
  await tap('Hold to finish')
  await tap('Finish')
  expect(storedAccount.read().id).toBe(user.id)
  await tap('Discard')
  expect([shows('Run at your own pace'), phone().keychain.size, phone().scheduled.size]).toEqual([
    true,
    0,
    0,
  ])
})

test('a run in progress outlives an account that was deleted from another phone', async () => {
  await signIn()
  await tap('Start')
  await jog(200)
  await settle(() => require('../../../services/signedIn').endAccount('deleted'))
  await holdToFinish()
  await tap('Save')
  expect([shows('Run at your own pace'), phone().disk.get(`owner.${user.id}`).size]).toEqual([
    true,
    0,
  ])
  expect(require('../../../storage/runs').readAllRuns()).toHaveLength(1)
})

test('tokens left in the keychain by an earlier install are cleared, and a guest can sign in', async () => {
  phone().keychain.set('tokens', { value: '{"accessToken":"old","refreshToken":"old"}' })
  await openApp()
  expect(phone().keychain.size).toBe(0)
  for (const name of ['Run without an account', 'Continue', 'Continue', 'Continue']) await tap(name)
  await tab('Groups')
  await tap('Sign in')
  expect(screen().getByLabelText('E-mail address')).toBeTruthy()
})

test('signing in later asks about the runs on the phone, and a group that is gone says so', async () => {
  await openAsGuest()
  await tap('Start')
  await jog(200)
  await holdToFinish()
  await tap('Save')
  await kill()
  phone().disk.get('device').delete('asGuest')
  await signIn('Add to my account')
  expect(shows('1 run this week')).toBe(true)
  await tab('Groups')
  await tap(/Sunday strollers/)
  await settle(() => require('../../../stores/groups').forgetGroup(group.id))
  expect(shows(/no longer in it/)).toBe(true)
})
