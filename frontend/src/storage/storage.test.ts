import {
  holdToFinish,
  figure,
  jog,
  openApp,
  openAsGuest,
  screen,
  shows,
  tab,
  tap,
} from '../../testing/app'
import { loadDisk } from '../../testing/disk'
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
  const { accountZones, readRunOverview, storedRunIndex } = require('./runs')
  const [{ id, distanceM }] = storedRunIndex.read()
  const points = require('./points').readPoints(id)
  expect(require('@relaxed/core/track').trackDistanceM(points)).toBeCloseTo(distanceM, 3)
  expect(readRunOverview(id)).toBe(require('@relaxed/core/route/overview').overviewOf(points))
  expect([accountZones().length, require('./outbox').storedOutbox.read()]).toEqual([
    1,
    { [id]: 'put' },
  ])
})

test('erased files are emptied at once and deleted at the next launch, sparing newer runs', async () => {
  const oldFiles = () => ['owner.guest-1', 'routes.guest-1'].map((id) => phone().disk.get(id)?.size)
  await openAsGuest()
  await saveARun()
  await openApp()
  await tab('Profile')
  await tap('Delete my data')
  await tap('Delete everything')
  expect(oldFiles()).toEqual([0, 0])
  for (const name of ['Run without an account', 'Continue', 'Continue', 'Continue']) await tap(name)
  await saveARun()
  await openApp()
  expect([oldFiles(), shows('1 run this week')]).toEqual([[undefined, undefined], true])
})
