import { createConnection } from 'mysql2/promise'
import { randomUUID } from 'node:crypto'
import { mariaDbOptions } from '../db/open'

/** An empty database on the MariaDB that TEST_DATABASE_URL names. Without one, there is none. */
export async function freshMariaDb(server = process.env.TEST_DATABASE_URL) {
  if (!server) return undefined
  const name = `test_${randomUUID().replaceAll('-', '')}`
  const connection = await createConnection(mariaDbOptions(server))
  await connection.query(`create database ${name}`)
  await connection.end()
  return new URL(`/${name}`, server).href
}
