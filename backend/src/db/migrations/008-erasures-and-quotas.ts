import type { Expression } from 'kysely'
import type { Db } from '../tables'

export async function up(db: Db, tableOptions: Expression<unknown>) {
  // An older backup, loaded over this release's MariaDB, leaves these tables as they were.
  for (const table of ['erasures', 'erasure_state', 'account_sizes'])
    await db.schema.dropTable(table).ifExists().execute()
  const create = (table: string) => db.schema.createTable(table).modifyEnd(tableOptions)

  await create('erasures')
    .addColumn('key', 'varchar(100)', (column) => column.primaryKey())
    .addColumn('place', 'bigint', (column) => column.notNull())
    .addColumn('at', 'bigint', (column) => column.notNull())
    .addColumn('line', 'text', (column) => column.notNull())
    .execute()
  for (const column of ['place', 'at'])
    await db.schema.createIndex(`erasures_${column}`).on('erasures').column(column).execute()

  await create('erasure_state')
    .addColumn('id', 'integer', (column) => column.primaryKey())
    .addColumn('lastPlace', 'bigint', (column) => column.notNull())
    .addColumn('forgottenBefore', 'bigint', (column) => column.notNull())
    .addColumn('oldestBackupAt', 'bigint')
    .execute()
  await db.insertInto('erasure_state').values({ id: 1, lastPlace: 0, forgottenBefore: 0 }).execute()

  await create('account_sizes')
    .addColumn('userId', 'varchar(36)', (column) => column.primaryKey())
    .addColumn('runs', 'integer', (column) => column.notNull())
    .addColumn('runIds', 'integer', (column) => column.notNull())
    .addColumn('bytes', 'bigint', (column) => column.notNull())
    .execute()
}
