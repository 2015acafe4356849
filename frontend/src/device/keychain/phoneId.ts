import { getItem, setItem } from 'expo-secure-store'
import { newId } from '../random'
import { KEYCHAIN_OPTIONS } from './secrets'

const KEY = 'phoneId'

/** Eight random characters. They are in the keychain, so a phone cloned from a backup has its own. */
export function readPhoneId(): string {
  const fresh = newId().slice(-8)
  try {
    const stored = getItem(KEY, KEYCHAIN_OPTIONS)
    if (!stored) setItem(KEY, fresh, KEYCHAIN_OPTIONS)
    return stored ?? fresh
  } catch {
    // The keychain is locked. Passing for another phone is safe, which passing for the same is not.
    return fresh
  }
}
