import * as SecureStore from 'expo-secure-store'

const KEY = 'tokens'
// The default cannot be read on a locked phone, and overwriting would not change it.
export const KEYCHAIN_OPTIONS = {
  keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
}

export const readSecret = () => SecureStore.getItemAsync(KEY, KEYCHAIN_OPTIONS)
export const writeSecret = (value: string) => SecureStore.setItemAsync(KEY, value, KEYCHAIN_OPTIONS)
export const removeSecret = () => SecureStore.deleteItemAsync(KEY, KEYCHAIN_OPTIONS)
