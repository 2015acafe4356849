import { trimRun } from '@relaxed/core/route/trim'
import { MONDAY_MORNING } from '@relaxed/core/testing/routes'
import { copyOfDisk, textOnDisk } from '../../../testing/disk'
import { EMAIL, offline, PRIVATE, runAt, SHARED, twoPhones } from '../../../testing/twoPhones'
import { packPoints } from '../../storage/runs/packedPoints'

const run = runAt(100)
const { id } = run
const cut = (fromS, toS) => {
  const start = Date.parse(run.startedAt)
  return trimRun(run, { from: start + fromS * 1000, to: start + toS * 1000 })
}

/** Each phone edits the run without having seen the other's edit, and then both catch up. */
async function crossEdits(choices, editOnA, editOnB) {
  const world = await twoPhones()
  const { a, b } = world
  await world.onBoth(choices, run)
  await b.pointsOf(id)
  const notices = []
  b.services.events.notices.subscribe((notice) => notices.push(notice))
  b.link.reply = offline
  await editOnA(a)
  await a.sync()
  jest.setSystemTime(MONDAY_MORNING + 60_000)
  editOnB(b)
  await b.sync()
  b.link.reply = undefined
  await world.syncInTurn(b, a)
  const expectEverywhere = async (fields) => {
    const copies = [a.owner.runs.read(id), b.owner.runs.read(id), (await world.serverRuns())[id]]
    expect(copies).toMatchObject([{ ...fields, syncState: 'synced' }, fields, fields])
  }
  return { ...world, notices, expectEverywhere }
}

const share = (phone) => phone.editRun(id, { visibility: 'groups' })
const unshare = (phone) => phone.editRun(id, { visibility: 'private' })
const write = (note) => (phone) => phone.editRun(id, { note })

test.each([
  ['first', share, write('Lovely light')],
  ['second', write('Lovely light'), share],
])(
  'a run shared by the %s phone stays shared when the other edits its note',
  async (_, ...edits) => {
    const { expectEverywhere, notices } = await crossEdits(PRIVATE, ...edits)
    await expectEverywhere({ visibility: 'groups', note: 'Lovely light' })
    expect(notices).toEqual([])
  },
)

test('Private wins where both changed visibility, even if one changed it there and back', async () => {
  const thereAndBack = async (phone) => (share(phone), await phone.sync(), unshare(phone))
  const { expectEverywhere } = await crossEdits(PRIVATE, thereAndBack, share)
  await expectEverywhere({ visibility: 'private' })
})

test('Private wins too where the server has it shared', async () => {
  const thereAndBack = async (phone) => (unshare(phone), await phone.sync(), share(phone))
  const { expectEverywhere } = await crossEdits(SHARED, thereAndBack, unshare)
  await expectEverywhere({ visibility: 'private' })
})

test('a cleared note that loses to a later text is announced, and can be cleared again', async () => {
  const noted = { ...SHARED, note: 'Before' }
  const { a, b, notices, expectEverywhere, syncInTurn } = await crossEdits(
    noted,
    write(null),
    write('Windy'),
  )
  expect([notices, b.owner.runs.read(id).otherNotes]).toEqual([['noteConflict'], ['']])
  b.settleOtherNote(id, '', true)
  await syncInTurn(b, a)
  await expectEverywhere({ note: null })
})

test('a note to settle outlasts a sign-out, which does not call it unsent', async () => {
  const { b } = await crossEdits(SHARED, write('By the river'), write('Windy'))
  b.leaveAccount('signOut')
  expect(b.device.formerAccounts.read()).toMatchObject([{ hasOnlyNotes: true }])
  await b.signIn(EMAIL)
  expect(b.owner.runs.read(id).otherNotes).toEqual(['By the river'])
})

test('a phone and its clone from a backup see a conflict when both edit a note', async () => {
  const { a, b, syncInTurn } = await twoPhones()
  a.addRun(run, PRIVATE)
  a.editRun(id, { note: 'Before the backup' })
  await a.sync()
  b.phone.disk = copyOfDisk(a.phone)
  await b.restart().signIn(EMAIL)
  b.link.reply = offline
  write('On the clone')(b)
  for (const note of ['Once', 'Twice']) await (write(note)(a), a.sync())
  b.link.reply = undefined
  await syncInTurn(b, a)
  const { note, otherNotes = [] } = b.owner.runs.read(id)
  expect([note, ...otherNotes].sort()).toEqual(['On the clone', 'Twice'])
})

test('of two notes the later stays, and the runner is told and can choose the other', async () => {
  const { a, b, notices, expectEverywhere, syncInTurn } = await crossEdits(
    SHARED,
    write('By the river'),
    write('Windy'),
  )
  await expectEverywhere({ note: 'Windy' })
  expect([notices, b.restart().owner.runs.read(id).otherNotes, b.hasNotesToSettle()]).toEqual([
    ['noteConflict'],
    ['By the river'],
    true,
  ])
  b.settleOtherNote(id, 'By the river', true)
  b.settleOtherNote(id, 'By the river', false)
  await syncInTurn(b, a)
  await expectEverywhere({ note: 'By the river' })
  expect(b.hasUnsentRuns()).toBe(false)
})

test('a note that arrives while the runner is typing is kept beside theirs', async () => {
  const { b } = await crossEdits(SHARED, write('By the river'), unshare)
  b.saveNote(id, 'Windy', null)
  expect(b.owner.runs.read(id)).toMatchObject({ note: 'Windy', otherNotes: ['By the river'] })
})

test.each([
  ['different ends leave the middle', cut(100, 9999), cut(0, 300), cut(100, 300)],
  ['the same end leave the shorter', cut(0, 200), cut(0, 300), cut(0, 200)],
  ['parts that do not meet leave the first to arrive', cut(0, 200), cut(300, 9999), cut(0, 200)],
])('trims of %s', async (_, onA, onB, left) => {
  const trim = (trimmed) => (phone) => phone.replaceWithTrimmed(trimmed)
  const { a, b, expectEverywhere } = await crossEdits(SHARED, trim(onA), trim(onB))
  await expectEverywhere({ distanceM: left.distanceM, activeSeconds: left.activeSeconds })
  for (const phone of [a, b]) {
    expect(await phone.pointsOf(id)).toEqual(left.points)
    expect(textOnDisk(phone.phone)).not.toContain(packPoints(run.points))
  }
})

test('an edit from a client that counts none is merged like any other', async () => {
  const world = await twoPhones()
  const { a } = world
  a.addRun(run, PRIVATE)
  await a.sync()
  const client = await world.signIn('Runner', EMAIL)
  const { editCounts: _, ...saved } = await client.ok(`GET /runs/${id}`)
  await client.ok(`PUT /runs/${id}`, { ...saved, ...SHARED, updatedAt: '2025-06-03T00:00:00Z' })
  write('Windy')(a)
  await a.sync()
  expect((await world.serverRuns())[id]).toMatchObject({ visibility: 'groups', note: 'Windy' })
})
