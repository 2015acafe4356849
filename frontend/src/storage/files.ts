import { createMMKV, deleteMMKV, existsMMKV } from 'react-native-mmkv'
import { z } from 'zod'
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

/** What belongs to the phone, whoever is signed in. */
export const deviceShelf = () => openShelf('device')

/** The run in progress has a file of its own, so that rewriting it stays quick. */
export const liveShelf = () => openShelf('live-run')

const emptiedIds = () => deviceShelf().read('emptied', z.array(z.string())) ?? []

/**
 * Empties a file that will never be used again, and marks it for the next launch to delete.
 * Deleting an open one frees memory that MMKV's own foreground listener still reads.
 */
export function eraseShelf(id: string) {
  openShelf(id).empty()
  if (existsMMKV(id)) deviceShelf().write('emptied', [...emptiedIds(), id])
}

export function deleteEmptiedFiles() {
  const ids = emptiedIds()
  if (ids.some((id) => opened.has(id))) return
  for (const id of ids) deleteMMKV(id)
  deviceShelf().remove('emptied')
}
