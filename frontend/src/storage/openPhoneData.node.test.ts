import { offline, PRIVATE, runAt, twoPhones } from '../../testing/twoPhones'

test('a listener finds the outbox up to date', async () => {
  const { a, link } = await twoPhones()
  link.reply = offline
  const [run, seen] = [runAt(100), []]
  a.owner.runs.subscribe(() => seen.push(a.owner.outbox.read()))
  expect(a.owner.outbox.read()).toEqual({})
  a.addRun(run, PRIVATE)
  a.removeRun(run.id)
  expect(seen).toEqual([{ [run.id]: 'put' }, { [run.id]: 'delete' }])
})

test('work that outlasts its owner writes nothing and sends nothing', async () => {
  const { a, link } = await twoPhones()
  const former = a.owner
  a.leaveAccount('signOut')
  await jest.advanceTimersByTimeAsync(1000)
  link.calls.length = 0
  expect(() => former.cursor.write(5)).toThrow('closed')
  await former.sync()
  expect([former.isEmpty(), link.calls, a.owner.isGuest]).toEqual([true, [], true])
})

test('a watcher moves to the next owner, and hears no more of the last', async () => {
  const { a } = await twoPhones()
  const [former, listener] = [a.owner, jest.fn()]
  a.services.watchOwner(({ sharesNewRuns }) => sharesNewRuns, listener)
  a.device.account.write(null)
  former.sharesNewRuns.remove()
  a.owner.sharesNewRuns.write(true)
  expect(listener).toHaveBeenCalledTimes(2)
})
