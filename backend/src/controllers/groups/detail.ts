import { dayIn } from '@relaxed/core/calendar'
import type { GroupDetail } from '@relaxed/core/schemas/group'
import { isoOf, notFound, type Api } from '../../api'
import { decodeStored, unlessDamaged } from '../../damage'
import { closedChallenges, openChallenges } from '../../db/groups/challenges'
import { endedMemberships, membersOf } from '../../db/groups/groups'
import { hiddenBy } from '../../db/groups/hiddenMembers'
import { feedPage, findFeedEntry } from '../../db/groups/sharing'
import type { Db } from '../../db/tables'
import { nameOf } from '../../db/accounts/users'
import { zonesOfUsers } from '../../db/runs/zones'
import { feedShape } from './feedShape'
import { requireMember } from './access'
import { alphabetically, presentGroup } from './replies'

const RUNS_PER_PAGE = 20

async function readMembers(db: Db, groupId: string) {
  return (await membersOf(db, groupId))
    .map((member) => ({ ...member, displayName: nameOf(member), hasName: !!member.displayName }))
    .sort(
      (a, b) => alphabetically(a.displayName, b.displayName) || alphabetically(a.userId, b.userId),
    )
}

type Member = Awaited<ReturnType<typeof readMembers>>[number]

const namesakesAmong = (members: Member[]) =>
  members
    .filter(({ displayName }, i) =>
      [members[i - 1], members[i + 1]].some(
        (neighbour) => neighbour && !alphabetically(neighbour.displayName, displayName),
      ),
    )
    .map(({ userId, joinedAt }) => ({ userId, joinedAt: isoOf(joinedAt) }))

// The cursor is a run's id, not its start, because the feed gives away no time of day.
async function readFeed(
  { db, log }: Api,
  groupId: string,
  members: Member[],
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

export async function showGroup(
  api: Api,
  userId: string,
  groupId: string,
  cursor?: string,
): Promise<GroupDetail> {
  const { db, now } = api
  const group = await requireMember(db, userId, groupId)
  const members = await readMembers(db, groupId)
  const at = now()
  const challenges = [
    ...(await openChallenges(db, [groupId], at)),
    ...(await closedChallenges(db, groupId, at)),
  ]
  const hiddenUserIds = (await hiddenBy(db, userId)).filter((id) =>
    members.some((member) => member.userId === id),
  )
  const feed = await readFeed(api, groupId, members, hiddenUserIds, cursor)
  return {
    ...presentGroup(group, challenges, { userId, ended: await endedMemberships(db, userId) }, at),
    members,
    hiddenUserIds,
    namelessIds: [
      ...members.filter(({ hasName }) => !hasName).map((member) => member.userId),
      ...feed.runs.filter(({ hasName }) => !hasName).map(({ id }) => id),
    ],
    namesakes: group.creatorId === userId ? namesakesAmong(members) : [],
    ...feed,
  }
}
