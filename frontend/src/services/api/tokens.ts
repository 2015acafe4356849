import { tokensSchema, type Tokens } from '@relaxed/core/schemas/account'

export interface Secret {
  read(): Promise<string | null>
  write(text: string): Promise<void>
  remove(): Promise<void>
}

/** The session's tokens, which are kept in the keychain. */
export function createTokens(secret: Secret) {
  let known: Tokens | null | undefined
  return {
    /** Null if there are none. It throws if the keychain is locked, which is not the same. */
    async read(): Promise<Tokens | null> {
      if (known === undefined) {
        const text = await secret.read()
        known ??= text ? tokensSchema.parse(JSON.parse(text)) : null
      }
      return known
    },
    /** Stored before use, since using a new refresh token ends the one before it. */
    async write({ accessToken, refreshToken }: Tokens) {
      await secret.write(JSON.stringify({ accessToken, refreshToken }))
      known = { accessToken, refreshToken }
    },
    async remove() {
      known = null
      await secret.remove()
    },
  }
}

export type TokenStore = ReturnType<typeof createTokens>
