import type { ProfileEdits } from '@relaxed/core/sync/profileEdits'
import { NOTHING_CHOSEN, type DatedPreferences } from '@relaxed/core/schemas/preferences'
import { DEFAULT_MESSAGE_TIME, type EditTimes } from '@relaxed/core/schemas/profile'
import { randomUUID } from 'node:crypto'
import { accountDeleted } from '../../refusal'
import type { Db, Tables, UserRow } from '../tables'
import { inTransaction } from '../transaction'

/** The API always gives a name, even for someone who has chosen none. */
export const nameOf = ({ displayName }: Pick<UserRow, 'displayName'>) => displayName ?? 'Runner'

export const editTimesOf = ({ editedAt }: UserRow): EditTimes => JSON.parse(editedAt ?? '{}')

export const preferencesOf = ({ preferences }: UserRow): DatedPreferences =>
  preferences ? JSON.parse(preferences) : NOTHING_CHOSEN

export async function findOrAddUser(db: Db, email: string, now: number): Promise<UserRow> {
  const known = await db
    .selectFrom('users')
    .selectAll()
    .where('email', '=', email)
    .executeTakeFirst()
  if (known) return known
  const profile = {
    displayName: null,
    units: 'km',
    weightKg: null,
    weightUnit: null,
    messageTime: DEFAULT_MESSAGE_TIME,
    editedAt: null,
    preferences: null,
  } as const
  const user = { id: randomUUID(), email, createdAt: now, revision: 0, ...profile }
  await db.insertInto('users').values(user).execute()
  return user
}

export function readUser(db: Db, id: string): Promise<UserRow> {
  return db
    .selectFrom('users')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirstOrThrow(accountDeleted)
}

/** It locks by raising the user's revision. */
export async function lockUser(db: Db, id: string) {
  const { numUpdatedRows } = await db
    .updateTable('users')
    .set((eb) => ({ revision: eb('revision', '+', 1) }))
    .where('id', '=', id)
    .where('email', 'is not', null)
    .executeTakeFirstOrThrow()
  if (!numUpdatedRows) throw accountDeleted()
}

/** A transaction in which a user's changes take turns. It fails if a deletion got there first. */
export function asUser<T>(db: Db, userId: string, work: (trx: Db) => Promise<T>): Promise<T> {
  return inTransaction(db, async (trx) => {
    await lockUser(trx, userId)
    return work(trx)
  })
}

/** `editedAt` holds the times of every field, not only of those that change. */
export async function updateProfile(db: Db, id: string, { editedAt, ...changes }: ProfileEdits) {
  await db
    .updateTable('users')
    .set({ ...changes, editedAt: JSON.stringify(editedAt) })
    .where('id', '=', id)
    .execute()
}

export async function updatePreferences(db: Db, id: string, preferences: DatedPreferences) {
  await db
    .updateTable('users')
    .set({ preferences: JSON.stringify(preferences) })
    .where('id', '=', id)
    .execute()
}

export function readBadges(db: Db, userId: string) {
  return db
    .selectFrom('badges')
    .selectAll()
    .where('userId', '=', userId)
    .orderBy('earnedAt')
    .execute()
}

export async function addBadges(db: Db, badges: Tables['badges'][]) {
  await db.insertInto('badges').ignore().values(badges).execute()
}
