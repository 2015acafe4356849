import { z, type ZodType } from 'zod'
import { accountSlot } from './device'
import { deviceShelf, eraseShelf, openShelf } from './files'
import { createSignal } from './signal'
import { slotOn } from './slot'

const guestSlot = slotOn(deviceShelf, 'guest', z.int(), () => 1)

/** Owns what is recorded without an account. After an erasure it is a new one, with new files. */
export const guestOwner = () => `guest-${guestSlot.read()}`

export const currentOwner = () => accountSlot.read()?.id ?? guestOwner()

export const ownerShelf = (owner = currentOwner()) => openShelf(`owner.${owner}`)

/** Points have a file of their own, which start-up never has to open. */
export const routesShelf = (owner = currentOwner()) => openShelf(`routes.${owner}`)

const ownerChanged = createSignal()
export const onOwnerChange = ownerChanged.subscribe

accountSlot.subscribe(ownerChanged.emit)

/** A value that each account, and the guest, has their own copy of. */
export function ownerSlot<T>(key: string, schema: ZodType<T>, fallback: () => NoInfer<T>) {
  const slot = slotOn(ownerShelf, key, schema, fallback)
  onOwnerChange(slot.reload)
  return slot
}

export function eraseOwner(owner: string) {
  if (owner === guestOwner()) guestSlot.update((count) => count + 1)
  eraseShelf(`routes.${owner}`)
  eraseShelf(`owner.${owner}`)
  ownerChanged.emit()
}
