import type { ZodType } from 'zod'
import type { Shelf } from './shelf'
import { createSignal } from './signal'

export interface Slot<T> {
  read(): T
  write(value: T): void
  update(change: (value: T) => T): void
  /** Forgets what was read, for when the shelf underneath has changed. */
  reload(): void
  subscribe(listener: () => void): () => void
}

/** One stored value that can be watched. `fallback` stands in when it is missing or damaged. */
export function slotOn<T>(
  shelf: () => Shelf,
  key: string,
  schema: ZodType<T>,
  fallback: () => NoInfer<T>,
): Slot<T> {
  const { emit, subscribe } = createSignal()
  let cached: { value: T } | undefined

  const read = () => (cached ??= { value: shelf().read(key, schema) ?? fallback() }).value
  function write(value: T) {
    shelf().write(key, value)
    cached = { value }
    emit()
  }
  function reload() {
    cached = undefined
    emit()
  }
  return { read, write, update: (change) => write(change(read())), reload, subscribe }
}
