import { tokensSchema, type Tokens } from '@relaxed/core/schemas/account'
import type { DeviceValues, Ending } from '../../storage/deviceValues'
import type { OwnerData } from '../../storage/owner/ownerData'
import { joinCalls } from '../joinCalls'
import { ApiError, failedWith, type Send } from './client'
import type { TokenStore } from './tokens'

/** Three times as long as a backup may be kept. */
const RECEIPT_LIFE_MS = 90 * 24 * 3600_000

// A later one overrules an earlier. After "expired", nobody can say what the server has.
const ENDINGS = [null, 'signOut', 'expired', 'deleted']

/** Asks for the account to be left. That waits for any run in progress. */
export function endAccount(device: DeviceValues, ending: Ending) {
  const account = device.account.read()
  if (account && ENDINGS.indexOf(ending) > ENDINGS.indexOf(account.ending))
    device.account.write({ ...account, ending })
}

const isUnauthorised = (error: unknown): error is ApiError =>
  error instanceof ApiError && error.status === 401

interface Ports {
  device: DeviceValues
  tokens: TokenStore
  send: Send
}

/**
 * Gives the way to call the server as this owner. A 401 gets one refresh, shared between calls, and
 * then ends the account. A reply that comes after the owner's data has closed is dropped.
 */
export function createSignIn(owner: OwnerData, { device, tokens, send }: Ports): Send {
  let hasReceipt = false

  function checkSignedIn() {
    if (owner.isGuest || !owner.isOpen()) throw new ApiError()
  }

  function keepReceipt({ receipt }: ApiError) {
    if (!receipt || hasReceipt) return
    device.receipts.update((kept) => [
      ...kept,
      { receipt, keepUntil: Date.now() + RECEIPT_LIFE_MS },
    ])
    hasReceipt = true
  }

  function endRefusedAccount(refusal: ApiError) {
    try {
      keepReceipt(refusal)
      endAccount(device, refusal.code === 'account_deleted' ? 'deleted' : 'expired')
    } catch {
      // The phone is full. The caller still gets the refusal, and the next call brings it again.
    }
  }

  const refresh = joinCalls(async ({ refreshToken }: Tokens): Promise<Tokens> => {
    const current = await tokens.read()
    if (current && current.refreshToken !== refreshToken) return current
    const request = { method: 'POST', url: '/auth/refresh', data: { refreshToken } }
    const fresh = await send(request, tokensSchema).catch((error: unknown) => {
      // Any other failure here says nothing about the call that was waiting.
      throw isUnauthorised(error) ? error : new ApiError()
    })
    checkSignedIn()
    await tokens.write(fresh)
    return fresh
  })

  return async (request, reply) => {
    function sendWith({ accessToken }: Tokens) {
      checkSignedIn()
      return send({ ...request, headers: { Authorization: `Bearer ${accessToken}` } }, reply)
    }

    try {
      const held = await tokens.read()
      if (!held) throw new ApiError(401, 'token_invalid')
      const result = await sendWith(held).catch(async (error: unknown) => {
        if (!isUnauthorised(error) || failedWith(error, 'account_deleted')) throw error
        checkSignedIn()
        return sendWith(await refresh(held))
      })
      checkSignedIn()
      return result
    } catch (error) {
      checkSignedIn()
      if (isUnauthorised(error)) endRefusedAccount(error)
      throw error
    }
  }
}
