import { dayIn } from '@relaxed/core/calendar'
import { distinctZones } from '@relaxed/core/hiding/hiddenZones'
import { sharedShape, type Shape } from '@relaxed/core/hiding/shape'
import { zonesNear } from '@relaxed/core/hiding/zonesNear'
import type { HiddenZone } from '@relaxed/core/schemas/run'
import { splitSegments, type TrackPoint } from '@relaxed/core/track/track'
import type { Api } from '../../api'
import { decodeStored, unlessDamaged } from '../../damage'
import { feedPage, feedsWithout, findFeedEntry, takeRunOutOfFeed } from '../../db/groups/feed'
import { zonesOfUsers } from '../../db/runs/zones'
import { notFound } from '../../refusal'
import { asCreator } from './access'

const RUNS_PER_PAGE = 20
/** So many zones would leave next to nothing of a route, and cutting each out takes time. */
const MOST_ZONES_ON_A_ROUTE = 300

/** What a group sees of a route, at a cost that the runner's other zones hardly change. */
function feedShape(outline: TrackPoint[], zones: HiddenZone[]): Shape {
  // Each may be given twice, as the run's and as the account's.
  const most = 2 * MOST_ZONES_ON_A_ROUTE + 1
  const near = distinctZones(zonesNear(splitSegments(outline), zones, { most }))
  return near.length > MOST_ZONES_ON_A_ROUTE ? [] : sharedShape(outline, near)
}

// The cursor is a run's id, not its start, because the feed gives away no time of day.
export async function readFeed(
  { db, log }: Api,
  groupId: string,
  members: { userId: string; displayName: string; hasName: boolean }[],
  hiddenUserIds: string[],
  cursor?: string,
) {
  const olderThan = cursor ? await findFeedEntry(db, groupId, cursor) : undefined
  if (cursor && !olderThan) throw notFound('run in the feed')
  const rows = await feedPage(db, groupId, hiddenUserIds, RUNS_PER_PAGE + 1, olderThan)
  const page = rows.slice(0, RUNS_PER_PAGE)
  // Cut on reading, so that a zone made later hides earlier routes too.
  const zones = await zonesOfUsers(
    db,
    page.map(({ userId }) => userId),
  )
  const runs = page.flatMap(({ id, userId, startedAt, timeZone, note, outline, ownZones }) => {
    const member = members.find((candidate) => candidate.userId === userId)
    if (!member || !outline) return []
    const { displayName, hasName } = member
    const shown = unlessDamaged(log, id, () => ({
      day: dayIn(startedAt, timeZone),
      // Its own zones are read with the run, so they hold even if it is deleted meanwhile.
      shape: feedShape(decodeStored(outline), JSON.parse(ownZones).concat(zones.get(userId) ?? [])),
    }))
    return shown ? [{ id, displayName, hasName, note, ...shown }] : []
  })
  return { runs, nextCursor: rows.length > RUNS_PER_PAGE ? (page.at(-1)?.id ?? null) : null }
}

export async function takeOutRun(api: Api, userId: string, groupId: string, runId: string) {
  await asCreator(api.db, userId, groupId, async (trx) => {
    if ((await feedsWithout(trx, runId, [groupId])).length) return
    if (!(await findFeedEntry(trx, groupId, runId))) throw notFound('run in the feed')
    await takeRunOutOfFeed(trx, groupId, runId)
    await api.erasures.add(trx, { kind: 'feedRun', groupId, runId })
  })
  return {}
}
