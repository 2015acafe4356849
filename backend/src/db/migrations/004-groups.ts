import type { Expression } from 'kysely'
import type { Db } from '../tables'
import { addColumn } from './steps'

export async function up(db: Db, tableOptions: Expression<unknown>) {
  // Challenges made until now have a contributions row for every run, which is what 0 means.
  await addColumn(db, 'challenges', 'summedBefore', 'bigint', 0)
  // Holds all that a total needs, so that summing never reads the runs themselves.
  await db.schema
    .createIndex('runs_amounts')
    .ifNotExists()
    .on('runs')
    .columns(['userId', 'visibility', 'startedAt', 'distanceM', 'activeSeconds'])
    .execute()
  await db.schema
    .createTable('hidden_members')
    .ifNotExists()
    .modifyEnd(tableOptions)
    .addColumn('userId', 'varchar(36)', (column) => column.notNull())
    .addColumn('memberId', 'varchar(36)', (column) => column.notNull())
    .addPrimaryKeyConstraint('hidden_members_key', ['userId', 'memberId'])
    .execute()
  await db.schema
    .createIndex('hidden_members_memberId')
    .ifNotExists()
    .on('hidden_members')
    .column('memberId')
    .execute()
}
