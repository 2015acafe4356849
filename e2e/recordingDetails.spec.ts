import { planeAround } from '@relaxed/core/route/plane'
import { PARK } from '@relaxed/core/testing/routes'
import { execFileSync } from 'node:child_process'
import { writeFileSync } from 'node:fs'
import { download } from './support/files'
import { expect, test } from './support/fixtures'

const east = (x: number) => planeAround(PARK).toPlace({ x, y: 0 })
const duration = (text: string) => text.split(':').reduce((sum, part) => sum * 60 + Number(part), 0)

function replay(file: Buffer) {
  const path = test.info().outputPath('details.json')
  writeFileSync(path, file)
  const options = { encoding: 'utf8', cwd: `${__dirname}/..` } as const
  return JSON.parse(execFileSync('npm', ['run', '-s', 'replay', '--', path], options))
}

async function saveDetails(phone, place = 'Disguised') {
  await phone.tap('Something looks wrong?')
  await expect(phone.text('The route is moved to the open sea and turned')).toBeVisible()
  await phone.choose(place)
  return download(phone, 'Save recording details')
}

test.beforeEach(({ phone }) => phone.beginAsGuest())

test('details of a run with a pause and a ride replay to its figures, and give no place away', async ({
  phone,
}) => {
  const requests = []
  await phone.start()
  phone.page.on('request', (request) => request.postData() && requests.push(request.url()))
  await phone.jog(400)
  await phone.tap('Pause')
  await phone.jog(200)
  await phone.tap('Resume')
  await phone.jog(300)
  for (let x = 1000; x <= 3900; x += 100) await phone.moveTo(east(x), 8)
  await phone.jog(400)
  await phone.finish()
  const shown = {
    distance: await phone.figure('distance').innerText(),
    seconds: duration(await phone.figure('time').innerText()),
  }

  const file = await saveDetails(phone)
  const { distanceM, activeSeconds, leftOut } = replay(file)
  const details = JSON.parse(String(file))
  expect({ distance: (distanceM / 1000).toFixed(2), seconds: activeSeconds }).toEqual(shown)
  expect(distanceM).toBeCloseTo(details.measured.distanceM, 0)
  expect(leftOut.map(({ kind }) => kind)).toEqual(['ride'])
  expect(details.events.map(({ type }) => type)).toEqual(
    expect.arrayContaining(['pause', 'resume', 'finish']),
  )
  expect(String(file)).not.toMatch(/\b(52\.5\d|13\.[34]\d)/)
  const times = String(file).match(/(?<![.\d])\d{13}/g)
  expect(times.filter((t) => new Date(Number(t)).getUTCFullYear() !== 2020)).toEqual([])

  // Even the real file has no place from the pause.
  const real = JSON.parse(String(await saveDetails(phone, 'Real')))
  const metres = real.fixes.flatMap((fix) => (fix.lat ? planeAround(PARK).toOffset(fix).x : []))
  expect([metres.length > 80, metres.filter((x) => x > 401 && x < 599)]).toEqual([true, []])

  await phone.save()
  const keys = Object.keys(await phone.storage())
  expect([keys.filter((key) => key.includes('details')), requests]).toEqual([[], []])
})

test('a run that is too short to save has details too', async ({ phone }) => {
  await phone.record(40)
  await expect(phone.text('That was a short one')).toBeVisible()
  const file = await saveDetails(phone)
  expect(replay(file).activeSeconds).toBe(JSON.parse(String(file)).measured.activeSeconds)
})
