import { findUnlistedAccounts } from '../storage/migrations/accountsMigration'
import { recoverLostAccounts } from './account/account'
import { checkDeletions } from './account/formerAccounts'
import { addGuestProfile, eraseGuestData, guestRunDays } from './account/guestData'
import type { Services } from './createServices'
import { removeDeletedRuns } from './runs/forgetRuns'

/** Long enough to come back for a new code without typing the address again. */
const ADDRESS_LIFE_MS = 24 * 3600_000

function dropWhatHasExpired({ device: { codeRequest, receipts } }: Services) {
  const request = codeRequest.read()
  if (request && Date.now() - request.askedAt > ADDRESS_LIFE_MS) codeRequest.write(null)
  const current = receipts.read().filter(({ keepUntil }) => keepUntil > Date.now())
  if (current.length < receipts.read().length) receipts.write(current)
}

/** Runs are offered to the account. A name and weight alone are not worth a question. */
function settleGuestProfile(services: Services) {
  if (!services.device.account.read() || guestRunDays(services).length) return
  addGuestProfile(services)
  eraseGuestData(services)
}

/** The iOS keychain outlives an uninstall, so tokens may be left from an earlier install. */
function removeStrayTokens({ device, tokens }: Services) {
  if (!device.account.read()) tokens.remove().catch(() => {})
}

/** Completes what a crash or a full phone left half erased, and clears the bytes. */
function finishErasures({ disk, dataOf, eraseOwner, owner }: Services) {
  // Points outlast their owner if the app dies between the two files.
  for (const data of disk.ownersWith('routes').map(dataOf))
    if (data.routes().keys('').length && data.isEmpty()) eraseOwner(data.id)
  removeDeletedRuns(owner())
  owner().points.finishTrims()
  disk.wipeAll()
}

function attempt(step: () => void) {
  try {
    step()
  } catch {
    // A full phone must still open. The next launch tries again.
  }
}

export function tidyUpAfterLastLaunch(services: Services) {
  for (const step of [
    services.disk.deleteEmptied,
    dropWhatHasExpired,
    findUnlistedAccounts,
    settleGuestProfile,
    recoverLostAccounts,
  ])
    attempt(() => step(services))
}

/** These open the keychain and every file. */
export function tidyUpAfterFirstScreen(services: Services) {
  for (const step of [removeStrayTokens, finishErasures]) attempt(() => step(services))
}

/** At launch, on coming to the front and on reconnecting. */
export function contactServer(services: Services) {
  void services.owner().sync()
  checkDeletions(services).catch(() => {})
}
