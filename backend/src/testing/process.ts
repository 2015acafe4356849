import { spawn } from 'node:child_process'
import { once } from 'node:events'

/** Starts a server as its own process, on a free loopback port. */
export async function spawnServer(
  command: string[],
  env: Record<string, string | undefined>,
  cwd?: string,
) {
  const [program = '', ...args] = command
  const child = spawn(program, args, {
    cwd,
    env: { ...process.env, PORT: '0', ...env },
    stdio: ['ignore', 'pipe', 'inherit'],
  })
  const exited = once(child, 'exit')
  const address = await new Promise<string>((resolve, reject) => {
    child.stdout.on('data', (text) => {
      const printed = /https?:\/\/\S+/.exec(String(text))
      if (printed) resolve(printed[0])
    })
    void exited.then(() => reject(new Error('The server did not start')), reject)
  })
  async function stop(signal: NodeJS.Signals = 'SIGTERM') {
    child.kill(signal)
    await exited
  }
  return { address, stop }
}

export async function request(address: string, route: string, body?: unknown, token = '') {
  const [method, path] = route.split(' ')
  const reply = await fetch(address + path, {
    method,
    body: typeof body === 'string' ? body : JSON.stringify(body),
    headers: { 'content-type': 'application/json', authorization: `Bearer ${token}` },
    signal: AbortSignal.timeout(120_000),
  })
  return { status: reply.status, body: JSON.parse(await reply.text()) }
}

export async function signInOverHttp(address: string, email: string): Promise<string> {
  await request(address, 'POST /auth/request-code', { email })
  const { status, body } = await request(address, 'POST /auth/verify', { email, code: '123456' })
  if (status !== 200) throw new Error(`Signing in gave ${status}`)
  return body.accessToken
}
