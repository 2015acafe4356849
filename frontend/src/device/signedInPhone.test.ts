import {
  holdToFinish,
  jog,
  openApp,
  owner,
  setOnline,
  settle,
  shows,
  tab,
  tap,
} from '../../testing/app'
import { loadDisk, textOnDisk } from '../../testing/disk'
import { currentPhone as phone } from '../../testing/phone'

const FORMAT_1 = require('../storage/fixtures/format-1.json')
const { id, email } = JSON.parse(FORMAT_1.device.account)
const profile = { displayName: 'Early bird', units: 'km', weightKg: 60, messageTime: '08:00' }
const user = { ...profile, id, email, createdAt: '2025-06-01T00:00:00.000Z', onboarded: true }

let deleted
beforeEach(() => void (deleted = false))

/** Canned replies. The sync tests and the browser tests use the real server. */
async function reply({ method, url, data }) {
  if (!phone().online) throw new Error('Network Error')
  if (deleted) {
    const response = { status: 401, data: { code: 'account_deleted', message: 'Deleted' } }
    throw new (require('axios').AxiosError)('Failed', 'ERR', undefined, undefined, response)
  }
  deleted = url === '/me/deletion'
  const runId = method === 'put' && /^\/runs\/(.+)/.exec(url)?.[1]
  const replies = {
    '/me': user,
    '/me/deletion': { state: 'pending' },
    '/me/badges': { badges: [] },
    '/runs': { runs: [], deleted: [], cursor: 0, more: false },
  }
  const run = runId && { ...JSON.parse(data), id: runId, thumbnail: '', avgPaceSecPerKm: null }
  return { status: 200, data: run || replies[url] }
}

const useCannedReplies = () => (require('../services/api/http').http.defaults.adapter = reply)

async function openSignedIn() {
  loadDisk(phone(), { ...FORMAT_1, 'live-run': {} })
  phone().keychain.set('tokens', { value: '{"accessToken":"a","refreshToken":"r"}' })
  await openApp(useCannedReplies)
}

const syncStates = () =>
  owner()
    .runs.readAll()
    .map(({ syncState }) => syncState)

test('a run saved in airplane mode is sent on reconnecting, without waiting for a retry', async () => {
  phone().online = false
  await openSignedIn()
  await tap('Start')
  await jog(200)
  await holdToFinish()
  await tap('Save')
  await settle(undefined, 60_000)
  expect(syncStates()).toEqual(['local', 'local'])
  await setOnline(true)
  expect(syncStates()).toEqual(['synced', 'synced'])
})

test('signing out cancels the daily messages that were scheduled', async () => {
  await openSignedIn()
  expect(phone().scheduled.size).toBe(59)
  await settle(require('../stores/account').signOut, 1000)
  expect([phone().scheduled.size, shows('Run at your own pace')]).toEqual([0, true])
})

test('deleting the account leaves no tokens, shared files, messages or stored data', async () => {
  await openSignedIn()
  await tab('History')
  await tap(/0.60 km/)
  await tap(/Export as GPX/)
  expect([phone().keychain.size, phone().files.size]).toEqual([1, 1])
  await openApp(useCannedReplies)
  await tab('Profile')
  await tap('Delete my data')
  await tap('Delete everything')
  const { keychain, files, scheduled } = phone()
  expect([deleted, keychain.size, files.size, scheduled.size]).toEqual([true, 0, 0, 0])
  expect(textOnDisk(phone())).not.toMatch(/Early bird|First of many|example\.org|52\.51/)
})
