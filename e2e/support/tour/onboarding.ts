import type { Visit } from './visit'

export async function visitOnboarding({ phone, words, at, arrive, back }: Visit) {
  const { common, cues, groups, home, onboarding, profile, run, thoughts } = words
  const { tap, tab, choose } = phone
  await arrive('starting-point', onboarding.startingPoint.title)
  await tap(new RegExp(onboarding.startingPoint.returning.title))
  await choose(onboarding.firstOuting.withCues)
  await at('first-outing')
  await tap(common.continue)
  await arrive('about', profile.weight.hint)
  await tap(common.continue)
  await arrive('ready', onboarding.ready.title)
  await tap(common.continue)
  await arrive('home-empty', home.sample)
  await tap(new RegExp(cues.rhythm.mostlyWalking, 'i'))
  await choose(new RegExp(cues.rhythm.own))
  await at('cues')
  await choose(new RegExp(cues.rhythm.halfAndHalf))
  await back()
  await tab(common.tabs.history)
  await arrive('history-empty', run.history.empty)
  await tab(common.tabs.groups)
  await arrive('groups-empty', groups.empty)
  await tab(common.tabs.profile)
  await tap(new RegExp(thoughts.title))
  await arrive('first-weeks', thoughts.intro)
  await back()
  await tab(common.tabs.home)
}
