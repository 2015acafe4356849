import type * as Mmkv from 'react-native-mmkv'
import { z } from 'zod'
import { migrate } from '../migrations/migrate'
import { MIGRATIONS, type FileKind } from '../migrations/steps'
import { ifThereIsRoom } from './ifThereIsRoom'
import { createJsonStore, formatOf, STORAGE_FORMAT, type JsonStore } from './jsonStore'
import { withWiping } from './wiping'

export type DiskPorts = Pick<typeof Mmkv, 'createMMKV' | 'deleteMMKV' | 'existsMMKV'> & {
  storageNames(): string[]
}

const kindOf = (id: string) => id.split('.')[0] as FileKind

/** The phone's MMKV files. An id is a kind of file, with `.OWNER` after it for an owner's. */
export function openDisk({ createMMKV, deleteMMKV, existsMMKV, storageNames }: DiskPorts) {
  const opened = new Map<string, JsonStore>()

  function open(id: string): JsonStore {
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

  const device = () => open('device')
  const emptiedIds = () => device().read('emptied', z.array(z.string())) ?? []

  function unmarkEmptied(ids: string[]) {
    const marked = emptiedIds()
    const left = marked.filter((id) => !ids.includes(id))
    if (left.length === marked.length) return
    if (left.length) device().write('emptied', left)
    else device().remove('emptied')
  }

  const ids = () =>
    storageNames().filter((name) => kindOf(name) in MIGRATIONS && !name.endsWith('.crc'))

  return {
    /** Opening migrates the file. */
    open,
    /** What belongs to the phone, whoever is signed in. */
    device,
    /** The run in progress has a file of its own, so that rewriting it stays quick. */
    liveRun: () => open('live-run'),

    ownersWith: (kind: 'owner' | 'routes') =>
      ids().flatMap((id) => (kindOf(id) === kind ? id.slice(kind.length + 1) : [])),

    /**
     * Empties a file, and marks it for the next launch to delete unless it is written to again.
     * Deleting an open one frees memory that MMKV's own foreground listener still reads.
     */
    erase(id: string) {
      open(id).empty()
      if (existsMMKV(id)) ifThereIsRoom(() => device().write('emptied', [...emptiedIds(), id]))
    },

    deleteEmptied() {
      const closed = emptiedIds().filter((id) => !opened.has(id))
      for (const id of closed) deleteMMKV(id)
      ifThereIsRoom(() => unmarkEmptied(closed))
    },

    /** Wipes whatever is owed, be it from an edit, an erasure that was cut short or an older release. */
    wipeAll() {
      for (const id of ids()) open(id).wipe()
    },
  }
}

export type Disk = ReturnType<typeof openDisk>
