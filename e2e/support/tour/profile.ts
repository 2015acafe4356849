import type { Visit } from './visit'

export async function visitProfile({ phone, words, at, arrive }: Visit) {
  const { common, profile } = words
  const { tab, tap } = phone
  await tab(common.tabs.profile)
  await arrive('profile', profile.weight.hint)
  await phone.button(profile.deletion.action).scrollIntoViewIfNeeded()
  await at('profile-account')
  await tap(profile.deletion.action)
  await arrive('deletion', profile.deletion.title)
  await tap(common.cancel)
  await tap(new RegExp(`^${profile.about.title}`))
  await phone.page.getByRole('progressbar').waitFor({ state: 'hidden' })
  await at('about')
  await tap(common.done)
}
