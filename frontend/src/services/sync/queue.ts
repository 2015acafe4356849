import { reportCrash } from '../../device/crashReports'
import { storedAccount } from '../../storage/device'
import { createEmitter } from '@relaxed/core/emitter'
import { StorageFullError } from '../../storage/disk/jsonStore'
import { storedCursor, storedRestored } from '../../storage/owner/cursor'
import { storedOutbox } from '../../storage/runs/outbox'
import { createOwnerCache } from '../../storage/owner/owner'
import { damagedRunIds } from '../../storage/runs/runs'
import { ApiError } from '../api/client'
import type { SyncProblem } from './notices'
import { pullRuns } from './pullRuns'
import { pushRuns } from './pushRuns'
import { repairRuns } from './repairRuns'
import { syncBadges } from './syncBadges'
import { syncProfile } from './syncProfile'

const FIRST_RETRY_MS = 2000
const LONGEST_RETRY_MS = 5 * 60_000

type Problem = SyncProblem | null

const passes = createEmitter()
/** Fires when the server has been brought up to date. */
export const onSynced = passes.subscribe

const lastPass = createOwnerCache(() => ({ problem: null as Problem }))
const problemChanged = createEmitter()
/** Why the last pass did not finish, if it did not. */
export const syncProblem = { read: () => lastPass().problem, subscribe: problemChanged.subscribe }

// A page that has arrived shows that the trouble is over, long before a restore ends.
storedCursor.subscribe(() => {
  lastPass().problem = null
  problemChanged.emit()
})

let running: Promise<void> | undefined
let wantedAgain = false
let failures = 0
let retry: ReturnType<typeof setTimeout> | undefined

function steps() {
  if (!storedAccount.read()) return [repairRuns]
  // The last push is for what merging leaves to send. A new phone fetches before it sends.
  const rest = [syncProfile, repairRuns, pullRuns, pushRuns, syncBadges]
  return storedRestored.read() ? [pushRuns, ...rest] : rest
}

async function runSteps(): Promise<Problem> {
  let problem: Problem = null
  for (const step of steps())
    try {
      await step()
    } catch (error) {
      if (error instanceof ApiError) return 'unreachable'
      // A step that has no room, or a fault, need not hold back the next.
      if (error instanceof StorageFullError) problem = 'full'
      else {
        if (lastPass().problem !== 'failed') reportCrash(error)
        problem ??= 'failed'
      }
    }
  return problem
}

/** True if nothing is left to do. */
async function pass(): Promise<boolean> {
  const outcome = lastPass()
  outcome.problem = await runSteps()
  problemChanged.emit()
  if (outcome.problem) return false
  if (storedAccount.read()) passes.emit()
  return !Object.keys(storedOutbox.read()).length && !damagedRunIds().size
}

async function passUntilSettled() {
  let settled
  do {
    wantedAgain = false
    clearTimeout(retry)
    settled = await pass()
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
