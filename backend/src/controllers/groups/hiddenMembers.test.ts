import { startApi } from '../../testing/harness'

const namesIn = ({ runs }) => runs.map(({ displayName }) => displayName).sort()

test("hiding a member takes their runs from that reader's feeds alone, until it is undone", async () => {
  const { creator, member, path, challenge, detail } = await (await startApi()).startGroup()
  const second = await member.ok('POST /groups', { name: 'Second' })
  await creator.ok('POST /groups/join', { code: second.inviteCode })
  await challenge({ metric: 'runs' })
  await creator.run()
  const { id: runId } = await member.run()

  for (const whom of [{ runId }, { userId: member.id }])
    expect(await creator.ok(`POST ${path}/hidden-members`, whom)).toEqual({ userId: member.id })
  expect(await detail()).toMatchObject({ hiddenUserIds: [member.id], challenges: [{ total: 2 }] })
  for (const group of [path, `/groups/${second.id}`])
    expect(namesIn(await creator.ok(`GET ${group}`))).toEqual(['Creator'])
  const theirs = await member.ok(`GET ${path}`)
  expect([namesIn(theirs), theirs.hiddenUserIds]).toEqual([['Creator', 'Member'], []])

  await creator.ok(`DELETE ${path}/hidden-members/${member.id}`)
  expect(namesIn(await detail())).toEqual(['Creator', 'Member'])
})

test('only another member of the group can be hidden', async () => {
  const { startGroup, signIn } = await startApi()
  const { creator, member, path } = await startGroup()
  const status = async (whom) => (await member.call(`POST ${path}/hidden-members`, whom)).status
  const privateRun = await creator.run({}, { visibility: 'private' })
  expect([
    await status({ userId: member.id }),
    await status({ userId: (await signIn()).id }),
    await status({ runId: privateRun.id }),
  ]).toEqual([400, 404, 404])
})

test('a deleted account leaves no record of whom it hid, or who hid it', async () => {
  const { startGroup, dump } = await startApi()
  const { creator, member, path } = await startGroup()
  await creator.ok(`POST ${path}/hidden-members`, { userId: member.id })
  await member.ok(`POST ${path}/hidden-members`, { userId: creator.id })
  await member.ok('POST /me/deletion')
  expect((await dump()).hidden_members).toEqual([])
})
