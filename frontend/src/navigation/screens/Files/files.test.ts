import { importOne, later, zipOf } from '@relaxed/core/testing/importing'
import { loopPoints } from '@relaxed/core/testing/routes'
import { fitFile, gpxFile } from '@relaxed/core/testing/trackFiles'
import {
  button,
  openAsGuest,
  owner,
  screen,
  settle,
  shows,
  tab,
  tap,
} from '../../../../testing/app'
import { currentPhone as phone } from '../../../../testing/phone'

const daysAgo = (days) => later(loopPoints({ metres: 1000, everySeconds: 4 }), -days * 86_400)

async function openImport() {
  await openAsGuest()
  await tab('History')
  await tap('Import runs')
}

test('picked files get one report, and their runs leave by the share sheet', async () => {
  await openImport()
  await tap('Choose files')
  expect(shows('Bring your runs with you')).toBe(true)

  phone().pickedFiles = {
    'export.zip': zipOf({ '1.fit': fitFile([{ points: daysAgo(1) }]), '2.gpx': '<gpx><trk>' }),
    'ride.gpx': gpxFile(daysAgo(2), { type: 'cycling', name: 'To work' }),
    'again.gpx': gpxFile(daysAgo(1)),
  }
  await tap('Choose files')
  const lines = [
    ...['1 run added, as Private.', 'This earned you a badge: First run.'],
    ...[
      '1 was already here',
      'To work',
      'Marked as another sport.',
      '1 could not be added',
      '2.gpx',
    ],
  ]
  expect(lines.filter((line) => !shows(line))).toEqual([])
  const { pickedFiles } = phone()
  phone().pickedFiles = undefined
  await tap('Choose more files')
  phone().pickedFiles = pickedFiles
  phone().diskFull = true
  await tap(/^Add anyway, To work, .*2025/)
  expect(shows('Added, as Private.')).toBe(false)
  phone().diskFull = false
  await tap(/^Add anyway/)
  expect([shows('Added, as Private.'), shows('2 runs added, as Private.')]).toEqual([true, true])
  await tap('Done')
  expect(phone().files.size).toBe(0)

  await tab('Profile')
  phone().diskFull = true
  await tap('Download my data')
  expect([shows(/If the phone is full/), phone().files.size]).toEqual([true, 0])
  phone().diskFull = false
  await tap('Download my data')
  const uri = 'file:///cache/shared/relaxed-running-2025-06-02.zip'
  expect(phone().shared).toMatchObject([{ uri, mimeType: 'application/zip' }])
  expect((await importOne(phone().files.get(uri))).runs).toHaveLength(2)
})

test('a long import shows its progress, and Cancel keeps what it had added', async () => {
  await openImport()
  phone().pickedFiles = Object.fromEntries(
    Array.from({ length: 40 }, (_, i) => [`${i}.gpx`, gpxFile(daysAgo(i + 1))]),
  )
  // Every step seems slow, so the import waits for a timer after each.
  let now = performance.now()
  const clock = jest.spyOn(performance, 'now').mockImplementation(() => (now += 40))
  await tap('Choose files')
  const percent = () => screen().getByRole('progressbar').props['aria-valuenow']
  while (percent() < 10) await settle(undefined, 20)
  clock.mockRestore()
  await tap('Cancel')
  const { length } = owner().runs.newestFirst()
  expect([length > 1, length < 40]).toEqual([true, true])
  expect([shows(`${length} runs added, as Private.`), shows(/You stopped/)]).toEqual([true, true])
  expect([Boolean(button('Done')), phone().files.size]).toEqual([true, 0])
})
