import { compactDecrypt, CompactEncrypt } from 'jose'
import { keyedHash } from './secrets'

type Purpose = 'receipt' | 'erasure'

const sealingKey = (secret: string, purpose: Purpose) =>
  Buffer.from(keyedHash(secret, purpose, ''), 'base64url')

/** Text that only a server with this secret can read, or can have made. */
export function seal(secret: string, purpose: Purpose, text: string): Promise<string> {
  return new CompactEncrypt(new TextEncoder().encode(text))
    .setProtectedHeader({ alg: 'dir', enc: 'A256GCM' })
    .encrypt(sealingKey(secret, purpose))
}

/** Null unless it was sealed with this secret, for this purpose. */
export function unseal(secret: string, purpose: Purpose, sealed: string): Promise<string | null> {
  return compactDecrypt(sealed, sealingKey(secret, purpose), {
    keyManagementAlgorithms: ['dir'],
  }).then(
    ({ plaintext }) => new TextDecoder().decode(plaintext),
    () => null,
  )
}
