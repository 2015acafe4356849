import { LIMITS } from '@relaxed/core/limits'
import { PRIVATE, runAt, twoPhones } from '../../../testing/twoPhones'

test("a run past the server's quota stays whole on the phone, and goes once there is room", async () => {
  const { a, api, serverRuns } = await twoPhones()
  const [old, extra] = [runAt(100), runAt(200)]
  a.addRun(old, PRIVATE)
  await a.sync()
  await api.db.updateTable('account_sizes').set('runs', LIMITS.runsPerAccount).execute()
  a.addRun(extra, PRIVATE)
  await a.sync()
  expect([a.owner.runs.read(extra.id).refusal, a.owner.points.read(extra.id)]).toEqual([
    'account_full',
    extra.points,
  ])
  a.removeRun(old.id)
  await a.sync()
  a.offerRefusedRuns()
  await a.sync()
  expect(Object.keys(await serverRuns())).toEqual([extra.id])
})
