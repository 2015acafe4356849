import { sql, type ColumnDataType, type Expression } from 'kysely'
import type { Db } from '../tables'

type ColumnType = ColumnDataType | Expression<unknown>
type Column = ColumnType | { nullable: ColumnType }

const ID = 'varchar(36)'
const HASH = 'varchar(64)'
const DAY = 'varchar(10)'
const NAME = 'varchar(64)'
const REAL = 'double precision'
const BIG = 'bigint'
const INT = 'integer'
const BYTES = sql`mediumblob`
const JSON_TEXT = sql`mediumtext`

interface Table {
  columns: Record<string, Column>
  key: string[]
  unique?: string
  indexes?: string[][]
}

// prettier-ignore
const TABLES: Record<string, Table> = {
  users: {
    columns: {
      id: ID, email: { nullable: 'varchar(254)' }, displayName: { nullable: NAME }, units: NAME,
      weightKg: { nullable: REAL }, messageTime: { nullable: NAME }, createdAt: BIG, revision: BIG,
    },
    key: ['id'],
    unique: 'email',
  },
  sign_in_codes: {
    columns: { emailHash: HASH, codeHash: HASH, expiresAt: BIG, tries: INT, sent: INT, countedUntil: BIG },
    key: ['emailHash'],
  },
  sessions: {
    columns: { id: ID, userId: ID, tokenHash: HASH, previousHash: HASH, expiresAt: BIG },
    key: ['id'],
    indexes: [['userId'], ['expiresAt']],
  },
  deletion_requests: {
    columns: { userId: ID, requestedAt: BIG, state: NAME },
    key: ['userId'],
    indexes: [['state']],
  },
  badges: {
    columns: { userId: ID, badgeCode: NAME, earnedAt: BIG },
    key: ['userId', 'badgeCode'],
  },
  runs: {
    columns: {
      id: ID, userId: ID, startedAt: BIG, endedAt: BIG, updatedAt: BIG, timeZone: NAME,
      activeSeconds: INT, distanceM: REAL, calories: INT, steps: { nullable: INT }, visibility: NAME,
      note: { nullable: 'text' }, thumbnail: 'text', pauses: JSON_TEXT, zones: JSON_TEXT,
    },
    key: ['id'],
    indexes: [['userId', 'startedAt']],
  },
  run_changes: {
    columns: { runId: ID, userId: ID, revision: BIG },
    key: ['runId'],
    indexes: [['userId', 'revision']],
  },
  tracks: {
    columns: { runId: ID, userId: ID, outline: { nullable: BYTES }, points: BYTES },
    key: ['runId'],
    indexes: [['userId']],
  },
  zones: {
    columns: { userId: ID, zone: 'varchar(128)', uses: INT },
    key: ['userId', 'zone'],
  },
  groups: {
    columns: {
      id: ID, name: NAME, creatorId: ID, inviteCode: NAME, createdAt: BIG, memberCount: INT, version: BIG,
    },
    key: ['id'],
    unique: 'inviteCode',
  },
  memberships: {
    columns: { id: ID, groupId: ID, userId: ID, joinedAt: BIG, leftAt: { nullable: BIG } },
    key: ['id'],
    indexes: [['groupId'], ['userId']],
  },
  challenges: {
    columns: {
      id: ID, groupId: ID, title: NAME, metric: NAME, target: REAL, startsOn: DAY, endsOn: DAY,
      timeZone: NAME, opensAt: BIG, closesAt: BIG, createdAt: BIG, parts: BIG, completed: INT,
    },
    key: ['id'],
    indexes: [['groupId', 'closesAt']],
  },
  contributions: {
    columns: { challengeId: ID, runId: ID, userId: ID, parts: BIG },
    key: ['challengeId', 'runId'],
    indexes: [['runId'], ['userId']],
  },
  feed_entries: {
    columns: { groupId: ID, runId: ID, userId: ID, startedAt: BIG },
    key: ['runId', 'groupId'],
    indexes: [['groupId', 'startedAt', 'runId'], ['userId']],
  },
}

/** MariaDB cannot roll back a new table, so each step is safe to repeat after a failure. */
export async function up(db: Db, tableOptions: Expression<unknown>) {
  for (const [name, { columns, key, unique, indexes = [] }] of Object.entries(TABLES)) {
    let table = db.schema.createTable<string>(name).ifNotExists().modifyEnd(tableOptions)
    for (const [column, type] of Object.entries(columns))
      table =
        typeof type === 'object' && 'nullable' in type
          ? table.addColumn(column, type.nullable)
          : table.addColumn(column, type, (definition) => definition.notNull())
    if (unique) table = table.addUniqueConstraint(`${name}_${unique}`, [unique] as never[])
    await table.addPrimaryKeyConstraint(`${name}_key`, key as never[]).execute()
    for (const index of indexes)
      await db.schema
        .createIndex(`${name}_${index.join('_')}`)
        .ifNotExists()
        .on(name)
        .columns(index)
        .execute()
  }
}
