import {
  createJsonStore,
  FORMAT_KEY,
  formatOf,
  STORAGE_FORMAT,
  type JsonStore,
  type KeyValues,
} from '../disk/jsonStore'

export interface Migration {
  /** The format that this step leads to. */
  to: number
  /** It may be run again after an interruption, so it leaves alone what is already converted. */
  run(storage: JsonStore): void
}

/** Changes held in memory, in order, with undefined for a removal. */
type Draft = Map<string, string | undefined>

function withDraft(file: KeyValues, draft: Draft): KeyValues {
  const getString = (key: string) => (draft.has(key) ? draft.get(key) : file.getString(key))
  function change(key: string, text: string | undefined) {
    const existed = getString(key) !== undefined
    draft.delete(key)
    draft.set(key, text)
    return existed
  }
  const getAllKeys = () => {
    const kept = file.getAllKeys().filter((key) => !draft.has(key))
    return [...kept, ...[...draft.keys()].filter((key) => draft.get(key) !== undefined)]
  }
  return {
    getString,
    getAllKeys,
    set: (key, value) => void change(key, String(value)),
    remove: (key) => change(key, undefined),
    clearAll: () => getAllKeys().forEach((key) => change(key, undefined)),
    trim: () => {},
  }
}

function commit(file: KeyValues, draft: Draft) {
  for (const [key, text] of draft) {
    if (text === undefined) file.remove(key)
    else file.set(key, text)
    draft.delete(key)
  }
}

/**
 * The file in today's format. The number is written last, so an interrupted migration starts again
 * at the next launch. On a full phone the result is read from memory until there is room for it.
 */
export function migrate(file: KeyValues, steps: readonly Migration[]): KeyValues {
  const from = formatOf(file)
  if (from >= STORAGE_FORMAT) return file

  const draft: Draft = new Map()
  const migrated = withDraft(file, draft)
  migrated.set(FORMAT_KEY, String(from))
  for (const step of steps) if (step.to > from) step.run(createJsonStore(migrated))
  migrated.set(FORMAT_KEY, String(STORAGE_FORMAT))
  try {
    commit(file, draft)
    return file
  } catch {
    // What has been removed so far may make the room.
    file.trim()
    return {
      ...migrated,
      set(key, value) {
        commit(file, draft)
        file.set(key, value)
      },
      remove: (key) => [draft.delete(key), file.remove(key)].includes(true),
      clearAll() {
        draft.clear()
        file.clearAll()
      },
      trim: () => file.trim(),
    }
  }
}
