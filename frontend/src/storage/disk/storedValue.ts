import type { ZodType } from 'zod'
import type { JsonStore } from './jsonStore'
import { createEmitter } from '@relaxed/core/emitter'

export interface StoredValue<T> {
  read(): T
  write(value: T): void
  update(change: (value: T) => T): void
  /** Forgets what was read, for when the storage underneath has changed. */
  reload(): void
  subscribe(listener: () => void): () => void
}

/** One stored value that can be watched. `fallback` stands in when it is missing or unreadable. */
export function createStoredValue<T>(
  storage: () => JsonStore,
  key: string,
  schema: ZodType<T>,
  fallback: () => NoInfer<T>,
): StoredValue<T> {
  const { emit, subscribe } = createEmitter()
  let cached: { value: T } | undefined

  const read = () => (cached ??= { value: storage().read(key, schema) ?? fallback() }).value
  function write(value: T) {
    // Looked at first, so that an unreadable value is set aside and not written over.
    if (!cached) storage().lookUp(key, schema)
    storage().write(key, value)
    cached = { value }
    emit()
  }
  function reload() {
    cached = undefined
    emit()
  }
  return { read, write, update: (change) => write(change(read())), reload, subscribe }
}
