import { tokensSchema, type Tokens } from '@relaxed/core/schemas/account'
import { readSecret, removeSecret, writeSecret } from '../../device/keychain/secrets'

let known: Tokens | null | undefined

/** Null if there are none. It throws if the keychain is locked, which is not the same. */
export async function readTokens(): Promise<Tokens | null> {
  if (known === undefined) {
    const text = await readSecret()
    known ??= text ? tokensSchema.parse(JSON.parse(text)) : null
  }
  return known
}

/** Stored before use, since using a new refresh token ends the one before it. */
export async function writeTokens({ accessToken, refreshToken }: Tokens) {
  await writeSecret(JSON.stringify({ accessToken, refreshToken }))
  known = { accessToken, refreshToken }
}

export async function removeTokens() {
  known = null
  await removeSecret()
}
