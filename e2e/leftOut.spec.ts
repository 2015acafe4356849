import { planeAround } from '@relaxed/core/route/plane'
import { PARK } from '@relaxed/core/testing/routes'
import { expect, test } from './support/fixtures'

const at = (x, y = 0) => planeAround(PARK).toPlace({ x, y })
const kilometres = async (phone) =>
  parseFloat((await phone.figure('distance').textContent()).match(/\d+\.\d+/))
const faint = ({ page }) => page.getByRole('img').getByTestId('route-faint')

/** North from `x`, at 7.6 m/s: too quick for a run, and slow enough to count. */
async function ride(phone, x, fromY = 0) {
  for (let y = 76; y <= 1520; y += 76) await phone.moveTo(at(x, fromY + y), 10)
}

test('a ride is drawn faintly, counted by one tap, and stays so through a restart', async ({
  phone,
}) => {
  await phone.beginAsGuest()
  await phone.start()
  await phone.jog(400)
  await ride(phone, 400)
  await expect(phone.text('This looks like a ride')).toBeVisible()
  await phone.jog(400)
  await phone.finish()

  await expect(phone.text(/^Left out: what looked like a ride, for [34] min/)).toBeInViewport()
  await expect(faint(phone)).toHaveCount(1)
  expect(await kilometres(phone)).toBeCloseTo(0.8, 0.7)
  await phone.button('Count it').dblclick()
  await expect.poll(() => kilometres(phone)).toBeCloseTo(2.32, 1)
  await phone.page.reload()
  await expect(phone.text(/^Counted: what looked like a ride/)).toBeInViewport()
  expect(await kilometres(phone)).toBeCloseTo(2.32, 1)
  await phone.tap('Leave it out')
  await expect.poll(() => kilometres(phone)).toBeCloseTo(0.8, 0.7)

  await phone.tap(/Trim the run/)
  await expect(faint(phone)).toHaveCount(1)
  await phone.page.getByRole('slider').last().fill('15')
  await expect.poll(() => faint(phone).count()).toBeGreaterThan(1)
  await phone.tap('Trim')
  await expect(phone.button('Save')).toBeVisible()
  await expect(phone.text(/looked like a ride/)).toBeHidden()
})

test('small laps that look like a rest get the summary, and can be counted and saved', async ({
  phone,
}) => {
  await phone.beginAsGuest()
  await phone.start()
  for (let i = 1; i <= 60; i++)
    await phone.moveTo(at(12 * Math.sin(i / 2), 12 * Math.cos(i / 2) - 12), 6, 28)
  await expect(phone.text('You seem to be resting')).toBeVisible()
  await phone.finish()

  await expect(phone.text(/looked like a rest.*count it to save this run/)).toBeInViewport()
  await expect(faint(phone)).toHaveCount(1)
  await expect(phone.button('Save')).toBeDisabled()
  await phone.tap('Count it')
  await expect.poll(() => kilometres(phone)).toBeGreaterThan(0.1)
  await phone.save()
})

test('several parts are each offered, and can be counted together', async ({ phone }) => {
  await phone.beginAsGuest()
  await phone.start()
  await phone.jog(400)
  await ride(phone, 400)
  await phone.jog(600)
  await ride(phone, 1000, 1520)
  await phone.finish()

  await expect(phone.text('2 rides or rests are left out, in grey.')).toBeInViewport()
  await phone.button('Count it').last().click()
  await expect(phone.text('One ride or rest is left out, in grey.')).toBeVisible()
  await phone.tap('Count all')
  await expect.poll(() => kilometres(phone)).toBeCloseTo(4.04, 1)
})
