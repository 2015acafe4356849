import { textOnDisk } from '../../../testing/disk'
import {
  EMAIL,
  idsOn,
  offline,
  PRIVATE,
  runAt,
  SHARED,
  twoPhones,
} from '../../../testing/twoPhones'
import { StorageFullError } from '../../storage/disk/jsonStore'

const [first, second] = [runAt(100), runAt(200)]

function damage({ phone, owner }, keys) {
  const file = phone.disk.get(`owner.${owner.id}`)
  for (const key of file.keys()) if (keys.test(key)) file.set(key, '{"cut')
}

test('with all but the runs damaged, a delete and a change to Private still go out', async () => {
  const { a, link, onBoth, serverRuns } = await twoPhones()
  await onBoth(SHARED, first, second)
  link.reply = offline
  a.removeRun(first.id)
  a.editRun(second.id, { visibility: 'private' })
  await a.sync()
  damage(a, /^(?!run:)/)
  link.reply = undefined
  expect(a.restart().owner.outbox.read()).toEqual({
    [first.id]: 'deleteShared',
    [second.id]: 'put',
  })
  await a.sync()
  expect(Object.values(await serverRuns())).toMatchObject([
    { id: second.id, visibility: 'private' },
  ])
  expect([idsOn(a), a.owner.zones.all()]).toEqual([[second.id], a.owner.runs.read(second.id).zones])
})

test('a damaged run is fetched again, and stays Private if it was about to be', async () => {
  const { a, link, onBoth, serverRuns } = await twoPhones()
  await onBoth({ ...SHARED, note: 'Windy' }, first, second)
  const whole = a.owner.runs.read(first.id)
  link.reply = offline
  a.editRun(second.id, { visibility: 'private' })
  await a.sync()
  damage(a, /^run:/)
  link.reply = undefined
  expect(a.restart().owner.runs.read(first.id)).toBeUndefined()
  await a.sync()
  expect([a.owner.runs.read(first.id), a.owner.points.read(first.id)]).toEqual([
    whole,
    first.points,
  ])
  expect((await serverRuns())[second.id]).toMatchObject({ visibility: 'private', note: 'Windy' })
})

test("a guest's damaged run is rebuilt from its points, and its text is set aside", async () => {
  const { b } = await twoPhones()
  b.addRun(first, PRIVATE)
  damage(b, /^(run|index):/)
  expect(idsOn(b.restart())).toEqual([])
  await b.sync()
  const { distanceM, activeSeconds, startedAt } = first
  expect(b.owner.runs.read(first.id)).toMatchObject({ distanceM, activeSeconds, startedAt })
  expect(b.phone.disk.get('owner.guest-1').get(`unreadable:run:${first.id}`)).toBe('{"cut')
})

test('a run that has vanished from the phone is fetched again', async () => {
  const { a, onBoth } = await twoPhones()
  await onBoth(PRIVATE, first, second)
  a.phone.disk.get(`owner.${a.owner.id}`).delete(`run:${first.id}`)
  await a.restart().sync()
  expect(idsOn(a)).toEqual([first.id, second.id].sort())
})

test('a delete that a full phone cannot note is refused, with the run left whole', async () => {
  const { a, onBoth } = await twoPhones()
  await onBoth(SHARED, first)
  a.phone.diskFull = true
  expect(() => a.removeRun(first.id)).toThrow(StorageFullError)
  expect([idsOn(a.restart()), a.owner.points.read(first.id)]).toEqual([[first.id], first.points])
})

test('a browser that is full to the last byte can still delete a run', async () => {
  const { b, onBoth, serverRuns } = await twoPhones()
  await onBoth(SHARED, first, second)
  b.phone.diskQuota = [...b.phone.disk.values()].flatMap((file) => [...file].flat()).join('').length
  b.removeRun(first.id)
  await b.sync()
  expect(Object.keys(await serverRuns())).toEqual([second.id])
})

test.each([0, 1, 2])('a save that fails at write %d leaves nothing of the run', async (writes) => {
  const { a, onBoth } = await twoPhones()
  await onBoth(PRIVATE, first)
  const elsewhere = runAt(200, { origin: { lat: 48.1, lon: 11.5 } })
  const zones = a.owner.zones.all()
  a.phone.writesLeft = writes
  expect(() => a.addRun(elsewhere, SHARED)).toThrow(StorageFullError)
  expect([idsOn(a.restart()), a.owner.zones.all()]).toEqual([[first.id], zones])
  a.phone.writesLeft = undefined
  a.services.disk.wipeAll()
  expect(textOnDisk(a.phone)).not.toContain(elsewhere.id)
})

test('a restore that fails says why, and is not taken for an empty account', async () => {
  const { a, b } = await twoPhones()
  a.addRun(first, PRIVATE)
  await a.sync()
  const state = () => [b.owner.restored.read(), b.owner.syncProblem().read(), idsOn(b)]
  b.link.reply = (deliver, route) => (route === 'get /runs' ? offline() : deliver())
  await b.signIn(EMAIL)
  expect(state()).toEqual([false, 'unreachable', []])
  b.link.reply = undefined
  b.phone.diskFull = true
  await b.sync()
  expect(state()).toEqual([false, 'full', []])
  b.phone.diskFull = false
  await jest.advanceTimersByTimeAsync(10_000)
  await b.sync()
  expect(state()).toEqual([true, null, [first.id]])
})
