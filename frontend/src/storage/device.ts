import { z } from 'zod'
import { deviceShelf } from './files'
import { slotOn } from './slot'

const accountSchema = z.object({
  id: z.string(),
  email: z.string(),
  /** Set when the account is to be left as soon as no run is in progress. */
  ending: z.enum(['signOut', 'expired', 'deleted']).nullable(),
})

export type Account = z.infer<typeof accountSchema>

export const accountSlot = slotOn(deviceShelf, 'account', accountSchema.nullable(), () => null)

const flag = (key: string) => slotOn(deviceShelf, key, z.boolean(), () => false)

/** Chose to run without an account. */
export const asGuestSlot = flag('asGuest')
/** Chose to see nothing but the time on Live run. */
export const timeOnlySlot = flag('timeOnly')

/** The code from an invite link, kept through sign-in. */
export const pendingInviteSlot = slotOn(
  deviceShelf,
  'pendingInvite',
  z.string().nullable(),
  () => null,
)
