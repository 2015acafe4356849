import { newPhone, switchToPhone } from './phone'

/** The app's services on a phone of their own. `network` decides what becomes of each request. */
export function syncingPhone(app, network = (deliver) => deliver()) {
  const phone = newPhone()
  const handle = { phone }

  handle.restart = () => {
    const process = (phone.process = {})
    const unlessDead = (value) => (phone.process === process ? value : new Promise(() => {}))
    switchToPhone(phone)
    jest.isolateModules(() => {
      const { AxiosError } = require('axios')
      for (const path of [
        'services/account/account',
        'services/api/authService',
        'services/api/client',
        'services/account/deleteAccount',
        'services/files/addWhole',
        'services/files/downloadData',
        'services/files/importRuns',
        'services/account/formerAccounts',
        'services/account/guestData',
        'services/account/leaveAccount',
        'services/startUp',
        'services/profile',
        'services/runs/runLibrary',
        'services/sync/queue',
        'services/sync/fetchPoints',
        'services/runs/fillOverviews',
        'services/sync/notices',
        'services/sync/reconcile',
        'storage/runs/backedUpRuns',
        'storage/owner/badges',
        'storage/owner/cursor',
        'storage/device',
        'storage/disk/openStorage',
        'storage/disk/jsonStore',
        'storage/owner/onboarding',
        'storage/runs/outbox',
        'storage/owner/profile',
        'storage/runs/runs',
        'storage/owner/owner',
        'storage/runs/packedPoints',
        'storage/runs/points',
        'storage/owner/preferences',
        'storage/runs/zones',
        'stores/badges',
      ])
        Object.assign(handle, require(`../src/${path}`))
      handle.http.defaults.adapter = async ({ method, url, params, data, headers }) => {
        const deliver = async () => {
          const reply = await app.inject({
            method,
            url,
            query: params,
            payload: data,
            headers: headers.toJSON(),
          })
          return { status: reply.statusCode, data: reply.json() }
        }
        await unlessDead()
        const response = await network(deliver, `${method} ${url}`).then(unlessDead)
        if (response?.status < 300) return response
        throw new AxiosError('Failed', 'ERR', undefined, undefined, response)
      }
    })
    return handle
  }

  handle.signIn = async (email, keepGuestData = true) => {
    await handle.sendCode(email)
    await handle.enterAccount(await handle.checkCode(email, '123456'), keepGuestData)
    await handle.sync()
  }

  /** A run's points, fetched if need be. */
  handle.pointsOf = async (id) => handle.readPoints(id) ?? handle.fetchPoints(id)

  return handle.restart()
}
