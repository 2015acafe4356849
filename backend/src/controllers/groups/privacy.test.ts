import { startApi } from '../../testing/harness'

const NOTE = 'Ducks'

/** Every value in a reply, with the name of the field that holds it. */
function valuesIn(value, field = '') {
  if (Array.isArray(value)) return value.flatMap((item) => valuesIn(item, field))
  if (value && typeof value === 'object')
    return Object.entries(value).flatMap(([key, item]) => valuesIn(item, key))
  return [{ field, value }]
}

/** What someone gets from every route, after another member has shared a run. */
async function everyReplyTo(role) {
  const server = await startApi()
  const made = await server.startGroup()
  const { creator, member, group, draft } = made
  const [reader, runner] = role === 'creator' ? [creator, member] : [member, creator]
  const challenge = await made.challenge()
  await made.challenge({ metric: 'minutes' })
  const startedAt = server.clock.now + 1_234_000
  const run = await runner.run({ startedAt, metres: 4321 }, { note: NOTE, steps: 5678 })

  const body = { ...draft, name: 'Another', code: group.inviteCode, runId: run.id, badges: [] }
  const { paths } = (await server.call('GET /openapi.json')).body
  // What takes something away comes last, so that the rest still have something to show.
  const rank = (route) =>
    [
      /hidden|invite-code/,
      /DELETE \/groups.*(challengeId|runId)/,
      /DELETE.*(members|runner)/,
      /DELETE \/groups\/\{id\}$/,
      /deletion/,
    ].findLastIndex((pattern) => pattern.test(route))
  const routes = Object.entries(paths)
    .flatMap(([path, methods]) =>
      Object.keys(methods).map((verb) => `${verb.toUpperCase()} ${path}`),
    )
    .sort((a, b) => rank(a) - rank(b))
  const replies = []
  for (const route of routes) {
    const call = route
      .replace('{id}', route.includes(' /runs') ? run.id : group.id)
      .replace('{runId}', run.id)
      .replace('{userId}', member.id)
      .replace('{challengeId}', challenge.id)
    const payload = { POST: body, PATCH: {}, PUT: { ...run.upload, ...body } }[route.split(' ')[0]]
    replies.push({ route, ...(await reader.call(call, route.includes('badges') ? body : payload)) })
  }
  return { replies, run, runner }
}

const isTenth = (value) => Math.round(value * 10) / 10 === value

// A number in any other field fails the test, so a new one has to be thought about here.
const ALLOWED_NUMBERS = {
  shape: (value) => Number.isInteger(value) && value >= 0 && value <= 256,
  total: (value) => isTenth(value),
  target: (value) => value === 100,
  memberCount: (value) => value <= 2,
}

describe.each(['creator', 'member'])("no route gives a group's %s", (role) => {
  test("another runner's coordinates, scale, exact amounts, times or address", async () => {
    const { replies, run, runner } = await everyReplyTo(role)
    const { points, distanceM, startedAt, endedAt } = run.upload
    const secrets = [
      points[0].lat.toFixed(5).slice(0, -3),
      points[0].lon.toFixed(5).slice(0, -3),
      (distanceM / 1000).toFixed(5).slice(0, -3),
      startedAt.slice(11, 16),
      endedAt.slice(11, 16),
      run.saved.thumbnail,
      run.saved.overview,
      runner.email,
    ]
    for (const { route, body, text } of replies) {
      const texts = valuesIn(body).map(({ value }) => String(value))
      const leaked = secrets.filter((secret) => texts.some((each) => each.includes(secret)))
      // The reader's own account and runs have numbers of their own, and nobody else's ids.
      const isOwn = /^\w+ \/(me|runs)\b/.test(route) && !text.includes(run.id)
      const numbers = valuesIn(body).filter(
        ({ field, value }) =>
          typeof value === 'number' && !isOwn && !ALLOWED_NUMBERS[field]?.(value),
      )
      expect({ route, leaked, numbers }).toEqual({ route, leaked: [], numbers: [] })
    }

    const repliesWith = (words) =>
      replies.filter(({ text }) => text.includes(words)).map(({ route }) => route)
    const renaming = role === 'creator' ? ['PATCH /groups/{id}'] : []
    expect(repliesWith(NOTE).sort()).toEqual(['GET /groups/{id}', ...renaming, 'POST /groups/join'])
    expect(repliesWith('"total":4.3')).toHaveLength(role === 'creator' ? 6 : 3)
    const { challenges, runs } = replies.find(({ route }) => route === 'GET /groups/{id}').body
    expect(challenges.find(({ metric }) => metric === 'minutes').total).toBe(
      Math.round(run.upload.activeSeconds / 60),
    )
    expect(Math.max(...runs[0].shape.flat(2))).toBe(256)
    // A route that is never answered has not been checked.
    const unanswered = replies.filter(
      ({ route, status }) => route.includes('/groups') && status !== 200,
    )
    if (role === 'creator') expect(unanswered.map(({ route }) => route)).toEqual([])
  })
})
