import { AxiosError } from 'axios'
import { startApi } from '../../../../backend/src/testing/harness'
import { newPhone, switchToPhone } from '../../../testing/phone'

// The one module here that imports React Native itself.
jest.mock('../../device/files', () => ({}))

/** The group stores on a phone of their own, against the real server. */
async function start() {
  const server = await startApi()
  const made = await server.startGroup()
  const phone = switchToPhone(newPhone())
  const network = { failsRefreshes: false, losesReplies: false }
  let app
  function restart() {
    jest.isolateModules(() => {
      const paths = [
        './groupsActions',
        './groupsCache',
        '../../services/api/http',
        '../../services/phoneServices',
      ]
      app = Object.assign({}, ...paths.map((path) => require(path)))
    })
    app.connectGroupsCache()
    app.http.defaults.adapter = async ({ method, url, data, headers }) => {
      if (method === 'get' && network.failsRefreshes) throw new AxiosError()
      // As axios's own adapters do.
      if (!data) headers.setContentType(null)
      const reply = await server.app.inject({
        method,
        url,
        payload: data,
        headers: headers.toJSON(),
      })
      const response = { status: reply.statusCode, data: reply.json() }
      if (method !== 'get' && network.losesReplies) throw new AxiosError()
      if (response.status === 200) return response
      throw new AxiosError('Refused', 'ERR', undefined, undefined, response)
    }
    return app
  }
  async function become({ id, email, tokens }) {
    await app.services.tokens.write(tokens)
    app.services.device.account.write({ id, email, ending: null })
  }
  const dataOf = (query) => app.queryClient.getQueryData(query.queryKey) ?? query.initialData()
  return {
    ...made,
    signIn: server.signIn,
    phone,
    network,
    restart,
    become,
    listed: () => dataOf(app.listQuery())?.value,
    shown: (id = made.group.id) => dataOf(app.groupQuery(id))?.pages[0]?.value,
    app: restart(),
  }
}

test('what a reply says is shown and stored, though no refresh gets through', async () => {
  const { app, creator, member, group, draft, network, become, restart, listed, shown, detail } =
    await start()
  await member.run()
  await become(creator)
  network.failsRefreshes = true
  await app.joinGroup(group.inviteCode)
  const { id } = await app.createChallenge(group.id, draft)
  expect(listed()).toMatchObject([{ id: group.id, challenges: [{ id, total: 3 }] }])
  await app.endChallenge(group.id, id)
  await app.renewInvite(group.id)
  await app.removeMember(group.id, member.id)
  restart()
  expect(shown()).toEqual(await detail())
  expect(listed()).toEqual(await creator.ok('GET /groups'))
})

test('a change whose reply is lost fails, and the list catches up with it', async () => {
  const { app, member, network, become, listed } = await start()
  await become(member)
  network.losesReplies = true
  await expect(app.createGroup({ name: 'Arrived' })).rejects.toThrow('unreachable')
  await app.queryClient.getQueryCache().find(app.listQuery()).promise
  expect(listed().map(({ name }) => name)).toEqual(['Arrived', 'Sunday strollers'])
})

test('leaving a group that has been deleted succeeds, and takes it off the phone', async () => {
  const { app, creator, member, group, path, phone, become, listed, shown } = await start()
  await become(member)
  await app.joinGroup(group.inviteCode)
  await creator.ok(`DELETE ${path}`)
  await app.leaveGroup(group.id)
  expect([listed(), shown()]).toEqual([[], undefined])
  expect([...phone.disk.get(`owner.${member.id}`).values()].join()).not.toContain('Sunday')
})

test('a full phone still shows the reply, and the next account sees none of it', async () => {
  const { app, creator, member, group, phone, network, become, listed, shown } = await start()
  await become(creator)
  network.failsRefreshes = true
  phone.diskFull = true
  await app.joinGroup(group.inviteCode)
  expect([shown().inviteCode, listed().length]).toEqual([group.inviteCode, 1])
  phone.diskFull = false
  await app.joinGroup(group.inviteCode)
  await become(member)
  expect([shown(), listed()]).toEqual([undefined, undefined])
  expect(app.queryClient.getQueryCache().getAll()).toEqual([])
})

test("each of a creator's actions can be tried again after its reply is lost", async () => {
  const made = await start()
  const { app, creator, member, group, network, become, restart, listed, shown, detail } = made
  const rude = await made.signIn('Rude')
  await rude.ok('POST /groups/join', { code: group.inviteCode })
  const [run, rudeRun, challenge] = [await member.run(), await rude.run(), await made.challenge()]
  await become(creator)
  await app.joinGroup(group.inviteCode)
  const actions = [
    () => app.deleteChallenge(group.id, challenge.id),
    () => app.takeOutRun(group.id, run.id),
    () => app.removeRunner(group.id, rudeRun.id),
    () => app.renameGroup(group.id, 'Renamed'),
    () => app.handOverGroup(group.id, member.id),
  ]
  for (const act of actions) {
    network.losesReplies = true
    await expect(act()).rejects.toThrow('unreachable')
    network.losesReplies = false
    await act()
    expect(shown()).toEqual(await detail())
  }
  restart()
  expect(shown()).toMatchObject({ creatorId: member.id, memberCount: 2, challenges: [], runs: [] })
  expect(listed()).toEqual(await creator.ok('GET /groups'))
})

test('ending a challenge that another phone deleted does not take the group for gone', async () => {
  const { app, creator, group, path, challenge, become, shown } = await start()
  const { id } = await challenge()
  await become(creator)
  await app.joinGroup(group.inviteCode)
  await creator.ok(`DELETE ${path}/challenges/${id}`)
  await expect(app.endChallenge(group.id, id)).rejects.toThrow('not_found')
  expect(shown().name).toBe(group.name)
})

test("hiding a member takes their runs out of every group's copy, and leaves the list as it was", async () => {
  const { app, creator, member, group, network, become, restart, listed, shown } = await start()
  const other = await member.ok('POST /groups', { name: 'Other' })
  const { id: runId } = await member.run()
  await become(creator)
  for (const { inviteCode } of [group, other]) await app.joinGroup(inviteCode)
  await member.ok(`PATCH /groups/${other.id}`, { name: 'Newer' })
  await app.queryClient.getQueryCache().find(app.listQuery()).promise
  await app.refreshGroups()
  expect(shown(other.id).runs).toHaveLength(1)
  network.failsRefreshes = true
  await restart().hideMember(group.id, { runId })
  restart()
  expect([shown().runs, shown(other.id).runs]).toEqual([[], []])
  expect(listed().map(({ name }) => name)).toEqual(['Newer', group.name])
})
