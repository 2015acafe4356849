import { sharingEffect } from '@relaxed/core/groups/challenges'
import { startApi } from '../../testing/harness'

async function start() {
  const server = await startApi()
  const made = await server.startGroup()
  const join = (user, phoneTime) =>
    user.ok('POST /groups/join', {
      code: made.group.inviteCode,
      sentAt: new Date(phoneTime).toISOString(),
    })
  return { ...server, ...made, join }
}

test("a run started at once counts though the phone's clock is 90 s slow, and an earlier one does not", async () => {
  const { signIn, join, clock, challenge, detail } = await start()
  await challenge({ metric: 'runs' })
  const newcomer = await signIn()
  const phoneTime = clock.now - 90_000
  await join(newcomer, phoneTime)
  await newcomer.run({ startedAt: phoneTime - 1000 })
  const { id } = await newcomer.run({ startedAt: phoneTime + 1000 })
  expect(await detail()).toMatchObject({ runs: [{ id }], challenges: [{ total: 1 }] })
  const groups = await newcomer.ok('GET /groups')
  expect(sharingEffect(groups, phoneTime + 1000).challenges).toEqual(['June'])
})

test.each([
  [-86_400_000, -15 * 60_000],
  [-90_000, -90_000],
  [90_000, 0],
])('a clock that is out by %d ms moves the start of a membership by %d', async (outBy, moved) => {
  const { signIn, join, clock } = await start()
  const user = await signIn()
  const sentAt = new Date(clock.now + outBy).toISOString()
  const groups = [
    await join(user, clock.now + outBy),
    await user.ok('POST /groups', { name: 'Own', sentAt }),
  ]
  expect(groups.map(({ joinedAt }) => Date.parse(joinedAt) - clock.now)).toEqual([moved, moved])
})

test('rejoining with a slow clock counts no run twice', async () => {
  const { member, join, path, clock, challenge } = await start()
  await member.run()
  clock.now += 60_000
  await member.ok(`DELETE ${path}/members/${member.id}`)
  await join(member, clock.now - 90_000)
  expect((await challenge({ metric: 'runs' })).total).toBe(1)
})

test('the creator alone learns when members with one name joined', async () => {
  const { member, signIn, join, clock, path, detail } = await start()
  expect((await detail()).namesakes).toEqual([])
  const namesake = await signIn('member')
  const { joinedAt } = await join(namesake, (clock.now += 60_000))
  const { namesakes } = await detail()
  expect(namesakes).toHaveLength(2)
  expect(namesakes).toContainEqual({ userId: namesake.id, joinedAt })
  expect((await member.ok(`GET ${path}`)).namesakes).toEqual([])
})

test('a stand-in name is marked as one, and a chosen "Runner" is not', async () => {
  const { creator, member, detail } = await start()
  await creator.ok('PATCH /me', { displayName: 'Runner' })
  await member.ok('PATCH /me', { displayName: null })
  await creator.run()
  const { id } = await member.run()
  expect((await detail()).namelessIds).toEqual([member.id, id])
})
