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
  expect(a.restart().owner.runs.read(runs[0].id)).toMatchObject({
    refused: true,
    refusal: 'account_full',
  })
  link.reply = undefined
  a.offerRefusedRuns()
  await a.sync()
  expect(Object.keys(await serverRuns())).toHaveLength(2)
})

test('a fault in the app is not called a lost connection, and does not stop the runs', async () => {
  const { a, serverRuns } = await twoPhones()
  jest.spyOn(a.owner.profile, 'read').mockImplementation(() => {
    throw new TypeError('A fault')
  })
  a.owner.restored.write(false)
  a.addRuns([a.prepareRun(runAt(100), { calories: 1 })])
  await a.sync()
  expect([a.owner.syncProblem().read(), Object.keys(await serverRuns()).length]).toEqual([
    'failed',
    1,
  ])
  expect(a.phone.crashes).toEqual([new TypeError('A fault')])
})
