import { z } from 'zod'
import { deviceStorage } from './disk/openStorage'
import { createStoredValue } from './disk/storedValue'

const accountSchema = z.object({
  id: z.string(),
  email: z.string(),
  /** Set when the account is to be left as soon as no run is in progress. */
  ending: z.enum(['signOut', 'expired', 'deleted']).nullable(),
  /** Set when a guest made this account, so that their profile follows even on a later try. */
  madeByGuest: z.boolean().optional(),
  /** Set from asking for deletion until the outcome is known, with the runs not yet sent by then. */
  deletionAsked: z.object({ unsentRunIds: z.array(z.string()) }).optional(),
})

export type Account = z.infer<typeof accountSchema>
export type Ending = NonNullable<Account['ending']>

export const storedAccount = createStoredValue(
  deviceStorage,
  'account',
  accountSchema.nullable(),
  () => null,
)

/** Chose to run without an account. */
export const storedAsGuest = createStoredValue(deviceStorage, 'asGuest', z.boolean(), () => false)

/** The code from an invite link, kept through sign-in. */
export const storedPendingInvite = createStoredValue(
  deviceStorage,
  'pendingInvite',
  z.string().nullable(),
  () => null,
)

/** The address that a code was last asked for, so that it outlasts a trip to the mail app. */
export const storedCodeRequest = createStoredValue(
  deviceStorage,
  'codeRequest',
  z.object({ email: z.string(), askedAt: z.number(), isSent: z.boolean() }).nullable(),
  () => null,
)

const formerAccountSchema = accountSchema.pick({ id: true, email: true }).extend({
  /** All was sent, and it is kept only for notes that two phones changed. */
  hasOnlyNotes: z.boolean().optional(),
})
export type FormerAccount = z.infer<typeof formerAccountSchema>

/** Accounts that are signed out but still have files here. */
export const storedFormerAccounts = createStoredValue(
  deviceStorage,
  'formerAccounts',
  z.array(formerAccountSchema),
  () => [],
)

/** The server's sealed proof of each deletion. Nothing on the phone can tell whose it was. */
export const storedReceipts = createStoredValue(
  deviceStorage,
  'deletionReceipts',
  z.array(z.object({ receipt: z.string(), keepUntil: z.number() })),
  () => [],
)

const accountNewsSchema = z.enum([
  'expired',
  'deleted',
  'guestDeleted',
  'deletedRunKept',
  'notDeleted',
])

/** What became of the account, for the screens to explain. */
export const storedAccountNews = createStoredValue(
  deviceStorage,
  'accountNews',
  accountNewsSchema.nullable(),
  () => null,
)
