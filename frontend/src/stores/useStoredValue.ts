import { useSyncExternalStore } from 'react'
import type { StoredValue } from '../storage/disk/storedValue'

/** Follows a stored value, so screens update whoever writes it. */
export const useStoredValue = <T>({
  subscribe,
  read,
}: Pick<StoredValue<T>, 'subscribe' | 'read'>) => useSyncExternalStore(subscribe, read)
