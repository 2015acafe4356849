import type { Expression } from 'kysely'
import type { Db } from '../tables'
import { addColumn } from './steps'

export async function up(db: Db, tableOptions: Expression<unknown>) {
  await addColumn(db, 'groups', 'renamedAt', 'bigint', 0)
  await addColumn(db, 'groups', 'handedOverAt', 'bigint', 0)
  await addColumn(db, 'challenges', 'completedAt', 'bigint')
  await db.schema
    .createTable('feed_removals')
    .ifNotExists()
    .modifyEnd(tableOptions)
    .addColumn('groupId', 'varchar(36)', (column) => column.notNull())
    .addColumn('runId', 'varchar(36)', (column) => column.notNull())
    .addPrimaryKeyConstraint('feed_removals_key', ['groupId', 'runId'])
    .execute()
}
