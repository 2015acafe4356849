import type { Visit } from './visit'

export async function visitOnboarding({ phone, words, at, arrive, back }: Visit) {
  const { common, cues, groups, home, onboarding, profile, run, thoughts } = words
  const { tap, tab, choose } = phone
  await arrive('starting-point', onboarding.startingPoint.title)
  for (const point of ['calmer', 'returning'] as const) {
    await tap(new RegExp(onboarding.startingPoint[point].title))
    await arrive(`first-outing-${point}`, onboarding.firstOuting[point].body)
    await tap(common.back)
  }
  await tap(new RegExp(onboarding.startingPoint.new.title))
  await arrive('first-outing', onboarding.firstOuting.new.body)
  await tap(common.continue)
  await arrive('about', profile.weight.hint)
  await tap(common.continue)
  await arrive('ready', onboarding.ready.title)
  await tap(common.continue)
  await arrive('home-empty', home.sample)
  await tap(new RegExp(cues.rhythm.mostlyWalking, 'i'))
  await choose(new RegExp(cues.rhythm.own))
  await arrive('own-lengths', cues.own.warmUp)
  await phone.confirm(cues.own.done)
  await choose(new RegExp(cues.rhythm.halfAndHalf))
  await choose(cues.length.own)
  await at('cues')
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
