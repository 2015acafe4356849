import { isLoopback } from '@relaxed/core/loopback'
import { isIP } from 'node:net'
import { homedir } from 'node:os'
import { join } from 'node:path'
import { z } from 'zod'

const httpsUrl = z.url({ protocol: /^https$/, error: 'Must be an https:// URL' })

const settingsSchema = z.object({
  MODE: z.enum(['local', 'production']).optional(),
  NODE_ENV: z.string().optional(),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65535).default(8080),
  DATA_DIR: z.string().default(join(homedir(), '.relaxed-running-tracker')),
  DATABASE_URL: z
    .url({ protocol: /^(mariadb|mysql)$/, error: 'Must be a mariadb:// URL' })
    .optional(),
  TOKEN_SECRET: z.string().min(32, 'Must be at least 32 characters').optional(),
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'Must be an smtp:// or smtps:// URL' }).optional(),
  MAIL_FROM: z.string().optional(),
  TLS_CERT_FILE: z.string().optional(),
  TLS_KEY_FILE: z.string().optional(),
  TLS_PROXY: z.string().optional(),
  OPERATOR_NAME: z.string().optional(),
  CONTACT_EMAIL: z.email('Must be an e-mail address').optional(),
  REVIEW_CODE: z
    .string()
    .regex(/^(?!123456)\d{6}$/, 'Must be six digits, other than 123456')
    .optional(),
  APP_STORE_URL: httpsUrl.optional(),
  PLAY_STORE_URL: httpsUrl.optional(),
  APP_ID: z.string().optional(),
  APPLE_TEAM_ID: z.string().optional(),
  ANDROID_CERT_SHA256: z.string().optional(),
})

export type Config = z.infer<typeof settingsSchema> & { MODE: 'local' | 'production' }

const cannotStart = (problems: string[]) =>
  new Error(['The server cannot start:', ...problems].join('\n- '))

/** The parts of SMTP_URL or DATABASE_URL. Its options are left out, since one could switch TLS off. */
export function readServiceUrl(address: string) {
  const url = new URL(address)
  return {
    protocol: url.protocol,
    host: url.hostname.replace(/^\[|\]$/g, ''),
    port: Number(url.port),
    user: decodeURIComponent(url.username),
    password: decodeURIComponent(url.password),
    path: decodeURIComponent(url.pathname.slice(1)),
  }
}

// Given an IP address, the driver checks the certificate against "localhost".
function isRemoteIp(address?: string): boolean {
  const host = address ? readServiceUrl(address).host : ''
  return isIP(host) !== 0 && !isLoopback(host)
}

function safetyProblems(config: Config): string[] {
  const production = config.MODE === 'production'
  const hasCertificate = config.TLS_CERT_FILE && config.TLS_KEY_FILE
  return [
    !config.TLS_CERT_FILE !== !config.TLS_KEY_FILE && 'TLS_CERT_FILE and TLS_KEY_FILE go together',
    production && !config.TOKEN_SECRET && 'TOKEN_SECRET is missing',
    production && !config.SMTP_URL && 'SMTP_URL is missing',
    production && !config.MAIL_FROM && 'MAIL_FROM is missing',
    production &&
      !hasCertificate &&
      !config.TLS_PROXY &&
      'TLS is missing: set TLS_CERT_FILE and TLS_KEY_FILE, or TLS_PROXY',
    !production &&
      !hasCertificate &&
      !isLoopback(config.HOST) &&
      'Local mode needs TLS_CERT_FILE and TLS_KEY_FILE to listen beyond loopback',
    isRemoteIp(config.DATABASE_URL) &&
      "DATABASE_URL needs a host name, not an IP address, to check the database's certificate against",
    !production && config.TLS_PROXY && 'TLS_PROXY needs MODE=production',
  ].filter((problem): problem is string => Boolean(problem))
}

export function readConfig(env: Record<string, string | undefined>): Config {
  const given = Object.fromEntries(Object.entries(env).filter(([, value]) => value))
  const { data, error } = settingsSchema.safeParse(given)
  if (error)
    throw cannotStart(error.issues.map(({ path, message }) => `${path.join()}: ${message}`))
  const config: Config = {
    ...data,
    MODE: data.MODE ?? (data.NODE_ENV === 'production' ? 'production' : 'local'),
  }
  const problems = safetyProblems(config)
  if (problems.length) throw cannotStart(problems)
  return config
}

/** The stand-in: only this machine can connect, so the sign-in code can be a known one. */
export const isStandIn = (config: Config) => config.MODE === 'local' && isLoopback(config.HOST)

/** Where runners can write to. Without a setting of its own, it is the sender of their codes. */
export const contactOf = ({ CONTACT_EMAIL, MAIL_FROM = '' }: Config) =>
  CONTACT_EMAIL ?? /[^\s<]+@[^\s>]+/.exec(MAIL_FROM)?.[0] ?? null
