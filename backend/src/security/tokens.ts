import { errors, jwtVerify, SignJWT } from 'jose'
import { Refusal, type Api } from '../api'
import { keyedHash, randomToken } from './secrets'

const ACCESS_TOKEN_SECONDS = 15 * 60

export interface Bearer {
  userId: string
  sessionId: string
}

export const invalidToken = () => new Refusal('token_invalid', 'Sign in to do this')

export function signAccessToken({ secret, now }: Api, { userId, sessionId }: Bearer) {
  return new SignJWT({ sub: userId, sid: sessionId })
    .setProtectedHeader({ alg: 'HS256' })
    .setExpirationTime(Math.floor(now() / 1000) + ACCESS_TOKEN_SECONDS)
    .sign(Buffer.from(secret))
}

export async function readAccessToken({ secret, now }: Api, token: string): Promise<Bearer> {
  try {
    const options = { algorithms: ['HS256'], currentDate: new Date(now()) }
    const { payload } = await jwtVerify(token, Buffer.from(secret), options)
    return { userId: String(payload.sub), sessionId: String(payload.sid) }
  } catch (error) {
    throw error instanceof errors.JWTExpired
      ? new Refusal('token_expired', 'The access token has expired')
      : invalidToken()
  }
}

// It names its user, so a phone can be told of a deletion after the session's row is gone.
export const newRefreshToken = ({ userId, sessionId }: Bearer, unguessable = randomToken()) =>
  `${userId}.${sessionId}.${unguessable}`

export function bearerOf(refreshToken: string): Bearer {
  const [userId = '', sessionId = ''] = refreshToken.split('.')
  return { userId, sessionId }
}

/** Always the same for one token, so a refresh that is repeated after a lost reply is harmless. */
export function successorOf({ secret }: Api, refreshToken: string): string {
  return newRefreshToken(bearerOf(refreshToken), keyedHash(secret, 'successor', refreshToken))
}

export const hashRefreshToken = ({ secret }: Api, token: string) =>
  keyedHash(secret, 'refresh', token)
