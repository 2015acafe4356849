import { createEmitter } from '@relaxed/core/emitter'
import type { ZodType } from 'zod'
import type { JsonStore } from './jsonStore'

export interface Watchable<T = unknown> {
  read(): T
  subscribe(listener: () => void): () => void
}

export interface StoredValue<T> extends Watchable<T> {
  write(value: T): void
  update(change: (value: T) => T): void
  /** Goes back to the fallback, which needs no room. */
  remove(): void
}

/**
 * Makes the values of one file. `fallback` stands in for one that is missing or unreadable. A schema
 * takes a while to build, so that waits until its value is used.
 */
export const valuesOn =
  (storage: () => JsonStore) =>
  <T>(key: string, schema: () => ZodType<T>, fallback: () => NoInfer<T>): StoredValue<T> => {
    const { emit, subscribe } = createEmitter()
    let cached: { value: T } | undefined

    const read = () => (cached ??= { value: storage().read(key, schema()) ?? fallback() }).value
    function write(value: T) {
      // Looked at first, so that an unreadable value is set aside and not written over.
      if (!cached) storage().lookUp(key, schema())
      storage().write(key, value)
      cached = { value }
      emit()
    }
    function remove() {
      storage().remove(key)
      cached = undefined
      emit()
    }
    return { read, write, update: (change) => write(change(read())), remove, subscribe }
  }
