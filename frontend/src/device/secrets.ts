import * as SecureStore from 'expo-secure-store'

const KEY = 'tokens'
// The default cannot be read on a locked phone, and overwriting would not change it.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY }

export const readSecret = () => SecureStore.getItemAsync(KEY, OPTIONS)
export const writeSecret = (value: string) => SecureStore.setItemAsync(KEY, value, OPTIONS)
export const removeSecret = () => SecureStore.deleteItemAsync(KEY, OPTIONS)
