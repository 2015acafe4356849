import { getRandomValues, randomUUID } from 'expo-crypto'

export const newId = () => randomUUID()

/** From 0 up to 1, and unguessable. */
export const secureRandom = () => (getRandomValues(new Uint32Array(1))[0] ?? 0) / 2 ** 32
