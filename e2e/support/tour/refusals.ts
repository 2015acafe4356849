import { planeAround } from '@relaxed/core/route/plane'
import { loopPoints, PARK } from '@relaxed/core/testing/routes'
import type { Visit } from './visit'

/** A weak signal, and then a Finish that is forgotten. */
async function visitMishaps({ phone, words, arrive }: Visit) {
  const { home, leftOut, live, recording, run } = words
  const near = (x: number, y: number) => planeAround(PARK).toPlace({ x, y })
  await phone.page.goto('/')
  await phone.tap(home.start)
  for (let fix = 0; fix < 6; fix++) await phone.moveTo(near(fix, 0), 8, 40)
  await arrive('not-counting', recording.notCounting.poorSignal)
  for (const place of loopPoints({ metres: 500, everySeconds: 8 })) await phone.moveTo(place, 8)
  for (let fix = 0; fix < 24; fix++) await phone.moveTo(near(fix % 2, fix % 3), 30)
  await arrive('still-out', recording.reminder.stillOut.title)
  await phone.tap(live.holdToFinish)
  await phone.confirm(live.finish)
  await phone.context.clock.runFor(2000)
  await arrive('ended-early', leftOut.keepWhole)
  await phone.tap(run.summary.discard)
  await phone.confirm(run.summary.discard)
}

/** A ride in the middle and another at the end, which the summary offers one by one. */
async function visitRides({ phone, words, arrive }: Visit) {
  const { home, leftOut, live, run } = words
  let [x, y] = [0, 0]
  async function go(fixes: number, east: number, north: number) {
    for (let fix = 0; fix < fixes; fix++)
      await phone.moveTo(planeAround(PARK).toPlace({ x: (x += east), y: (y += north) }), 20)
  }
  await phone.tap(home.start)
  for (const way of [1, -1]) {
    await go(12, 50, 0)
    await go(4, 0, way * 220)
  }
  await phone.tap(live.holdToFinish)
  await phone.confirm(live.finish)
  await phone.context.clock.runFor(2000)
  await arrive('left-out', leftOut.countAll)
  await phone.tap(run.summary.discard)
  await phone.confirm(run.summary.discard)
}

export async function visitRefusals(visit: Visit) {
  const { phone, words, arrive } = visit
  const { common } = words
  const { page } = phone
  await visitMishaps(visit)
  await visitRides(visit)
  await phone.context.clearPermissions()
  await page.goto('/location')
  await arrive('location-help', common.settings)
  await page.goto('/nowhere')
  await arrive('not-found', common.notFound.title)
}
