import { later } from '@relaxed/core/testing/importing'
import { loopPoints } from '@relaxed/core/testing/routes'
import { gpxFile } from '@relaxed/core/testing/trackFiles'
import { openAsGuest, openSwipedApp, owner, settle, swipeAway } from '../../../testing/app'
import { currentPhone as phone } from '../../../testing/phone'

const daysAgo = (days) =>
  gpxFile(later(loopPoints({ metres: 1000, everySeconds: 4 }), -days * 86_400))
const startImport = () => void require('../../stores/files').importPickedFiles()
const runCount = () => owner().runs.newestFirst().length

test.each([true, false])('a streamed file is imported whole (size known: %s)', async (known) => {
  await openAsGuest()
  phone().provider = { streams: true, knowsSize: known }
  phone().pickedFiles = { 'a.gpx': daysAgo(1), 'b.gpx': daysAgo(2) }
  await settle(startImport, 1000)
  expect([runCount(), phone().files.size]).toEqual([2, 0])
})

test('the screen stays on for as long as an import lasts, also after a swipe-away', async () => {
  await openAsGuest()
  phone().pickedFiles = Object.fromEntries(
    Array.from({ length: 200 }, (_, i) => [`${i}.gpx`, daysAgo(1)]),
  )
  // Every step seems slow, so the import waits for a timer after each.
  let now = performance.now()
  const clock = jest.spyOn(performance, 'now').mockImplementation(() => (now += 40))
  await settle(startImport, 20)
  expect(phone().process.screenKeptOn).toBe(true)
  if (phone().os === 'android') {
    await swipeAway()
    await openSwipedApp()
    expect(phone().process.screenKeptOn).toBe(true)
  }
  clock.mockRestore()
  await settle(undefined, 5000)
  expect([runCount(), phone().process.screenKeptOn]).toEqual([1, false])
})
