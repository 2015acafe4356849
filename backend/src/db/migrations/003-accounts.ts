import { isVisible } from '@relaxed/core/schemas/text'
import type { Db } from '../tables'
import { addColumn } from './steps'

/** What release 1.0.0 stored for someone who left the name empty. */
const OLD_DEFAULT_NAME = 'Runner'

export async function up(db: Db) {
  await addColumn(db, 'users', 'weightUnit', 'varchar(64)')
  await addColumn(db, 'users', 'editedAt', 'text')
  await addColumn(db, 'sessions', 'generation', 'integer', 0)
  await addColumn(db, 'sign_in_codes', 'pendingSeed', 'varchar(64)', '')
  await addColumn(db, 'sign_in_codes', 'pendingUntil', 'bigint', 0)

  // Until now, having any name was the sign of a profile that had been filled in.
  await db
    .updateTable('users')
    .set({ editedAt: '{}' })
    .where('displayName', 'is not', null)
    .where('editedAt', 'is', null)
    .execute()
  const users = await db.selectFrom('users').select(['id', 'displayName']).execute()
  for (const { id, displayName } of users)
    if (displayName && (displayName === OLD_DEFAULT_NAME || !isVisible(displayName)))
      await db.updateTable('users').set({ displayName: null }).where('id', '=', id).execute()
}
