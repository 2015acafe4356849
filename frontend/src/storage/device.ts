import { z } from 'zod'
import { deviceStorage } from './files'
import { createStoredValue } from './storedValue'

const accountSchema = z.object({
  id: z.string(),
  email: z.string(),
  /** Set when the account is to be left as soon as no run is in progress. */
  ending: z.enum(['signOut', 'expired', 'deleted']).nullable(),
})

export type Account = z.infer<typeof accountSchema>

export const storedAccount = createStoredValue(
  deviceStorage,
  'account',
  accountSchema.nullable(),
  () => null,
)

const flag = (key: string) => createStoredValue(deviceStorage, key, z.boolean(), () => false)

/** Chose to run without an account. */
export const storedAsGuest = flag('asGuest')
/** Chose to see nothing but the time on Live run. */
export const storedTimeOnly = flag('timeOnly')

/** The code from an invite link, kept through sign-in. */
export const storedPendingInvite = createStoredValue(
  deviceStorage,
  'pendingInvite',
  z.string().nullable(),
  () => null,
)
