import { exportGpx } from '@relaxed/core/gpx/exportGpx'
import { loopPoints, recordingOf } from '@relaxed/core/testing/routes'
import { readFileSync } from 'node:fs'
import { expect, test } from './support/fixtures'

const gpxOf = (points, note = null) => exportGpx({ ...recordingOf(points), note }, points)

async function importFile({ page, tap }, content) {
  const chooser = page.waitForEvent('filechooser')
  await tap('Import from a GPX file')
  await (
    await chooser
  ).setFiles({ name: 'run.gpx', mimeType: 'application/gpx+xml', buffer: Buffer.from(content) })
}

async function download({ page, tap }, name) {
  const started = page.waitForEvent('download')
  await tap(name)
  return readFileSync(await (await started).path())
}

async function openImported(phone, content) {
  await phone.beginAsGuest()
  await phone.tab('History')
  await importFile(phone, content)
  await phone.tap(/ km · /)
}

test('a run exported in a German locale comes back whole on another phone', async ({
  newPhone,
}) => {
  const note = '<b>Fish & chips</b> ]]>'
  const paused = loopPoints().map((point, i) => ({ ...point, segment: Math.floor(i / 250) }))
  const [german, other] = [await newPhone({ locale: 'de-DE' }), await newPhone()]
  await openImported(german, gpxOf(paused, note))
  const exported = await download(german, /Export as GPX/)
  expect(String(exported)).toBe(gpxOf(paused, note))
  await openImported(other, exported)
  await expect(other.figure('distance')).toHaveText(
    await german
      .figure('distance')
      .innerText()
      .then((text) => text.replace(',', '.')),
  )
  await expect(other.page.getByTestId('route-line')).toHaveCount(3)
  await expect(other.field('Note')).toHaveValue(note)
})

test('an import says what it left out, or why it cannot be done', async ({ phone }) => {
  const clean = gpxOf(loopPoints())
  await phone.beginAsGuest()
  await phone.tab('History')
  await importFile(phone, clean.replace(/<time>.*?<\/time>/g, ''))
  await expect(phone.text('looks like a planned route')).toBeVisible()
  await importFile(phone, clean.replace(/<time>.*?T07:0[123]:00.000Z<\/time>/g, ''))
  await expect(phone.text('1 run added, as Private. 3 points had no time')).toBeVisible()
  await importFile(phone, clean)
  await expect(phone.text('1 run was already here.')).toBeVisible()
})

test('the picture is rounded, has no markers, and downloads as a PNG', async ({ phone }) => {
  await openImported(phone, gpxOf(loopPoints({ metres: 3140 })))
  await phone.tap('Share as an image')
  const picture = phone.page.getByRole('img', { name: /^Picture/ })
  await expect(picture).toContainText(/3\.1 km21 min2 June 2025/)
  await expect(picture.getByTestId('route-line')).toHaveCount(1)
  await expect(picture.getByTestId('start-marker')).toHaveCount(0)
  const png = await download(phone, 'Share image')
  expect([png.readUInt32BE(16), png.readUInt32BE(20), png.length > 20_000]).toEqual([
    1080,
    1350,
    true,
  ])
})

test('the full map pans and zooms', async ({ phone }) => {
  await openImported(phone, gpxOf(loopPoints()))
  await phone.tap(/^Map of your route/)
  const box = () => phone.page.getByTestId('route-line').last().boundingBox()
  await expect(phone.button('Zoom in')).toBeVisible()
  const whole = await box()
  await phone.page.mouse.move(150, 400)
  await phone.page.mouse.down()
  await phone.page.mouse.move(250, 400, { steps: 20 })
  await phone.page.mouse.up()
  await expect.poll(async () => (await box()).x - whole.x).toBeGreaterThan(60)
  await phone.tap('Zoom in')
  await expect.poll(async () => (await box()).width / whole.width).toBeCloseTo(1.6, 1)
})

test('a trim on Run summary can be undone until Save', async ({ phone }) => {
  async function trimTo(position) {
    await phone.tap(/Trim the end/)
    await phone.page.getByRole('slider').fill(position)
  }
  await phone.beginAsGuest()
  await phone.record(600)
  await trimTo('0')
  await phone.tap('Trim')
  await phone.confirm('Trim')
  await expect(phone.figure('distance')).toHaveText(/^0\.1[46]$/)
  await trimTo('300')
  await phone.tap('Keep it whole')
  await expect(phone.figure('distance')).toHaveText('0.60')
})

test('an edited note is not lost without a question, and is kept once saved', async ({ phone }) => {
  await openImported(phone, gpxOf(loopPoints()))
  await phone.field('Note').fill('🏃'.repeat(281))
  await expect(phone.text('That is over 280 characters.')).toBeVisible()
  await phone.field('Note').fill('Windy')
  await phone.back()
  await phone.confirm('Cancel')
  await phone.tap('Save changes')
  await expect(phone.button('Save changes')).toBeHidden()
  await phone.page.reload()
  await expect(phone.field('Note')).toHaveValue('Windy')
})

test('with reduced motion the route is whole at once', async ({ newPhone }) => {
  const phone = await newPhone({ reducedMotion: 'reduce' })
  await phone.beginAsGuest()
  await phone.record(200)
  const line = phone.page.getByTestId('route-line')
  const first = await line.getAttribute('d')
  await phone.context.clock.runFor(2000)
  await expect(line).toHaveAttribute('d', first)
})
