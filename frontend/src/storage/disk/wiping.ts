import type { MMKV } from 'react-native-mmkv'
import type { KeyValues } from './jsonStore'

const MARK_KEY = 'wiped'
const WIPED = 'true'
const LARGEST_PAGE_BYTES = 16_384
const HEADER_BYTES = 8

/** A trimmed file is the next power of two above what it holds, and at least one page. */
function fillerFor(usedBytes: number) {
  const fileBytes = 2 ** Math.ceil(Math.log2(usedBytes + HEADER_BYTES))
  return ' '.repeat(Math.max(LARGEST_PAGE_BYTES, fileBytes - usedBytes))
}

/**
 * MMKV never clears a byte, not even in `trim` or `clearAll`. This gives it a `trim` that moves the
 * live values to the front and writes blanks over the rest. The mark that says so goes before any
 * value is replaced or removed, so a wipe that a crash or a full phone prevents is still owed.
 */
export function withWiping(file: MMKV): KeyValues {
  let isWiped = file.getString(MARK_KEY) === WIPED

  function beforeChanging(key: string) {
    if (!isWiped || !file.contains(key)) return
    file.remove(MARK_KEY)
    isWiped = false
  }

  function wipe() {
    if (isWiped) return
    file.remove(MARK_KEY)
    file.trim()
    try {
      file.set(MARK_KEY, fillerFor(file.byteSize))
      file.set(MARK_KEY, WIPED)
      isWiped = true
    } catch {
      // The phone is full. The next launch tries again.
      file.remove(MARK_KEY)
    }
    file.trim()
  }

  return {
    getString: (key) => file.getString(key),
    getAllKeys: () => file.getAllKeys().filter((key) => key !== MARK_KEY),
    set(key, value) {
      beforeChanging(key)
      file.set(key, value)
    },
    remove(key) {
      beforeChanging(key)
      return file.remove(key)
    },
    clearAll() {
      file.clearAll()
      isWiped = false
    },
    trim: wipe,
  }
}
