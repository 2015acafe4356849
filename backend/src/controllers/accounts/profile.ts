import { missingBadges } from '@relaxed/core/habits/badges'
import { dateEdits, fieldsIn, laterEdits, withEdits } from '@relaxed/core/sync/profileEdits'
import type { EarnedBadges, ProfilePatch, User } from '@relaxed/core/schemas/account'
import { isoOf, type Api } from '../../api'
import {
  addBadges,
  asUser,
  editTimesOf,
  nameOf,
  preferencesOf,
  readBadges,
  readUser,
  updatePreferences,
  updateProfile,
} from '../../db/accounts/users'
import type { UserRow } from '../../db/tables'

export function presentUser(user: UserRow): User {
  return {
    ...user,
    email: user.email ?? '',
    displayName: nameOf(user),
    hasName: user.displayName !== null,
    weightUnit: user.weightUnit ?? undefined,
    editedAt: editTimesOf(user),
    preferences: preferencesOf(user),
    createdAt: isoOf(user.createdAt),
    onboarded: user.editedAt !== null,
  }
}

export const show = async ({ db }: Api, userId: string) => presentUser(await readUser(db, userId))

export async function edit(api: Api, userId: string, patch: ProfilePatch) {
  const { editedAt, preferences = { editedAt: {} }, ...changes } = patch
  await asUser(api.db, userId, async (trx) => {
    const user = await readUser(trx, userId)
    const known = editTimesOf(user)
    const dated = withEdits(dateEdits(changes, known, api.now()), { editedAt: editedAt ?? {} })
    const edits = laterEdits(dated, known)
    if (fieldsIn(edits).length)
      await updateProfile(trx, userId, withEdits({ editedAt: known }, edits))
    const kept = preferencesOf(user)
    const chosen = laterEdits(preferences, kept.editedAt)
    if (fieldsIn(chosen).length) await updatePreferences(trx, userId, withEdits(kept, chosen))
  })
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
