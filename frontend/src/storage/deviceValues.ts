import { z } from 'zod'
import type { JsonStore } from './disk/jsonStore'
import { valuesOn } from './disk/storedValue'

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

const formerAccountSchema = () =>
  accountSchema.pick({ id: true, email: true }).extend({
    /** All was sent, and it is kept only for notes that two phones changed. */
    hasOnlyNotes: z.boolean().optional(),
  })
export type FormerAccount = z.infer<ReturnType<typeof formerAccountSchema>>

const askedCodeSchema = () =>
  z.object({ email: z.string(), askedAt: z.number(), isSent: z.boolean() }).nullable()
const receiptsSchema = () => z.array(z.object({ receipt: z.string(), keepUntil: z.number() }))
const newsSchema = () =>
  z.enum(['expired', 'deleted', 'guestDeleted', 'deletedRunKept', 'notDeleted']).nullable()
const codeSchema = () => z.string().nullable()

/** What belongs to the phone, whoever is signed in. */
export function openDeviceValues(storage: () => JsonStore) {
  const value = valuesOn(storage)
  return {
    account: value(
      'account',
      () => accountSchema.nullable(),
      () => null,
    ),
    /** Chose to run without an account. */
    asGuest: value('asGuest', z.boolean, () => false),
    guestNumber: value('guest', z.int, () => 1),
    /** The address that a code was last asked for, so that it outlasts a trip to the mail app. */
    codeRequest: value('codeRequest', askedCodeSchema, () => null),
    /** Accounts that are signed out but still have files here. */
    formerAccounts: value(
      'formerAccounts',
      () => z.array(formerAccountSchema()),
      () => [],
    ),
    /** The server's sealed proof of each deletion. Nothing on the phone can tell whose it was. */
    receipts: value('deletionReceipts', receiptsSchema, () => []),
    /** What became of the account, for the screens to explain. */
    accountNews: value('accountNews', newsSchema, () => null),
    /** The code from an invite link, kept through sign-in. */
    pendingInvite: value('pendingInvite', codeSchema, () => null),
    /** The code of an invitation that a guest backed out of. It opens again once they sign in. */
    keptInvite: value('keptInvite', codeSchema, () => null),
  }
}

export type DeviceValues = ReturnType<typeof openDeviceValues>
