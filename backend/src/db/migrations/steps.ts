import type { ColumnDataType } from 'kysely'
import type { Db } from '../tables'

// MariaDB cannot roll back a change of schema, so each step is safe to repeat after a failure.

/** Without `initial`, the column starts as null. */
export async function addColumn(
  db: Db,
  table: string,
  column: string,
  type: ColumnDataType,
  initial?: string | number,
) {
  const { columns = [] } =
    (await db.introspection.getTables()).find(({ name }) => name === table) ?? {}
  if (columns.some(({ name }) => name === column)) return
  await db.schema
    .alterTable(table)
    .addColumn(column, type, (added) =>
      initial === undefined ? added : added.notNull().defaultTo(initial),
    )
    .execute()
}
