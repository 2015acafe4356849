import { servicesOn } from './servicesOn'
import { dayIn } from '@relaxed/core/calendar'
import { AxiosError, create } from 'axios'
import * as account from '../src/services/account/account'
import { deleteAccount, findOutIfDeleted } from '../src/services/account/deleteAccount'
import { checkDeletions } from '../src/services/account/formerAccounts'
import * as guestData from '../src/services/account/guestData'
import { leaveAccount, leaveGuest, syncBeforeSignOut } from '../src/services/account/leaveAccount'
import { requestCode } from '../src/services/api/authService'
import { connectBadges, markBadgesSeen, takeImportedBadges } from '../src/services/badges'
import { addWhole } from '../src/services/files/addWhole'
import { downloadData } from '../src/services/files/downloadData'
import { importRuns } from '../src/services/files/importRuns'
import * as profile from '../src/services/profile'
import { fillOverviews } from '../src/services/runs/fillOverviews'
import * as runLibrary from '../src/services/runs/runLibrary'
import * as startUp from '../src/services/startUp'
import { fetchPoints } from '../src/services/sync/fetchPoints'
import { movePhonePreferences } from '../src/storage/migrations/phonePreferences'
import * as backedUpRuns from '../src/storage/runs/backedUpRuns'
import { newPhone } from './phone'

// A test calls these on its phone, which supplies the first argument.
const OF_OWNER = {
  ...{ ...runLibrary, ...profile, ...backedUpRuns, addWhole, importRuns, fetchPoints },
  ...{ fillOverviews, markBadgesSeen, takeImportedBadges, syncBeforeSignOut },
}
const OF_PHONE = {
  ...{ ...account, ...guestData, ...startUp, deleteAccount, findOutIfDeleted, checkDeletions },
  ...{ leaveAccount, leaveGuest, requestCode, downloadData, movePhonePreferences },
  connectBadges: (services) => connectBadges(services, () => dayIn(Date.now(), 'Europe/Berlin')),
}

function adapterTo(app, network, unlessDead) {
  return async ({ method, url, params: query, data: payload, headers }) => {
    async function deliver() {
      const reply = await app.inject({ method, url, query, payload, headers: headers.toJSON() })
      return { status: reply.statusCode, data: reply.json() }
    }
    await unlessDead()
    const response = await network(deliver, `${method} ${url}`).then(unlessDead)
    if (response?.status < 300) return response
    throw new AxiosError('Failed', 'ERR', undefined, undefined, response)
  }
}

/** The app's services on a phone of their own. `network` decides what becomes of each request. */
export function syncingPhone(app, network = (deliver) => deliver()) {
  const phone = newPhone()
  const handle = {
    phone,
    get owner() {
      return handle.services.owner()
    },
    get device() {
      return handle.services.device
    },
    sync: () => handle.owner.sync(),

    restart() {
      const process = (phone.process = {})
      const unlessDead = (value) => (phone.process === process ? value : new Promise(() => {}))
      const http = create({ adapter: adapterTo(app, network, unlessDead) })
      handle.services = servicesOn(phone, http.request)
      return handle
    },

    async signIn(email, keepGuestData = true) {
      await handle.sendCode(email)
      await handle.enterAccount(await handle.checkCode(email, '123456'), keepGuestData)
      await handle.sync()
    },

    /** A run's points, fetched if need be. */
    pointsOf: async (id) => handle.owner.points.read(id) ?? handle.fetchPoints(id),
  }
  for (const [name, service] of Object.entries(OF_OWNER))
    handle[name] = (...args) => service(handle.owner, ...args)
  for (const [name, service] of Object.entries(OF_PHONE))
    handle[name] = (...args) => service(handle.services, ...args)
  return handle.restart()
}
