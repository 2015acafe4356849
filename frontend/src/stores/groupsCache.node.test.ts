import { AxiosError } from 'axios'
import { startApi } from '../../../backend/src/testing/harness'
import { newPhone, switchToPhone } from '../../testing/phone'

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
        '../services/client',
        '../services/tokens',
        '../storage/device',
      ]
      app = Object.assign({}, ...paths.map((path) => require(path)))
    })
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
    await app.writeTokens(tokens)
    app.storedAccount.write({ id, email, ending: null })
  }
  const dataOf = (query) => app.queryClient.getQueryData(query.queryKey) ?? query.initialData()
  return {
    ...made,
    phone,
    network,
    restart,
    become,
    listed: () => dataOf(app.listQuery())?.value,
    shown: () => dataOf(app.groupQuery(made.group.id))?.pages[0]?.value,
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
