import { loopPoints } from '@relaxed/core/testing/routes'
import { encodeTrack } from '@relaxed/core/track/trackCodec'
import { startApi } from './testing/harness'

const CUT_SHORT = Buffer.from([1, 255])
const OFF_THE_MAP = Buffer.from(encodeTrack(loopPoints().map((point) => ({ ...point, lat: 200 }))))

test.each([
  ['tracks', 'outline', CUT_SHORT, { inFeed: false, listed: true, status: 200 }],
  ['tracks', 'outline', OFF_THE_MAP, { inFeed: false, listed: true, status: 200 }],
  ['tracks', 'points', CUT_SHORT, { inFeed: true, listed: true, status: 404 }],
  ['tracks', 'points', OFF_THE_MAP, { inFeed: true, listed: true, status: 404 }],
  ['runs', 'timeZone', 'Eur\u0000pe', { inFeed: false, listed: true, status: 200 }],
  ['runs', 'zones', '[{', { inFeed: false, listed: false, status: 404 }],
])('a damaged %s.%s (%#) is named in the log, and stops no other run', async (...damage) => {
  const [table, column, value, expected] = damage
  const { api, logged, startGroup } = await startApi()
  const { member, detail } = await startGroup()
  const [damaged, whole] = [await member.run(), await member.run()]
  await api.db
    .updateTable(table)
    .set(column, value)
    .where(table === 'runs' ? 'id' : 'runId', '=', damaged.id)
    .execute()
  const [feed, list] = [(await detail()).runs, (await member.ok('GET /runs')).runs]
  const { status } = await member.call(`GET /runs/${damaged.id}`)
  const shownOf = ({ id }) => ({
    inFeed: feed.some((run) => run.id === id),
    listed: list.some((run) => run.id === id),
  })
  expect({ ...shownOf(damaged), status }).toEqual(expected)
  expect(shownOf(whole)).toEqual({ inFeed: true, listed: true })
  expect(new Set(logged.map(({ damagedRun }) => damagedRun))).toEqual(new Set([damaged.id]))
})
