import { createMmkvLog } from './mmkvLog'

// Besides `phone.diskFull`, a test can set `phone.writesLeft`, after which the disk is full, or
// `phone.diskQuota`, in characters over all files, as a browser has. `phone.bytesWritten` counts up,
// and `phone.onDiskChange` is called at each point where the process could die.

const sizeOf = (key, value) => (value === undefined ? 0 : key.length + value.length)

/** The library, as one process on this phone has it. */
export function mmkvOn(phone) {
  const opened = new Set()

  function hasRoomFor(growth) {
    if (phone.diskFull || phone.writesLeft-- <= 0) return false
    if (phone.diskQuota === undefined || growth <= 0) return true
    let used = 0
    for (const values of phone.disk.values()) for (const entry of values) used += sizeOf(...entry)
    return used + growth <= phone.diskQuota
  }

  const changing =
    (change) =>
    (...args) => {
      const result = change(...args)
      phone.onDiskChange?.()
      return result
    }

  function createMMKV({ id, recoveryStrategy }) {
    if (recoveryStrategy !== 'recover-on-error')
      throw new Error('A damaged file would be discarded whole')
    if (!phone.disk.has(id)) phone.disk.set(id, new Map())
    opened.add(id)
    const values = phone.disk.get(id)
    const log = createMmkvLog(values, phone.pageBytes)
    return {
      get byteSize() {
        return log.usedBytes()
      },
      getString: (key) => values.get(key),
      contains: (key) => values.has(key),
      getAllKeys: () => [...values.keys()],
      set: changing((key, value) => {
        if (!hasRoomFor(sizeOf(key, value) - sizeOf(key, values.get(key))))
          throw new Error(`Failed to set value for key "${key}"!`)
        phone.bytesWritten = (phone.bytesWritten ?? 0) + sizeOf(key, value)
        log.append(key, value)
        values.set(key, value)
      }),
      remove: changing((key) => {
        if (values.has(key)) log.append(key, '')
        return values.delete(key)
      }),
      clearAll: changing(() => {
        values.clear()
        log.clear()
      }),
      trim: changing(log.trim),
    }
  }

  const existsMMKV = (id) => phone.disk.has(id)

  function deleteMMKV(id) {
    if (opened.has(id))
      throw new Error('The open instance would be freed, and read at the next foreground')
    return phone.disk.delete(id)
  }

  return { createMMKV, existsMMKV, deleteMMKV }
}
