import { INVITE_ALPHABET, INVITE_LENGTH } from '@relaxed/core/groups/inviteCode'
import { createHmac, randomBytes, randomInt } from 'node:crypto'
import { existsSync, readFileSync, writeFileSync } from 'node:fs'
import { join } from 'node:path'

export const randomToken = () => randomBytes(32).toString('base64url')

const inviteCharacter = () => INVITE_ALPHABET[randomInt(INVITE_ALPHABET.length)]

export const newInviteCode = () => Array.from({ length: INVITE_LENGTH }, inviteCharacter).join('')

/** From 0 up to 1, and unguessable. */
export const secureRandom = () => randomInt(2 ** 47) / 2 ** 47

/** Keyed, so that a copy of the database alone cannot be used to test guesses. */
export function keyedHash(secret: string, purpose: string, value: string): string {
  return createHmac('sha256', secret).update(`${purpose}:${value}`).digest('base64url')
}

/** Local mode makes its own secret once, so that sign-ins survive a restart. */
export function localSecret(dataDir: string): string {
  const path = join(dataDir, 'secret')
  if (!existsSync(path)) writeFileSync(path, randomToken(), { mode: 0o600 })
  return readFileSync(path, 'utf8')
}
