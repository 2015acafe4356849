import type { Visit } from './visit'

export async function visitRefusals({ phone, words, arrive }: Visit) {
  const { common } = words
  const { page } = phone
  await phone.context.clearPermissions()
  await page.goto('/location')
  await arrive('location-help', common.settings)
  await page.goto('/nowhere')
  await arrive('not-found', common.notFound.title)
}
