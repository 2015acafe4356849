import { loopPoints } from '@relaxed/core/testing/routes'
import { gpxFile } from '@relaxed/core/testing/trackFiles'
import { download, importFiles } from './support/files'
import { expect, test } from './support/fixtures'

async function openImported(phone, content) {
  await phone.beginAsGuest()
  await phone.tab('History')
  await importFiles(phone, { 'run.gpx': content })
  await phone.tap(/ km · /)
}

test('a run exported in a German locale comes back whole on another phone', async ({
  newPhone,
}) => {
  const note = '<b>Fish & chips</b> ]]>'
  const paused = loopPoints().map((point, i) => ({ ...point, segment: Math.floor(i / 250) }))
  const [german, other] = [await newPhone({ locale: 'de-DE' }), await newPhone()]
  await openImported(german, gpxFile(paused))
  await german.field('Note').fill(note)
  await german.tap('Save changes')
  const exported = await download(german, /Export as GPX/)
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

test('the picture is the route alone until figures are added, and downloads as a PNG', async ({
  phone,
}) => {
  await openImported(phone, gpxFile(loopPoints({ metres: 3140 })))
  await phone.tap('Share as an image')
  const picture = phone.page.getByRole('img', { name: /^Picture/ })
  await expect(picture).toHaveText('Relaxed Running')
  const tick = (name) => phone.page.getByRole('checkbox', { name }).click()
  await tick('Time')
  await expect(picture).toHaveText('21 minRelaxed Running')
  await tick('Distance')
  await tick('Date')
  await expect(picture).toContainText('3.1 km · 21 min2 June 2025')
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
  await openImported(phone, gpxFile(loopPoints()))
  await phone.tap(/^Map of your route/)
  const box = () => phone.page.getByTestId('route-line').last().boundingBox()
  await phone.button('Zoom in').hover()
  const whole = await box()
  await phone.page.mouse.move(150, 400)
  await phone.page.mouse.down()
  await phone.page.mouse.move(250, 400, { steps: 20 })
  await phone.page.mouse.up()
  await expect.poll(async () => (await box()).x - whole.x).toBeGreaterThan(60)
  await phone.tap('Zoom in')
  await expect.poll(async () => (await box()).width / whole.width).toBeCloseTo(1.6, 1)
})

test('an edited note is not lost without a question, and is kept once saved', async ({ phone }) => {
  await openImported(phone, gpxFile(loopPoints()))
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
