import { dayIn } from '@relaxed/core/calendar'
import { distinctZones } from '@relaxed/core/route/hiddenZones'
import { sharedShape } from '@relaxed/core/route/shape'
import type { GroupDetail } from '@relaxed/core/schemas/group'
import { decodeTrack } from '@relaxed/core/trackCodec'
import { isoOf, notFound, type Api } from '../api'
import { closedChallenges, openChallenges } from '../db/challenges'
import { endedMemberships, membersOf } from '../db/groups'
import { hiddenBy } from '../db/hiddenMembers'
import { feedPage, findFeedEntry } from '../db/sharing'
import type { Db } from '../db/tables'
import { nameOf } from '../db/users'
import { zonesOfUsers } from '../db/zones'
import { requireMember } from './groupsAccess'
import { alphabetically, presentGroup } from './groupsReplies'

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
  db: Db,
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
    // Its own zones are read with the run, so they hold even if it is deleted meanwhile.
    const shape = sharedShape(
      decodeTrack(outline),
      distinctZones([...JSON.parse(ownZones), ...(zones.get(userId) ?? [])]),
    )
    return [{ id, displayName, hasName, day: dayIn(startedAt, timeZone), note, shape }]
  })
  return { runs, nextCursor: rows.length > RUNS_PER_PAGE ? (page.at(-1)?.id ?? null) : null }
}

export async function showGroup(
  { db, now }: Api,
  userId: string,
  groupId: string,
  cursor?: string,
): Promise<GroupDetail> {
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
  const feed = await readFeed(db, groupId, members, hiddenUserIds, cursor)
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
