import { spawnSync } from 'node:child_process'

export type Env = NodeJS.ProcessEnv

/** What a computer lacks for a build, and otherwise how to make it. */
export interface Plan {
  missing: string[]
  /** For `expo run`. */
  options: string[]
  settings: Record<string, string>
  afterwards: string
}

/** All that a tool prints, or undefined if it is not installed or fails. */
export function outputOf(env: Env, tool: string, ...args: string[]) {
  const { status, stdout, stderr } = spawnSync(tool, args, { env, encoding: 'utf8' })
  return status === 0 ? stdout + stderr : undefined
}

export const onlyOne = (phones: unknown[]) =>
  phones.length > 1 ? 'Several phones are connected. Leave only one.' : undefined
