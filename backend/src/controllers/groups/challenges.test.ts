import { partsContributed, totalOf } from '@relaxed/core/groups/challenges'
import { loopPoints, seededRandom } from '@relaxed/core/testing/routes'
import { startApi } from '../../testing/harness'
import { editOf, uploadOf } from '../../testing/uploads'

async function start() {
  const server = await startApi()
  const group = await server.startGroup()
  return { ...server, ...group, first: async () => (await group.detail()).challenges[0] }
}

test('the total follows a run that is shared, shortened, made private and deleted', async () => {
  const { member, challenge, first } = await start()
  await challenge()
  let { id, upload } = await member.run({ metres: 5000 }, { visibility: 'private' })
  async function totalAfter(changes) {
    await member.ok(`PUT /runs/${id}`, (upload = editOf(upload, changes)))
    return (await first()).total
  }
  const half = upload.points.slice(0, 100)
  expect((await first()).total).toBe(0)
  expect(await totalAfter({ visibility: 'groups' })).toBe(5)
  expect(await totalAfter({ points: half })).toBe(Math.round(uploadOf(half).distanceM / 100) / 10)
  expect(await totalAfter({ visibility: 'private' })).toBe(0)
  await totalAfter({ visibility: 'groups' })
  await member.ok(`DELETE /runs/${id}`)
  expect((await first()).total).toBe(0)
})

test('completed is final, even if the total falls', async () => {
  const { member, challenge, first } = await start()
  await challenge({ metric: 'runs', target: 1 })
  await member.ok(`DELETE /runs/${(await member.run()).id}`)
  expect(await first()).toMatchObject({ state: 'completed', total: 0 })
})

test('a long challenge that completes after two shorter ones ended comes first, and is listed for 14 days', async () => {
  const { member, challenge, detail, clock } = await start()
  await challenge({ title: 'Season', metric: 'runs', target: 1 })
  for (const endsOn of ['2025-06-04', '2025-06-03']) {
    clock.now += 1000
    await challenge({ title: endsOn, endsOn })
  }
  clock.now = Date.parse('2025-06-10T12:00:00Z')
  await member.run()
  clock.now += 86_400_000
  await member.run()
  const season = { title: 'Season', state: 'completed', completedOn: '2025-06-10' }
  expect((await detail()).challenges).toMatchObject([
    season,
    { title: '2025-06-04' },
    { title: '2025-06-03' },
  ])
  expect(await member.ok('GET /groups')).toMatchObject([{ challenges: [season] }])
  clock.now += 14 * 86_400_000
  expect(await member.ok('GET /groups')).toMatchObject([{ challenges: [] }])
})

test.each([
  ['Pacific/Kiritimati', '2025-06-09T10:00:00Z'],
  ['Pacific/Pago_Pago', '2025-06-10T11:00:00Z'],
  ['Asia/Kathmandu', '2025-06-09T18:15:00Z'],
])('a one-day challenge in %s runs from midnight to midnight there', async (timeZone, midnight) => {
  const { member, challenge, first, clock } = await start()
  await challenge({ metric: 'runs', startsOn: '2025-06-10', endsOn: '2025-06-10', timeZone })
  const seen = []
  for (const offset of [-1, 0, 86_399_999, 86_400_000]) {
    clock.now = Date.parse(midnight) + offset
    await member.run()
    const { state, total } = await first()
    seen.push([state, total])
  }
  expect(seen).toEqual([
    ['upcoming', 0],
    ['active', 1],
    ['active', 2],
    ['ended', 2],
  ])
})

test('a run started as a member counts though it syncs after leaving or an early end', async () => {
  const { creator, member, challenge, first, clock, path } = await start()
  const { id } = await challenge({ metric: 'minutes' })
  const startedAt = clock.now
  clock.now += 1000
  await member.ok(`DELETE ${path}/members/${member.id}`)
  await creator.ok(`POST ${path}/challenges/${id}/end`)
  await member.run({ startedAt })
  await member.run()
  await creator.run()
  expect(await first()).toMatchObject({ state: 'ended', total: 20 })
})

test('a total just short of the target is not rounded up to it', async () => {
  const { member, challenge, first } = await start()
  await challenge({ target: 5 })
  await member.run({ metres: 4960 })
  expect(await first()).toMatchObject({ total: 4.9, state: 'active' })
  await member.run({ metres: 200 })
  expect(await first()).toMatchObject({ total: 5.2, state: 'completed' })
})

test('a challenge that is ended early keeps that day, and no late share completes it', async () => {
  const { creator, member, challenge, first, clock, path } = await start()
  const { id } = await challenge({ metric: 'runs', target: 1, timeZone: 'Asia/Tokyo' })
  const startedAt = clock.now
  clock.now = Date.parse('2025-06-09T20:00:00Z')
  const end = () => creator.ok(`POST ${path}/challenges/${id}/end`)
  expect(await end()).toMatchObject({ state: 'ended', endedOn: '2025-06-10' })
  clock.now += 3 * 86_400_000
  await end()
  await member.run({ startedAt })
  expect(await first()).toMatchObject({ state: 'ended', endedOn: '2025-06-10', total: 1 })
})

test('a run that syncs after the last day can still complete a challenge that ran its course', async () => {
  const { member, challenge, first, clock } = await start()
  await challenge({ metric: 'runs', target: 1, endsOn: '2025-06-02' })
  const startedAt = clock.now
  clock.now += 2 * 86_400_000
  expect(await first()).toEqual(expect.not.objectContaining({ endedOn: expect.anything() }))
  await member.run({ startedAt })
  expect((await first()).state).toBe('completed')
})

test('runs from before a challenge was made leave its total exactly, with their run or account', async () => {
  const { creator, member, challenge, clock, dump } = await start()
  const kept = await creator.run({ metres: 1234 })
  const [deleted] = [await creator.run({ metres: 777 }), await member.run({ metres: 999 })]
  clock.now += 86_400_000
  await member.run({ metres: 555 })
  for (const metric of ['distance', 'runs', 'minutes']) await challenge({ metric })
  await creator.ok(`DELETE /runs/${deleted.id}`)
  await member.ok('POST /me/deletion')
  await challenge()
  for (const { metric, parts } of (await dump()).challenges)
    expect(parts).toBe(partsContributed(metric, kept.saved))
})

test('a run from a phone whose clock is ahead counts once, through leaving and joining again', async () => {
  const { member, group, path, challenge, detail, clock } = await start()
  await challenge({ metric: 'runs' })
  const leave = () => member.ok(`DELETE ${path}/members/${member.id}`)
  await leave()
  const { id } = await member.run({ startedAt: clock.now + 60_000 })
  for (let stay = 0; stay < 2; stay++) {
    await member.ok('POST /groups/join', { code: group.inviteCode })
    expect(await detail()).toMatchObject({ runs: [{ id }], challenges: [{ total: 1 }] })
    await leave()
  }
  expect((await detail()).challenges).toMatchObject([{ total: 1 }])
  await member.ok(`DELETE /runs/${id}`)
  expect((await detail()).challenges).toMatchObject([{ total: 0 }])
})

test('bad targets and dates, and a 21st open challenge, are refused', async () => {
  const { creator, challenge, path, draft } = await start()
  const refusal = async (changes) =>
    (await creator.call(`POST ${path}/challenges`, { ...draft, ...changes })).body.message
  expect(await refusal({ target: 0 })).toMatch('target')
  expect(await refusal({ metric: 'minutes', target: 0.4 })).toMatch('whole number')
  expect(await refusal({ endsOn: '2025-05-31' })).toMatch('endsOn')
  expect(await refusal({ startsOn: '2025-02-30' })).toMatch('startsOn')
  for (let i = 0; i < 20; i++) await challenge()
  expect(await refusal({})).toMatch('20 open challenges')
})

test('simultaneous uploads and new challenges leave every total right', async () => {
  const { creator, member, challenge, detail } = await start()
  await Promise.all(
    Array.from({ length: 10 }, () => [
      creator.run(),
      member.run(),
      challenge({ metric: 'runs' }),
    ]).flat(),
  )
  expect((await detail()).challenges.map(({ total }) => total)).toEqual(Array(10).fill(20))
})

test.each([1, 2, 3, 4])(
  'random comings, goings and edits match a plain recount (seed %d)',
  async (seed) => {
    const { creator, member, signIn, group, path, challenge, clock, dump } = await start()
    const random = seededRandom(seed)
    const pick = (list) => list[Math.floor(random() * list.length)]
    const others = [member, await signIn(), await signIn()]
    const stays = [creator, member].map((user) => ({ user, from: clock.now, to: Infinity }))
    const stayOf = (user) => stays.find((stay) => stay.user === user && stay.to === Infinity)
    const runs = new Set()
    const day = (offset) => new Date(clock.now + offset * 86_400_000).toISOString().slice(0, 10)

    async function joinOrLeave(user = pick(others)) {
      if (!stayOf(user)) {
        await user.ok('POST /groups/join', { code: group.inviteCode })
        return stays.push({ user, from: clock.now, to: Infinity })
      }
      await user.ok(`DELETE ${path}/members/${user.id}`)
      stayOf(user).to = clock.now
    }
    async function upload(user = pick([creator, ...others])) {
      const startedAt = clock.now - Math.ceil(random() * 86_400_000)
      runs.add({
        user,
        ...(await user.run(
          { startedAt, metres: 500 + random() * 900 },
          { visibility: pick(['groups', 'groups', 'private']) },
        )),
      })
    }
    async function edit(run = pick([...runs])) {
      if (!run) return
      const shorter = uploadOf(
        loopPoints({ startedAt: Date.parse(run.upload.startedAt), metres: 300 }),
      )
      run.upload = editOf(
        run.upload,
        pick([
          { visibility: 'private' },
          { visibility: 'groups' },
          {
            ...shorter,
            visibility: run.upload.visibility,
            updatedAt: editOf(run.upload).updatedAt,
          },
        ]),
      )
      await run.user.ok(`PUT /runs/${run.id}`, run.upload)
    }
    async function remove(run = pick([...runs])) {
      if (runs.delete(run)) await run.user.ok(`DELETE /runs/${run.id}`)
    }
    const addChallenge = () =>
      challenge({
        metric: pick(['distance', 'runs', 'minutes']),
        target: 9999,
        startsOn: day(-2),
        endsOn: day(2),
      })

    for (let step = 0; step < 120; step++) {
      clock.now += Math.ceil(random() * 6 * 3600_000)
      await pick([joinOrLeave, upload, upload, upload, edit, edit, remove, addChallenge])()
    }

    const { challenges } = await dump()
    expect(challenges.filter(({ parts }) => parts > 0).length).toBeGreaterThan(3)
    for (const { metric, startsOn, endsOn, parts } of challenges) {
      const counted = [...runs].filter(({ user, upload: { startedAt, visibility } }) => {
        const wasMember = stays.some(
          (stay) =>
            stay.user === user &&
            Date.parse(startedAt) >= stay.from &&
            Date.parse(startedAt) < stay.to,
        )
        return (
          visibility === 'groups' &&
          wasMember &&
          startedAt.slice(0, 10) >= startsOn &&
          startedAt.slice(0, 10) <= endsOn
        )
      })
      const amounts = counted.map(
        ({ upload: run }) =>
          ({ distance: run.distanceM / 1000, runs: 1, minutes: run.activeSeconds / 60 })[metric],
      )
      expect(totalOf(metric, parts)).toBeCloseTo(
        amounts.reduce((sum, amount) => sum + amount, 0),
        4,
      )
    }
  },
)
