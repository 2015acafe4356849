import type { MMKV } from 'react-native-mmkv'
import type { ZodType } from 'zod'

export type KeyValues = Pick<
  MMKV,
  'getString' | 'set' | 'remove' | 'getAllKeys' | 'clearAll' | 'trim'
>

/** The layout in docs/storage.md. A change to it raises this and adds a step to `migrations/steps.ts`. */
export const STORAGE_FORMAT = 3
export const FORMAT_KEY = 'format'
const UNREADABLE_PREFIX = 'unreadable:'

/** A file that has lost its number counts as the oldest, since every step is safe to repeat. */
export const formatOf = (file: KeyValues) =>
  Number(file.getString(FORMAT_KEY)) || (file.getAllKeys().length ? 1 : STORAGE_FORMAT)

export class StorageFullError extends Error {}

export type Lookup<T> =
  { status: 'found'; value: T } | { status: 'missing' | 'unreadable'; value?: undefined }

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text)
  } catch {
    return undefined
  }
}

/** Versioned JSON values in one MMKV file. Writes throw StorageFullError when the phone is full. */
export function createJsonStore(file: KeyValues, beforeFirstWrite?: () => void) {
  const isFromNewerApp = formatOf(file) > STORAGE_FORMAT
  let hasFormat = file.getString(FORMAT_KEY) !== undefined
  const unreadableTexts = new Map<string, string>()

  function checkWritable() {
    if (isFromNewerApp) throw new Error('This storage needs a newer app')
  }

  function set(key: string, text: string) {
    try {
      file.set(key, text)
    } catch (error) {
      // MMKV gives no reason, and the browser's is its quota.
      throw new StorageFullError(String(error))
    }
  }

  function lookUp<T>(key: string, schema: ZodType<T>): Lookup<T> {
    const text = file.getString(key)
    if (text === undefined) return { status: 'missing' }
    const parsed = isFromNewerApp ? undefined : schema.safeParse(parseJson(text))
    if (parsed?.success) return { status: 'found', value: parsed.data }
    unreadableTexts.set(key, text)
    return { status: 'unreadable' }
  }

  function setAsideIfUnreadable(key: string) {
    const text = unreadableTexts.get(key)
    if (text === undefined) return
    const earlier = file.getString(UNREADABLE_PREFIX + key)
    set(UNREADABLE_PREFIX + key, earlier === undefined ? text : `${earlier}\n${text}`)
    unreadableTexts.delete(key)
  }

  return {
    /** Such a file is left as it is: nothing in it can be read, and every change throws. */
    isFromNewerApp,
    lookUp,
    /** Undefined if the value is missing or unreadable. `lookUp` tells which. */
    read: <T>(key: string, schema: ZodType<T>) => lookUp(key, schema).value,
    has: (key: string) => file.getString(key) !== undefined,
    /** A value that was found unreadable is first copied to `unreadable:KEY`. */
    write(key: string, value: unknown) {
      checkWritable()
      if (!hasFormat) {
        beforeFirstWrite?.()
        set(FORMAT_KEY, String(STORAGE_FORMAT))
        hasFormat = true
      }
      setAsideIfUnreadable(key)
      set(key, JSON.stringify(value))
    },
    /** Takes any unreadable copy with it. */
    remove(key: string) {
      checkWritable()
      unreadableTexts.delete(key)
      file.remove(UNREADABLE_PREFIX + key)
      return file.remove(key)
    },
    keys: (prefix: string) => file.getAllKeys().filter((key) => key.startsWith(prefix)),
    /** Clears the bytes of what was removed or replaced, which otherwise waits for the next launch. */
    wipe: () => void (isFromNewerApp || file.trim()),
    empty() {
      checkWritable()
      file.clearAll()
      file.trim()
      unreadableTexts.clear()
      hasFormat = false
    },
  }
}

export type JsonStore = ReturnType<typeof createJsonStore>

/** For recordings that are not meant to last: the sample run and the replay command. */
export function valuesInMemory(values = new Map<string, string>()): KeyValues {
  return {
    getString: (key) => values.get(key),
    set: (key, value) => void values.set(key, String(value)),
    remove: (key) => values.delete(key),
    getAllKeys: () => [...values.keys()],
    clearAll: () => values.clear(),
    trim: () => {},
  }
}
