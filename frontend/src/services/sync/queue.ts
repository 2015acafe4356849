import { storedAccount } from '../../storage/device'
import { storedOutbox } from '../../storage/outbox'
import { storedProfileEdits } from '../../storage/profile'
import { createEmitter } from '../../storage/emitter'
import { pullRuns } from './pullRuns'
import { pushRuns } from './pushRuns'
import { syncBadges, syncProfile } from './syncProfile'

const FIRST_RETRY_MS = 2000
const LONGEST_RETRY_MS = 5 * 60_000

const passes = createEmitter()
/** Fires when the server has been brought up to date. */
export const onSynced = passes.subscribe

let running: Promise<void> | undefined
let wantedAgain = false
let failures = 0
let retry: ReturnType<typeof setTimeout> | undefined

const waitingCount = () =>
  Object.keys(storedOutbox.read()).length + Object.keys(storedProfileEdits.read()).length

/** True if nothing is left to send. */
async function pass(): Promise<boolean> {
  try {
    await pushRuns()
    await syncProfile()
    await pullRuns()
    // A merge with another phone's edit leaves something new to send.
    await pushRuns()
    await syncBadges()
    passes.emit()
    return waitingCount() === 0
  } catch {
    return false
  }
}

async function passUntilSettled() {
  let settled
  do {
    wantedAgain = false
    clearTimeout(retry)
    settled = !storedAccount.read() || (await pass())
  } while (wantedAgain)
  failures = settled ? 0 : failures + 1
  const backoffMs = Math.min(LONGEST_RETRY_MS, FIRST_RETRY_MS * 2 ** (failures - 1))
  if (!settled) retry = setTimeout(sync, backoffMs * (0.5 + Math.random() / 2))
}

/** Syncs now, one pass at a time, and keeps trying with backoff until the server has it all. */
export function sync(): Promise<void> {
  wantedAgain = true
  return (running ??= passUntilSettled().finally(() => (running = undefined)))
}
