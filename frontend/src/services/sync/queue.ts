import { createEmitter } from '@relaxed/core/emitter'
import { StorageFullError } from '../../storage/disk/jsonStore'
import type { Watchable } from '../../storage/disk/storedValue'
import { ApiError } from '../api/client'
import type { Owner } from '../createServices'
import { joinCalls } from '../joinCalls'
import { pullRuns } from './pullRuns'
import { pushRuns } from './pushRuns'
import { repairRuns } from './repairRuns'
import { syncBadges } from './syncBadges'
import { syncProfile } from './syncProfile'

const FIRST_RETRY_MS = 2000
const LONGEST_RETRY_MS = 5 * 60_000

/** Why a pass did not finish. With `failed`, the fault is the app's own. */
export type SyncProblem = 'unreachable' | 'full' | 'failed'
export type SyncNotice =
  SyncProblem | 'refused' | 'accountFull' | 'noteConflict' | 'alreadyInAccount'

export interface Sync {
  /** Syncs now, one pass at a time, and keeps trying with backoff until the server has it all. */
  sync(): Promise<void>
  /** Of the last pass, or null if it finished. */
  problem: Watchable<SyncProblem | null>
}

function stepsFor({ isGuest, restored }: Owner) {
  if (isGuest) return [repairRuns]
  // The last push is for what merging leaves to send. A new phone fetches before it sends.
  const rest = [syncProfile, repairRuns, pullRuns, pushRuns, syncBadges]
  return restored.read() ? [pushRuns, ...rest] : rest
}

/** One owner's queue. It stops for good when their data is closed. */
export function createSync(owner: Owner, reportCrash: (error: unknown) => void): Sync {
  const problemChanged = createEmitter()
  let problem: SyncProblem | null = null
  let wantedAgain = false
  let failures = 0
  let retry: ReturnType<typeof setTimeout> | undefined

  function setProblem(next: SyncProblem | null) {
    problem = next
    problemChanged.emit()
  }
  // A page that has arrived shows that the trouble is over, long before a restore ends.
  owner.cursor.subscribe(() => setProblem(null))

  async function runSteps() {
    let found: SyncProblem | null = null
    for (const step of stepsFor(owner))
      try {
        if (owner.isOpen()) await step(owner)
      } catch (error) {
        if (error instanceof ApiError || !owner.isOpen()) return 'unreachable'
        // A step that has no room, or a fault, need not hold back the next.
        if (error instanceof StorageFullError) found = 'full'
        else {
          if (problem !== 'failed') reportCrash(error)
          found ??= 'failed'
        }
      }
    return found
  }

  /** True if nothing is left to do. */
  async function pass(): Promise<boolean> {
    setProblem(await runSteps())
    if (!owner.isOpen()) return true
    if (problem) return false
    if (!owner.isGuest) owner.events.synced.emit()
    return !Object.keys(owner.outbox.read()).length && !owner.runs.damagedIds.size
  }

  const passUntilSettled = joinCalls(async () => {
    let settled
    do {
      wantedAgain = false
      clearTimeout(retry)
      settled = await pass()
    } while (wantedAgain)
    failures = settled ? 0 : failures + 1
    const backoffMs = Math.min(LONGEST_RETRY_MS, FIRST_RETRY_MS * 2 ** (failures - 1))
    if (!settled) retry = setTimeout(sync, backoffMs * (0.5 + Math.random() / 2))
  })

  function sync(): Promise<void> {
    wantedAgain = true
    return passUntilSettled()
  }

  return { sync, problem: { read: () => problem, subscribe: problemChanged.subscribe } }
}
