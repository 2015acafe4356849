import { PRIVATE, runAt, twoPhones } from '../../../testing/twoPhones'

test('runs that a full account refuses stay with the reason, and one retry sends them all', async () => {
  const { a, link, serverRuns } = await twoPhones()
  const runs = [runAt(100), runAt(200)]
  link.reply = async (deliver, route) =>
    route.startsWith('put /runs')
      ? { status: 403, data: { code: 'account_full', message: 'Full' } }
      : deliver()
  for (const run of runs) a.addRun(run, PRIVATE)
  await a.sync()
  expect(a.restart().readRun(runs[0].id)).toMatchObject({ refused: true, refusal: 'account_full' })
  link.reply = undefined
  a.offerRefusedRuns()
  await a.sync()
  expect(Object.keys(await serverRuns())).toHaveLength(2)
})

test('a fault in the app is not called a lost connection, and does not stop the runs', async () => {
  const { a, serverRuns } = await twoPhones()
  a.phone.settings.sentryDsn = 'https://key@sentry.example.org/1'
  jest.spyOn(a.storedProfile, 'read').mockImplementation(() => {
    throw new TypeError('A fault')
  })
  a.storedRestored.write(false)
  a.addRuns([a.prepareRun(runAt(100), { calories: 1 })])
  await a.sync()
  expect([a.syncProblem.read(), Object.keys(await serverRuns()).length]).toEqual(['failed', 1])
  expect(a.phone.crashes).toEqual([new TypeError('A fault')])
})
