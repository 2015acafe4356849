import { create } from 'zustand'
import type { Slot } from '../storage/slot'

/** A store that follows a stored value, so screens update whoever writes it. */
export function mirror<T>(slot: Slot<T>): () => T {
  let useValue: (() => T) | undefined
  function connect() {
    const useStore = create<T>(slot.read)
    slot.subscribe(() => useStore.setState(() => slot.read(), true))
    return useStore
  }
  // Connected on first use, so that a start for a GPS fix alone reads none of this.
  return () => (useValue ??= connect())()
}
