import type { MMKV } from 'react-native-mmkv'
import type { ZodType } from 'zod'

export type KeyValues = Pick<
  MMKV,
  'getString' | 'set' | 'remove' | 'getAllKeys' | 'clearAll' | 'trim'
>

/** The layout in docs/data.md. A change to it raises this number and migrates in `createJsonStore`. */
const STORAGE_FORMAT = 1
const FORMAT_KEY = 'format'

function parseJson(text: string | undefined): unknown {
  try {
    return text && JSON.parse(text)
  } catch {
    return undefined
  }
}

/** Versioned JSON values in one MMKV file. Writes throw when the phone is full. */
export function createJsonStore(file: KeyValues) {
  let format = file.getString(FORMAT_KEY)
  // Reading a newer layout as this one would take its runs for damage and write over them.
  if (Number(format) > STORAGE_FORMAT) throw new Error(`Storage format ${format} needs a newer app`)
  return {
    /** Undefined if the value is missing or damaged. */
    read: <T>(key: string, schema: ZodType<T>) =>
      schema.safeParse(parseJson(file.getString(key))).data,
    write(key: string, value: unknown) {
      if (!format) file.set(FORMAT_KEY, String(STORAGE_FORMAT))
      format = String(STORAGE_FORMAT)
      file.set(key, JSON.stringify(value))
    },
    remove: (key: string) => file.remove(key),
    keys: (prefix: string) => file.getAllKeys().filter((key) => key.startsWith(prefix)),
    /** MMKV only appends, so removed values stay in the file until this rewrites it. */
    compact: () => file.trim(),
    empty() {
      file.clearAll()
      format = undefined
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
