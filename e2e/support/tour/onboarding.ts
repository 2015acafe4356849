import type { Visit } from './visit'

export async function visitOnboarding({ phone, words, at, arrive }: Visit) {
  const { common, groups, home, onboarding, profile, run } = words
  const { tap, tab, choose } = phone
  await choose(new RegExp(onboarding.startingPoint.returning.title))
  await at('starting-point')
  await tap(common.continue)
  await arrive('about', profile.weight.hint)
  await tap(common.continue)
  await arrive('ready', onboarding.ready.title)
  await tap(common.continue)
  await arrive('home-empty', home.sample)
  await tab(common.tabs.history)
  await arrive('history-empty', run.history.empty)
  await tab(common.tabs.groups)
  await arrive('groups-empty', groups.empty)
  await tab(common.tabs.home)
}
