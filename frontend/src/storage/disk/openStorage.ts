import { createMMKV, deleteMMKV, existsMMKV } from 'react-native-mmkv'
import { z } from 'zod'
import { ifThereIsRoom } from './ifThereIsRoom'
import { createJsonStore, formatOf, STORAGE_FORMAT, type JsonStore } from './jsonStore'
import { migrate } from '../migrations/migrate'
import { MIGRATIONS, type FileKind } from '../migrations/steps'
import { storageFileNames } from './storageNames'
import { withWiping } from './wiping'

const opened = new Map<string, JsonStore>()

const kindOf = (id: string) => id.split('.')[0] as FileKind

/** An id is a kind of file, with `.OWNER` after it for an owner's. Opening migrates the file. */
export function openStorage(id: string): JsonStore {
  let storage = opened.get(id)
  if (!storage) {
    // The default is to discard the whole file on finding any damage.
    const file = withWiping(createMMKV({ id, recoveryStrategy: 'recover-on-error' }))
    // Naming the steps loads them, which most launches can do without.
    const steps = formatOf(file) < STORAGE_FORMAT ? MIGRATIONS[kindOf(id)] : []
    storage = createJsonStore(migrate(file, steps), () => unmarkEmptied([id]))
    opened.set(id, storage)
  }
  return storage
}

/** What belongs to the phone, whoever is signed in. */
export const deviceStorage = () => openStorage('device')

/** The run in progress has a file of its own, so that rewriting it stays quick. */
export const liveRunStorage = () => openStorage('live-run')

const emptiedIds = () => deviceStorage().read('emptied', z.array(z.string())) ?? []

function unmarkEmptied(ids: string[]) {
  const marked = emptiedIds()
  const left = marked.filter((id) => !ids.includes(id))
  if (left.length === marked.length) return
  if (left.length) deviceStorage().write('emptied', left)
  else deviceStorage().remove('emptied')
}

/**
 * Empties a file, and marks it for the next launch to delete unless it is written to again.
 * Deleting an open one frees memory that MMKV's own foreground listener still reads.
 */
export function eraseStorage(id: string) {
  openStorage(id).empty()
  if (existsMMKV(id)) ifThereIsRoom(() => deviceStorage().write('emptied', [...emptiedIds(), id]))
}

export function deleteEmptiedFiles() {
  const closed = emptiedIds().filter((id) => !opened.has(id))
  for (const id of closed) deleteMMKV(id)
  ifThereIsRoom(() => unmarkEmptied(closed))
}

export const storageIds = () =>
  storageFileNames().filter((name) => kindOf(name) in MIGRATIONS && !name.endsWith('.crc'))

/** Wipes whatever is owed, be it from an edit, an erasure that was cut short or an older release. */
export function wipeEveryFile() {
  for (const id of storageIds()) openStorage(id).wipe()
}
