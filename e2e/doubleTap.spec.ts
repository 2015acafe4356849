import { expect, test } from './support/fixtures'

/** Two taps on one spot, the second as late as a slow thumb makes it. */
async function tapTwice(target) {
  await target.click({ trial: true })
  const { x, y, width, height } = await target.boundingBox()
  const { mouse, clock } = target.page()
  // Stopped, so that on a busy machine the second tap is still no later.
  await clock.pauseAt((await target.evaluate(() => Date.now())) + 5000)
  await mouse.click(x + width / 2, y + height / 2)
  await target.page().waitForTimeout(150)
  await clock.runFor(150)
  await mouse.click(x + width / 2, y + height / 2)
  await clock.resume()
}

const inDialog = ({ page }, name) =>
  page.getByRole('dialog').getByRole('button', { name, exact: true })

test('a double tap is one action, from Start to Delete', async ({ phone }) => {
  const { page, button, text } = phone
  await phone.beginAsGuest()
  await tapTwice(button('Start'))
  await phone.jog(200)
  await tapTwice(button('Pause'))
  await tapTwice(button('Resume'))
  await phone.jog(200)
  await expect(button('Pause')).toBeVisible()

  await tapTwice(button('Hold to finish'))
  await tapTwice(inDialog(phone, 'Finish'))
  await tapTwice(button('Save'))
  await expect(button('Lovely')).toBeVisible()
  await tapTwice(button('Lovely'))
  await phone.field('Note').fill('Windy')
  await tapTwice(button('Save changes'))
  await expect(page).toHaveURL(/\/run\/[\w-]+$/)

  await page.goto('/history')
  await tapTwice(button(/0\.\d\d km/))
  await expect(page).toHaveURL(/\/run\/[\w-]+$/)
  await tapTwice(button('Delete run'))
  await tapTwice(inDialog(phone, 'Delete'))
  await expect(text('No runs yet.')).toBeVisible()
  await expect(page).toHaveURL(/\/history$/)
})

test('a double tap on Discard does not start another run', async ({ phone }) => {
  await phone.beginAsGuest()
  await phone.start()
  await phone.finish()
  await tapTwice(phone.button('Discard'))
  await expect(phone.button('Start')).toBeVisible()
  expect(await phone.spied()).toMatchObject({ uses: 1, watches: 0 })
})
