import { z, type ZodType } from 'zod'
import { storedAccount } from '../device'
import { deviceStorage, eraseStorage, openStorage, storageIds } from '../disk/openStorage'
import { createEmitter } from '@relaxed/core/emitter'
import { createStoredValue, type StoredValue } from '../disk/storedValue'

const storedGuest = createStoredValue(deviceStorage, 'guest', z.int(), () => 1)

/** Owns what is recorded without an account. After an erasure it is a new one, with new files. */
export const guestOwner = () => `guest-${storedGuest.read()}`

export const currentOwner = () => storedAccount.read()?.id ?? guestOwner()

export const ownerStorage = (owner = currentOwner()) => openStorage(`owner.${owner}`)

/** Points have a file of their own, which start-up never has to open. */
export const routesStorage = (owner = currentOwner()) => openStorage(`routes.${owner}`)

const caches = new Map<object, unknown>()
let cachedOwner: string | undefined
const ownerChanged = createEmitter()

/** Fires when another owner takes over, or the current one is erased. By then every owner cache is empty. */
export const onOwnerChange = ownerChanged.subscribe

/** The one place where state is reset, so that nothing of one owner's can reach the next. */
function resetOwnerState() {
  caches.clear()
  cachedOwner = currentOwner()
  ownerChanged.emit()
}

storedAccount.subscribe(() => cachedOwner !== currentOwner() && resetOwnerState())

/** Something kept in memory for the current owner. It is made afresh for the next. */
export function createOwnerCache<T>(make: () => T): () => T {
  return function read() {
    cachedOwner ??= currentOwner()
    if (!caches.has(read)) caches.set(read, make())
    return caches.get(read) as T
  }
}

/** A value that each account, and the guest, has their own copy of. */
export function createOwnerValue<T>(
  key: string,
  schema: ZodType<T>,
  fallback: () => NoInfer<T>,
): StoredValue<T> & { readOf(owner: string): T } {
  const { emit, subscribe } = createEmitter()
  const current = createOwnerCache(() => {
    const stored = createStoredValue(ownerStorage, key, schema, fallback)
    stored.subscribe(emit)
    return stored
  })
  onOwnerChange(emit)
  return {
    read: () => current().read(),
    write: (value) => current().write(value),
    update: (change) => current().update(change),
    reload: () => current().reload(),
    subscribe,
    readOf: (owner) => ownerStorage(owner).read(key, schema) ?? fallback(),
  }
}

export const ownersWithFile = (kind: 'owner' | 'routes') =>
  storageIds().flatMap((id) => (id.startsWith(`${kind}.`) ? id.slice(kind.length + 1) : []))

export const hasData = (owner: string) => ownerStorage(owner).keys('').length > 0

export function eraseOwner(owner: string) {
  const isCurrent = owner === currentOwner()
  // The files go first, which makes room on a full phone for whatever is written next.
  eraseStorage(`owner.${owner}`)
  eraseStorage(`routes.${owner}`)
  if (owner === guestOwner()) storedGuest.update((count) => count + 1)
  if (isCurrent) resetOwnerState()
}

/** They are left if the app dies between an owner's two files. */
export function eraseOwnerlessRoutes() {
  for (const owner of ownersWithFile('routes'))
    if (routesStorage(owner).keys('').length && !hasData(owner)) eraseOwner(owner)
}
