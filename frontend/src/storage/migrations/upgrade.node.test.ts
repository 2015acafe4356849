import { entersZone } from '@relaxed/core/hiding/sharedRoute'
import { recordingOf } from '@relaxed/core/testing/routes'
import { loadDisk, textOnDisk } from '../../../testing/disk'
import { EMAIL, idsOn, runAt, SHARED, twoPhones } from '../../../testing/twoPhones'
import format1 from '../fixtures/format-1.json'

const contents = ({ phone }) =>
  Object.fromEntries([...phone.disk].map(([id, values]) => [id, Object.fromEntries(values)]))

function openEveryFile(app) {
  app.restart()
  for (const id of app.phone.disk.keys()) app.services.disk.open(id)
  idsOn(app)
}

test('an upgrade cut off at any write shows the same run, and finishes at the next launch', async () => {
  const { b } = await twoPhones()
  const upgrade = (writes) => {
    loadDisk(b.phone, format1)
    b.phone.writesLeft = writes
    openEveryFile(b)
    return [
      b.owner.runs.readAll(),
      b.owner.zones.all(),
      b.owner.outbox.read(),
      b.owner.profile.read(),
    ]
  }
  const shown = upgrade(100)
  const [upgraded, writes] = [contents(b), 100 - b.phone.writesLeft]
  expect(Object.values(upgraded).map(({ format }) => format)).toEqual(['3', '3', '3', '3'])
  for (let done = 0; done < writes; done++) {
    expect(upgrade(done)).toEqual(shown)
    b.phone.writesLeft = undefined
    openEveryFile(b)
    expect(contents(b)).toEqual(upgraded)
  }
})

test("an upgrade removes other people's cached routes, bytes and all", async () => {
  const { b } = await twoPhones()
  const owner = Object.keys(format1).find((id) => id.startsWith('owner.'))
  loadDisk(b.phone, { ...format1, [owner]: { ...format1[owner], 'group:1': '{"lat":48.13743}' } })
  b.restart().services.disk.wipeAll()
  expect(textOnDisk(b.phone)).not.toContain('48.13743')
})

/** Rewrites a phone's synced runs as 1.0.0 stored them, with these edits and deletes waiting. */
function downgrade(app, edits, deleted) {
  const file = app.phone.disk.get(`owner.${app.owner.id}`)
  const outbox = { [deleted]: 'deleteShared' }
  for (const { editCounts: _, overview: __, ...run } of app.owner.runs.readAll()) {
    delete run.confirmed.editCounts
    const edit = edits[run.id] && { ...edits[run.id], updatedAt: '2025-06-02T08:00:00.000Z' }
    if (edit) outbox[run.id] = 'put'
    file.set(
      `run:${run.id}`,
      JSON.stringify({ ...run, ...(edit && { ...edit, syncState: 'local' }) }),
    )
  }
  for (const key of file.keys()) if (/^(index:|zone:|restored)/.test(key)) file.delete(key)
  file.delete(`run:${deleted}`)
  file.set('outbox', JSON.stringify(outbox)).set('format', '1')
}

test('what 1.0.0 had yet to send or fetch is merged, and restored runs get their overviews', async () => {
  const { b, api, onBoth, serverRuns } = await twoPhones()
  const [hidden, deleted, crossed, untouched] = await onBoth(
    SHARED,
    ...[1, 2, 3, 4].map((minutes) => runAt(minutes)),
  )
  downgrade(
    b,
    { [hidden.id]: { visibility: 'private' }, [crossed.id]: { note: 'Windy' } },
    deleted.id,
  )
  // As the other phone's edit was stored by the 1.0.0 server.
  await api.db
    .updateTable('runs')
    .set({ note: 'By the river', updatedAt: Date.parse('2025-06-02T07:30:00Z') })
    .where('id', '=', crossed.id)
    .execute()

  expect([b.restart().owner.restored.read(), b.owner.runs.readOverview(untouched.id)]).toEqual([
    true,
    '',
  ])
  await b.sync()
  const runs = await serverRuns()
  expect([runs[hidden.id].visibility, runs[deleted.id], runs[crossed.id].note]).toEqual([
    'private',
    undefined,
    'Windy',
  ])
  expect(b.owner.runs.read(crossed.id).otherNotes).toEqual(['By the river'])
  expect(b.owner.runs.readOverview(untouched.id)).toBe(runs[untouched.id].overview)
})

test("a guest's run from 1.0.0 gets a zone where a ride ended, as well as its overview", async () => {
  const { b } = await twoPhones()
  const [there, back] = [runAt(100), runAt(50)]
  const afterRide = back.points.map((point) => ({ ...point, lat: point.lat + 0.1, segment: 1 }))
  const run = recordingOf([...there.points, ...afterRide])
  b.addRun(run, SHARED)
  const { overview: _, zones, ...stored } = b.owner.runs.read(run.id)
  b.phone.disk
    .get('owner.guest-1')
    .set(`run:${run.id}`, JSON.stringify({ ...stored, zones: zones.slice(0, 1) }))
    .set('format', '1')
  b.restart().fillOverviews()
  await jest.advanceTimersByTimeAsync(1000)
  const filled = b.owner.runs.read(run.id)
  expect([filled.overview.length > 0, filled.zones[0]]).toEqual([true, zones[0]])
  expect(filled.zones.some((zone) => entersZone(afterRide.slice(0, 1), zone))).toBe(true)
})

test('an erased file that is written again outlasts the next launch', async () => {
  const { a } = await twoPhones()
  const run = runAt(100)
  a.leaveAccount('signOut')
  await a.signIn(EMAIL)
  a.addRun(run, SHARED)
  a.restart().services.disk.deleteEmptied()
  expect([idsOn(a), a.owner.points.read(run.id)]).toEqual([[run.id], run.points])
})
