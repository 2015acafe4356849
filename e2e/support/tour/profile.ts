import type { Visit } from './visit'

export async function visitProfile({ phone, words, at, arrive }: Visit) {
  const { common, profile } = words
  const { tab } = phone
  await tab(common.tabs.profile)
  await arrive('profile', profile.weight.hint)
  await phone.button(profile.deletion.action).scrollIntoViewIfNeeded()
  await at('profile-account')
}
