import { currentPhone } from '../testing/phone'

const phone = currentPhone()
const opened = new Set()

export function createMMKV({ id, recoveryStrategy }) {
  if (recoveryStrategy !== 'recover-on-error')
    throw new Error('A damaged file would be discarded whole')
  if (!phone.disk.has(id)) phone.disk.set(id, new Map())
  opened.add(id)
  const values = phone.disk.get(id)
  return {
    getString: (key) => values.get(key),
    set(key, value) {
      if (phone.diskFull) throw new Error(`Failed to set value for key "${key}"!`)
      values.set(key, value)
    },
    remove: (key) => values.delete(key),
    getAllKeys: () => [...values.keys()],
    clearAll: () => values.clear(),
    trim: () => {},
  }
}

export const existsMMKV = (id) => phone.disk.has(id)

export function deleteMMKV(id) {
  if (opened.has(id))
    throw new Error('The open instance would be freed, and read at the next foreground')
  return phone.disk.delete(id)
}
