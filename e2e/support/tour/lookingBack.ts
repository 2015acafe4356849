import { planeAround } from '@relaxed/core/route/plane'
import { PARK } from '@relaxed/core/testing/routes'
import { streetPoints } from '@relaxed/core/testing/streets'
import type { Visit } from './visit'

const HOUR_MS = 3_600_000
const DAYS_AGO = [
  2, 4, 7, 9, 11, 15, 17, 20, 23, 25, 28, 30, 33, 37, 39, 42, 45, 49, 52, 56, 60, 63, 66, 70,
]
const HOLIDAY = { lat: 43.3183, lon: -1.9812 }
const OTHER_PARK = planeAround(PARK).toPlace({ x: 4000, y: 0 })

async function visitSummaryAndDetail({ phone, words, at, arrive, back }: Visit) {
  const { badges, common, run, trim } = words
  const { page, tap, text, choose } = phone
  const tick = (name: string) => page.getByRole('checkbox', { name }).click()
  await text(run.summary.first).waitFor()
  await phone.context.clock.runFor(3000)
  await at('summary')
  await tick(run.note.feeling.proud)
  await tap(`${run.visibility.private}. ${run.visibility.privateHint}`)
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
  await tick(run.share.extra.time)
  await tick(run.share.extra.day)
  await at('share-with-time')
  await back()
  await tap(trim.title)
  await page.getByRole('slider').last().fill('150')
  await arrive('trim', trim.body)
  await back()
  await tap(new RegExp(`^${run.describe.split(':')[0]}`))
  await phone.button(run.map.zoomIn).waitFor()
  await at('map')
}

export async function visitLookingBack(visit: Visit) {
  await visitSummaryAndDetail(visit)
  const { phone, words, server, at, arrive, back, email } = visit
  const { badges, common, home, yourMap } = words
  const runner = await server.account(email)
  for (const [seed, daysAgo] of DAYS_AGO.entries())
    await runner.addRun(
      streetPoints({
        seed: 36 + seed,
        blocks: 5 + (seed % 4),
        startedAt: Date.now() - (24 * daysAgo + (seed % 3)) * HOUR_MS,
        ...(daysAgo > 55 && { origin: daysAgo < 70 ? HOLIDAY : OTHER_PARK }),
      }),
    )
  await phone.page.goto('/history')
  await arrive('history', String(DAYS_AGO.length + 1) + yourMap.runs_other.replace('{{shown}}', ''))
  await phone.tap(new RegExp(`^${yourMap.title}`))
  await arrive('your-map', yourMap.hint)
  await phone.page.getByRole('checkbox').last().click()
  await at('your-map-day')
  await back()
  await phone.tab(common.tabs.home)
  await arrive('home', home.sample)
  await phone.tab(common.tabs.badges)
  await arrive('badges', badges.intro)
}
