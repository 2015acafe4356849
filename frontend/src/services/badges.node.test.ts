import { EMAIL, PRIVATE, runAt, twoPhones } from '../../testing/twoPhones'

test('a save or an import makes a badge new to the runner, and a restore does not', async () => {
  const { a, b } = await twoPhones()
  for (const phone of [a, b]) phone.connectBadges()
  a.addRun(runAt(100), PRIVATE)
  expect([a.owner.newBadges.read(), a.takeImportedBadges()]).toEqual([['firstRun'], []])
  a.markBadgesSeen(['firstRun'])

  a.addRuns([200, 300].map((minutes) => a.prepareRun(runAt(minutes))))
  const imported = a.takeImportedBadges()
  expect([imported.length > 0, a.owner.newBadges.read()]).toEqual([true, imported])

  await a.sync()
  await b.signIn(EMAIL)
  expect([b.owner.badges.read().length, b.owner.newBadges.read()]).toEqual([
    imported.length + 1,
    [],
  ])
})

test("badges that a guest's earlier runs deserve are theirs at launch", async () => {
  const { b } = await twoPhones()
  b.addRun(runAt(100), PRIVATE)
  b.restart().connectBadges()
  expect([b.owner.badges.read(), b.owner.newBadges.read()]).toMatchObject([
    [{ badgeCode: 'firstRun' }],
    [],
  ])
})
