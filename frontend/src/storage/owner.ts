import { z, type ZodType } from 'zod'
import { storedAccount } from './device'
import { deviceStorage, eraseStorage, openStorage } from './files'
import { createEmitter } from './emitter'
import { createStoredValue } from './storedValue'

const storedGuest = createStoredValue(deviceStorage, 'guest', z.int(), () => 1)

/** Owns what is recorded without an account. After an erasure it is a new one, with new files. */
export const guestOwner = () => `guest-${storedGuest.read()}`

export const currentOwner = () => storedAccount.read()?.id ?? guestOwner()

export const ownerStorage = (owner = currentOwner()) => openStorage(`owner.${owner}`)

/** Points have a file of their own, which start-up never has to open. */
export const routesStorage = (owner = currentOwner()) => openStorage(`routes.${owner}`)

const ownerChanged = createEmitter()
export const onOwnerChange = ownerChanged.subscribe

storedAccount.subscribe(ownerChanged.emit)

/** A value that each account, and the guest, has their own copy of. */
export function createOwnerValue<T>(key: string, schema: ZodType<T>, fallback: () => NoInfer<T>) {
  const stored = createStoredValue(ownerStorage, key, schema, fallback)
  onOwnerChange(stored.reload)
  return stored
}

export function eraseOwner(owner: string) {
  if (owner === guestOwner()) storedGuest.update((count) => count + 1)
  eraseStorage(`routes.${owner}`)
  eraseStorage(`owner.${owner}`)
  ownerChanged.emit()
}
