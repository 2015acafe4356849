import type { Api } from '../../api'
import { wasDeleted } from '../../db/accounts/deletions'
import { removeSessionOf, rotateSession, sessionExists } from '../../db/accounts/sessions'
import { inTransaction } from '../../db/transaction'
import { accountDeleted, Refusal } from '../../refusal'
import { seal } from '../../security/sealing'
import * as tokens from '../../security/tokens'

async function deadSession(api: Api, { userId }: tokens.Bearer) {
  if (!(await wasDeleted(api.db, userId))) return tokens.invalidToken()
  const { code, message } = accountDeleted()
  // Sealed, so that the phone that keeps this proof holds no id.
  return new Refusal(code, message, { receipt: await seal(api.secret, 'receipt', userId) })
}

export async function refresh(api: Api, usedToken: string) {
  const used = tokens.readRefreshToken(api, usedToken)
  const refreshToken = tokens.successorOf(api, usedToken)
  const next = tokens.readRefreshToken(api, refreshToken)
  const rotated = await inTransaction(api.db, (trx) => rotateSession(trx, used, next, api.now()))
  if (!rotated) throw await deadSession(api, used)
  return { accessToken: await tokens.signAccessToken(api, used), refreshToken }
}

export async function signOut(api: Api, refreshToken: string) {
  const used = tokens.readRefreshToken(api, refreshToken)
  await inTransaction(api.db, async (trx) => {
    if (await removeSessionOf(trx, used))
      await api.erasures.add(trx, { kind: 'session', sessionId: used.sessionId })
  })
  return {}
}

/** The live session that the Authorization header belongs to. */
export async function identify(api: Api, authorization = ''): Promise<tokens.Bearer> {
  const bearer = await tokens.readAccessToken(api, /^Bearer (.+)$/i.exec(authorization)?.[1] ?? '')
  if (!(await sessionExists(api.db, bearer))) throw await deadSession(api, bearer)
  return bearer
}
