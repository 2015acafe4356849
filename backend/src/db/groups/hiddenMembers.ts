import type { Db, Tables } from '../tables'

type Hiding = Tables['hidden_members']

export async function hiddenBy(db: Db, userId: string): Promise<string[]> {
  const rows = await db
    .selectFrom('hidden_members')
    .select('memberId')
    .where('userId', '=', userId)
    .execute()
  return rows.map(({ memberId }) => memberId)
}

export async function addHiding(db: Db, hiding: Hiding) {
  await db.insertInto('hidden_members').ignore().values(hiding).execute()
}

export async function removeHiding(db: Db, hiding: Hiding) {
  await db
    .deleteFrom('hidden_members')
    .where((eb) => eb.and(hiding))
    .execute()
}

/** Both whom they hid and who hid them. */
export async function removeHidingsOf(db: Db, userId: string) {
  for (const column of ['userId', 'memberId'] as const)
    await db.deleteFrom('hidden_members').where(column, '=', userId).execute()
}
