import { createMMKV, deleteMMKV } from 'react-native-mmkv'
import { shelfOn, type Shelf } from './shelf'

const opened = new Map<string, Shelf>()

export function openShelf(id: string): Shelf {
  let shelf = opened.get(id)
  if (!shelf) {
    // The default is to discard the whole file on finding any damage.
    shelf = shelfOn(createMMKV({ id, recoveryStrategy: 'recover-on-error' }))
    opened.set(id, shelf)
  }
  return shelf
}

export function eraseShelf(id: string) {
  opened.delete(id)
  deleteMMKV(id)
}

/** What belongs to the phone, whoever is signed in. */
export const deviceShelf = () => openShelf('device')

/** The run in progress has a file of its own, so that rewriting it stays quick. */
export const liveShelf = () => openShelf('live-run')
