import { bus, jog, simulateFixes } from '@relaxed/core/testing/fixes'
import { later, zipOf } from '@relaxed/core/testing/importing'
import { loopPoints } from '@relaxed/core/testing/routes'
import { fitFile, gpxFile, tcxFile } from '@relaxed/core/testing/trackFiles'
import { gzipSync, strFromU8, unzipSync } from 'fflate'
import { chooseFiles, download, holdReads, importFiles } from './support/files'
import { expect, newEmail, test } from './support/fixtures'

const onDay = (day, metres = 1000) => later(loopPoints({ metres }), day * 86_400)

test('an export and loose files get one report, with a reason for what was left out', async ({
  phone,
}) => {
  const { tab, tap, text } = phone
  await phone.beginAsGuest()
  await tab('History')
  await tap('Import runs')
  await chooseFiles(phone, {
    'export.zip': zipOf({
      'activities.csv':
        'Activity Name,Activity Type,Filename\n<b>Canal</b>,Run,activities/1.fit.gz',
      'activities/1.fit.gz': gzipSync(fitFile([{ points: onDay(1) }])),
      'activities/2.tcx': tcxFile(onDay(2), { type: 'Biking' }),
    }),
    'again.gpx': gpxFile(onDay(1)),
    'photo.jpg': 'not a run',
  })
  for (const line of [
    ...['1 run added, as Private.', 'This earned you a badge: First run.', '1 was already here'],
    ...['Marked as another sport.', 'Not a GPX, TCX, FIT, KML or zip file.', 'photo.jpg'],
  ])
    await expect(text(line)).toBeVisible()
  await tap('Done')
  await text('1.00 km').click()
  await expect(phone.figure('time')).toHaveText(/6:40/)
  await expect(text('<b>Canal</b>').first()).toBeVisible()
})

test('what was left out is named, and can be added anyway or whole', async ({ phone }) => {
  const { tab, tap, text, page } = phone
  await phone.beginAsGuest()
  await tab('History')
  await tap('Import runs')
  const thenBus = simulateFixes([jog(400), ...bus(5)]).map((fix) => ({ ...fix, segment: 0 }))
  await chooseFiles(phone, {
    'export.zip': zipOf({
      'activities.csv': [
        'Activity Date,Activity Name,Activity Type,Filename',
        '"Jun 2, 2025, 7:00:00 AM",Park,Run,1.gpx',
        '"Jun 3, 2025, 7:00:00 AM",Circuits,Workout,2.gpx',
        '"Jun 4, 2025, 7:00:00 AM",Treadmill,Run,',
      ].join('\n'),
      '1.gpx': gpxFile(thenBus),
      '2.gpx': gpxFile(onDay(1)),
    }),
  })
  for (const line of ['1 run added', 'that looked like a ride', 'Treadmill', '4 Jun 2025'])
    await expect(text(line).first()).toBeVisible()
  await page.getByRole('button', { name: /^Add anyway, Circuits/ }).dblclick()
  await expect(text('2 runs added, as Private.')).toBeVisible()
  await tap(/^Bring it in whole, Park/)
  await expect(text('It is now here whole.')).toBeVisible()
  await tap('Done')
  await expect(text('Circuits')).toHaveCount(1)
  await expect(text('Park')).toHaveCount(1)
})

test('an import carries on behind Back, and Cancel stops it', async ({ phone }) => {
  const { tab, tap, text, page } = phone
  await phone.beginAsGuest()
  await tab('History')
  await tap('Import runs')
  const run = zipOf({ 'run.fit': fitFile([{ points: onDay(1, 20_000) }]) })
  const parts = Array.from({ length: 40 }, (_, i) => [`${i}.zip`, run])
  const release = await holdReads(phone, 60)
  await chooseFiles(phone, { 'export.zip': zipOf(Object.fromEntries(parts), 0) })
  await expect(page.getByRole('progressbar', { name: 'Importing runs…' })).toHaveAttribute(
    'aria-valuenow',
    /^[1-9]/,
  )
  await phone.back()
  await tap('Importing runs…')
  await tap('Cancel')
  await release()
  await expect(text('You stopped the import.')).toBeVisible()
  await expect(text('1 run added, as Private.')).toBeVisible()
})

test.describe(() => {
  test.use({ expectsFailedRequests: true })

  test('a restored phone downloads all its data, and an empty one imports it', async ({
    newPhone,
  }) => {
    const [old, restored, empty] = [await newPhone(), await newPhone(), await newPhone()]
    const email = newEmail()
    await old.beginWithAccount(email, 'Ana')
    await old.tab('History')
    const uploaded = old.page.waitForResponse(
      (reply) => reply.request().method() === 'PUT' && reply.url().includes('/runs/'),
    )
    await importFiles(old, { 'run.gpx': gpxFile(onDay(1), { name: '=1+1' }) })
    await uploaded

    let answer
    const answered = new Promise((resolve) => (answer = resolve))
    await restored.context.route(/\/runs(\?|$)/, (route) => answered.then(() => route.continue()))
    await restored.page.goto('/')
    await restored.signIn(email)
    await restored.tap('Continue')
    await restored.tab('History')
    await restored.tap('Import runs')
    await expect(restored.text('You can import once the runs in your account')).toBeVisible()
    answer()
    await expect(restored.button('Choose files')).toBeVisible()
    await restored.back()
    await expect(restored.text('1.00 km')).toBeVisible()
    await restored.tab('Profile')
    await restored.context.setOffline(true)
    await restored.tap('Download my data')
    await expect(restored.button('Download only what is on this phone')).toBeVisible()
    await restored.context.setOffline(false)
    const zip = await download(restored, 'Download my data')
    const files = unzipSync(zip)
    expect(strFromU8(files['runs.csv'])).toContain(
      ",1000,400,70,,private,'=1+1,runs/run-2025-06-03.gpx",
    )
    expect(JSON.parse(strFromU8(files['profile.json']))).toMatchObject({
      email,
      displayName: 'Ana',
    })
    expect(JSON.parse(strFromU8(files['badges.json']))).toMatchObject([{ badgeCode: 'firstRun' }])

    await empty.beginAsGuest()
    await empty.tab('History')
    await importFiles(empty, { 'mine.zip': zip })
    await empty.text('1.00 km').click()
    await expect(empty.figure('time')).toHaveText(/6:40/)
    await expect(empty.text('=1+1').first()).toBeVisible()
  })
})

test('a guest is offered their data before deleting it', async ({ phone }) => {
  await phone.beginAsGuest()
  await phone.tab('History')
  await importFiles(phone, { 'run.gpx': gpxFile(onDay(1)) })
  await phone.tab('Profile')
  await phone.tap('Delete my data')
  const started = phone.page.waitForEvent('download')
  await phone.confirm('Download my data')
  expect((await started).suggestedFilename()).toMatch(/^relaxed-running-[\d-]+\.zip$/)
})
