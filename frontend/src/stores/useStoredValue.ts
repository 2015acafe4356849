import { useSyncExternalStore } from 'react'
import type { Watchable } from '../storage/disk/storedValue'

/** Follows a stored value, so screens update whoever writes it. */
export const useStoredValue = <T>({ subscribe, read }: Watchable<T>) =>
  useSyncExternalStore(subscribe, read)
