import { useSyncExternalStore } from 'react'
import type { Owner, Services } from '../services/createServices'
import { services } from '../services/phoneServices'

/** The signed-in account's data, or else the guest's. A screen renders again for the next owner. */
export const useOwner = () => useSyncExternalStore(services.onOwnerChange, services.owner)

/** A service as a screen calls it: for whoever is the owner at that moment. */
export const forOwner =
  <Args extends unknown[], T>(service: (owner: Owner, ...args: Args) => T) =>
  (...args: Args) =>
    service(services.owner(), ...args)

/** The same for a service that works on the whole phone. */
export const forPhone =
  <Args extends unknown[], T>(service: (all: Services, ...args: Args) => T) =>
  (...args: Args) =>
    service(services, ...args)
