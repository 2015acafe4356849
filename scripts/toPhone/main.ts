// Builds the app to stand alone, and installs it on the phone that is plugged in.
import { spawnSync } from 'node:child_process'
import { existsSync, readFileSync } from 'node:fs'
import { parseEnv } from 'node:util'
import { planAndroid } from './android'
import { planIos } from './ios'
import type { Env } from './tools'

const SETTINGS = 'frontend/.env'
const TRUST_HINT =
  'If it was installed but would not open, trust your account on the phone: Settings, General, VPN & Device Management.'

function fail(...lines: string[]): never {
  console.error(lines.join('\n'))
  process.exit(1)
}

function expo(env: Env, ...args: string[]) {
  // On Windows npx is a batch file.
  const shell = process.platform === 'win32'
  const options = { cwd: 'frontend', env, stdio: 'inherit', shell } as const
  return spawnSync('npx', ['expo', ...args], options).status === 0
}

const platform = process.argv[2] === 'ios' ? 'ios' : 'android'
const saved = existsSync(SETTINGS) ? parseEnv(readFileSync(SETTINGS, 'utf8')) : {}
const plan = { ios: planIos, android: planAndroid }[platform]({ ...saved, ...process.env })
if (plan.missing.length)
  fail('Nothing was built. This is missing:', ...plan.missing.map((line) => `- ${line}`))

const env = { ...process.env, ...plan.settings, EXPO_NO_GIT_STATUS: '1', EXPO_NO_TELEMETRY: '1' }
// Afresh, since a project left by a development build or by other settings would be used as it is.
if (!expo(env, 'prebuild', '--clean', '--no-install', '--platform', platform))
  fail('The native project could not be generated. The reason is above.')
if (!expo(env, `run:${platform}`, '--no-bundler', ...plan.options))
  fail('The app did not start. The reason is above.', platform === 'ios' ? TRUST_HINT : '')
console.log(`${plan.afterwards}\nThe test walk is in docs/phone.md.`)
