import { loopPoints } from '@relaxed/core/testing/routes'
import type { Visit } from './visit'

const DAY_MS = 86_400_000

export async function visitLookingBack({ phone, words, server, at, arrive, back, email }: Visit) {
  const { badges, common, files, home, run, trim } = words
  const { page, tap, tab, text, choose } = phone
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
  await tap(new RegExp(trim.title))
  await page.getByRole('slider').fill('200')
  await arrive('trim', trim.body)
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
  await arrive('history', files.import)
  await tab(common.tabs.home)
  await arrive('home', home.sample)
  await tab(common.tabs.badges)
  await arrive('badges', badges.intro)
}
