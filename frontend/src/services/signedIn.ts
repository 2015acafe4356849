import { tokensSchema, type Tokens } from '@relaxed/core/schemas/account'
import type { AxiosRequestConfig } from 'axios'
import type { ZodType } from 'zod'
import { storedAccount, type Account } from '../storage/device'
import { ApiError, failedWith, send } from './client'
import { readTokens, writeTokens } from './tokens'

/** Asks for the account to be left. That waits for any run in progress. */
export function endAccount(ending: Account['ending']) {
  storedAccount.update(
    (account) =>
      account && { ...account, ending: account.ending === 'deleted' ? 'deleted' : ending },
  )
}

const isUnauthorised = (error: unknown) => error instanceof ApiError && error.status === 401

let refreshing: Promise<Tokens> | undefined

async function refresh(stale: Tokens, checkAccount: () => void): Promise<Tokens> {
  const current = await readTokens()
  if (current && current.refreshToken !== stale.refreshToken) return current
  const request = {
    method: 'POST',
    url: '/auth/refresh',
    data: { refreshToken: stale.refreshToken },
  }
  const fresh = await send(request, tokensSchema).catch((error: unknown) => {
    // Any other failure here says nothing about the call that was waiting.
    throw isUnauthorised(error) ? error : new ApiError()
  })
  checkAccount()
  await writeTokens(fresh)
  return fresh
}

/**
 * One call as the signed-in user. A 401 gets one refresh, shared between calls, and then ends the
 * account. A reply that comes after a change of account is dropped.
 */
export async function sendSignedIn<T>(request: AxiosRequestConfig, reply: ZodType<T>): Promise<T> {
  const accountId = storedAccount.read()?.id
  function checkAccount() {
    if (!accountId || storedAccount.read()?.id !== accountId) throw new ApiError()
  }
  function sendWith({ accessToken }: Tokens) {
    checkAccount()
    return send({ ...request, headers: { Authorization: `Bearer ${accessToken}` } }, reply)
  }

  try {
    const tokens = await readTokens()
    if (!tokens) throw new ApiError(401, 'token_invalid')
    const result = await sendWith(tokens).catch(async (error: unknown) => {
      if (!isUnauthorised(error) || failedWith(error, 'account_deleted')) throw error
      checkAccount()
      refreshing ??= refresh(tokens, checkAccount).finally(() => (refreshing = undefined))
      return sendWith(await refreshing)
    })
    checkAccount()
    return result
  } catch (error) {
    checkAccount()
    if (isUnauthorised(error))
      endAccount(failedWith(error, 'account_deleted') ? 'deleted' : 'expired')
    throw error
  }
}
