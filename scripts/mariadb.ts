import { execFileSync, spawn } from 'node:child_process'
import { once } from 'node:events'
import { chmodSync, mkdirSync, mkdtempSync, rmSync } from 'node:fs'
import { createServer, type AddressInfo } from 'node:net'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { setTimeout as sleep } from 'node:timers/promises'
import { createConnection } from 'mysql2/promise'

const START_TIMEOUT_MS = 120_000
// MariaDB will not run as root unless told to, and Galera's rsync transfer not at all.
const asRoot = process.getuid?.() === 0
const user = asRoot ? ['--user=mysql'] : []

export async function freePorts(count: number): Promise<number[]> {
  const servers = Array.from({ length: count }, () => createServer().listen(0, '127.0.0.1'))
  await Promise.all(servers.map((server) => once(server, 'listening')))
  const ports = servers.map((server) => (server.address() as AddressInfo).port)
  await Promise.all(servers.map((server) => once(server.close(), 'close')))
  return ports
}

async function answers(url: string): Promise<boolean> {
  try {
    const connection = await createConnection(url)
    await connection.query('select count(*) from mysql.user').finally(() => connection.end())
    return true
  } catch {
    return false
  }
}

/** A throwaway MariaDB on loopback. One that `joinsCluster` gets its data from the cluster. */
export async function startMariaDb(port: number, options: string[] = [], joinsCluster = false) {
  const folder = mkdtempSync(join(tmpdir(), 'relaxed-mariadb-'))
  const data = join(folder, 'data')
  mkdirSync(data)
  chmodSync(folder, 0o755)
  if (asRoot) execFileSync('chown', ['-R', 'mysql', folder])
  // A server that starts clears its temporary folder, so two cannot share one.
  const common = ['--no-defaults', `--datadir=${data}`, `--tmpdir=${folder}`, ...user]
  const env = { ...process.env, PATH: `${process.env.PATH}:/usr/sbin` }
  if (!joinsCluster)
    execFileSync(
      'mariadb-install-db',
      [...common, '--auth-root-authentication-method=normal', '--skip-test-db'],
      { env },
    )

  const listening = [`--port=${port}`, '--bind-address=127.0.0.1', `--socket=${folder}/socket`]
  const server = spawn(
    'mariadbd',
    [...common, ...listening, `--log-error=${folder}/log`, ...options],
    { env, stdio: 'ignore' },
  )
  const exited = once(server, 'exit')
  async function kill() {
    server.kill('SIGKILL')
    await exited
    rmSync(folder, { recursive: true, force: true })
  }

  const url = `mysql://root@127.0.0.1:${port}`
  for (const deadline = Date.now() + START_TIMEOUT_MS; !(await answers(url)); await sleep(200))
    if (server.exitCode !== null || Date.now() > deadline) {
      server.kill('SIGKILL')
      throw new Error(`MariaDB did not start. See ${folder}/log`)
    }
  return { url, kill }
}
