import { loopPoints } from '@relaxed/core/testing/routes'
import { en } from '../../frontend/src/locales/en'
import { es } from '../../frontend/src/locales/es'
import type { startLocalServer } from '../../scripts/localServer'
import type { Phone } from './phone'

type Server = Awaited<ReturnType<typeof startLocalServer>>

const DAY_MS = 86_400_000

async function groupWithAChallenge(server: Server) {
  const host = await server.account(undefined, 'Park host')
  const group = await host.call('POST /groups', { name: 'Sunday strollers' })
  const dayIn = (days: number) => new Date(Date.now() + days * DAY_MS).toISOString().slice(0, 10)
  await host.call(`POST /groups/${group.id}/challenges`, {
    title: 'Round the lake, together',
    metric: 'distance',
    target: 20,
    startsOn: dayIn(-1),
    endsOn: dayIn(20),
  })
  await host.addRun(loopPoints({ startedAt: Date.now(), metres: 4200, seed: 4 }), {
    visibility: 'groups',
    note: 'Ducks everywhere.',
  })
  return group
}

/** Visits every screen as a new runner would, and calls `at` on each. */
export async function tour(
  phone: Phone,
  server: Server,
  language: 'en' | 'es',
  at: (screen: string) => Promise<void>,
) {
  const { common, onboarding, signIn, profile, home, live, run, groups, badges } = { en, es }[
    language
  ]
  const { page, tap, tab, field, text, choose } = phone
  const email = `runner-${Date.now()}-${process.pid}@example.org`
  const back = () => page.getByRole('link').first().click()
  async function arrive(screen: string, words: string) {
    await text(words).first().waitFor()
    await at(screen)
  }

  await page.goto('/')
  await arrive('welcome', onboarding.welcome.title)
  await field(signIn.email).fill(email)
  await tap(signIn.sendCode)
  await arrive('code', signIn.code.resend)
  await field(signIn.code.label).fill('123456')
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

  await tap(home.start)
  await tap(live.holdToFinish)
  await arrive('finish-question', live.confirmFinish.title)
  await phone.confirm(live.finish)
  await arrive('too-short', run.summary.tooShort.title)
  await tap(run.summary.discard)

  await tap(home.start)
  await text(live.signal.good).waitFor()
  const lap = loopPoints({ metres: 2400, everySeconds: 8, seed: 3 }).slice(1)
  for (const [i, place] of lap.entries()) {
    await phone.moveTo(place, Math.floor(i / 15) % 3 ? 7 : 12)
    if (i === 85) await at('live')
  }
  await tap(live.holdToFinish)
  await phone.confirm(live.finish)
  await text(run.summary.first).waitFor()
  await phone.context.clock.runFor(2000)
  await at('summary')
  await choose(run.visibility.groups)
  await page.getByRole('img', { name: run.visibility.preview }).scrollIntoViewIfNeeded()
  await at('summary-shared')
  await tap(common.save)
  await text(badges.celebrate).waitFor()
  await phone.context.clock.runFor(2000)
  await at('badge')
  await tap(badges.thanks)
  await at('detail')
  await page.getByRole('img', { name: /\d:\d\d .* \d+:\d\d/ }).scrollIntoViewIfNeeded()
  await at('detail-graph')
  await tap(run.share.title)
  await arrive('share', run.share.hint)
  await back()
  await tap(new RegExp(run.trim.title))
  await page.getByRole('slider').fill('200')
  await arrive('trim', run.trim.body)
  await back()
  await page.getByRole('button').first().click()
  await phone.button(run.map.zoomIn).waitFor()
  await at('map')

  const runner = await server.account(email)
  for (const [i, daysAgo] of [1, 6, 9, 13, 20, 34].entries())
    await runner.addRun(
      loopPoints({
        startedAt: Date.now() - daysAgo * DAY_MS,
        metres: 3400 - 330 * i,
        seed: i + 5,
        speedMps: 1.9,
      }),
    )
  await page.goto('/history')
  await arrive('history', run.gpx.import)
  await tab(common.tabs.home)
  await arrive('home', home.sample)
  await tab(common.tabs.badges)
  await arrive('badges', badges.intro)
  await tab(common.tabs.profile)
  await arrive('profile', profile.weight.hint)
  await phone.button(profile.deletion.action).scrollIntoViewIfNeeded()
  await at('profile-account')

  await page.goto(`/join/${(await groupWithAChallenge(server)).inviteCode}`)
  await arrive('join', groups.join.invited)
  await tap(groups.join.action)
  await arrive('group', 'Ducks everywhere.')
  await back()
  await tab(common.tabs.groups)
  await arrive('groups', 'Sunday strollers')
  await tap(groups.create.title)
  await field(groups.create.name).fill('Lunchtime laps')
  await at('create-group')
  await tap(groups.create.title)
  await page.getByTestId('invite-code').scrollIntoViewIfNeeded()
  await at('group-invite')
  await tap(groups.challenge.create)
  await field(groups.challenge.name).waitFor()
  await tap(groups.challenge.create)
  await arrive('create-challenge', common.required)

  await phone.context.clearPermissions()
  await page.goto('/location')
  await arrive('location-help', common.settings)
  await page.goto('/nowhere')
  await arrive('not-found', common.notFound.title)
}

/** Sets the browser's own font size, which the app follows as it would a phone's text size. */
export async function enlargeText({ context, page }: Phone, scale: number) {
  const session = await context.newCDPSession(page)
  await session.send('Page.setFontSizes', { fontSizes: { standard: 16 * scale } })
}
