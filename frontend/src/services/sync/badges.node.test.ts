import { EMAIL, offline, twoPhones } from '../../../testing/twoPhones'

const EARNED = { badgeCode: 'firstRun', earnedAt: '2025-06-01T07:00:00.000Z' }

test('a badge that is unsent at sign-out waits on the phone, and then reaches the others', async () => {
  const { a, b, link } = await twoPhones()
  link.reply = offline
  a.owner.badges.write([EARNED])
  await a.syncBeforeSignOut()
  a.leaveAccount('signOut')
  link.reply = undefined
  for (const phone of [a, b]) await phone.signIn(EMAIL)
  expect(b.owner.badges.read()).toEqual([EARNED])
  for (const phone of [a, b]) phone.leaveAccount('signOut')
  expect([a, b].map((phone) => phone.device.formerAccounts.read())).toEqual([[], []])
})

test('a badge that only the server knows is ignored', async () => {
  const { a, link } = await twoPhones()
  const badges = [{ ...EARNED, badgeCode: 'fromTheFuture' }, EARNED]
  link.reply = async (deliver, route) =>
    route === 'put /me/badges' ? { status: 200, data: { badges } } : deliver()
  await a.sync()
  expect([a.owner.syncProblem().read(), a.owner.badges.read()]).toEqual([null, [EARNED]])
})
