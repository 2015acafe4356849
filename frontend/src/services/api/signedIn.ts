import { tokensSchema, type Tokens } from '@relaxed/core/schemas/account'
import type { AxiosRequestConfig } from 'axios'
import type { ZodType } from 'zod'
import { storedAccount, storedReceipts, type Ending } from '../../storage/device'
import { createOwnerCache } from '../../storage/owner/owner'
import { ApiError, failedWith, send } from './client'
import { readTokens, writeTokens } from './tokens'

/** Three times as long as a backup may be kept. */
const RECEIPT_LIFE_MS = 90 * 24 * 3600_000

// A later one overrules an earlier. After "expired", nobody can say what the server has.
const ENDINGS = [null, 'signOut', 'expired', 'deleted']

/** Asks for the account to be left. That waits for any run in progress. */
export function endAccount(ending: Ending) {
  const account = storedAccount.read()
  if (account && ENDINGS.indexOf(ending) > ENDINGS.indexOf(account.ending))
    storedAccount.write({ ...account, ending })
}

/** One for each time that someone signs in, even to the same account. */
const currentSignIn = createOwnerCache(() => ({ hasReceipt: false }))

function keepReceipt({ receipt }: ApiError) {
  if (!receipt || currentSignIn().hasReceipt) return
  storedReceipts.update((kept) => [...kept, { receipt, keepUntil: Date.now() + RECEIPT_LIFE_MS }])
  currentSignIn().hasReceipt = true
}

function endRefusedAccount(refusal: ApiError) {
  try {
    keepReceipt(refusal)
    endAccount(refusal.code === 'account_deleted' ? 'deleted' : 'expired')
  } catch {
    // The phone is full. The caller still gets the refusal, and the next call brings it again.
  }
}

const isUnauthorised = (error: unknown): error is ApiError =>
  error instanceof ApiError && error.status === 401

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
  const signIn = currentSignIn()
  function checkAccount() {
    if (!storedAccount.read() || currentSignIn() !== signIn) throw new ApiError()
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
    if (isUnauthorised(error)) endRefusedAccount(error)
    throw error
  }
}
