import { z } from 'zod'
import { createOwnerValue } from './owner'

/** How far down the server's list of changes this phone has read. */
export const storedCursor = createOwnerValue('cursor', z.int(), () => 0)

/** Whether it has ever read that list to the end. */
export const storedRestored = createOwnerValue('restored', z.boolean(), () => false)
