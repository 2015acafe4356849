import { NOTHING_CHOSEN } from '@relaxed/core/schemas/preferences'
import { offline, twoPhones } from '../../testing/twoPhones'

const chosenOn = (phone) => phone.services.preferences.read()

async function signedInOnBoth() {
  const phones = await twoPhones()
  await phones.onBoth()
  return phones
}

/** As release 1.1.0 left them. */
function upgradeWith(phone, cues, quietFigures) {
  const own = { warmUp: 300, jog: 45, walk: 90 }
  phone.services.disk.device().write('cues', { own, output: 'vibration', ...cues })
  phone.services.disk.device().write('quietFigures', quietFigures)
  phone.restart().movePhonePreferences()
}

test('cues and quiet figures reach the other phone, each by its latest edit', async () => {
  const { a, b, syncInTurn } = await signedInOnBoth()
  b.link.reply = offline
  b.editPreferences({ quietFigures: true, rhythm: 'walking' })
  jest.setSystemTime(Date.now() + 1000)
  a.editPreferences({ rhythm: 'shortJogs', outingLength: 1200 })
  await a.sync()
  b.link.reply = undefined
  await syncInTurn(b, a)
  expect(chosenOn(a)).toEqual(chosenOn(b))
  expect(chosenOn(a)).toMatchObject({ rhythm: 'shortJogs', outingLength: 1200, quietFigures: true })
  expect([a, b].map((phone) => phone.owner.profile.read().isUnsent)).toEqual([false, false])
})

test.each([
  ['sent', undefined],
  ['unsent', offline],
])(
  'the next person gets none of them, and they come back with their owner: %s',
  async (_, reply) => {
    const { a } = await twoPhones()
    const { email } = a.device.account.read()
    a.link.reply = reply
    a.editPreferences({ rhythm: 'walking', quietFigures: true })
    await a.sync()
    a.leaveAccount('signOut')
    a.link.reply = undefined
    await a.signIn('someone-else@example.org')
    expect(chosenOn(a)).toEqual(NOTHING_CHOSEN)
    a.leaveAccount('signOut')
    await a.signIn(email)
    expect(chosenOn(a)).toMatchObject({ rhythm: 'walking', quietFigures: true })
  },
)

test('a guest who makes an account keeps theirs', async () => {
  const { a } = await twoPhones()
  a.leaveAccount('signOut')
  a.device.asGuest.write(true)
  a.owner.onboarding.update((onboarding) => ({ ...onboarding, step: 'done' }))
  a.editPreferences({ rhythm: 'walking', quietFigures: true })
  await a.signIn('new@example.org')
  a.leaveAccount('signOut')
  await a.signIn('new@example.org')
  expect(chosenOn(a)).toMatchObject({ rhythm: 'walking', quietFigures: true })
})

test.each([
  [{ rhythm: 'halfAndHalf', turnHomeAfter: 480 }, 'halfAndHalf', 960],
  [{ rhythm: 'own', turnHomeAfter: null }, 'own', null],
  [{ rhythm: 'none', turnHomeAfter: 3600 }, 'byFeel', 7200],
  [{ rhythm: 'none', turnHomeAfter: null }, 'none', null],
])(
  'release 1.1.0’s %j become the account’s %s for %s seconds',
  async (old, rhythm, outingLength) => {
    const { a, b, syncInTurn } = await signedInOnBoth()
    upgradeWith(a, old, true)
    await syncInTurn(a, b)
    const kept = { rhythm, outingLength, own: { jog: 45 }, output: 'vibration', quietFigures: true }
    expect([chosenOn(a), chosenOn(b)]).toMatchObject([kept, kept])
    expect(['cues', 'quietFigures'].some(a.services.disk.device().has)).toBe(false)
  },
)

test('release 1.1.0’s yield to a choice made since, and reach nobody after a sign-out', async () => {
  const { a, b, syncInTurn } = await signedInOnBoth()
  b.editPreferences({ rhythm: 'walking' })
  await b.sync()
  upgradeWith(a, { rhythm: 'mostlyJogging', turnHomeAfter: null }, true)
  await syncInTurn(a)
  expect(chosenOn(a)).toMatchObject({ rhythm: 'walking', quietFigures: true })
  b.leaveAccount('signOut')
  upgradeWith(b, { rhythm: 'mostlyJogging', turnHomeAfter: 600 }, true)
  expect(chosenOn(b)).toEqual(NOTHING_CHOSEN)
})
