import {
  figure,
  fire,
  holdToFinish,
  jog,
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
import { keysIn, loadDisk, textOnDisk } from '../../testing/disk'
import { currentPhone as phone } from '../../testing/phone'

async function saveARun() {
  await tap('Start')
  await jog(200)
  await holdToFinish()
  await tap('Save')
}

test('format 1 opens whole: profile, run, route, zone, badge, queue and a paused run', async () => {
  loadDisk(phone(), require('./fixtures/format-1.json'))
  phone().keychainLocked = true
  await openApp()
  expect([figure('distance'), figure('time')]).toEqual(['0.30', '2:01'])
  await holdToFinish()
  await tap('Discard')
  await tap('Discard')
  expect(shows(/, Early bird$/)).toBe(true)
  await tab('Badges')
  expect(shows('Earned')).toBe(true)
  await tab('History')
  expect(shows('Not backed up yet')).toBe(true)
  await tap(/First of many/)
  expect([
    figure('distance'),
    figure('calories'),
    screen().getByRole('radio', { checked: true, name: 'Shared to my groups' }),
  ]).toEqual(['0.60', '36', expect.anything()])
  const [{ id, distanceM }] = owner().runs.newestFirst()
  const points = owner().points.read(id)
  expect(require('@relaxed/core/track/track').trackDistanceM(points)).toBeCloseTo(distanceM, 3)
  expect(owner().runs.readOverview(id)).toBe(
    require('@relaxed/core/route/overview').overviewOf(points),
  )
  expect([owner().zones.all().length, owner().outbox.read()]).toEqual([1, { [id]: 'put' }])
})

test('format 2 opens whole: sent and unsent runs, a delete, two notes and a paused run', async () => {
  loadDisk(phone(), require('./fixtures/format-2.json'))
  phone().keychainLocked = true
  await openApp()
  expect([figure('distance'), figure('time')]).toEqual(['0.40', '2:41'])
  await holdToFinish()
  await tap('Discard')
  await tap('Discard')
  expect(shows(/, Early bird$/)).toBe(true)
  await tab('History')
  const notes = [/Windy/, /From the old phone/, /Not sent yet/, /To go/]
  expect(notes.map(shows)).toEqual([true, true, true, false])
  expect(Object.values(owner().outbox.read())).toEqual(['put', 'deleteShared'])
  expect(owner().zones.all()).toHaveLength(2)

  await fire(screen().UNSAFE_getByType(require('react-native').RefreshControl), 'refresh')
  await settle(undefined, 500)
  expect(shows(/The runs on this phone are safe/)).toBe(true)
  await tap(/Windy/)
  expect([figure('distance'), shows('By the river')]).toEqual(['0.60', true])
})

test("format 3 opens whole: a refused run, a guest's, a cleared note, cues and a paused run", async () => {
  loadDisk(phone(), require('./fixtures/format-3.json'))
  phone().keychainLocked = true
  await openApp()
  expect(figure('time')).toBe('2:40')
  await holdToFinish()
  await tap('Discard')
  await tap('Discard')
  expect(shows(/, Early bird$/)).toBe(true)
  expect(services().preferences.read()).toMatchObject({
    rhythm: 'halfAndHalf',
    outingLength: 1800,
  })
  expect([owner().hasUnsentBadges(), owner().joiningRunIds.read()]).toEqual([
    false,
    [expect.any(String)],
  ])
  await tab('History')
  expect([/Windy/, /No room/, /As a guest/, /To go/].map(shows)).toEqual([true, true, true, false])
  await tap(/No room/)
  expect([figure('distance'), shows(/^Not backed up yet. Your account is full/)]).toEqual([
    '0.60',
    true,
  ])
  await openApp()
  await tab('History')
  await tap(/Windy/)
  expect(shows(/changed on one phone and cleared on another/)).toBe(true)
})

test('a run that History finds unreadable comes back by itself', async () => {
  await openAsGuest()
  await saveARun()
  const file = phone().disk.get('owner.guest-1')
  for (const key of file.keys()) if (key.startsWith('run:')) file.set(key, '{"cut')
  await openApp()
  await tab('History')
  await settle(undefined, 100)
  expect(shows(/0\.20 km/)).toBe(true)
})

test('erased files are emptied at once and deleted at the next launch, sparing newer runs', async () => {
  const oldFiles = () =>
    ['owner.guest-1', 'routes.guest-1'].map((id) => keysIn(phone(), id)?.length)
  await openAsGuest()
  await saveARun()
  await openApp()
  await tab('Profile')
  await tap('Delete my data')
  await tap('Delete everything')
  expect(oldFiles()).toEqual([0, 0])
  for (const name of ['Run without an account', 'Continue', 'Continue', 'Continue', 'Continue'])
    await tap(name)
  await saveARun()
  await openApp()
  expect([oldFiles(), shows('1 run this week')]).toEqual([[undefined, undefined], true])
})

test('a discarded run leaves none of its fixes in the file', async () => {
  await openAsGuest()
  await tap('Start')
  await jog(200)
  const firstFixes = JSON.parse(phone().disk.get('live-run').get('fixes:0')).points.slice(0, 24)
  await holdToFinish()
  await tap('Discard')
  await tap('Discard')
  expect(textOnDisk(phone())).not.toContain(firstFixes)
})
