import { missingBadges } from '@relaxed/core/badges'
import type { EarnedBadges, User } from '@relaxed/core/schemas/account'
import type { Profile } from '@relaxed/core/schemas/profile'
import { isoOf, type Api } from '../api'
import { withdraw } from '../db/contributions'
import { addDeletionRequest } from '../db/deletions'
import { endMembership, groupsOf, lockGroupsOfUser, removeGroup } from '../db/groups'
import type { UserRow } from '../db/tables'
import { addBadges, asUser, nameOf, readBadges, readUser, updateProfile } from '../db/users'

export function presentUser(user: UserRow): User {
  return {
    ...user,
    email: user.email ?? '',
    displayName: nameOf(user),
    createdAt: isoOf(user.createdAt),
    onboarded: user.displayName !== null,
  }
}

export const show = async ({ db }: Api, userId: string) => presentUser(await readUser(db, userId))

export async function edit(api: Api, userId: string, changes: Partial<Profile>) {
  await asUser(api.db, userId, (trx) => updateProfile(trx, userId, changes))
  return show(api, userId)
}

/** Badges are earned on the phone and never taken away, so the two lists are simply joined. */
export async function mergeBadges({ db }: Api, userId: string, offered: EarnedBadges) {
  const known = await readBadges(db, userId)
  const added = missingBadges(known, offered).map(({ badgeCode, earnedAt }) => ({
    userId,
    badgeCode,
    earnedAt: Date.parse(earnedAt),
  }))
  if (added.length) await asUser(db, userId, (trx) => addBadges(trx, added))
  const badges = added.length ? await readBadges(db, userId) : known
  return {
    badges: badges.map(({ badgeCode, earnedAt }) => ({ badgeCode, earnedAt: isoOf(earnedAt) })),
  }
}

/** Takes the user out of everyone's view at once. The job erases the rest. */
export async function requestDeletion({ db, now }: Api, userId: string) {
  await asUser(db, userId, async (trx) => {
    await lockGroupsOfUser(trx, userId)
    await withdraw(trx, 'userId', userId)
    for (const { id, creatorId } of await groupsOf(trx, userId).execute())
      await (creatorId === userId ? removeGroup(trx, id) : endMembership(trx, id, userId, now()))
    await addDeletionRequest(trx, userId, now())
  })
  return { state: 'pending' as const }
}
