import { storedAccount, storedCodeRequest, storedReceipts } from '../storage/device'
import { deleteEmptiedFiles } from '../storage/disk/openStorage'
import { currentOwner, hasData, ownersWithFile } from '../storage/owner/owner'
import { recoverLostAccounts } from './account/account'
import { finishErasures } from './finishErasures'
import { checkDeletions, isFormerAccount, rememberFormerAccount } from './account/formerAccounts'
import { addGuestProfile, eraseGuestData, guestRunDays } from './account/guestData'
import { sync } from './sync/queue'
import { removeTokens } from './api/tokens'

/** Long enough to come back for a new code without typing the address again. */
const ADDRESS_LIFE_MS = 24 * 3600_000

function dropWhatHasExpired() {
  const request = storedCodeRequest.read()
  if (request && Date.now() - request.askedAt > ADDRESS_LIFE_MS) storedCodeRequest.write(null)
  const current = storedReceipts.read().filter(({ keepUntil }) => keepUntil > Date.now())
  if (current.length < storedReceipts.read().length) storedReceipts.write(current)
}

/** Release 1.0.0 kept the files of a signed-out account, but no list of them, nor its address. */
function findUnlistedAccounts() {
  for (const id of ownersWithFile('owner'))
    if (!id.startsWith('guest-') && id !== currentOwner() && !isFormerAccount(id) && hasData(id))
      rememberFormerAccount({ id, email: '' })
}

/** Runs are offered to the account. A name and weight alone are not worth a question. */
function settleGuestProfile() {
  if (!storedAccount.read() || guestRunDays().length) return
  addGuestProfile()
  eraseGuestData()
}

/** The iOS keychain outlives an uninstall, so tokens may be left from an earlier install. */
function removeStrayTokens() {
  if (!storedAccount.read()) removeTokens().catch(() => {})
}

function attempt(step: () => void) {
  try {
    step()
  } catch {
    // A full phone must still open. The next launch tries again.
  }
}

/** Gives the way to call off the part that waits. */
export function tidyUpAfterLastLaunch() {
  for (const step of [
    deleteEmptiedFiles,
    dropWhatHasExpired,
    findUnlistedAccounts,
    settleGuestProfile,
    recoverLostAccounts,
    removeStrayTokens,
  ])
    attempt(step)
  // It opens every file, which the first screen should not wait for.
  const timer = setTimeout(() => attempt(finishErasures))
  return () => clearTimeout(timer)
}

/** At launch, on coming to the front and on reconnecting. */
export function contactServer() {
  void sync()
  checkDeletions().catch(() => {})
}
