import { currentPhone } from '../testing/phone'

const phone = currentPhone()

export const AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY = 1

export function getItem(key) {
  if (phone.keychainLocked) throw new Error('User interaction is not allowed')
  return phone.keychain.get(key)?.value ?? null
}

// Overwriting keeps the class of the first write.
export const setItem = (key, value, options) =>
  void phone.keychain.set(key, { ...options, ...phone.keychain.get(key), value })

export const getItemAsync = async (key) => getItem(key)
export const setItemAsync = async (key, value, options) => setItem(key, value, options)

export const deleteItemAsync = async (key) => void phone.keychain.delete(key)
