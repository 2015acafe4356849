import { randomUUID } from 'node:crypto'
import { accountDeleted, Refusal, type Api } from '../api'
import { wasDeleted } from '../db/deletions'
import { addSession, removeSession, rotateSession, sessionExists } from '../db/sessions'
import { spendCode, storeCode } from '../db/signInCodes'
import { inTransaction } from '../db/transaction'
import { findOrAddUser } from '../db/users'
import { loggable } from '../errors'
import { keyedHash } from '../security/secrets'
import * as tokens from '../security/tokens'
import { presentUser } from './me'

const hashCode = ({ secret }: Api, email: string, code: string) => ({
  emailHash: keyedHash(secret, 'email', email),
  codeHash: keyedHash(secret, 'code', `${email}:${code}`),
})

/** Accounts are not looked at here, so the reply cannot tell whether the address has one. */
export async function requestCode(
  api: Api,
  { email, language }: { email: string; language?: string },
) {
  const code = api.codeSender.newCode()
  const stored = await inTransaction(api.db, (trx) =>
    storeCode(trx, hashCode(api, email, code), api.now()),
  )
  if (!stored)
    throw new Refusal('too_many_requests', 'An address gets at most 5 codes in 30 minutes')
  try {
    await api.codeSender.send(email, code, language)
  } catch (error) {
    api.log(loggable(error))
    throw new Refusal('unavailable', 'The code could not be sent. Try again shortly.')
  }
  return {}
}

export async function verify(api: Api, { email, code }: { email: string; code: string }) {
  // A wrong code returns rather than throws, so that the try it spent is committed.
  const signedIn = await inTransaction(api.db, async (trx) => {
    if (!(await spendCode(trx, hashCode(api, email, code), api.now()))) return null
    const user = await findOrAddUser(trx, email, api.now())
    const bearer = { userId: user.id, sessionId: randomUUID() }
    const refreshToken = tokens.newRefreshToken(bearer)
    await addSession(trx, bearer, tokens.hashRefreshToken(api, refreshToken), api.now())
    return { bearer, refreshToken, user: presentUser(user) }
  })
  if (!signedIn) throw new Refusal('code_not_recognised', 'Code not recognised')
  const { bearer, refreshToken, user } = signedIn
  return { accessToken: await tokens.signAccessToken(api, bearer), refreshToken, user }
}

async function deadSession({ db }: Api, { userId }: tokens.Bearer) {
  return (await wasDeleted(db, userId)) ? accountDeleted() : tokens.invalidToken()
}

export async function refresh(api: Api, usedToken: string) {
  const bearer = tokens.bearerOf(usedToken)
  const refreshToken = tokens.successorOf(api, usedToken)
  const usedHash = tokens.hashRefreshToken(api, usedToken)
  const nextHash = tokens.hashRefreshToken(api, refreshToken)
  const rotated = await inTransaction(api.db, (trx) =>
    rotateSession(trx, bearer, usedHash, nextHash, api.now()),
  )
  if (!rotated) throw await deadSession(api, bearer)
  return { accessToken: await tokens.signAccessToken(api, bearer), refreshToken }
}

export async function signOut(api: Api, refreshToken: string) {
  const usedHash = tokens.hashRefreshToken(api, refreshToken)
  await inTransaction(api.db, (trx) => removeSession(trx, tokens.bearerOf(refreshToken), usedHash))
  return {}
}

/** The id of the user whose live session the Authorization header belongs to. */
export async function identify(api: Api, authorization = ''): Promise<string> {
  const bearer = await tokens.readAccessToken(api, /^Bearer (.+)$/i.exec(authorization)?.[1] ?? '')
  if (!(await sessionExists(api.db, bearer))) throw await deadSession(api, bearer)
  return bearer.userId
}
