import { MONDAY_MORNING } from '@relaxed/core/testing/routes'
import { loadDisk } from '../../testing/disk'
import { offline, twoPhones } from '../../testing/twoPhones'

async function start() {
  const phones = await twoPhones()
  phones.a.editProfile({ displayName: 'Early bird', units: 'km' })
  await phones.onBoth()
  return phones
}

test('edits of different fields on two phones all hold, whatever their clocks say', async () => {
  const { a, b, syncInTurn } = await start()
  b.link.reply = offline
  jest.setSystemTime(MONDAY_MORNING - 86_400_000)
  a.editProfile({ displayName: 'Night owl', units: 'mi', messageTime: '07:15' })
  await a.sync()
  jest.setSystemTime(MONDAY_MORNING + 86_400_000)
  b.editProfile({ weightKg: 60, weightUnit: 'lb' })
  b.link.reply = undefined
  await syncInTurn(b, a)
  expect(a.owner.profile.read()).toEqual(b.owner.profile.read())
  expect(a.owner.profile.read()).toMatchObject({
    displayName: 'Night owl',
    units: 'mi',
    messageTime: '07:15',
    weightKg: 60,
    weightUnit: 'lb',
    isUnsent: false,
  })
})

test("an edit whose reply was lost is not sent again over the other phone's later one", async () => {
  const { a, b, link, syncInTurn } = await start()
  link.reply = (deliver, route) => (route === 'patch /me' ? deliver().then(offline) : deliver())
  a.editProfile({ displayName: 'First' })
  await a.sync()
  await b.sync()
  b.editProfile({ displayName: 'Second' })
  await syncInTurn(b, a)
  expect(a.owner.profile.read().displayName).toBe('Second')
})

test('a restored server gets back the edits that it lost', async () => {
  const { a, b, backUp, syncInTurn } = await start()
  const restore = await backUp()
  a.editProfile({ displayName: null, weightKg: 60 })
  await a.sync()
  await restore()
  await syncInTurn(a, b)
  expect(b.owner.profile.read()).toMatchObject({ displayName: null, weightKg: 60 })
})

test('the message time is remembered while it is off, on both phones', async () => {
  const { a, b, syncInTurn } = await start()
  for (const messageTime of ['07:15', null]) {
    a.editProfile({ messageTime })
    await syncInTurn(a, b)
  }
  for (const phone of [a, b])
    expect(phone.owner.profile.read()).toMatchObject({
      messageTime: null,
      lastMessageTime: '07:15',
    })
})

test('a format 1 profile sends its unsent edits and weight unit, and loses the default name', async () => {
  const { a, b, syncInTurn } = await start()
  const { id } = a.device.account.read()
  jest.setSystemTime(MONDAY_MORNING + 1000)
  const old = {
    format: '1',
    profile: '{"displayName":"Runner","units":"mi","weightKg":60,"messageTime":null}',
    profileEdits: '{"weightKg":60}',
    weightUnit: '"lb"',
  }
  loadDisk(b.phone, { [`owner.${id}`]: old })
  expect(b.restart().owner.profile.read()).toMatchObject({ displayName: null, isUnsent: true })
  await syncInTurn(b, a)
  expect(a.owner.profile.read()).toMatchObject({
    displayName: 'Early bird',
    units: 'km',
    weightKg: 60,
    weightUnit: 'lb',
  })
})
