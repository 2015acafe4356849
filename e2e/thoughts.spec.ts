import { source as axeSource } from 'axe-core'
import { expect, test } from './support/fixtures'

test('on a small phone, easing in opens with its safety line in view, at first and after a break', async ({
  newPhone,
}) => {
  const phone = await newPhone({ viewport: { width: 375, height: 667 } })
  const safety = phone.text('ask a health professional')
  await phone.beginAsGuest()
  await expect(safety).toBeInViewport({ ratio: 0.95 })

  await phone.record(200)
  await phone.page.getByRole('checkbox', { name: 'Tough' }).click()
  await phone.save()
  await phone.back()
  await expect(phone.text('Some days feel heavy')).toBeVisible()
  await phone.page.evaluate(axeSource)
  expect((await phone.page.evaluate(() => window.axe.run())).violations).toEqual([])

  await phone.context.clock.fastForward(15 * 86_400_000)
  await phone.page.reload()
  await expect(phone.text('Easing back in')).toBeVisible()
  await expect(safety).toBeInViewport({ ratio: 0.95 })
})
