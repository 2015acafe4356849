import { errors, jwtVerify, SignJWT } from 'jose'
import { webcrypto } from 'node:crypto'
import type { Api } from '../api'
import { Refusal } from '../refusal'
import { keyedHash, randomToken } from './secrets'

const ACCESS_TOKEN_SECONDS = 15 * 60

export interface Bearer {
  userId: string
  sessionId: string
}

export const invalidToken = () => new Refusal('token_invalid', 'Sign in to do this')

const keys = new Map<string, Promise<webcrypto.CryptoKey>>()

/** Importing a key takes longer than checking a token with it. */
function signingKey(secret: string) {
  const hmac = { name: 'HMAC', hash: 'SHA-256' }
  const key =
    keys.get(secret) ??
    webcrypto.subtle.importKey('raw', Buffer.from(secret), hmac, false, ['sign', 'verify'])
  keys.set(secret, key)
  return key
}

export async function signAccessToken({ secret, now }: Api, { userId, sessionId }: Bearer) {
  return new SignJWT({ sub: userId, sid: sessionId })
    .setProtectedHeader({ alg: 'HS256' })
    .setExpirationTime(Math.floor(now() / 1000) + ACCESS_TOKEN_SECONDS)
    .sign(await signingKey(secret))
}

export async function readAccessToken({ secret, now }: Api, token: string): Promise<Bearer> {
  try {
    const options = { algorithms: ['HS256'], currentDate: new Date(now()) }
    const { payload } = await jwtVerify(token, await signingKey(secret), options)
    return { userId: String(payload.sub), sessionId: String(payload.sid) }
  } catch (error) {
    throw error instanceof errors.JWTExpired
      ? new Refusal('token_expired', 'The access token has expired')
      : invalidToken()
  }
}

/** What a refresh token says. Only its hash is ever stored. */
export interface RefreshToken extends Bearer {
  hash: string
  /** How many refreshes came before it. 0 unless the signature holds. */
  generation: number
}

const signatureOf = ({ secret }: Api, parts: unknown[]) =>
  keyedHash(secret, 'generation', parts.join('.'))

// It names its user, so a phone can be told of a deletion after the session's row is gone.
export function newRefreshToken(
  api: Api,
  { userId, sessionId }: Bearer,
  unguessable = randomToken(),
  generation = 0,
) {
  const parts = [userId, sessionId, unguessable, generation]
  return [...parts, signatureOf(api, parts)].join('.')
}

export function readRefreshToken(api: Api, token: string): RefreshToken {
  const hashOf = (text: string) => keyedHash(api.secret, 'refresh', text)
  const parts = token.split('.').slice(0, 4)
  const [userId = '', sessionId = '', , generation] = parts
  const hash = hashOf(token)
  // Hashes are compared, so that timing tells nothing of the signature.
  const isSigned = hash === hashOf([...parts, signatureOf(api, parts)].join('.'))
  return { userId, sessionId, hash, generation: isSigned ? Number(generation) : 0 }
}

/** Always the same for one token, so a refresh that is repeated after a lost reply is harmless. */
export function successorOf(api: Api, token: string): string {
  const used = readRefreshToken(api, token)
  return newRefreshToken(api, used, keyedHash(api.secret, 'successor', token), used.generation + 1)
}
