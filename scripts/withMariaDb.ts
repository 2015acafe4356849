// Runs a command with TEST_DATABASE_URL pointing at a throwaway MariaDB.
import { spawn } from 'node:child_process'
import { once } from 'node:events'
import { freePorts, startMariaDb } from './mariadb'

async function run([program = '', ...args]: string[]) {
  const [port = 0] = await freePorts(1)
  const { url, kill } = await startMariaDb(port)
  try {
    const child = spawn(program, args, {
      env: { ...process.env, TEST_DATABASE_URL: url },
      stdio: 'inherit',
    })
    const [code] = await once(child, 'exit')
    process.exitCode = code ?? 1
  } finally {
    await kill()
  }
}

void run(process.argv.slice(2))
