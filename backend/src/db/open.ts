import { isLoopback } from '@relaxed/core/loopback'
import Sqlite from 'better-sqlite3'
import {
  CompiledQuery,
  Kysely,
  Migrator,
  MysqlDialect,
  sql,
  SqliteAdapter,
  SqliteDialect,
  type Dialect,
} from 'kysely'
import { LRUCache } from 'lru-cache'
import { createPool } from 'mysql2'
import { readServiceUrl } from '../config'
import type { Log } from '../progress'
import * as firstRelease from './migrations/001-first-release'
import * as overviewsAndHealth from './migrations/002-overviews-and-health'
import * as accounts from './migrations/003-accounts'
import * as groups from './migrations/004-groups'
import * as editCounts from './migrations/005-edit-counts'
import * as preferences from './migrations/006-preferences'
import * as leadingAGroup from './migrations/007-leading-a-group'
import * as erasuresAndQuotas from './migrations/008-erasures-and-quotas'
import * as releasedZones from './migrations/009-released-zones'
import { hasColumn } from './migrations/steps'
import type { Db, Tables } from './tables'

const MIGRATIONS = {
  '001-first-release': firstRelease,
  '002-overviews-and-health': overviewsAndHealth,
  '003-accounts': accounts,
  '004-groups': groups,
  '005-edit-counts': editCounts,
  '006-preferences': preferences,
  '007-leading-a-group': leadingAGroup,
  '008-erasures-and-quotas': erasuresAndQuotas,
  '009-released-zones': releasedZones,
}

/** The whole process stands still while SQLite waits for another program's lock. */
const LOCK_WAIT_MS = 2000

function sqliteDialect(path: string): Dialect {
  const database = new Sqlite(path, { timeout: LOCK_WAIT_MS })
  database.pragma('journal_mode = WAL')
  // An acknowledged run must outlast a power cut, and a deleted one must not linger in the file.
  database.pragma('synchronous = FULL')
  database.pragma('secure_delete = ON')
  // Kysely prepares every statement afresh, which costs more than running most of them.
  const statements = new LRUCache<string, Sqlite.Statement>({
    max: 200,
    memoMethod: (text) => database.prepare(text),
  })
  return new SqliteDialect({
    database: {
      prepare: (text) => statements.memo(text),
      close: () => database.close(),
      get inTransaction() {
        return database.inTransaction
      },
    },
  })
}

export function mariaDbOptions(address: string) {
  const { host, port, user, password, path } = readServiceUrl(address)
  return {
    host,
    port: port || 3306,
    user,
    password,
    database: path,
    charset: 'utf8mb4',
    decimalNumbers: true,
    ssl: isLoopback(host) ? undefined : { rejectUnauthorized: true, verifyIdentity: true },
  }
}

function mariaDbDialect(address: string): Dialect {
  return new MysqlDialect({
    pool: createPool(mariaDbOptions(address)),
    async onCreateConnection(connection) {
      // Reads after taking a lock must see the latest rows, on whichever Galera node wrote them.
      const setting = "set session tx_isolation = 'READ-COMMITTED', wsrep_sync_wait = 7"
      await connection.executeQuery(CompiledQuery.raw(setting))
    },
  })
}

/** Opens a MariaDB URL or a SQLite file, and brings it up to date. */
export async function openDatabase(location: string, log: Log = () => {}): Promise<Db> {
  const isMariaDb = /^(mariadb|mysql):/.test(location)
  const db = new Kysely<Tables>({ dialect: (isMariaDb ? mariaDbDialect : sqliteDialect)(location) })
  // MariaDB's default collation would take "á" for "a".
  const tableOptions = sql.raw(isMariaDb ? 'collate utf8mb4_nopad_bin' : '')
  const isUpgrade = await hasColumn(db, 'users', 'id')
  const migrations = Object.entries(MIGRATIONS).map(([name, { up }]) => [
    name,
    {
      up(schema: Db) {
        if (isUpgrade) log({ progress: 'Upgrading the database', migration: name })
        return up(schema, tableOptions, log)
      },
    },
  ])
  const provider = { getMigrations: async () => Object.fromEntries(migrations) }
  const { error } = await new Migrator({ db, provider }).migrateToLatest()
  if (error) {
    await db.destroy()
    throw error
  }
  return db
}

/** SQLite's log keeps old copies of pages until it is folded into the main file. */
export async function flushErasedRows(db: Db) {
  if (db.getExecutor().adapter instanceof SqliteAdapter)
    await sql`pragma wal_checkpoint(truncate)`.execute(db)
}
