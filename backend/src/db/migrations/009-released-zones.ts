import type { Db } from '../tables'
import { addColumn } from './steps'

export async function up(db: Db) {
  await addColumn(db, 'zones', 'releasedAt', 'bigint')
  await addColumn(db, 'sessions', 'isAwaited', 'integer', 0)
  await db.schema
    .createIndex('zones_releasedAt')
    .ifNotExists()
    .on('zones')
    .column('releasedAt')
    .execute()
}
