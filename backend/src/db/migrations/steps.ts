import { sql, type ColumnDataType } from 'kysely'
import type { Db } from '../tables'

// MariaDB cannot roll back a change of schema, so each step is safe to repeat after a failure.

/** It tries the column, since MariaDB's catalogue opens every table of every database. */
export const hasColumn = (db: Db, table: string, column: string) =>
  sql`select ${sql.id(table, column)} from ${sql.id(table)} limit 0`.execute(db).then(
    () => true,
    () => false,
  )

/** Without `initial`, the column starts as null. */
export async function addColumn(
  db: Db,
  table: string,
  column: string,
  type: ColumnDataType,
  initial?: string | number,
) {
  if (await hasColumn(db, table, column)) return
  await db.schema
    .alterTable(table)
    .addColumn(column, type, (added) =>
      initial === undefined ? added : added.notNull().defaultTo(initial),
    )
    .execute()
}
