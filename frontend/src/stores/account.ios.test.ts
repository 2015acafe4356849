import {
  fire,
  holdToFinish,
  openApp,
  openAsGuest,
  owner,
  screen,
  services,
  settle,
  shows,
  tab,
  tap,
} from '../../testing/app'
import { loadDisk, textOnDisk } from '../../testing/disk'
import { currentPhone as phone } from '../../testing/phone'

// What needs the phone's screens. The services and the browser tests run against the real server.

const FORMAT_1 = require('../storage/fixtures/format-1.json')
const ID = JSON.parse(FORMAT_1.device.account).id
const TOKENS = { value: '{"accessToken":"old","refreshToken":"old"}' }
const WELCOME = 'Run at your own pace'

function goOffline() {
  require('../services/api/http').http.defaults.adapter = () => Promise.reject(new Error('Offline'))
}

/** Signed in, with one run not backed up and, unless `files` says otherwise, one paused. */
function openSignedIn(files = {}) {
  loadDisk(phone(), { ...FORMAT_1, ...files })
  phone().keychain.set('tokens', TOKENS)
  return openApp(goOffline)
}

test('a locked keychain signs nobody out, and a sign-out waits for the run in progress', async () => {
  phone().keychainLocked = true
  await openSignedIn()
  expect(services().device.account.read().ending).toBeNull()
  phone().keychainLocked = false
  await settle(require('./account').signOut)
  await holdToFinish()
  expect(shows(/signed out once your run is saved/)).toBe(true)
  await tap('Save')
  expect([shows(WELCOME), phone().keychain.size, phone().scheduled.size]).toEqual([true, 0, 0])
  expect(services().dataOf(ID).runs.readAll()).toHaveLength(2)
  await tap('Erase from this phone')
  await tap('Erase')
  expect(textOnDisk(phone())).not.toMatch(/Early bird|First of many|example\.org/)
})

test('an account deleted during a run is explained, and the run stays with its runner', async () => {
  await openSignedIn()
  await settle(() => require('../services/api/signedIn').endAccount(services().device, 'deleted'))
  expect(shows(/account has been deleted. If you save this run/)).toBe(true)
  await holdToFinish()
  expect(shows(/once it is backed up|Your groups see|Any group/)).toBe(false)
  await tap('Save')
  expect([shows(WELCOME), shows(/on this phone only, without an account/)]).toEqual([false, true])
  expect(owner().runs.readAll()).toHaveLength(1)
  expect(textOnDisk(phone())).not.toMatch(/Early bird|First of many|example\.org/)
})

test('pulling History down asks the server, and says if it could not be reached', async () => {
  await openSignedIn({ 'live-run': {} })
  await tab('History')
  expect(shows(/could not be reached. The runs on this phone are safe/)).toBe(false)
  await fire(screen().UNSAFE_getByType(require('react-native').RefreshControl), 'refresh')
  expect(shows(/could not be reached. The runs on this phone are safe/)).toBe(true)
})

test('guest runs that release 1.0.0 hid are offered, with an error and a retry when full', async () => {
  await openSignedIn({
    'live-run': {},
    'owner.guest-1': FORMAT_1[`owner.${ID}`],
    'routes.guest-1': FORMAT_1[`routes.${ID}`],
    [`owner.${ID}`]: { format: '1', onboarding: FORMAT_1[`owner.${ID}`].onboarding },
    [`routes.${ID}`]: {},
  })
  expect(shows(/^1.Jun.2025$/)).toBe(true)
  phone().diskFull = true
  await tap('Add to my account')
  expect(shows(/no room to add them all/)).toBe(true)
  await tap('Not now')
  phone().diskFull = false
  await tab('Profile')
  await tap('Add or erase')
  await tap('Add to my account')
  expect(owner().runs.readAll()).toHaveLength(1)
  expect(textOnDisk(phone())).not.toContain('Early bird')
})

test('tokens left in the keychain by an earlier install are cleared', async () => {
  phone().keychain.set('tokens', TOKENS)
  await openAsGuest()
  expect(phone().keychain.size).toBe(0)
})

test('files from a newer app get a screen that says so, and stay as they are', async () => {
  loadDisk(phone(), { ...FORMAT_1, device: { ...FORMAT_1.device, format: '99' } })
  phone().keychain.set('tokens', TOKENS)
  const before = textOnDisk(phone())
  await openApp()
  expect([shows('This needs a newer app'), phone().process.splashShowing]).toEqual([true, false])
  expect([textOnDisk(phone()), phone().keychain.size]).toEqual([before, 1])
})
