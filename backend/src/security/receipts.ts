import { compactDecrypt, CompactEncrypt } from 'jose'
import type { Api } from '../api'
import { keyedHash } from './secrets'

const keyOf = ({ secret }: Api) => Buffer.from(keyedHash(secret, 'receipt', ''), 'base64url')

/** Proof that an account was deleted. It is encrypted, so the phone that keeps it holds no id. */
export function receiptFor(api: Api, userId: string): Promise<string> {
  return new CompactEncrypt(new TextEncoder().encode(userId))
    .setProtectedHeader({ alg: 'dir', enc: 'A256GCM' })
    .encrypt(keyOf(api))
}

/** Null unless this server issued the receipt. */
export function userOfReceipt(api: Api, receipt: string): Promise<string | null> {
  return compactDecrypt(receipt, keyOf(api), { keyManagementAlgorithms: ['dir'] }).then(
    ({ plaintext }) => new TextDecoder().decode(plaintext),
    () => null,
  )
}
