import { isWholeCode } from '@relaxed/core/schemas/account'
import { randomUUID } from 'node:crypto'
import type { Api } from '../../api'
import { addSession } from '../../db/accounts/sessions'
import {
  beginSending,
  cancelSending,
  finishSending,
  removeCodes,
  spendTry,
} from '../../db/accounts/signInCodes'
import { findOrAddUser } from '../../db/accounts/users'
import { inTransaction } from '../../db/transaction'
import { loggable } from '../../errors'
import { Refusal } from '../../refusal'
import { keyedHash, randomToken } from '../../security/secrets'
import { newRefreshToken, readRefreshToken, signAccessToken } from '../../security/tokens'
import { presentUser } from './profile'

const hashEmail = ({ secret }: Api, email: string) => keyedHash(secret, 'email', email)

const hashCode = ({ secret }: Api, email: string, code: string) =>
  keyedHash(secret, 'code', `${email}:${code}`)

// Keyed, so that the stored seed alone does not give the code.
const codeOfSeed = ({ secret, codeSender }: Api, email: string, seed: string) =>
  codeSender.codeFor(email, Buffer.from(keyedHash(secret, 'seed', seed), 'base64url'))

const notRecognised = () => new Refusal('code_not_recognised', 'Code not recognised')

/** Accounts are not looked at here, so the reply cannot tell whether the address has one. */
export async function requestCode(
  api: Api,
  { email, language }: { email: string; language?: string },
) {
  const { db, now } = api
  const emailHash = hashEmail(api, email)
  const { seed, waitMs } = await inTransaction(db, (trx) =>
    beginSending(trx, emailHash, randomToken(), now()),
  )
  if (seed === undefined)
    throw new Refusal('too_many_requests', 'An address gets at most 5 codes in 30 minutes', {
      retryAfterSeconds: Math.ceil(waitMs / 1000),
    })
  const code = codeOfSeed(api, email, seed)
  try {
    await api.codeSender.send(email, code, language)
  } catch (error) {
    api.log({ problem: 'A sign-in code could not be mailed', ...loggable(error) })
    await inTransaction(db, (trx) => cancelSending(trx, emailHash))
    throw new Refusal('unavailable', 'The code could not be sent. Try again shortly.')
  }
  await inTransaction(db, (trx) => finishSending(trx, emailHash, hashCode(api, email, code), now()))
  return {}
}

export async function verify(api: Api, { email, code }: { email: string; code: string }) {
  // What cannot be a code is no guess, and spends no try.
  if (!isWholeCode(code)) throw notRecognised()
  const emailHash = hashEmail(api, email)
  // A refusal is returned rather than thrown, so that the try it spent is committed.
  const outcome = await inTransaction(api.db, async (trx) => {
    const live = await spendTry(trx, emailHash, api.now())
    if (!live) return new Refusal('code_spent', 'That code no longer works. Ask for a new one.')
    const isRight =
      live.codeHash === hashCode(api, email, code) ||
      (live.pendingSeed && codeOfSeed(api, email, live.pendingSeed) === code)
    if (!isRight) return notRecognised()
    await removeCodes(trx, emailHash)
    const user = await findOrAddUser(trx, email, api.now())
    const bearer = { userId: user.id, sessionId: randomUUID() }
    const refreshToken = newRefreshToken(api, bearer)
    await addSession(trx, readRefreshToken(api, refreshToken), api.now())
    return { bearer, refreshToken, user: presentUser(user) }
  })
  if (outcome instanceof Refusal) throw outcome
  const { bearer, refreshToken, user } = outcome
  return { accessToken: await signAccessToken(api, bearer), refreshToken, user }
}

/** Run at start. The server carries on without mail, since those signed in do not need it. */
export function logIfMailIsDown({ codeSender, log }: Api) {
  return codeSender
    .check()
    .catch((error) =>
      log({ problem: 'Mail is down, so nobody can sign in. Check SMTP_URL.', ...loggable(error) }),
    )
}
